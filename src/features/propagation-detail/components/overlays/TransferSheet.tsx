import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markTransferred, transferNoteSchema } from '../../../../commands/propagations/transfers';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { DatedTextSheet } from './DatedTextSheet';
import type { OverlayProps } from './OverlayProps';

export function TransferSheet({ propagation, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const transfer = useCommand(markTransferred);
  return (
    <DatedTextSheet
      title={t('propagation.transferred')}
      message={t('detail.transfer.message')}
      textLabel={t('detail.transfer.note')}
      placeholder={t('detail.transfer.placeholder')}
      textSchema={transferNoteSchema}
      dateLabel={t('detail.transfer.date')}
      confirmLabel={t('common.save')}
      isBusy={transfer.isPending}
      onConfirm={({ text, date }, showError) =>
        transfer.run(
          { propagationId: propagation.id, date, note: text },
          { onSuccess: onClose, onError: showError },
        )
      }
      onClose={onClose}
    />
  );
}
