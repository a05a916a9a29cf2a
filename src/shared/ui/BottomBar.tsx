import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { HorizontalGradient } from './HorizontalGradient';

/** The rounded bar at the bottom of a screen. It lays its children out in a row. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
  return (
    <HorizontalGradient
      {...viewProps}
      colors={colors.bar}
      style={[styles.bar, { paddingBottom }, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    boxShadow: `0 0 16px ${colors.shadow}`,
  },
}));
