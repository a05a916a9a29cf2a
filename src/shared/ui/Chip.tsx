import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `button` is for a suggestion, which has no selected state. */
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, role, isSelected, icon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const visibleIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {visibleIcon && <Icon name={visibleIcon} size={18} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
