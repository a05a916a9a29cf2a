import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeMove } from '../../../../commands/propagations/methodChanges';
import type { MethodChange } from '../../../../domain/propagationEvents';
import { hasWaterSchedule, WATER_INTERVAL_DAYS } from '../../../../domain/waterSchedule';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { WaterIntervalField } from '../../../../shared/propagations/WaterIntervalField';
import { ConfirmDialog } from '../../../../shared/ui/overlays/ConfirmDialog';
import type { OverlayProps } from './OverlayProps';

interface MoveRemovalDialogProps extends OverlayProps {
  methodChange: MethodChange;
}

export function MoveRemovalDialog({
  propagation,
  methodChange,
  onClose,
}: MoveRemovalDialogProps): ReactNode {
  const { t } = useTranslation();
  const removal = useCommand(removeMove);
  const [waterIntervalDays, setWaterIntervalDays] = useState<number>(WATER_INTERVAL_DAYS.default);
  const { fromMethod } = methodChange;
  return (
    <ConfirmDialog
      title={t('detail.move.removeTitle')}
      message={t('detail.move.removeMessage', { method: t(`propagation.methods.${fromMethod}`) })}
      confirmLabel={t('detail.move.removeConfirm')}
      isDestructive
      isBusy={removal.isPending}
      onConfirm={() => removal.run({ methodChange, waterIntervalDays }, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {hasWaterSchedule({ ...propagation, method: fromMethod, waterIntervalDays }) && (
        <WaterIntervalField value={waterIntervalDays} onChange={setWaterIntervalDays} />
      )}
    </ConfirmDialog>
  );
}
