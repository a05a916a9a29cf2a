import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { PropagationFields } from '../../../commands/propagations/propagationFields';
import type { Plant } from '../../../domain/plant';
import { ParentPlantField } from '../../../shared/plants/ParentPlantField';
import { useSpeciesController } from '../../../shared/species/useSpeciesController';

/** Choosing a parent also fills an empty species. */
export function ParentField({ propagationId }: { propagationId?: string }): ReactNode {
  const speciesController = useSpeciesController();
  const { field, fieldState } = useController<PropagationFields, 'parentPlantId'>({
    name: 'parentPlantId',
  });

  function selectParent(plant: Plant | null): void {
    field.onChange(plant?.id ?? null);
    if (plant?.species && speciesController.value.species.trim() === '') {
      speciesController.onChange({ species: plant.species, speciesKey: plant.speciesKey });
    }
  }

  return (
    <ParentPlantField
      plantId={field.value}
      propagationId={propagationId}
      newPlantSpecies={speciesController.value}
      error={fieldState.error?.message}
      onChange={selectParent}
    />
  );
}
