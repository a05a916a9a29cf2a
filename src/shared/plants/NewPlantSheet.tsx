import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { plantFieldsSchema } from '../../commands/plants/plantFields';
import { createPlant } from '../../commands/plants/savePlant';
import { getUserMessage } from '../../commands/UserFacingError';
import type { Plant } from '../../domain/plant';
import type { SpeciesIdentity } from '../../domain/species';
import { useCommand } from '../hooks/useCommand';
import { Button } from '../ui/Button';
import { TextField } from '../ui/form/TextField';
import { Sheet } from '../ui/overlays/Sheet';

interface NewPlantSheetProps {
  initialName: string;
  species?: SpeciesIdentity;
  onCreated: (plant: Plant) => void;
  onClose: () => void;
}

/** Creates a plant from its name, over the form that needs it as a parent. */
export function NewPlantSheet({
  initialName,
  species,
  onCreated,
  onClose,
}: NewPlantSheetProps): ReactNode {
  const { t } = useTranslation();
  const creation = useCommand(createPlant);
  // This sheet has no species field to show an error in, so an invalid species is left out.
  const validSpecies = plantFieldsSchema.omit({ name: true }).safeParse(species).data;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(plantFieldsSchema),
    defaultValues: { name: initialName, species: '', speciesKey: null, ...validSpecies },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const submitForm = handleSubmit((fields) =>
    creation.run(fields, {
      onSuccess: ({ plant }) => onCreated(plant),
      onError: (error) => setError('name', { message: getUserMessage(error) }),
    }),
  );

  return (
    <Sheet title={t('plants.parent.create')} hasUnsavedInput={fieldState.isDirty} onClose={onClose}>
      <TextField
        label={t('plants.form.name')}
        placeholder={t('plants.form.namePlaceholder')}
        hint={t('plants.parent.createHint')}
        error={fieldState.error?.message}
        defaultValue={initialName}
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('plants.form.save')}
        isBusy={creation.isPending}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
