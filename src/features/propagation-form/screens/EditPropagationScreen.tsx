import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findPropagation } from '../../../database/propagationRepository';
import { DeletedPropagationState } from '../../../shared/propagations/DeletedPropagationState';
import type { ScreenProps } from '../../../shared/routes';
import { EditPropagationForm } from '../components/EditPropagationForm';
import { FormScreen } from '../components/FormScreen';

export function EditPropagationScreen({ route }: ScreenProps<'EditPropagation'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('form.editTitle')}
      readInitialData={({ database }) => findPropagation(database, route.params.propagationId)}
    >
      {(propagation) =>
        propagation ? (
          <EditPropagationForm propagation={propagation} />
        ) : (
          <DeletedPropagationState />
        )
      }
    </FormScreen>
  );
}
