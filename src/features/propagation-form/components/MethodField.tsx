import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PropagationFields } from '../../../commands/propagations/propagationFields';
import { MethodPicker } from '../../../shared/propagations/MethodPicker';

interface MethodFieldProps {
  /** Shown once the user has chosen a method other than the initial one. */
  changedHint?: string;
}

export function MethodField({ changedHint }: MethodFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<PropagationFields, 'method'>({ name: 'method' });
  return (
    <MethodPicker
      label={t('form.method')}
      hint={fieldState.isDirty ? changedHint : undefined}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
