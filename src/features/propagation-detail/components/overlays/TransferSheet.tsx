import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markTransferred, transferNoteSchema } from '../../../../commands/propagations/transfers';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import { DatedTextSheet } from './DatedTextSheet';
import type { OverlayProps } from './OverlayProps';

export function TransferSheet({ propagation, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const transfer = useCommand(markTransferred);
  const { transferredDate, transferNote } = propagation;

  function finishSave(): void {
    onClose();
    showSnackbar(t('detail.transfer.saved'));
  }

  return (
    <DatedTextSheet
      title={t('propagation.transferred')}
      message={transferredDate ? undefined : t('detail.transfer.message')}
      textLabel={t('detail.transfer.note')}
      placeholder={t('detail.transfer.placeholder')}
      initialText={transferNote ?? ''}
      textSchema={transferNoteSchema}
      dateLabel={t('detail.transfer.date')}
      initialDate={transferredDate ?? undefined}
      confirmLabel={t('common.save')}
      isBusy={transfer.isPending}
      onConfirm={({ text, date }, showError) =>
        transfer.run(
          { propagationId: propagation.id, date, note: text },
          { onSuccess: finishSave, onError: showError },
        )
      }
      onClose={onClose}
    />
  );
}
