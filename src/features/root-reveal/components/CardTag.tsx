import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS, FIXED_COLORS } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Icon, type IconName } from '../../../shared/ui/Icon';

interface CardTagProps {
  label: string;
  icon?: IconName;
  isOnPicture?: boolean;
}

/** Unlike a `Badge`, it ignores the theme and the system font scale. */
export function CardTag({ label, icon, isOnPicture = false }: CardTagProps): ReactNode {
  return (
    <View style={[styles.tag, isOnPicture && styles.onPicture]}>
      {icon && <Icon name={icon} size={14} color="accentOnPicture" />}
      <AppText variant="badge" color="onPicture" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: 26,
    paddingHorizontal: 10,
    borderRadius: RADIUS.round,
    backgroundColor: DARK_COLORS.fill,
  },
  onPicture: { backgroundColor: FIXED_COLORS.scrim },
});
