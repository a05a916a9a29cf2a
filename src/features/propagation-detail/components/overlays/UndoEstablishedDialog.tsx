import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { undoStage } from '../../../../commands/propagations/undoStage';
import type { PlantSummary } from '../../../../domain/plant';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { Button } from '../../../../shared/ui/Button';
import { AppDialog } from '../../../../shared/ui/overlays/AppDialog';
import { ConfirmDialog } from '../../../../shared/ui/overlays/ConfirmDialog';
import type { OverlayProps } from './OverlayProps';

interface UndoEstablishedDialogProps extends OverlayProps {
  /** The plant that the propagation was promoted to. */
  plant: PlantSummary;
}

export function UndoEstablishedDialog({
  propagation,
  plant,
  onClose,
}: UndoEstablishedDialogProps): ReactNode {
  const { t } = useTranslation();
  const stageUndo = useCommand(undoStage);
  const { name, cuttingCount } = plant;

  if (cuttingCount > 0) {
    return (
      <AppDialog
        title={t('detail.undoEstablished.refusedTitle')}
        message={t('errors.plantHasCuttings', { name, count: cuttingCount })}
        onDismiss={onClose}
      >
        <Button label={t('common.close')} onPress={onClose} />
      </AppDialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('detail.undoEstablished.title')}
      message={t('detail.undoEstablished.message', { name })}
      confirmLabel={t('detail.undoEstablished.confirm')}
      isDestructive
      isBusy={stageUndo.isPending}
      onConfirm={() =>
        stageUndo.run(
          {
            propagationId: propagation.id,
            expectedStage: 'established',
            isPlantRemovalConfirmed: true,
          },
          { onSuccess: onClose },
        )
      }
      onCancel={onClose}
    />
  );
}
