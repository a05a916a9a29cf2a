import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyRestore } from '../../../commands/backup/applyRestore';
import {
  abandonRestore,
  type PreparedRestore,
  prepareRestore,
} from '../../../commands/backup/prepareRestore';
import { getUserMessage } from '../../../commands/UserFacingError';
import { useAbortableCommand } from '../../../shared/hooks/useAbortableCommand';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { Button } from '../../../shared/ui/Button';
import { AppDialog } from '../../../shared/ui/overlays/AppDialog';
import { ProgressDialog } from '../../../shared/ui/overlays/ProgressDialog';
import { RestoreConfirmDialog } from './RestoreConfirmDialog';

type RestoreStep =
  | { name: 'idle' }
  | { name: 'confirming'; restore: PreparedRestore }
  | { name: 'failed'; message: string };

const IDLE_STEP: RestoreStep = { name: 'idle' };

interface RestoreButtonProps {
  label: string;
  onRestored?: () => void;
}

/** The whole restore flow: choose a file, check it, confirm and replace. It needs no database. */
export function RestoreButton({ label, onRestored }: RestoreButtonProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [step, setStep] = useState<RestoreStep>(IDLE_STEP);
  const prepareCommand = useAbortableCommand(prepareRestore);
  const applyCommand = useCommand(applyRestore);
  const abandonCommand = useCommand(abandonRestore, { playsHaptic: false });

  function showFailure(error: unknown): void {
    setStep({ name: 'failed', message: getUserMessage(error, t('backup.restore.failed')) });
  }

  function chooseFile(): void {
    prepareCommand.run(undefined, {
      onSuccess: (restore) => setStep(restore ? { name: 'confirming', restore } : IDLE_STEP),
      onError: showFailure,
    });
  }

  function confirmRestore(restore: PreparedRestore): void {
    applyCommand.run(restore, {
      onSuccess: () => {
        setStep(IDLE_STEP);
        showSnackbar(t('backup.restore.done'));
        onRestored?.();
      },
      onError: showFailure,
    });
  }

  function cancelRestore(): void {
    setStep(IDLE_STEP);
    abandonCommand.run();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={label}
        isBusy={prepareCommand.isPending || abandonCommand.isPending}
        onPress={chooseFile}
      />
      {prepareCommand.progress && (
        <ProgressDialog
          title={t('backup.restore.checking')}
          message={t('common.keepAppOpen')}
          {...prepareCommand.progress}
        />
      )}
      {step.name === 'confirming' && (
        <RestoreConfirmDialog
          restore={step.restore}
          isBusy={applyCommand.isPending}
          onConfirm={() => confirmRestore(step.restore)}
          onCancel={cancelRestore}
        />
      )}
      {step.name === 'failed' && (
        <AppDialog
          title={t('backup.restore.failedTitle')}
          message={step.message}
          onDismiss={() => setStep(IDLE_STEP)}
        >
          <Button label={t('common.close')} onPress={() => setStep(IDLE_STEP)} />
        </AppDialog>
      )}
    </>
  );
}
