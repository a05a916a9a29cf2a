import { useTranslation } from 'react-i18next';
import { deleteWaterLogs } from '../../../commands/propagations/waterChanges';
import type { WaterLog } from '../../../domain/propagationEvents';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';

/** Shows `message` with an Undo action that deletes `logs`, if there are any. */
export function useWaterChangeSnackbar(): (message: string, logs: readonly WaterLog[]) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const undo = useCommand(deleteWaterLogs);
  return (message, logs) => {
    const undoAction = { label: t('common.undo'), onPress: () => undo.run(logs) };
    showSnackbar(message, logs.length > 0 ? undoAction : undefined);
  };
}
