import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recordDueWaterChanges } from '../../../commands/propagations/bulkWaterChanges';
import { deleteWaterLogs } from '../../../commands/propagations/waterChanges';
import type { ListCriteria } from '../../../domain/listCriteria';
import type { WaterLog } from '../../../domain/propagationEvents';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useUndoSnackbar } from '../../../shared/hooks/useUndoSnackbar';
import { Button } from '../../../shared/ui/Button';

/** Records a water change for every propagation that the Needs water heading counts. */
export function ChangeAllButton({ criteria }: { criteria: ListCriteria }): ReactNode {
  const { t } = useTranslation();
  const waterChanges = useCommand(recordDueWaterChanges);
  const showUndoSnackbar = useUndoSnackbar(deleteWaterLogs);

  function reportChanges(logs: WaterLog[]): void {
    // A repeated tap records nothing, and must not replace the first tap's Undo.
    if (logs.length > 0) {
      showUndoSnackbar(t('home.bulk.water.done', { count: logs.length }), logs);
    }
  }

  return (
    <Button
      variant="link"
      label={t('home.water.changeAll')}
      isBusy={waterChanges.isPending}
      onPress={() => waterChanges.run(criteria, { onSuccess: reportChanges })}
    />
  );
}
