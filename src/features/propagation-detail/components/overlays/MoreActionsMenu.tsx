import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { undoStage } from '../../../../commands/propagations/undoStage';
import { isFinished } from '../../../../domain/propagation';
import type { StageEvent } from '../../../../domain/propagationEvents';
import { hasWaterSchedule } from '../../../../domain/waterSchedule';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useCurrentDate } from '../../../../shared/hooks/useCurrentDate';
import { useOpenAddPropagation } from '../../../../shared/hooks/useOpenAddPropagation';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import type { ListRowProps } from '../../../../shared/ui/ListRow';
import { MenuSheet } from '../../../../shared/ui/overlays/MenuSheet';
import type { OpenOverlay } from '../../DetailOverlay';
import type { PropagationDetail } from '../../hooks/usePropagationDetail';

interface MoreActionsMenuProps {
  detail: PropagationDetail;
  onOpenOverlay: OpenOverlay;
  onClose: () => void;
}

export function MoreActionsMenu({
  detail,
  onOpenOverlay,
  onClose,
}: MoreActionsMenuProps): ReactNode {
  const { t } = useTranslation();
  const today = useCurrentDate();
  const showSnackbar = useSnackbar();
  const openAddPropagation = useOpenAddPropagation();
  const stageUndo = useCommand(undoStage);
  const { propagation, undoableEvent, promotedPlant } = detail;
  const canBackdateWater = hasWaterSchedule(propagation) && propagation.startDate < today;
  const canTransfer = propagation.outcome !== 'failed' && propagation.transferredDate === null;

  function requestStageUndo({ fromStage, toStage }: StageEvent): void {
    if (promotedPlant) {
      onOpenOverlay({ kind: 'undoEstablished', plant: promotedPlant });
      return;
    }
    const successMessage = t('detail.advance.undone', {
      stage: t(`propagation.stages.${fromStage}`),
    });
    stageUndo.run(
      { propagationId: propagation.id, expectedStage: toStage },
      { onSuccess: () => showSnackbar(successMessage) },
    );
  }

  const items: (ListRowProps | false)[] = [
    undoableEvent !== null && {
      icon: 'undo',
      label: t('detail.menu.undoStage', {
        stage: t(`propagation.stages.${undoableEvent.toStage}`),
      }),
      description: t('detail.menu.undoStageDescription', {
        stage: t(`propagation.stages.${undoableEvent.fromStage}`),
      }),
      onPress: () => requestStageUndo(undoableEvent),
    },
    {
      icon: 'note-plus-outline',
      label: t('detail.menu.addNote'),
      onPress: () => onOpenOverlay({ kind: 'note' }),
    },
    canBackdateWater && {
      icon: 'water-plus-outline',
      label: t('detail.menu.pastWaterChange'),
      onPress: () => onOpenOverlay({ kind: 'pastWaterChange' }),
    },
    !isFinished(propagation) && {
      icon: 'swap-horizontal',
      label: t('detail.menu.move'),
      onPress: () => onOpenOverlay({ kind: 'move' }),
    },
    {
      icon: 'content-copy',
      label: t('detail.menu.duplicate'),
      onPress: () => openAddPropagation({ templatePropagationId: propagation.id }),
    },
    canTransfer && {
      icon: 'gift-outline',
      label: t('propagation.transferred'),
      onPress: () => onOpenOverlay({ kind: 'transfer' }),
    },
    !isFinished(propagation) && {
      icon: 'leaf-off',
      label: t('detail.menu.markFailed'),
      onPress: () => onOpenOverlay({ kind: 'failure' }),
    },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => onOpenOverlay({ kind: 'deletion' }),
    },
  ];

  return <MenuSheet title={t('common.moreActions')} items={items} onClose={onClose} />;
}
