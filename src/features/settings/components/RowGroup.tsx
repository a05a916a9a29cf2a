import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/tokens';
import { Card } from '../../../shared/ui/Card';
import { SectionHeading } from '../../../shared/ui/SectionHeading';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow` items. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
