import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', label: 'onPrimary' },
  secondary: { background: 'fill', label: 'text' },
  danger: { background: 'overdue', label: 'onOverdue' },
  link: { background: null, label: 'linkText' },
} as const satisfies Record<string, { background: ColorName | null; label: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={labelColor} />}
      <AppText variant="strong" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  filled: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
