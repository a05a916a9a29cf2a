import { screen } from '@testing-library/react-native';
import { seedPhoto, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime, flushUpdates, pressButton, pressTab } from '../../../../test/userActions';
import { getPhotoPath } from '../../../commands/photoFiles';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';

const propagationId = 'pothos';
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ isPremium: true });
  await seedPropagation(context, { id: propagationId });
});

async function openExport() {
  await renderApp(context);
  await pressTab('Settings');
  await pressButton('Export');
}

it('has an empty state without records', async () => {
  await deletePropagations(context, [propagationId]);

  await openExport();

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

it('locks when the subscription lapses', async () => {
  await openExport();

  context.billing.setSubscription(null);
  await flushUpdates();

  expect(screen.getByText('Export is part of Premium')).toBeOnTheScreen();
});

it('shows no error when the share sheet is cancelled', async () => {
  context.shareSheet.result = 'cancelled';
  await openExport();

  await pressButton('Export spreadsheet');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('says so when the file cannot be written', async () => {
  jest.spyOn(context.fileStorage, 'writeTextFile').mockRejectedValue(new Error('ENOSPC'));
  await openExport();

  await pressButton('Export spreadsheet');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The export couldn’t be made/);
});

it('says that there are no photos to export', async () => {
  await openExport();

  await pressButton('Export photos');

  expect(screen.getByText(/^There are no photos to export yet/)).toBeOnTheScreen();
});

it('says how many photos were skipped', async () => {
  await seedPhoto(context, { propagationId });
  const { localUri } = await seedPhoto(context, { propagationId });
  await context.fileStorage.deletePath(getPhotoPath(context.fileStorage, localUri));
  await openExport();

  await pressButton('Export photos');

  expect(
    screen.getByText('1 photo is no longer on this phone and was left out.'),
  ).toBeOnTheScreen();
});

describe('Cancel, with an archiver that ignores the abort signal', () => {
  const ARCHIVE_DURATION_MILLISECONDS = 5000;

  beforeEach(async () => {
    await seedPhoto(context, { propagationId });
    jest
      .spyOn(context.archiver, 'zipDirectory')
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, ARCHIVE_DURATION_MILLISECONDS)),
      );
    await openExport();
    await pressButton('Export photos');
  });

  it('closes the progress dialog at once', async () => {
    expect(screen.getByText('Packing your photos')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(screen.queryByText('Packing your photos')).toBeNull();
  });

  it('does not open the share sheet', async () => {
    const shareFile = jest.spyOn(context.shareSheet, 'shareFile');

    await pressButton('Cancel');
    await advanceTime(ARCHIVE_DURATION_MILLISECONDS);

    expect(shareFile).not.toHaveBeenCalled();
  });
});
