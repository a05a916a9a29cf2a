import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { deleteAllData } from '../../../commands/settings/deleteAllData';
import { getUserMessage } from '../../../commands/UserFacingError';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useTheme } from '../../../shared/theme/theme';
import { ListRow } from '../../../shared/ui/ListRow';
import { AppDialog } from '../../../shared/ui/overlays/AppDialog';
import { ConfirmDialog } from '../../../shared/ui/overlays/ConfirmDialog';
import { DeleteAllSheet } from './DeleteAllSheet';

type DeletionState =
  | { step: 'idle' | 'confirming' | 'deleting' }
  | { step: 'failed'; message: string; confirmation: string };

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showSnackbar = useSnackbar();
  const deletion = useCommand(deleteAllData);
  const [state, setState] = useState<DeletionState>({ step: 'idle' });

  function closeOverlay(): void {
    setState({ step: 'idle' });
  }

  function startDeletion(confirmation: string): void {
    const showFailure = (message: string): void =>
      setState({ step: 'failed', message, confirmation });
    setState({ step: 'deleting' });
    deletion.run(confirmation, {
      onSuccess: ({ isComplete }) => {
        if (isComplete) {
          closeOverlay();
          showSnackbar(t('settings.deleteAll.done'));
        } else {
          showFailure(t('settings.deleteAll.incomplete'));
        }
      },
      onError: (error) => showFailure(getUserMessage(error, t('settings.deleteAll.failed'))),
    });
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        label={t('settings.deleteAll.label')}
        isDestructive
        onPress={() => setState({ step: 'confirming' })}
      />
      {state.step === 'confirming' && (
        <DeleteAllSheet onConfirm={startDeletion} onClose={closeOverlay} />
      )}
      {/* Not dismissable: a photo added during the deletion would lose its file. */}
      {state.step === 'deleting' && (
        <AppDialog title={t('settings.deleteAll.deleting')} message={t('common.keepAppOpen')}>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        </AppDialog>
      )}
      {state.step === 'failed' && (
        <ConfirmDialog
          title={t('settings.deleteAll.failureTitle')}
          message={state.message}
          confirmLabel={t('common.tryAgain')}
          cancelLabel={t('common.close')}
          isDestructive
          onConfirm={() => startDeletion(state.confirmation)}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
