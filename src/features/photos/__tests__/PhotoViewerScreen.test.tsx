import { act, fireEvent, screen } from '@testing-library/react-native';
import { openPhotoTimeline } from '../../../../test/openPhotoTimeline';
import { enterText, flushUpdates, pickDateTime, pressButton } from '../../../../test/userActions';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';

async function openViewer(photoDays: number[], openedDay: number) {
  const timeline = await openPhotoTimeline(photoDays);
  await pressButton(new RegExp(`^Photo, Day ${openedDay},`));
  return timeline;
}

async function deleteCurrentPhoto() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

async function addAndOpenPhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton(/^Photo, Day 19,/);
}

async function saveTakenDate(date: string) {
  await pressButton('Edit caption and date');
  await pressButton(/^Date taken/);
  await pickDateTime(date);
  await pressButton('Save');
}

it('opens at the pressed photo', async () => {
  await openViewer([0, 5, 9], 5);

  expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Day 5')).toBeOnTheScreen();
});

it('opens at a photo that was added since the viewer was last open', async () => {
  await openViewer([0, 5], 5);
  await pressButton('Close');

  await addAndOpenPhoto();

  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
});

it('stays open on a photo that was added after the only one was deleted', async () => {
  await openViewer([5], 5);
  await deleteCurrentPhoto();

  await addAndOpenPhoto();

  expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
});

it.each([
  ['Previous photo', 'Day 0'],
  ['Next photo', 'Day 9'],
])('moves with "%s" and stops at %s', async (buttonName, expectedDay) => {
  await openViewer([0, 5, 9], 5);

  await pressButton(buttonName);

  expect(screen.getByText(expectedDay)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

it('shows a placeholder for a missing file', async () => {
  await openViewer([5], 5);

  const image = screen.getByTestId('current-photo', { includeHiddenElements: true });
  fireEvent(image, 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});

it('shows the deleted-record state after the propagation is deleted', async () => {
  const { context, propagationId } = await openViewer([5], 5);

  await act(() => deletePropagations(context, [propagationId]));
  await flushUpdates();

  expect(screen.getByText('This cutting is gone')).toBeOnTheScreen();
});

describe('editing', () => {
  it('shows a saved caption on the timeline', async () => {
    await openViewer([5], 5);

    await pressButton('Add a caption');
    await enterText('Caption', 'First root');
    await pressButton('Save');
    await pressButton('Close');

    expect(
      screen.getByRole('button', { name: 'Photo, Day 5, 6 Apr, First root' }),
    ).toBeOnTheScreen();
  });

  it('stays on a photo whose new date changes its index', async () => {
    await openViewer([0, 5, 9], 9);

    await saveTakenDate('2027-03-28');

    expect(screen.getByText('Photo 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Before cutting')).toBeOnTheScreen();
  });

  it('refuses a future date', async () => {
    await openViewer([5], 5);

    await saveTakenDate('2027-04-21');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That day hasn’t come yet/);
  });

  it('keeps the caption for a retry after a failed save', async () => {
    const { context } = await openViewer([5], 5);
    await pressButton('Add a caption');
    await enterText('Caption', 'First root');
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/^That couldn’t be saved/);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'First root' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the photo when the confirmation is cancelled', async () => {
    await openViewer([0, 5], 5);

    await pressButton('Delete photo');
    await pressButton('Cancel');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it.each([
    [5, 'Day 9'],
    [9, 'Day 5'],
  ])('moves from the deleted photo of day %i to %s', async (deletedDay, expectedDay) => {
    await openViewer([0, 5, 9], deletedDay);

    await deleteCurrentPhoto();

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText(expectedDay)).toBeOnTheScreen();
  });

  it('returns to Detail after the only photo', async () => {
    await openViewer([5], 5);

    await deleteCurrentPhoto();

    expect(screen.getByRole('button', { name: 'Advance stage' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Photo, / })).not.toBeOnTheScreen();
  });
});
