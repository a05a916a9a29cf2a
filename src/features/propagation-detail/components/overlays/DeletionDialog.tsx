import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/ui/Notice';
import { ConfirmDialog } from '../../../../shared/ui/overlays/ConfirmDialog';
import type { PropagationDetail } from '../../hooks/usePropagationDetail';

interface DeletionDialogProps {
  detail: PropagationDetail;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeletionDialog({ detail, ...dialogProps }: DeletionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { propagation, promotedPlant } = detail;
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('detail.deletion.title', { nickname: propagation.nickname })}
      message={t('detail.deletion.message')}
      confirmLabel={t('detail.deletion.confirm')}
      isDestructive
    >
      {promotedPlant && (
        <Notice message={t('detail.deletion.plantStays', { name: promotedPlant.name })} />
      )}
    </ConfirmDialog>
  );
}
