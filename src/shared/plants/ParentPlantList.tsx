import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Plant, PlantSummary } from '../../domain/plant';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SearchBox } from '../ui/form/SearchBox';
import { IconCircle } from '../ui/IconCircle';
import { Picture } from '../ui/Picture';
import { filterPlants } from './filterPlants';
import { getPlantIllustration } from './getPlantIllustration';
import { ParentPlantOption } from './ParentPlantOption';

const PICTURE_SIZE = 44;

export interface ParentPlantListProps {
  plants: readonly PlantSummary[];
  selectedPlantId: string | null;
  onSelect: (plant: Plant | null) => void;
  /** Receives the search text, to use as the new plant's name. */
  onCreate: (initialName: string) => void;
}

export function ParentPlantList({
  plants,
  selectedPlantId,
  onSelect,
  onCreate,
}: ParentPlantListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  const header = (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('plants.parent.create')}
        onPress={() => onCreate(query.trim())}
        style={styles.createButton}
      />
      {!isSearching && (
        <ParentPlantOption
          picture={<IconCircle icon="link-variant-off" size={PICTURE_SIZE} />}
          name={t('plants.parent.none')}
          isSelected={selectedPlantId === null}
          onPress={() => onSelect(null)}
        />
      )}
    </>
  );
  const emptyMessage = (
    <AppText color="secondaryText" isCentered style={styles.emptyMessage}>
      {t(isSearching ? 'plants.parent.noMatch' : 'plants.parent.empty')}
    </AppText>
  );

  return (
    <>
      {plants.length > 0 && (
        <SearchBox label={t('plants.search')} value={query} onChangeText={setQuery} />
      )}
      <BottomSheetFlatList
        data={filterPlants(plants, query)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={emptyMessage}
        renderItem={({ item: plant }) => (
          <ParentPlantOption
            picture={
              <Picture
                photoUri={plant.photoUri}
                illustration={getPlantIllustration(plant.id)}
                style={styles.picture}
              />
            }
            name={plant.name}
            species={plant.species}
            isSelected={plant.id === selectedPlantId}
            onPress={() => onSelect(plant)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  createButton: { marginBottom: SPACING.sm },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.round },
  emptyMessage: { padding: SPACING.xl },
});
