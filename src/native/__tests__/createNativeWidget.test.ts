import { requireNativeModule } from 'expo';
import { buildPremiumWidgetSnapshot, FREE_WIDGET_SNAPSHOT } from '../../domain/widgetSnapshot';
import { createNativeWidget } from '../createNativeWidget';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const writeSnapshot = jest.fn<Promise<void>, [string]>();

beforeEach(() => {
  writeSnapshot.mockReset().mockResolvedValue();
  jest.mocked(requireNativeModule).mockReturnValue({ writeSnapshot });
});

it('writes JSON that parses back to the snapshot', async () => {
  const snapshot = buildPremiumWidgetSnapshot(
    { id: 'propagation-1', nickname: 'Zoë, "top" 🌱', nextWaterDue: '2027-05-05' },
    [{ date: '2027-05-05', count: 1 }],
    '2027-05-04',
  );

  await createNativeWidget().writeSnapshot(snapshot);

  expect(JSON.parse(writeSnapshot.mock.lastCall?.[0] ?? '')).toEqual(snapshot);
});

it('rejects when the native write fails', async () => {
  const error = new Error('no space left on device');
  writeSnapshot.mockRejectedValue(error);

  await expect(createNativeWidget().writeSnapshot(FREE_WIDGET_SNAPSHOT)).rejects.toBe(error);
});
