import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { plantFieldsSchema } from '../../../commands/plants/plantFields';
import type { PlantInput, SavePlantResult } from '../../../commands/plants/savePlant';
import { getUserMessage } from '../../../commands/UserFacingError';
import type { Plant, PlantSummary } from '../../../domain/plant';
import type { Command } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { SpeciesField } from '../../../shared/species/SpeciesField';
import { FormLayout } from '../../../shared/ui/form/FormLayout';
import { TextField } from '../../../shared/ui/form/TextField';
import { useDiscardGuard } from '../../../shared/ui/form/useDiscardGuard';
import { Notice } from '../../../shared/ui/Notice';

interface PlantFormProps {
  /** Omitted for a new plant. */
  plant?: PlantSummary;
  saveCommand: Command<PlantInput, SavePlantResult>;
  onSaved: (plant: Plant) => void;
}

export function PlantForm({ plant, saveCommand, onSaved }: PlantFormProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(plantFieldsSchema),
    defaultValues: {
      name: plant?.name ?? '',
      species: plant?.species ?? '',
      speciesKey: plant?.speciesKey ?? null,
    },
  });
  const { field: speciesKeyField } = useController({ control, name: 'speciesKey' });
  const [pickedPhoto, setPickedPhoto] = useState<PlantInput['pickedPhoto']>();
  const isPhotoChanged = pickedPhoto !== undefined;
  const { allowLeaving, discardDialog } = useDiscardGuard(formState.isDirty || isPhotoChanged);
  const saveErrorMessage = formState.errors.root?.message;

  function finishSave(result: SavePlantResult): void {
    allowLeaving();
    onSaved(result.plant);
    if (result.hasPhotoFailed) {
      showSnackbar(t('plants.form.photoNotSaved'));
    }
  }

  const submitForm = handleSubmit((fields) =>
    saveCommand.run(
      { ...fields, pickedPhoto },
      {
        onSuccess: finishSave,
        onError: (error) => setError('root', { message: getUserMessage(error) }),
      },
    ),
  );

  return (
    <FormLayout
      submitLabel={t('plants.form.save')}
      isSubmitting={saveCommand.isPending}
      onSubmit={() => void submitForm()}
    >
      {saveErrorMessage !== undefined && <Notice isError message={saveErrorMessage} />}
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('plants.form.name')}
            placeholder={t('plants.form.namePlaceholder')}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="species"
        render={({ field, fieldState }) => (
          <SpeciesField
            ref={field.ref}
            value={{ species: field.value, speciesKey: speciesKeyField.value }}
            error={fieldState.error?.message}
            onChange={({ species, speciesKey }) => {
              field.onChange(species);
              speciesKeyField.onChange(speciesKey);
            }}
            leading={
              <PhotoField
                pickedPhoto={pickedPhoto ?? null}
                storedPhotoUri={isPhotoChanged ? null : plant?.photoUri}
                onChange={setPickedPhoto}
              />
            }
          />
        )}
      />
      {discardDialog}
    </FormLayout>
  );
}
