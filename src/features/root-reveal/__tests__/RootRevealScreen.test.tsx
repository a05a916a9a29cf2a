import { act, fireEvent, screen } from '@testing-library/react-native';
import { openPhotoTimeline } from '../../../../test/openPhotoTimeline';
import { flushUpdates, pressButton, pressByRole, pressTab } from '../../../../test/userActions';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';
import { movePropagation } from '../../../commands/propagations/methodChanges';
import { undoStage } from '../../../commands/propagations/undoStage';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { Photo } from '../../../domain/photo';

async function openRootReveal(photoDays: number[], rootDate: CalendarDate = '2027-04-13') {
  const timeline = await openPhotoTimeline(photoDays, { rootDate });
  await pressButton('Root Reveal');
  return timeline;
}

function queryCardImages() {
  return screen.queryAllByTestId('card-photo');
}

function expectCardPhotos(expectedPhotos: (Photo | undefined)[]) {
  expect(queryCardImages().map((image): unknown => image.props.source)).toEqual(
    expectedPhotos.map((photo) => ({ uri: `file:///documents/${photo?.localUri ?? ''}` })),
  );
}

function getShareButton() {
  return screen.getByRole('button', { name: 'Share' });
}

describe('the card', () => {
  it('shows the species, method and dates', async () => {
    await openRootReveal([]);

    expect(screen.getByText('Epipremnum aureum')).toBeOnTheScreen();
    expect(screen.getByText('Water')).toBeOnTheScreen();
    expect(screen.getByText('1 Apr – 13 Apr')).toBeOnTheScreen();
  });

  it('omits the year from a date in an earlier year', async () => {
    await openPhotoTimeline([], { startDate: '2026-12-21', rootDate: '2027-01-02' });

    await pressButton('Root Reveal');

    expect(screen.getByText('21 Dec – 2 Jan')).toBeOnTheScreen();
  });

  it('uses the singular for 1 day', async () => {
    await openRootReveal([], '2027-04-02');

    expect(screen.getByText('Rooted in 1 day')).toBeOnTheScreen();
  });

  it('names the method that it rooted in after a move to LECA', async () => {
    const { context, propagationId } = await openRootReveal([]);

    await act(() =>
      movePropagation(context, { propagationId, toMethod: 'leca', date: '2027-04-15' }),
    );
    await flushUpdates();

    expect(screen.getByText('Water')).toBeOnTheScreen();
  });

  it('starts with the latest photo', async () => {
    const { photos } = await openRootReveal([0, 5, 17]);

    expectCardPhotos([photos[2]]);
  });

  it('shows a chosen photo', async () => {
    const { photos } = await openRootReveal([0, 5, 17]);

    await pressByRole('radio', 'Day 5, 6 Apr');

    expectCardPhotos([photos[1]]);
  });

  it('shows the first and latest photos as before and after', async () => {
    const { photos } = await openRootReveal([0, 5, 17]);

    await pressTab('Before and after');

    expectCardPhotos([photos[0], photos[2]]);
  });

  it('shows a photo that is added on this screen', async () => {
    await openRootReveal([]);

    await pressButton('Add a photo of the roots');
    await pressButton('Take a photo');

    expect(queryCardImages()).toHaveLength(1);
  });
});

describe('Share', () => {
  it('is disabled until both photos have loaded', async () => {
    await openRootReveal([0, 17]);
    fireEvent(screen.getByTestId('card-photo'), 'load');
    await pressTab('Before and after');

    for (const image of queryCardImages()) {
      expect(getShareButton()).toBeDisabled();
      fireEvent(image, 'load');
    }

    expect(getShareButton()).toBeEnabled();
  });

  it('is enabled with the illustration when the file is missing', async () => {
    await openRootReveal([17]);

    fireEvent(screen.getByTestId('card-photo'), 'error');

    expect(queryCardImages()).toEqual([]);
    expect(getShareButton()).toBeEnabled();
  });

  it('captures the card at 1080 × 1350', async () => {
    const { context } = await openRootReveal([]);
    const captureView = jest.spyOn(context.images, 'captureView');

    await pressButton('Share');

    expect(captureView.mock.calls[0]?.[1]).toEqual({ width: 1080, height: 1350 });
  });

  it('shows no error when the share sheet is cancelled', async () => {
    const { context } = await openRootReveal([]);
    context.shareSheet.result = 'cancelled';

    await pressButton('Share');

    expect(screen.queryByText(/^The card couldn’t be shared/)).not.toBeOnTheScreen();
  });

  it('explains a failed capture', async () => {
    const { context } = await openRootReveal([]);
    jest.spyOn(context.images, 'captureView').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Share');

    expect(screen.getByText(/^The card couldn’t be shared/)).toBeOnTheScreen();
  });
});

it('returns to Detail on Cancel', async () => {
  await openRootReveal([]);

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Advance stage' })).toBeOnTheScreen();
});

it('shows "No roots yet" after the advance to Rooting is undone', async () => {
  const { context, propagationId } = await openRootReveal([], '2027-04-20');

  await act(() => undoStage(context, { propagationId, expectedStage: 'rooting' }));
  await flushUpdates();

  expect(screen.getByText('No roots yet')).toBeOnTheScreen();
});

it('shows the deleted-record state after the propagation is deleted', async () => {
  const { context, propagationId } = await openRootReveal([]);

  await act(() => deletePropagations(context, [propagationId]));
  await flushUpdates();

  expect(screen.getByText('This cutting is gone')).toBeOnTheScreen();
});
