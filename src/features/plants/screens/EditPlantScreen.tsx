import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { editPlant, type PlantInput } from '../../../commands/plants/savePlant';
import { useCommand } from '../../../shared/hooks/useCommand';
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
  const saveCommand = useCommand((context, input: PlantInput) =>
    editPlant(context, { ...input, plantId }),
  );
  return (
    <Screen>
      <Header title={t('plants.form.editTitle')} leading="close" />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS} keepsContentOnError>
        {(plant) =>
          plant ? (
            <PlantForm
              plant={plant}
              saveCommand={saveCommand}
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
