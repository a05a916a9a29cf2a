import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../shared/theme/theme';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';

const BAR_HEIGHT = 8;

export interface BarRowProps {
  name: string;
  scientificName?: string;
  /** The counts behind the value. */
  details?: readonly string[];
  value: string;
  /** The length of the bar, from 0 to 100. */
  fillPercent: number;
  color: string;
  /** Replaces `value` for a screen reader. */
  spokenValue?: string;
  onPress?: () => void;
}

/** One labelled bar of a horizontal bar chart. A single detail shares the line of the name. */
export function BarRow({
  name,
  scientificName,
  details = [],
  value,
  fillPercent,
  color,
  spokenValue = value,
  onPress,
}: BarRowProps): ReactNode {
  const { colors } = useTheme();
  const label = `${name}: ${[spokenValue, ...details].join(', ')}`;
  const rowProps = { 'aria-label': label, style: styles.row };
  const detailText = (
    <AppText variant="caption" color="secondaryText">
      {details.join(' · ')}
    </AppText>
  );
  const content = (
    <>
      <View>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            {details.length === 1 && detailText}
          </View>
          <AppText variant="strong">{value}</AppText>
          {onPress && <Icon name="chevron-right" size={20} color="secondaryText" />}
        </View>
        {scientificName !== undefined && (
          <AppText variant="detail" color="secondaryText" isItalic>
            {scientificName}
          </AppText>
        )}
        {details.length > 1 && detailText}
      </View>
      <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.fill} />
        <Rect width={`${fillPercent}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={color} />
      </Svg>
    </>
  );

  return onPress ? (
    <Touchable {...rowProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
