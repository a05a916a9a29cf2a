import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plant } from '../../domain/plant';
import type { SpeciesIdentity } from '../../domain/species';
import { SelectField } from '../ui/form/SelectField';
import { NewPlantSheet } from './NewPlantSheet';
import { ParentPlantSheet } from './ParentPlantSheet';
import { usePlant } from './usePlant';

interface ParentPlantFieldProps {
  plantId: string | null;
  /** The propagation being edited. The plants that descend from it are not offered. */
  propagationId?: string;
  /** The species of a plant that is created here: a cutting has the species of its parent. */
  newPlantSpecies?: SpeciesIdentity;
  onChange: (plant: Plant | null) => void;
  error?: string;
}

type OpenSheet = { type: 'list' } | { type: 'newPlant'; initialName: string };

export function ParentPlantField({
  plantId,
  propagationId,
  newPlantSpecies,
  onChange,
  error,
}: ParentPlantFieldProps): ReactNode {
  const { t } = useTranslation();
  const plant = usePlant(plantId);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const hasNoParent = plantId === null || plant.data === null;

  function selectPlant(selectedPlant: Plant | null): void {
    setOpenSheet(null);
    onChange(selectedPlant);
  }

  return (
    <>
      <SelectField
        label={t('plants.parent.label')}
        valueText={hasNoParent ? t('plants.parent.none') : (plant.data?.name ?? '')}
        error={error}
        onPress={() => setOpenSheet({ type: 'list' })}
      />
      {openSheet?.type === 'list' && (
        <ParentPlantSheet
          selectedPlantId={plantId}
          propagationId={propagationId}
          onSelect={selectPlant}
          onCreate={(initialName) => setOpenSheet({ type: 'newPlant', initialName })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet?.type === 'newPlant' && (
        <NewPlantSheet
          initialName={openSheet.initialName}
          species={newPlantSpecies}
          onCreated={selectPlant}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
