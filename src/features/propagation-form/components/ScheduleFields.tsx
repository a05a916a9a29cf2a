import type { ReactNode } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PropagationFields } from '../../../commands/propagations/propagationFields';
import type { LifecycleDateField } from '../../../domain/dateOrder';
import type { Propagation } from '../../../domain/propagation';
import { WaterIntervalField } from '../../../shared/propagations/WaterIntervalField';
import { DateField } from '../../../shared/ui/form/DateField';
import { FieldRow } from '../../../shared/ui/form/FieldRow';

type ScheduleValues = PropagationFields & Pick<Propagation, LifecycleDateField | 'lastWaterChange'>;

/** The water interval, for the water method only, and a date picker for each of `dateFields`. */
export function ScheduleFields({ dateFields }: { dateFields: LifecycleDateField[] }): ReactNode {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<ScheduleValues>();
  const method = useWatch({ control, name: 'method' });
  return (
    <FieldRow>
      {method === 'water' && (
        <Controller
          control={control}
          name="waterIntervalDays"
          render={({ field }) => (
            <WaterIntervalField value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      {dateFields.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`form.dates.${name}`)}
              value={field.value}
              error={fieldState.error?.message}
              onChange={(date) => {
                // Changing either date of a conflict can resolve it.
                clearErrors([...dateFields, 'lastWaterChange']);
                field.onChange(date);
              }}
            />
          )}
        />
      ))}
    </FieldRow>
  );
}
