import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/routes';
import { AddPropagationForm } from '../components/AddPropagationForm';
import { FormScreen } from '../components/FormScreen';
import { readAddValues } from '../initialValues';

export function AddPropagationScreen({ route }: ScreenProps<'AddPropagation'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('form.addTitle')}
      readInitialData={(context) => readAddValues(context, route.params)}
    >
      {(initialValues) => <AddPropagationForm initialValues={initialValues} />}
    </FormScreen>
  );
}
