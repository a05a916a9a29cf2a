import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { movePropagation, removeMove } from '../../../../commands/propagations/methodChanges';
import type { CalendarDate } from '../../../../domain/calendarDate';
import type { Method } from '../../../../domain/propagation';
import type { MethodChange } from '../../../../domain/propagationEvents';
import { hasWaterSchedule, WATER_INTERVAL_DAYS } from '../../../../domain/waterSchedule';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useUndoSnackbar } from '../../../../shared/hooks/useUndoSnackbar';
import { EventDateSheet, type ShowError } from '../../../../shared/propagations/EventDateSheet';
import { MethodPicker } from '../../../../shared/propagations/MethodPicker';
import { WaterIntervalField } from '../../../../shared/propagations/WaterIntervalField';
import type { OverlayProps } from './OverlayProps';

export function MoveSheet({ propagation, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const move = useCommand(movePropagation);
  const showUndoSnackbar = useUndoSnackbar(removeMove);
  const [toMethod, setToMethod] = useState<Method | null>(null);
  const [waterIntervalDays, setWaterIntervalDays] = useState<number>(WATER_INTERVAL_DAYS.default);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function finishMove(methodChange: MethodChange | null): void {
    onClose();
    if (methodChange) {
      showUndoSnackbar(t('detail.move.done'), {
        methodChange,
        waterIntervalDays: propagation.waterIntervalDays,
      });
    }
  }

  function submitMove(date: CalendarDate, showError: ShowError): void {
    setIsSubmitted(true);
    if (toMethod) {
      move.run(
        { propagationId: propagation.id, toMethod, date, waterIntervalDays },
        { onSuccess: finishMove, onError: showError },
      );
    }
  }

  return (
    <EventDateSheet
      title={t('detail.menu.move')}
      message={t('detail.move.message')}
      dateLabel={t('detail.move.date')}
      confirmLabel={
        toMethod
          ? t('detail.move.confirm', { method: t(`propagation.methods.${toMethod}`) })
          : t('detail.move.confirmUnchosen')
      }
      isBusy={move.isPending}
      onConfirm={submitMove}
      onClose={onClose}
    >
      <MethodPicker
        label={t('detail.move.method')}
        value={toMethod}
        disabledMethod={propagation.method}
        error={isSubmitted && !toMethod ? t('detail.move.methodRequired') : undefined}
        onChange={setToMethod}
      />
      {toMethod && hasWaterSchedule({ ...propagation, method: toMethod, waterIntervalDays }) && (
        <WaterIntervalField value={waterIntervalDays} onChange={setWaterIntervalDays} />
      )}
    </EventDateSheet>
  );
}
