import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createPropagations,
  type CreatePropagationsInput,
  type CreatePropagationsResult,
  createPropagationsSchema,
} from '../../../commands/propagations/createPropagations';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useStackNavigation } from '../../../shared/routes';
import { CommandForm } from '../../../shared/ui/form/CommandForm';
import { FieldRow } from '../../../shared/ui/form/FieldRow';
import { BatchNotice, CountField } from './BatchFields';
import { IdentityFields } from './IdentityFields';
import { LastWaterChangeField } from './LastWaterChangeField';
import { MethodField } from './MethodField';
import { MoreDetails } from './MoreDetails';
import { ParentField } from './ParentField';
import { ScheduleFields } from './ScheduleFields';
import { SpeciesInsight } from './SpeciesInsight';

interface AddPropagationFormProps {
  initialValues: CreatePropagationsInput;
}

export function AddPropagationForm({ initialValues }: AddPropagationFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(createPropagationsSchema),
    defaultValues: initialValues,
  });
  const count = useWatch({ control: form.control, name: 'count' });

  /** One propagation opens its Detail. A batch returns to the screen that opened the form. */
  function showSaved({ propagations, photoFailureMessage }: CreatePropagationsResult): void {
    const messages: string[] = [];
    const [first] = propagations;
    if (first && propagations.length === 1) {
      navigation.replace('PropagationDetail', { propagationId: first.id });
    } else {
      navigation.goBack();
      const jarNumbers = propagations.map(({ jarNumber }) => jarNumber);
      const jarRange = { first: Math.min(...jarNumbers), last: Math.max(...jarNumbers) };
      messages.push(t('form.batchSaved', { count: propagations.length, ...jarRange }));
    }
    if (photoFailureMessage) {
      messages.push(t('form.savedWithoutPhoto', { reason: photoFailureMessage }));
    }
    if (messages.length > 0) {
      showSnackbar(messages.join(' '));
    }
  }

  return (
    <CommandForm
      form={form}
      command={createPropagations}
      submitLabel={t('form.save', { count })}
      onSaved={showSaved}
    >
      <IdentityFields />
      <MethodField />
      <SpeciesInsight />
      <ScheduleFields dateFields={['startDate']} />
      <LastWaterChangeField />
      <MoreDetails summary={t('form.addDetailsSummary')}>
        <FieldRow>
          <ParentField />
          <CountField />
        </FieldRow>
        <BatchNotice />
      </MoreDetails>
    </CommandForm>
  );
}
