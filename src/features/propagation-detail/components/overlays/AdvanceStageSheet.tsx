import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { advanceStage } from '../../../../commands/propagations/advanceStage';
import { undoStage } from '../../../../commands/propagations/undoStage';
import type { Stage } from '../../../../domain/propagation';
import { getNextStage } from '../../../../domain/stages';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useUndoSnackbar } from '../../../../shared/hooks/useUndoSnackbar';
import { EventDateSheet } from '../../../../shared/propagations/EventDateSheet';
import type { OverlayProps } from './OverlayProps';

export function AdvanceStageSheet({ propagation, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const advance = useCommand(advanceStage);
  const showUndoSnackbar = useUndoSnackbar(undoStage);
  const propagationId = propagation.id;
  const nextStage = getNextStage(propagation);

  function finishAdvance(reachedStage: Stage): void {
    onClose();
    const message = t('detail.advance.done', { stage: t(`propagation.stages.${reachedStage}`) });
    showUndoSnackbar(message, { propagationId, expectedStage: reachedStage });
  }

  if (nextStage === null) {
    return null;
  }
  return (
    <EventDateSheet
      title={t(`detail.advance.${nextStage}.title`)}
      message={t(`detail.advance.${nextStage}.message`)}
      dateLabel={t(`detail.advance.${nextStage}.date`)}
      confirmLabel={t('detail.advance.confirm', { stage: t(`propagation.stages.${nextStage}`) })}
      isBusy={advance.isPending}
      onConfirm={(date, showError) =>
        advance.run(
          { propagationId, expectedStage: propagation.stage, date },
          { onSuccess: () => finishAdvance(nextStage), onError: showError },
        )
      }
      onClose={onClose}
    />
  );
}
