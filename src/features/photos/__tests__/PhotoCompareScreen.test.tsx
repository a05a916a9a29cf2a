import { act, fireEvent, screen } from '@testing-library/react-native';
import { openPhotoTimeline } from '../../../../test/openPhotoTimeline';
import { requireValue } from '../../../../test/requireValue';
import { flushUpdates, pressButton, pressByRole } from '../../../../test/userActions';
import { deletePhoto } from '../../../commands/photos/deletePhoto';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';

async function openCompare(photoDays: number[]) {
  const timeline = await openPhotoTimeline(photoDays);
  await pressButton('Compare');
  return timeline;
}

async function choosePhoto(side: 'Before' | 'After', day: number) {
  await pressButton(new RegExp(`^${side}: `));
  await pressByRole('radio', new RegExp(`^Day ${day},`));
}

it.each([
  [[0, 5, 17], '17 days apart'],
  [[4, 5], '1 day apart'],
  [[5, 5], 'Taken on the same day'],
])('compares the first and latest of days %j: "%s"', async (photoDays, expected) => {
  await openCompare(photoDays);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('counts the days from a chosen photo', async () => {
  await openCompare([0, 5, 17]);

  await choosePhoto('Before', 5);

  expect(screen.getByText('12 days apart')).toBeOnTheScreen();
});

it('keeps the earlier photo on the Before side', async () => {
  await openCompare([0, 5, 17]);
  await choosePhoto('Before', 5);

  await choosePhoto('After', 0);

  expect(screen.getByRole('button', { name: 'Before: Day 0, 1 Apr' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'After: Day 5, 6 Apr' })).toBeOnTheScreen();
});

it.each(['Before', 'After'])('starts the %s grid with its default photo', async (side) => {
  await openCompare([0, 5, 17]);

  await pressButton(new RegExp(`^${side}: `));

  expect(screen.getAllByRole('radio')[0]).toBeChecked();
});

it('disables the photo that the other side shows', async () => {
  await openCompare([0, 5, 17]);

  await pressButton(/^Before: /);

  expect(screen.getByRole('radio', { name: /^Day 17,/ })).toBeDisabled();
});

it.each([
  ['increment', 60],
  ['decrement', 40],
])('moves the divider on the %s action of a screen reader', async (actionName, expected) => {
  await openCompare([0, 5]);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: expected });
});

it('asks for another photo when only one remains', async () => {
  const { context, photos } = await openCompare([0, 5]);

  await act(() => deletePhoto(context, requireValue(photos[0])));
  await flushUpdates();

  expect(screen.getByText('It takes two photos')).toBeOnTheScreen();
});

it('shows the deleted-record state after the propagation is deleted', async () => {
  const { context, propagationId } = await openCompare([0, 5]);

  await act(() => deletePropagations(context, [propagationId]));
  await flushUpdates();

  expect(screen.getByText('This cutting is gone')).toBeOnTheScreen();
});
