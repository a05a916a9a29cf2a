import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markTransferred, undoTransfer } from '../../../../commands/propagations/transfers';
import type { CalendarDate } from '../../../../domain/calendarDate';
import type { Propagation } from '../../../../domain/propagation';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useUndoSnackbar } from '../../../../shared/hooks/useUndoSnackbar';
import { Button } from '../../../../shared/ui/Button';
import { StatusCard } from './StatusCard';

interface TransferCardProps {
  propagation: Propagation;
  transferredDate: CalendarDate;
  onEdit: () => void;
}

export function TransferCard({
  propagation,
  transferredDate,
  onEdit,
}: TransferCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const transferUndo = useCommand(undoTransfer);
  const showUndoSnackbar = useUndoSnackbar(markTransferred);
  const { id: propagationId, transferNote } = propagation;

  function offerUndo(): void {
    const transfer = { propagationId, date: transferredDate, note: transferNote ?? '' };
    showUndoSnackbar(t('detail.transfer.undone'), transfer);
  }

  return (
    <StatusCard
      icon="gift-outline"
      title={t('detail.transfer.statusTitle', { date: formatDate(transferredDate) })}
      message={transferNote ?? t('detail.transfer.noNote')}
      editAction={{ label: t('detail.transfer.edit'), onPress: onEdit }}
    >
      <Button
        variant="secondary"
        icon="restore"
        label={t('detail.transfer.undo')}
        onPress={() => transferUndo.run(propagationId, { onSuccess: offerUndo })}
      />
    </StatusCard>
  );
}
