import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addWaterLog } from '../../../../commands/propagations/addWaterLog';
import { deleteWaterLogs } from '../../../../commands/propagations/waterChanges';
import { addCalendarDays } from '../../../../domain/calendarDate';
import type { WaterLog } from '../../../../domain/propagationEvents';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useCurrentDate } from '../../../../shared/hooks/useCurrentDate';
import { useUndoSnackbar } from '../../../../shared/hooks/useUndoSnackbar';
import { EventDateSheet } from '../../../../shared/propagations/EventDateSheet';
import type { OverlayProps } from './OverlayProps';

export function PastWaterChangeSheet({ propagation, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const yesterday = addCalendarDays(useCurrentDate(), -1);
  const addition = useCommand(addWaterLog);
  const showUndoSnackbar = useUndoSnackbar(deleteWaterLogs);

  function finishAddition(waterLog: WaterLog): void {
    onClose();
    showUndoSnackbar(t('detail.water.done'), [waterLog]);
  }

  return (
    <EventDateSheet
      title={t('detail.water.sheetTitle')}
      dateLabel={t('detail.water.date')}
      initialDate={yesterday}
      confirmLabel={t('detail.water.confirm')}
      isBusy={addition.isPending}
      onConfirm={(date, showError) =>
        addition.run(
          { propagationId: propagation.id, date },
          { onSuccess: finishAddition, onError: showError },
        )
      }
      onClose={onClose}
    />
  );
}
