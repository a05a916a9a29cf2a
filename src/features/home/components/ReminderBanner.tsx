import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppContext } from '../../../commands/AppContext';
import { requestReminderPermission } from '../../../commands/device-sync/requestReminderPermission';
import { findEarliestDue } from '../../../database/waterScheduleQueries';
import type { NotificationPermission } from '../../../services/Reminders';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { IconCircle } from '../../../shared/ui/IconCircle';

/** Returns null when there is no water schedule to remind about. */
async function readRequiredPermission({
  database,
  reminders,
}: AppContext): Promise<NotificationPermission | null> {
  return (await findEarliestDue(database)) ? reminders.permission() : null;
}

/** Renders nothing unless a reminder is needed and cannot be delivered. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const permission = useDatabaseQuery(['requiredPermission'], readRequiredPermission).data;

  if (!permission || permission === 'granted') {
    return null;
  }
  // The system settings list notifications only after the prompt, which a new phone has not shown.
  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: context.device.openSystemSettings }
      : {
          label: t('home.reminders.allow'),
          onPress: () => void requestReminderPermission(context),
        };
  return (
    <Card style={styles.card}>
      <IconCircle icon="bell-off" size={40} background="dueToday" color="onDueToday" />
      <View style={styles.text}>
        <AppText variant="strong">{t('home.reminders.title')}</AppText>
        <AppText variant="detail" color="secondaryText">
          {t('home.reminders.message')}
        </AppText>
        <Button {...action} variant="link" style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm, paddingBottom: SPACING.xs },
  text: { flex: 1 },
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
