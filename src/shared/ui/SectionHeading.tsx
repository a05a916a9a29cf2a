import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** Such as a count. */
  detail?: string;
  /** A link button at the end of the row. */
  action?: ReactNode;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE, paddingLeft: 6 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
