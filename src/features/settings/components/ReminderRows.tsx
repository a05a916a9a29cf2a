import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setReminderTime } from '../../../commands/settings/preferences';
import type { TimeOfDay } from '../../../domain/localTime';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { DateTimeDialog } from '../../../shared/ui/overlays/DateTimeDialog';

export function ReminderRows({ reminderTime }: { reminderTime: TimeOfDay }): ReactNode {
  const { t } = useTranslation();
  const { device } = useAppContext();
  const { formatTime } = useFormatter();
  const saveTime = useCommand(setReminderTime);
  const permission = useDatabaseQuery(['notificationPermission'], ({ reminders }) =>
    reminders.permission(),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(value: Date): void {
    setIsPickerOpen(false);
    saveTime.run({ hour: value.getUTCHours(), minute: value.getUTCMinutes() });
  }

  return (
    <>
      <ListRow
        icon="bell-outline"
        label={t('settings.reminderTime.label')}
        value={formatTime(reminderTime)}
        onPress={() => setIsPickerOpen(true)}
      />
      {permission.data === 'denied' && (
        <ListRow
          icon="bell-off-outline"
          label={t('settings.reminderTime.denied')}
          description={t('settings.reminderTime.deniedHint')}
          trailing={<Icon name="open-in-new" size={20} color="accent" />}
          onPress={device.openSystemSettings}
        />
      )}
      {isPickerOpen && (
        <DateTimeDialog
          mode="time"
          label={t('settings.reminderTime.label')}
          initialValue={new Date(Date.UTC(2000, 0, 1, reminderTime.hour, reminderTime.minute))}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
