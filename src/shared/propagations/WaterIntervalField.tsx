import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WATER_INTERVAL_DAYS } from '../../domain/waterSchedule';
import { StepperField } from '../ui/form/StepperField';

interface WaterIntervalFieldProps {
  value: number;
  onChange: (waterIntervalDays: number) => void;
}

export function WaterIntervalField({ value, onChange }: WaterIntervalFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepperField
      label={t('form.waterInterval')}
      value={value}
      valueText={t('common.dayCount', { count: value })}
      min={WATER_INTERVAL_DAYS.min}
      max={WATER_INTERVAL_DAYS.max}
      onChange={onChange}
    />
  );
}
