import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  acceptsLastWaterChange,
  type CreatePropagationsInput,
} from '../../../commands/propagations/createPropagations';
import { addCalendarDays } from '../../../domain/calendarDate';
import { useCurrentDate } from '../../../shared/hooks/useCurrentDate';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { Chip } from '../../../shared/ui/Chip';
import { RecentDateField } from '../../../shared/ui/form/RecentDateField';

/** Keeps a back-dated water propagation from being overdue as soon as it is saved. */
export function LastWaterChangeField(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useCurrentDate();
  const { control } = useFormContext<CreatePropagationsInput>();
  const { field, fieldState } = useController({ control, name: 'lastWaterChange' });
  const [method, startDate, waterIntervalDays] = useWatch({
    control,
    name: ['method', 'startDate', 'waterIntervalDays'],
  });
  if (!acceptsLastWaterChange({ method, startDate }, today)) {
    return null;
  }

  const dueDate = addCalendarDays(field.value ?? startDate, waterIntervalDays);
  const hintKey = dueDate < today ? 'overdueHint' : 'dueHint';
  return (
    <RecentDateField
      label={t('form.lastWaterChange.label')}
      hint={t(`form.lastWaterChange.${hintKey}`, { date: formatDate(dueDate) })}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
      leading={
        <Chip
          role="radio"
          label={t('form.lastWaterChange.none')}
          isSelected={field.value === null}
          onPress={() => field.onChange(null)}
        />
      }
    />
  );
}
