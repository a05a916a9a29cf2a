import { useTranslation } from 'react-i18next';
import type { AppContext } from '../../commands/AppContext';
import { useCommand } from './useCommand';
import { useSnackbar } from './useSnackbar';

/** Returns a function that shows `message` with an Undo button, which runs `undoCommand`. */
export function useUndoSnackbar<Input>(
  undoCommand: (context: AppContext, input: Input) => Promise<unknown>,
): (message: string, undoInput: Input) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const undo = useCommand(undoCommand);
  return (message, undoInput) =>
    showSnackbar(message, { label: t('common.undo'), onPress: () => undo.run(undoInput) });
}
