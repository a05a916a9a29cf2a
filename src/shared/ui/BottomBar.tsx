import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { RegisterBottomBarContext } from '../hooks/useSnackbar';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { HorizontalGradient } from './HorizontalGradient';

/** The rounded bar at the bottom of a screen. It lays its children out in a row. */
export function BottomBar({ style, onLayout, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
  const registerBottomBar = useRequiredContext(
    RegisterBottomBarContext,
    'RegisterBottomBarContext',
  );
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isFocused ? registerBottomBar(height) : undefined),
    [height, isFocused, registerBottomBar],
  );

  return (
    <HorizontalGradient
      {...viewProps}
      colors={colors.bar}
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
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
