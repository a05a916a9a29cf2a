import { type ReactNode, useEffect, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION } from '../theme/tokens';

const RISE_DISTANCE = 14;
const LAST_ANIMATED_INDEX = MOTION.maxEntranceDelay / MOTION.entranceStagger;

interface EntranceProps {
  index: number;
  children: ReactNode;
}

/** Fades in the first rows of a list when they mount. Rows reached by scrolling appear at once. */
export function Entrance({ index, children }: EntranceProps): ReactNode {
  // A recycled row keeps the index that it was mounted with, and so does not animate again.
  const [mountIndex] = useState(index);
  const progress = useSharedValue(mountIndex > LAST_ANIMATED_INDEX ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    if (mountIndex <= LAST_ANIMATED_INDEX) {
      const delay = mountIndex * MOTION.entranceStagger;
      progress.set(withDelay(delay, withTiming(1, { duration: MOTION.entrance })));
    }
  }, [mountIndex, progress]);

  return <Animated.View style={entranceStyle}>{children}</Animated.View>;
}
