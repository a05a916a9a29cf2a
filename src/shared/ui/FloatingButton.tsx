import { useTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { SnackbarHeightContext } from '../hooks/useSnackbar';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';

const BUTTON_SIZE = 58;

/** Bottom padding, on top of the tab bar height, that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** The Add button of a tab screen. */
export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  const bottom = useTabBarHeight() + use(SnackbarHeightContext) + SPACING.lg;
  return (
    <View style={[styles.container, { bottom }]}>
      <IconButton
        icon="plus"
        label={label}
        variant="primary"
        size={BUTTON_SIZE}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    right: SPACING.lg,
    borderRadius: RADIUS.round,
    // The ring separates it from buttons of the same colour that scroll under it.
    boxShadow: `0 0 0 3px ${colors.page[1]}, 0 6px 16px ${colors.shadow}`,
  },
}));
