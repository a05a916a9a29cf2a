import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { HorizontalGradient } from './HorizontalGradient';

interface CardProps extends ViewProps {
  /** A method colour, which fades out toward the right. */
  tintColor?: string;
  isMuted?: boolean;
}

export function Card({
  tintColor,
  isMuted = false,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <HorizontalGradient
      {...viewProps}
      colors={isMuted ? colors.mutedCard : colors.card}
      style={[styles.card, style]}
    >
      {tintColor !== undefined && (
        <HorizontalGradient
          colors={[`${tintColor}${colors.methodTintAlpha}`, `${tintColor}00`]}
          locations={[0, 0.75]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </HorizontalGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
});
