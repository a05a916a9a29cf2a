import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markFailed } from '../../../../commands/propagations/markFailed';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import { FailureSheet } from '../../../../shared/propagations/FailureSheet';
import type { OverlayProps } from './OverlayProps';

export function MarkFailedSheet({ propagation, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const command = useCommand(markFailed);
  const { failedDate, failureReason } = propagation;

  function finishSave(): void {
    onClose();
    showSnackbar(t('detail.failure.saved'));
  }

  return (
    <FailureSheet
      title={t('detail.failure.title')}
      storedFailure={failedDate && { failedDate, failureReason }}
      isBusy={command.isPending}
      onConfirm={(failure, showError) =>
        command.run(
          { ...failure, propagationId: propagation.id },
          { onSuccess: finishSave, onError: showError },
        )
      }
      onClose={onClose}
    />
  );
}
