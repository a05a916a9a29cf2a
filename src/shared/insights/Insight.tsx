import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function Insight({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="lightbulb-on-outline" size={18} color="accent" />
      <AppText variant="detail" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.xs },
  text: { flex: 1 },
});
