import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '../../../commands/AppContext';
import { type PlantFields, plantFieldsSchema } from '../../../commands/plants/plantFields';
import type { SavePlantResult } from '../../../commands/plants/savePlant';
import type { Plant, PlantSummary } from '../../../domain/plant';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { SpeciesField } from '../../../shared/species/SpeciesField';
import { useSpeciesController } from '../../../shared/species/useSpeciesController';
import { CommandForm } from '../../../shared/ui/form/CommandForm';
import { TextField } from '../../../shared/ui/form/TextField';

interface PlantFormProps {
  /** Omitted for a new plant. */
  plant?: PlantSummary;
  command: (context: AppContext, fields: PlantFields) => Promise<SavePlantResult>;
  onSaved: (plant: Plant) => void;
}

function PhotoAndSpeciesFields({ storedPhotoUri }: { storedPhotoUri?: string | null }): ReactNode {
  const speciesController = useSpeciesController();
  const { field } = useController<PlantFields, 'pickedPhoto'>({ name: 'pickedPhoto' });
  const photoField = (
    <PhotoField
      pickedPhoto={field.value ?? null}
      storedPhotoUri={field.value === undefined ? storedPhotoUri : null}
      onChange={field.onChange}
    />
  );
  return <SpeciesField {...speciesController} leading={photoField} />;
}

export function PlantForm({ plant, command, onSaved }: PlantFormProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(plantFieldsSchema),
    defaultValues: {
      name: plant?.name ?? '',
      species: plant?.species ?? '',
      speciesKey: plant?.speciesKey ?? null,
      pickedPhoto: undefined,
    },
  });

  function showSaved(result: SavePlantResult): void {
    onSaved(result.plant);
    if (result.photoFailureMessage !== null) {
      showSnackbar(t('form.savedWithoutPhoto', { reason: result.photoFailureMessage }));
    }
  }

  return (
    <CommandForm
      form={form}
      command={command}
      submitLabel={t('plants.form.save')}
      onSaved={showSaved}
    >
      <Controller
        control={form.control}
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
      <PhotoAndSpeciesFields storedPhotoUri={plant?.photoUri} />
    </CommandForm>
  );
}
