import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../../../commands/createId';
import { noteTextSchema, saveDatedNote } from '../../../../commands/propagations/datedNotes';
import type { DatedNote } from '../../../../domain/propagationEvents';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import { DatedTextSheet } from './DatedTextSheet';
import type { OverlayProps } from './OverlayProps';

interface NoteSheetProps extends OverlayProps {
  /** The note to edit. Without one, the sheet adds a note. */
  note: DatedNote | undefined;
}

export function NoteSheet({ propagation, note, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const save = useCommand(saveDatedNote);
  const [id] = useState(() => note?.id ?? createId());

  function finishSave(): void {
    onClose();
    showSnackbar(t('detail.note.saved'));
  }

  return (
    <DatedTextSheet
      title={t(note ? 'detail.note.edit' : 'detail.note.addTitle')}
      textLabel={t('detail.note.text')}
      placeholder={t('detail.note.placeholder')}
      initialText={note?.text}
      textSchema={noteTextSchema}
      dateLabel={t('detail.note.date')}
      initialDate={note?.date}
      confirmLabel={t('detail.note.confirm')}
      isBusy={save.isPending}
      onConfirm={({ text, date }, showError) =>
        save.run(
          { id, propagationId: propagation.id, text, date },
          { onSuccess: finishSave, onError: showError },
        )
      }
      onClose={onClose}
    />
  );
}
