import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import type { IconName } from '../../../../shared/ui/Icon';
import { IconButton } from '../../../../shared/ui/IconButton';
import { IconCircle } from '../../../../shared/ui/IconCircle';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  isMuted?: boolean;
  editAction?: { label: string; onPress: () => void };
  /** A button. */
  children: ReactNode;
}

export function StatusCard({
  icon,
  title,
  message,
  isMuted = false,
  editAction,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Card isMuted={isMuted} style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon={icon} size={40} color={isMuted ? 'text' : 'accent'} />
        <View style={styles.text}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="detail" color="secondaryText">
            {message}
          </AppText>
        </View>
        {editAction && <IconButton icon="pencil-outline" {...editAction} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.tile },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
