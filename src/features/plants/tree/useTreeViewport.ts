import { useEffect, useEffectEvent, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type AnimatedStyle, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Rectangle } from './geometry';
import { useSharedTransform } from './useSharedTransform';
import { type TreeGestures, useTreeGestures } from './useTreeGestures';
import {
  applyStep,
  centerOnFrame,
  clampTransform,
  getInitialTransform,
  getMountedRegion,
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
}

interface TreeViewport extends ViewportState, TreeGestures {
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
}: TreeViewportOptions): TreeViewport {
  const initialTransform = getInitialTransform(viewport, rootFrame);
  const sharedTransform = useSharedTransform(initialTransform);
  const { x, y, scale, getTransform, animateTransform } = sharedTransform;
  const gestures = useTreeGestures(viewport, sharedTransform);
  const [state, setState] = useState(() => getViewportState(viewport, initialTransform));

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
    animateTransform(clampTransform(viewport, getTransform())),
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

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return {
    ...state,
    ...gestures,
    contentStyle,
    runStep: (action) => animateTransform(applyStep(viewport, getTransform(), action)),
    resetView: () => animateTransform(initialTransform),
  };
}
