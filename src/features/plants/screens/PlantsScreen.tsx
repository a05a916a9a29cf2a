import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';
import { listPlantSummaries } from '../../../database/plantRepository';
import { filterPlants, type PlantSummary } from '../../../domain/plant';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { SearchBox } from '../../../shared/ui/form/SearchBox';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { MessageState } from '../../../shared/ui/states/MessageState';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { PlantGrid } from '../components/PlantGrid';

const SKELETON_HEIGHTS = [200, 200, 200];

export function PlantsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useDatabaseQuery(['plantSummaries'], ({ database }) =>
    listPlantSummaries(database),
  );
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasPlants = query.data !== undefined && query.data.length > 0;
  const isSearching = hasPlants && searchText !== null;
  useBackButton(closeSearch, useIsFocused() && isSearching);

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
    return <PlantGrid plants={matchingPlants} />;
  }

  const searchButton = isSearching ? (
    <IconButton icon="close" label={t('plants.closeSearch')} onPress={closeSearch} />
  ) : (
    <IconButton icon="magnify" label={t('plants.openSearch')} onPress={() => setSearchText('')} />
  );

  return (
    <Screen>
      <Header title={t('plants.title')} actions={hasPlants && searchButton}>
        {isSearching && (
          <SearchBox
            label={t('plants.search')}
            placeholder={t('plants.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        )}
      </Header>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {renderPlants}
      </QueryContent>
      {hasPlants && <FloatingButton label={t('plants.add')} onPress={openAddForm} />}
    </Screen>
  );
}
