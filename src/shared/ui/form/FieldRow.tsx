import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

const MIN_COLUMN_WIDTH = 156;

/** Puts fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
