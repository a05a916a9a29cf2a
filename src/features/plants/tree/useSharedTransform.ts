import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../../../shared/theme/tokens';
import type { Transform } from './viewport';

/** A `Transform` on the UI thread. Its parts are separate values, so each can decay by itself. */
export interface SharedTransform extends Record<keyof Transform, SharedValue<number>> {
  getTransform: () => Transform;
  /** Also stops a running animation. */
  setTransform: (transform: Transform) => void;
  animateTransform: (transform: Transform) => void;
}

export function useSharedTransform(initialTransform: Transform): SharedTransform {
  const x = useSharedValue(initialTransform.x);
  const y = useSharedValue(initialTransform.y);
  const scale = useSharedValue(initialTransform.scale);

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

  return { x, y, scale, getTransform, setTransform, animateTransform };
}
