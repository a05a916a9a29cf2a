import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listPlantSummaries } from '../../../database/plantRepository';
import type { PlantSummary } from '../../../domain/plant';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { filterPlants } from '../../../shared/plants/filterPlants';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { Screen } from '../../../shared/ui/Screen';
import { MessageState } from '../../../shared/ui/states/MessageState';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { PlantGrid } from '../components/PlantGrid';
import { PlantsHeader } from '../components/PlantsHeader';

const SKELETON_HEIGHTS = [200, 200, 200];

export function PlantsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useDatabaseQuery(['plantSummaries'], ({ database }) =>
    listPlantSummaries(database),
  );
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasPlants = query.data !== undefined && query.data.length > 0;

  function closeSearch(): void {
    setSearchText(null);
  }

  function openAddForm(): void {
    // A search that stayed open could hide the new plant.
    closeSearch();
    navigation.navigate('AddPlant');
  }

  function renderPlants(plants: readonly PlantSummary[]): ReactNode {
    if (plants.length === 0) {
      return (
        <MessageState
          illustration={{ method: 'sphagnum', stage: 'established' }}
          title={t('plants.empty.title')}
          message={t('plants.empty.message')}
        >
          <Button icon="plus" label={t('plants.add')} onPress={openAddForm} />
        </MessageState>
      );
    }
    const matchingPlants = filterPlants(plants, searchText ?? '');
    if (matchingPlants.length === 0) {
      return (
        <MessageState
          icon="magnify"
          title={t('plants.noMatch.title')}
          message={t('plants.noMatch.message')}
        >
          <Button variant="secondary" label={t('plants.noMatch.showAll')} onPress={closeSearch} />
        </MessageState>
      );
    }
    return <PlantGrid plants={matchingPlants} searchText={searchText} />;
  }

  return (
    <Screen>
      <PlantsHeader
        canSearch={hasPlants}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {renderPlants}
      </QueryContent>
      {hasPlants && <FloatingButton label={t('plants.add')} onPress={openAddForm} />}
    </Screen>
  );
}
