import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withDecay } from 'react-native-reanimated';
import { SPACING } from '../../../shared/theme/tokens';
import type { SharedTransform } from './useSharedTransform';
import {
  applyPan,
  applyZoom,
  clampTransform,
  getTranslationRanges,
  type Viewport,
} from './viewport';

export interface TreeGestures {
  gesture: ComposedGesture;
  /** True from the first movement of a pan until the frame after its release. */
  isDragging: SharedValue<boolean>;
}

export function useTreeGestures(
  viewport: Viewport,
  { x, y, scale, getTransform, setTransform }: SharedTransform,
): TreeGestures {
  const isDragging = useSharedValue(false);

  const pan = Gesture.Pan()
    .averageTouches(true)
    // The left edge belongs to the system's back gesture.
    .hitSlop({ left: -SPACING.lg })
    .onBegin(() => {
      // A touch stops the momentum of the previous pan.
      setTransform(clampTransform(viewport, getTransform()));
    })
    .onChange(({ changeX, changeY }) => {
      setTransform(applyPan(viewport, getTransform(), { x: changeX, y: changeY }));
      isDragging.set(true);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const ranges = getTranslationRanges(viewport, scale.get());
      x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
      y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
      requestAnimationFrame(() => isDragging.set(false));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    setTransform(applyZoom(viewport, getTransform(), scaleChange, { x: focalX, y: focalY }));
  });

  return { gesture: Gesture.Simultaneous(pan, pinch), isDragging };
}
