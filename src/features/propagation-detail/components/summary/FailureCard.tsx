import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markFailed, reopenPropagation } from '../../../../commands/propagations/markFailed';
import type { CalendarDate } from '../../../../domain/calendarDate';
import type { Propagation } from '../../../../domain/propagation';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useUndoSnackbar } from '../../../../shared/hooks/useUndoSnackbar';
import { Button } from '../../../../shared/ui/Button';
import { describeFailureReason } from '../timeline/describeEvent';
import { StatusCard } from './StatusCard';

interface FailureCardProps {
  propagation: Propagation;
  failedDate: CalendarDate;
  onEdit: () => void;
}

export function FailureCard({ propagation, failedDate, onEdit }: FailureCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const reopening = useCommand(reopenPropagation);
  const showUndoSnackbar = useUndoSnackbar(markFailed);
  const { id: propagationId, failureReason } = propagation;

  function offerUndo(): void {
    showUndoSnackbar(t('detail.failure.reopened'), { propagationId, failedDate, failureReason });
  }

  return (
    <StatusCard
      isMuted
      icon="leaf-off"
      title={t('detail.failure.statusTitle', { date: formatDate(failedDate) })}
      message={describeFailureReason(failureReason) ?? t('detail.failure.noReason')}
      editAction={{ label: t('detail.failure.edit'), onPress: onEdit }}
    >
      <Button
        variant="secondary"
        icon="restore"
        label={t('detail.failure.reopen')}
        onPress={() => reopening.run(propagationId, { onSuccess: offerUndo })}
      />
    </StatusCard>
  );
}
