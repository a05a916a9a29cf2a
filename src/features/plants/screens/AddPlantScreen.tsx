import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createPlant } from '../../../commands/plants/savePlant';
import type { ScreenProps } from '../../../shared/routes';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { PlantForm } from '../components/PlantForm';

export function AddPlantScreen({ navigation }: ScreenProps<'AddPlant'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('plants.form.addTitle')} leading="close" />
      <PlantForm
        command={createPlant}
        onSaved={(plant) => navigation.replace('PlantDetail', { plantId: plant.id })}
      />
    </Screen>
  );
}
