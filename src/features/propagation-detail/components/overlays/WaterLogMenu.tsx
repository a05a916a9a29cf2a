import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addWaterLog } from '../../../../commands/propagations/addWaterLog';
import { deleteWaterLogs } from '../../../../commands/propagations/waterChanges';
import type { WaterLog } from '../../../../domain/propagationEvents';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useUndoSnackbar } from '../../../../shared/hooks/useUndoSnackbar';
import { MenuSheet } from '../../../../shared/ui/overlays/MenuSheet';

interface WaterLogMenuProps {
  waterLog: WaterLog;
  onClose: () => void;
}

export function WaterLogMenu({ waterLog, onClose }: WaterLogMenuProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const deletion = useCommand(deleteWaterLogs);
  const showUndoSnackbar = useUndoSnackbar(addWaterLog);

  function deleteWaterLog(): void {
    deletion.run([waterLog], {
      onSuccess: () => showUndoSnackbar(t('detail.water.deleted'), waterLog),
    });
  }

  return (
    <MenuSheet
      title={t('detail.water.menuTitle', { date: formatDate(waterLog.date) })}
      items={[
        {
          icon: 'delete-outline',
          label: t('detail.water.delete'),
          isDestructive: true,
          onPress: deleteWaterLog,
        },
      ]}
      onClose={onClose}
    />
  );
}
