import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const MIN_CELL_WIDTH = 124;
/** A longer value takes a whole row. */
const MAX_HALF_ROW_VALUE_LENGTH = 20;
const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

/** Two columns of `Fact` cells, or one with large text. */
export function FactGrid({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

export function Fact({ icon, label, value, onPress }: FactProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cellProps = {
    'aria-label': `${label}: ${value}`,
    style: [
      styles.cell,
      { minWidth: MIN_CELL_WIDTH * Math.min(fontScale, 2) },
      value.length > MAX_HALF_ROW_VALUE_LENGTH && styles.wideCell,
    ],
  };
  const content = (
    <>
      {width >= MIN_WINDOW_WIDTH_FOR_ICONS && <IconCircle icon={icon} />}
      <View style={styles.text}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="strong" numberOfLines={2}>
          {value}
        </AppText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View {...cellProps} accessible role="group">
        {content}
      </View>
    );
  }
  return (
    <Touchable {...cellProps} onPress={onPress}>
      {content}
      <Icon name="chevron-right" size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    padding: SPACING.sm,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.fill,
  },
  wideCell: { flexBasis: '100%' },
  text: { flex: 1, marginLeft: SPACING.sm },
}));
