import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';

interface StatsCardProps {
  title: string;
  description: string;
  /** At the end of the title row. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function StatsCard({ title, description, trailing, children }: StatsCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, gap: 2 },
});
