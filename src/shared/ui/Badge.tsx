import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  neutral: { background: 'fill', label: 'text' },
  accent: { background: 'accent', label: 'onAccent' },
  overdue: { background: 'overdue', label: 'onOverdue' },
  dueToday: { background: 'dueToday', label: 'onDueToday' },
  onPicture: { background: 'fillOnPicture', label: 'onPicture' },
} as const;

export type BadgeTone = keyof typeof TONE_COLORS;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const toneColors = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[toneColors.background] }]}>
      {icon && <Icon name={icon} size={14} color={toneColors.label} />}
      <AppText variant="badge" color={toneColors.label} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.cell,
  },
  label: { flexShrink: 1 },
});
