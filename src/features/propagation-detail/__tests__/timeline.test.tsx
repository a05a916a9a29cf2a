import { fireEvent, screen, within } from '@testing-library/react-native';
import { seedPhoto } from '../../../../dev/seeding/seedRecords';
import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { pressButton, pressTab } from '../../../../test/userActions';
import type { Photo } from '../../../domain/photo';
import { openDetail, queryButton, renderDetail } from './detailActions';

async function renderWithPhotos(photos: Partial<Photo>[]) {
  const { context, propagationId } = await createPropagationFixture({
    startDate: '2027-03-01',
    lastWaterChange: '2027-03-04',
    rootDate: '2027-03-08',
  });
  for (const photo of photos) {
    await seedPhoto(context, { ...photo, propagationId });
  }
  await openDetail(context);
}

/** The labels of the mounted rows. FlashList recycles rows, so only a first render is in order. */
function listTimelineLabels() {
  return screen
    .queryAllByTestId('timeline-entry')
    .map(({ props }): unknown => props['aria-label'] ?? props.accessibilityLabel);
}

describe('timeline', () => {
  it('lists photos between the events, newest first', async () => {
    await renderWithPhotos([
      { takenDate: '2027-03-06', caption: 'First nub' },
      { takenDate: '2027-02-27' },
    ]);

    expect(listTimelineLabels()).toEqual([
      'First roots, Day 7, 8 Mar',
      'Photo, Day 5, 6 Mar, First nub',
      'Water changed, Day 3, 4 Mar',
      'Cutting taken, Day 0, 1 Mar',
      'Photo, Before cutting, 27 Feb',
    ]);
  });

  it.each([
    ['Photos', 'Photo, Day 5, 6 Mar'],
    ['Water', 'Water changed, Day 3, 4 Mar'],
  ])('lists only its own entries in the %s segment', async (segment, expectedLabel) => {
    await renderWithPhotos([{ takenDate: '2027-03-06' }]);

    await pressTab(segment);

    expect(listTimelineLabels()).toEqual([expectedLabel]);
  });

  it('counts the water changes in the Water segment', async () => {
    await renderDetail({ lastWaterChange: '2027-03-04' });

    await pressTab('Water');

    expect(screen.getByText('1 water change')).toBeOnTheScreen();
  });

  it.each([
    ['Photos', 'water', 'No photos yet'],
    ['Water', 'water', 'No water changes yet'],
    ['Water', 'soil', 'No water changes'],
  ] as const)(
    'explains an empty %s segment for method %s',
    async (segment, method, expectedTitle) => {
      await renderDetail({ method });

      await pressTab(segment);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  it('opens the Photo Viewer at the tapped photo', async () => {
    await renderWithPhotos([
      { takenDate: '2027-03-02', caption: 'Fresh cut' },
      { takenDate: '2027-03-06', caption: 'First nub' },
    ]);

    await pressButton(/^Photo, Day 1/);

    expect(screen.getByText('Fresh cut')).toBeOnTheScreen();
    expect(screen.queryByText('First nub')).not.toBeOnTheScreen();
  });

  it('does not offer Compare with 1 photo', async () => {
    await renderWithPhotos([{}]);

    expect(queryButton('Compare')).not.toBeOnTheScreen();
  });

  it('offers Compare with 2 photos', async () => {
    await renderWithPhotos([{}, {}]);

    expect(queryButton('Compare')).toBeOnTheScreen();
  });

  it('shows a placeholder when a photo file fails to load', async () => {
    await renderWithPhotos([{}]);
    const row = within(screen.getByRole('button', { name: /^Photo, / }));

    fireEvent(row.getByTestId('stored-photo', { includeHiddenElements: true }), 'error', {
      nativeEvent: { error: 'file not found' },
    });

    expect(row.getByLabelText('Photo missing')).toBeOnTheScreen();
  });

  it('mounts fewer than 20 rows for 200 photos', async () => {
    await renderWithPhotos(Array.from({ length: 200 }, () => ({})));

    expect(screen.getByText('200 photos')).toBeOnTheScreen();
    expect(screen.getAllByTestId('timeline-entry').length).toBeLessThan(20);
  });
});
