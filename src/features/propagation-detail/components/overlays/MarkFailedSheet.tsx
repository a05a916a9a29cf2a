import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markFailed } from '../../../../commands/propagations/markFailed';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { FailureSheet } from '../../../../shared/propagations/FailureSheet';
import type { OverlayProps } from './OverlayProps';

export function MarkFailedSheet({ propagation, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const command = useCommand(markFailed);
  return (
    <FailureSheet
      title={t('detail.failure.title')}
      isBusy={command.isPending}
      onConfirm={(failure, showError) =>
        command.run(
          { ...failure, propagationId: propagation.id },
          { onSuccess: onClose, onError: showError },
        )
      }
      onClose={onClose}
    />
  );
}
