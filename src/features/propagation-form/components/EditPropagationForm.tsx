import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  editPropagation,
  type EditPropagationResult,
  editPropagationSchema,
} from '../../../commands/propagations/editPropagation';
import { listLifecycleDates } from '../../../domain/dateOrder';
import type { Propagation } from '../../../domain/propagation';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useStackNavigation } from '../../../shared/routes';
import { CommandForm } from '../../../shared/ui/form/CommandForm';
import { buildEditValues } from '../initialValues';
import { IdentityFields } from './IdentityFields';
import { MethodField } from './MethodField';
import { MoreDetails } from './MoreDetails';
import { ParentField } from './ParentField';
import { ScheduleFields } from './ScheduleFields';

export function EditPropagationForm({ propagation }: { propagation: Propagation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(editPropagationSchema),
    defaultValues: buildEditValues(propagation),
  });

  function showSaved({ photoFailureMessage }: EditPropagationResult): void {
    navigation.goBack();
    if (photoFailureMessage) {
      showSnackbar(t('form.savedWithoutPhoto', { reason: photoFailureMessage }));
    }
  }

  return (
    <CommandForm
      form={form}
      command={editPropagation}
      submitLabel={t('form.saveChanges')}
      onSaved={showSaved}
    >
      <IdentityFields />
      <MethodField changedHint={t('form.methodCorrectionHint')} />
      <ScheduleFields dateFields={listLifecycleDates(propagation).map(({ field }) => field)} />
      <MoreDetails summary={t('form.editDetailsSummary')}>
        <ParentField propagationId={propagation.id} />
      </MoreDetails>
    </CommandForm>
  );
}
