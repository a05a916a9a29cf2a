import { type ReactNode, useState } from 'react';
import { recordWaterChanges } from '../../../commands/propagations/bulkWaterChanges';
import { deleteWaterLogs } from '../../../commands/propagations/waterChanges';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useUndoSnackbar } from '../../../shared/hooks/useUndoSnackbar';
import { describeBulkResult } from '../describeBulkResult';
import { type BulkAction, BulkActionBar } from './BulkActionBar';
import { AdvancePrompt, DeletionPrompt, FailurePrompt, LocationPrompt } from './bulkActionPrompts';

/** A water change has no prompt, because it offers Undo. */
const PROMPTS = {
  advance: AdvancePrompt,
  location: LocationPrompt,
  fail: FailurePrompt,
  delete: DeletionPrompt,
};

interface BulkActionsProps {
  propagationIds: readonly string[];
  onDone: () => void;
}

/** The actions on the selected propagations. */
export function BulkActions({ propagationIds, onDone }: BulkActionsProps): ReactNode {
  const showSnackbar = useSnackbar();
  const showUndoSnackbar = useUndoSnackbar(deleteWaterLogs);
  const waterChanges = useCommand(recordWaterChanges);
  const [promptName, setPromptName] = useState<keyof typeof PROMPTS | null>(null);
  const Prompt = promptName && PROMPTS[promptName];

  function changeWater(): void {
    waterChanges.run(propagationIds, {
      onSuccess: (result) => {
        const message = describeBulkResult('water', result);
        if (result.logs.length > 0) {
          showUndoSnackbar(message, result.logs);
        } else {
          showSnackbar(message);
        }
        onDone();
      },
    });
  }

  function startAction(action: BulkAction): void {
    if (action === 'water') {
      changeWater();
    } else {
      setPromptName(action);
    }
  }

  function finishPrompt(message: string): void {
    showSnackbar(message);
    onDone();
  }

  return (
    <>
      <BulkActionBar
        isDisabled={propagationIds.length === 0 || waterChanges.isPending}
        onPress={startAction}
      />
      {Prompt && (
        <Prompt
          propagationIds={propagationIds}
          onDone={finishPrompt}
          onClose={() => setPromptName(null)}
        />
      )}
    </>
  );
}
