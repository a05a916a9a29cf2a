import { type ReactNode, useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

interface CloseRequest {
  requestClose: () => void;
  discardDialog: ReactNode;
}

/** Calls `onClose` at once, or after confirmation when there is unsaved input. */
export function useCloseRequest(hasUnsavedInput: boolean, onClose: () => void): CloseRequest {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    requestClose: hasUnsavedInput ? () => setIsConfirming(true) : onClose,
    discardDialog: isConfirming && (
      <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
    ),
  };
}
