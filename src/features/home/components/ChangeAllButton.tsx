import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recordDueWaterChanges } from '../../../commands/propagations/bulkWaterChanges';
import type { ListCriteria } from '../../../domain/listCriteria';
import type { WaterLog } from '../../../domain/propagationEvents';
import { useCommand } from '../../../shared/hooks/useCommand';
import { Button } from '../../../shared/ui/Button';
import { useWaterChangeSnackbar } from '../hooks/useWaterChangeSnackbar';

/** Records a water change for every propagation that the Needs water heading counts. */
export function ChangeAllButton({ criteria }: { criteria: ListCriteria }): ReactNode {
  const { t } = useTranslation();
  const waterChanges = useCommand(recordDueWaterChanges);
  const showWaterChangeSnackbar = useWaterChangeSnackbar();

  function reportChanges(logs: WaterLog[]): void {
    // A repeated tap records nothing, and must not replace the first tap's Undo.
    if (logs.length > 0) {
      showWaterChangeSnackbar(t('home.bulk.water.done', { count: logs.length }), logs);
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
