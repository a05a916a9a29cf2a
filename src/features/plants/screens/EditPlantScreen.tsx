import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { editPlant } from '../../../commands/plants/savePlant';
import { usePlant } from '../../../shared/plants/usePlant';
import type { ScreenProps } from '../../../shared/routes';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { DeletedPlantState } from '../components/DeletedPlantState';
import { PlantForm } from '../components/PlantForm';

const SKELETON_HEIGHTS = [71, 71];

export function EditPlantScreen({ navigation, route }: ScreenProps<'EditPlant'>): ReactNode {
  const { t } = useTranslation();
  const { plantId } = route.params;
  const query = usePlant(plantId);
  return (
    <Screen>
      <Header title={t('plants.form.editTitle')} leading="close" />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS} keepsContentOnError>
        {(plant) =>
          plant ? (
            <PlantForm
              plant={plant}
              command={(context, fields) => editPlant(context, { ...fields, plantId })}
              onSaved={() => navigation.goBack()}
            />
          ) : (
            <DeletedPlantState />
          )
        }
      </QueryContent>
    </Screen>
  );
}
