import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface RadialBackgroundProps {
  /** Evenly spaced stops, from the centre outward. */
  colors: readonly string[];
  centerY: `${number}%`;
  radius: `${number}%`;
  opacity?: number;
}

/** Fills its parent. */
export function RadialBackground({
  colors,
  centerY,
  radius,
  opacity = 1,
}: RadialBackgroundProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy={centerY} r={radius}>
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} opacity={opacity} />
      </Svg>
    </View>
  );
}
