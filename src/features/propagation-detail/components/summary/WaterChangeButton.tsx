import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteWaterLogs, recordWaterChange } from '../../../../commands/propagations/waterChanges';
import type { Propagation } from '../../../../domain/propagation';
import type { WaterLog } from '../../../../domain/propagationEvents';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useCurrentDate } from '../../../../shared/hooks/useCurrentDate';
import { Button } from '../../../../shared/ui/Button';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar';

export function WaterChangeButton({ propagation }: { propagation: Propagation }): ReactNode {
  const { t } = useTranslation();
  const waterChange = useCommand(recordWaterChange);
  const showUndoSnackbar = useUndoSnackbar(deleteWaterLogs);
  const isChangedToday = propagation.lastWaterChange === useCurrentDate();

  function offerUndo(waterLog: WaterLog | null): void {
    if (waterLog) {
      showUndoSnackbar(t('detail.water.done'), [waterLog]);
    }
  }

  return (
    <Button
      variant={isChangedToday ? 'secondary' : 'primary'}
      icon={isChangedToday ? 'check' : 'water-check'}
      label={t(isChangedToday ? 'detail.water.changedToday' : 'detail.water.changeNow')}
      isDisabled={isChangedToday}
      onPress={() => waterChange.run({ propagationId: propagation.id }, { onSuccess: offerUndo })}
    />
  );
}
