import { useEffect, useEffectEvent, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION, SPACING } from '../../../shared/theme/tokens';
import type { Rectangle } from './geometry';
import {
  applyPan,
  applyStep,
  applyZoom,
  centerOnFrame,
  clampTransform,
  getInitialTransform,
  getMountedRegion,
  getTranslationRanges,
  listAvailableSteps,
  type StepAction,
  type Transform,
  type Viewport,
} from './viewport';

/** What React renders from the transform, which itself stays on the UI thread. */
interface ViewportState {
  mountedRegion: Rectangle;
  availableSteps: StepAction[];
}

interface TreeViewportOptions {
  viewport: Viewport;
  rootFrame: Rectangle;
  /** The view moves to this frame whenever it changes. */
  focusedFrame: Rectangle | undefined;
  /** When false, the view stays at its initial transform. */
  isMovable: boolean;
}

interface TreeViewport extends ViewportState {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  runStep: (action: StepAction) => void;
  resetView: () => void;
}

function getViewportState(viewport: Viewport, transform: Transform): ViewportState {
  'worklet';
  return {
    mountedRegion: getMountedRegion(viewport, transform),
    availableSteps: listAvailableSteps(viewport, transform),
  };
}

export function useTreeViewport({
  viewport,
  rootFrame,
  focusedFrame,
  isMovable,
}: TreeViewportOptions): TreeViewport {
  const initialTransform = getInitialTransform(viewport, rootFrame);
  const x = useSharedValue(initialTransform.x);
  const y = useSharedValue(initialTransform.y);
  const scale = useSharedValue(initialTransform.scale);
  const [state, setState] = useState(() => getViewportState(viewport, initialTransform));

  function getTransform(): Transform {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setTransform(transform: Transform): void {
    'worklet';
    x.set(transform.x);
    y.set(transform.y);
    scale.set(transform.scale);
  }

  function animateTransform(transform: Transform): void {
    const timing = { duration: MOTION.indicator };
    x.set(withTiming(transform.x, timing));
    y.set(withTiming(transform.y, timing));
    scale.set(withTiming(transform.scale, timing));
  }

  useAnimatedReaction(
    // A reaction tracks only the shared values that this function reads directly.
    () => getViewportState(viewport, { x: x.get(), y: y.get(), scale: scale.get() }),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) {
        scheduleOnRN(setState, current);
      }
    },
  );

  const keepContentInView = useEffectEvent(() =>
    animateTransform(isMovable ? clampTransform(viewport, getTransform()) : initialTransform),
  );
  useEffect(() => keepContentInView(), [viewport]);

  const showFrame = useEffectEvent((frame: Rectangle) =>
    animateTransform(centerOnFrame(viewport, frame, scale.get())),
  );
  useEffect(() => {
    if (focusedFrame) {
      showFrame(focusedFrame);
    }
  }, [focusedFrame]);

  const pan = Gesture.Pan()
    .enabled(isMovable)
    .averageTouches(true)
    // The left edge belongs to the system's back gesture.
    .hitSlop({ left: -SPACING.lg })
    .onChange(({ changeX, changeY }) => {
      setTransform(applyPan(viewport, getTransform(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const ranges = getTranslationRanges(viewport, scale.get());
      x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
      y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
    });
  const pinch = Gesture.Pinch()
    .enabled(isMovable)
    .onChange(({ scaleChange, focalX, focalY }) => {
      setTransform(applyZoom(viewport, getTransform(), scaleChange, { x: focalX, y: focalY }));
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return {
    ...state,
    gesture: Gesture.Simultaneous(pan, pinch),
    contentStyle,
    runStep: (action) => animateTransform(applyStep(viewport, getTransform(), action)),
    resetView: () => animateTransform(initialTransform),
  };
}
