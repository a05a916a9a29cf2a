import { type ReactNode, useState } from 'react';
import { recordWaterChanges } from '../../../commands/propagations/bulkWaterChanges';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { describeBulkResult } from '../describeBulkResult';
import { useWaterChangeSnackbar } from '../hooks/useWaterChangeSnackbar';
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
  const showWaterChangeSnackbar = useWaterChangeSnackbar();
  const waterChanges = useCommand(recordWaterChanges);
  const [promptName, setPromptName] = useState<keyof typeof PROMPTS | null>(null);
  const Prompt = promptName && PROMPTS[promptName];

  function changeWater(): void {
    waterChanges.run(propagationIds, {
      onSuccess: (result) => {
        showWaterChangeSnackbar(describeBulkResult('water', result), result.logs);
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
