import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Touchable } from '../../../../shared/ui/Touchable';

const MIN_TILE_WIDTH = 84;

interface ActionTileProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Three tiles share a row, which wraps with large text. */
export function ActionTile({
  icon,
  label,
  isDisabled = false,
  onPress,
}: ActionTileProps): ReactNode {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis }]}
    >
      <Card style={styles.card}>
        <Icon name={icon} />
        <AppText variant="label" isCentered>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
