import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDatedNote, saveDatedNote } from '../../../../commands/propagations/datedNotes';
import type { DatedNote } from '../../../../domain/propagationEvents';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useUndoSnackbar } from '../../../../shared/hooks/useUndoSnackbar';
import { MenuSheet } from '../../../../shared/ui/overlays/MenuSheet';
import type { OpenOverlay } from '../../DetailOverlay';

interface NoteMenuProps {
  note: DatedNote;
  onOpenOverlay: OpenOverlay;
  onClose: () => void;
}

export function NoteMenu({ note, onOpenOverlay, onClose }: NoteMenuProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const deletion = useCommand(deleteDatedNote);
  const showUndoSnackbar = useUndoSnackbar(saveDatedNote);

  function deleteNote(): void {
    deletion.run(note.id, { onSuccess: () => showUndoSnackbar(t('detail.note.deleted'), note) });
  }

  return (
    <MenuSheet
      title={t('detail.note.menuTitle', { date: formatDate(note.date) })}
      items={[
        {
          icon: 'pencil-outline',
          label: t('detail.note.edit'),
          onPress: () => onOpenOverlay({ kind: 'note', note }),
        },
        {
          icon: 'delete-outline',
          label: t('detail.note.delete'),
          isDestructive: true,
          onPress: deleteNote,
        },
      ]}
      onClose={onClose}
    />
  );
}
