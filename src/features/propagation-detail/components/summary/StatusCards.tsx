import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { promotePropagation } from '../../../../commands/plants/promotePropagation';
import { reopenPropagation } from '../../../../commands/propagations/markFailed';
import { undoTransfer } from '../../../../commands/propagations/transfers';
import { calculateDaysToRoot } from '../../../../domain/propagation';
import { type Command, useCommand } from '../../../../shared/hooks/useCommand';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import { STAGE_ICONS } from '../../../../shared/propagations/icons';
import { useStackNavigation } from '../../../../shared/routes';
import { Button } from '../../../../shared/ui/Button';
import type { PropagationDetail } from '../../hooks/usePropagationDetail';
import { describeFailureReason } from '../timeline/describeEvent';
import { StatusCard } from './StatusCard';

/** A card for each milestone or ending that the user can act on. */
export function StatusCards({ detail }: { detail: PropagationDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const promotion = useCommand(promotePropagation);
  const reopening = useCommand(reopenPropagation);
  const transferUndo = useCommand(undoTransfer);
  const { propagation, promotedPlant, undoableEvent } = detail;
  const { id: propagationId, failedDate, transferredDate } = propagation;
  const daysToRoot = calculateDaysToRoot(propagation);

  function runCommand<Result>(command: Command<string, Result>, successMessage: string): void {
    command.run(propagationId, { onSuccess: () => showSnackbar(successMessage) });
  }

  return (
    <>
      {undoableEvent?.toStage === 'rooting' && daysToRoot !== null && (
        <StatusCard
          icon="creation"
          title={t('detail.revealOffer.title', { count: daysToRoot })}
          message={t('detail.revealOffer.message')}
        >
          <Button
            variant="secondary"
            label={t('detail.revealOffer.action')}
            onPress={() => navigation.navigate('RootReveal', { propagationId })}
          />
        </StatusCard>
      )}
      {propagation.stage === 'established' && !promotedPlant && (
        <StatusCard
          icon={STAGE_ICONS.established}
          title={t('detail.plantOffer.title')}
          message={t('detail.plantOffer.message')}
        >
          <Button
            icon="plus"
            label={t('detail.plantOffer.action')}
            isBusy={promotion.isPending}
            onPress={() => runCommand(promotion, t('detail.plantOffer.done'))}
          />
        </StatusCard>
      )}
      {failedDate && (
        <StatusCard
          isMuted
          icon="leaf-off"
          title={t('detail.failure.statusTitle', { date: formatDate(failedDate) })}
          message={describeFailureReason(propagation.failureReason) ?? t('detail.failure.noReason')}
        >
          <Button
            variant="secondary"
            icon="restore"
            label={t('detail.failure.reopen')}
            onPress={() => runCommand(reopening, t('detail.failure.reopened'))}
          />
        </StatusCard>
      )}
      {transferredDate && (
        <StatusCard
          icon="gift-outline"
          title={t('detail.transfer.statusTitle', { date: formatDate(transferredDate) })}
          message={propagation.transferNote ?? t('detail.transfer.noNote')}
        >
          <Button
            variant="secondary"
            icon="restore"
            label={t('detail.transfer.undo')}
            onPress={() => runCommand(transferUndo, t('detail.transfer.undone'))}
          />
        </StatusCard>
      )}
    </>
  );
}
