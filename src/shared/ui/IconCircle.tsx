import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconCircle({
  icon,
  size = 32,
  color,
  background = 'fill',
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
