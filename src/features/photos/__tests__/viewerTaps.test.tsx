import { act, screen } from '@testing-library/react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { openPhotoTimeline } from '../../../../test/openPhotoTimeline';
import { requireValue } from '../../../../test/requireValue';
import { advanceTime, pressButton } from '../../../../test/userActions';
import { GalleryPhoto } from '../components/GalleryPhoto';

const ZOOM_DURATION_MILLISECONDS = 300;

beforeEach(async () => {
  await openPhotoTimeline([5]);
  await pressButton(/^Photo, Day 5,/);
});

/**
 * The gallery zooms only if the tap ends with `numberOfPointers` 1, as it does on Android and iOS.
 * A browser reports 0, so the end-to-end tests cannot cover a double tap.
 */
async function tapPhoto(numberOfTaps: number) {
  // The gallery's gestures have no test id.
  const composedGesture = screen.UNSAFE_getByType(GestureDetector).props.gesture as ComposedGesture;
  const tap = composedGesture
    .toGestureArray()
    .find(({ config }) => config.numberOfTaps === numberOfTaps);
  act(() => fireGestureHandler(requireValue(tap), [{ numberOfPointers: 1 }]));
  await advanceTime(ZOOM_DURATION_MILLISECONDS);
}

function expectPhotoScale(scale: number) {
  const zoomedView = requireValue(screen.UNSAFE_getByType(GalleryPhoto).parent);
  expect(getAnimatedStyle(zoomedView).transform).toContainEqual({ scale });
}

it('zooms in on a double tap', async () => {
  await tapPhoto(2);

  expectPhotoScale(3);
});

it('zooms out on a second double tap', async () => {
  await tapPhoto(2);

  await tapPhoto(2);

  expectPhotoScale(1);
});

it('hides the controls on a single tap', async () => {
  await tapPhoto(1);

  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});
