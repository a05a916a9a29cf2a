import type { ReactNode } from 'react';
import { type Role, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  /** The current setting, shown at the end of the row and read after the label. */
  value?: string;
  /** A decoration at the end of the row: a chevron, badge or switch. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  role?: Role;
  /** For the `switch` and `radio` roles. */
  isChecked?: boolean;
}

/** A row of a menu or a settings card. */
export function ListRow({
  icon,
  label,
  onPress,
  description,
  value,
  trailing,
  isDestructive = false,
  isDisabled = false,
  role,
  isChecked,
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'dangerText' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={value === undefined ? label : `${label}: ${value}`}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconCircle icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="strong" color={color}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
