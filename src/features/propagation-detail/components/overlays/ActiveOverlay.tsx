import type { ReactNode } from 'react';
import type { DetailOverlay, OpenOverlay } from '../../DetailOverlay';
import type { PropagationDetail } from '../../hooks/usePropagationDetail';
import { AdvanceStageSheet } from './AdvanceStageSheet';
import { DeletionDialog } from './DeletionDialog';
import { MarkFailedSheet } from './MarkFailedSheet';
import { MoreActionsMenu } from './MoreActionsMenu';
import { MoveRemovalDialog } from './MoveRemovalDialog';
import { MoveSheet } from './MoveSheet';
import { NoteMenu } from './NoteMenu';
import { NoteSheet } from './NoteSheet';
import { PastWaterChangeSheet } from './PastWaterChangeSheet';
import { TransferSheet } from './TransferSheet';
import { UndoEstablishedDialog } from './UndoEstablishedDialog';
import { WaterLogMenu } from './WaterLogMenu';

interface ActiveOverlayProps {
  overlay: DetailOverlay;
  detail: PropagationDetail;
  isDeleting: boolean;
  onOpenOverlay: OpenOverlay;
  onDelete: () => void;
  onClose: () => void;
}

export function ActiveOverlay({
  overlay,
  detail,
  isDeleting,
  onOpenOverlay,
  onDelete,
  onClose,
}: ActiveOverlayProps): ReactNode {
  const overlayProps = { propagation: detail.propagation, onClose };
  switch (overlay.kind) {
    case 'menu':
      return <MoreActionsMenu detail={detail} onOpenOverlay={onOpenOverlay} onClose={onClose} />;
    case 'advance':
      return <AdvanceStageSheet {...overlayProps} />;
    case 'undoEstablished':
      return <UndoEstablishedDialog {...overlayProps} plant={overlay.plant} />;
    case 'pastWaterChange':
      return <PastWaterChangeSheet {...overlayProps} />;
    case 'waterLogMenu':
      return <WaterLogMenu waterLog={overlay.waterLog} onClose={onClose} />;
    case 'move':
      return <MoveSheet {...overlayProps} />;
    case 'moveRemoval':
      return <MoveRemovalDialog {...overlayProps} methodChange={overlay.methodChange} />;
    case 'note':
      return <NoteSheet {...overlayProps} note={overlay.note} />;
    case 'noteMenu':
      return <NoteMenu note={overlay.note} onOpenOverlay={onOpenOverlay} onClose={onClose} />;
    case 'failure':
      return <MarkFailedSheet {...overlayProps} />;
    case 'transfer':
      return <TransferSheet {...overlayProps} />;
    case 'deletion':
      return (
        <DeletionDialog
          detail={detail}
          isBusy={isDeleting}
          onConfirm={onDelete}
          onCancel={onClose}
        />
      );
  }
}
