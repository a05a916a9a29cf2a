import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ParentPlantOptionProps {
  picture: ReactNode;
  name: string;
  species?: string | null;
  isSelected: boolean;
  onPress: () => void;
}

export function ParentPlantOption({
  picture,
  name,
  species = null,
  isSelected,
  onPress,
}: ParentPlantOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={species ?? undefined}
      onPress={onPress}
      style={styles.row}
    >
      {picture}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        {species !== null && (
          <AppText variant="detail" color="secondaryText" isItalic numberOfLines={1}>
            {species}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check-circle" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
});
