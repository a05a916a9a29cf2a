import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { type ColorName, useTheme } from '../theme/theme';
import { MOTION, RADIUS } from '../theme/tokens';

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  color: ColorName;
}

/** The pill behind the selected one of several equally wide items. Its parent has no padding. */
export function SlidingIndicator({
  selectedIndex,
  itemCount,
  color,
}: SlidingIndicatorProps): ReactNode {
  const { colors } = useTheme();
  const position = useDerivedValue(() => withTiming(selectedIndex, { duration: MOTION.indicator }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));
  return (
    <Animated.View
      style={[
        styles.pill,
        { width: `${100 / itemCount}%`, backgroundColor: colors[color] },
        slideStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: RADIUS.round },
});
