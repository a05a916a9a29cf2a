import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPlantCuttings } from '../../../database/familyTreeQueries';
import type { PlantSummary } from '../../../domain/plant';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { PropagationCard } from '../../../shared/propagations/PropagationCard';
import { SPACING } from '../../../shared/theme/tokens';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { NoCuttingsMessage } from './NoCuttingsMessage';
import { PlantCard } from './PlantCard';

export function CuttingsSection({ plant }: { plant: PlantSummary }): ReactNode {
  const openRecord = useOpenRecord();
  const query = useDatabaseQuery(['plantCuttings', plant.id], ({ database }) =>
    listPlantCuttings(database, plant.id),
  );
  return (
    <QueryContent query={query}>
      {(propagations) => (
        <FlashList
          data={propagations}
          keyExtractor={(propagation) => propagation.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<PlantCard plant={plant} />}
          ListEmptyComponent={<NoCuttingsMessage segment="cuttings" />}
          renderItem={({ item: propagation }) => (
            <View style={styles.row}>
              <PropagationCard
                propagation={propagation}
                onPress={() => openRecord('propagation', propagation.id)}
              />
            </View>
          )}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { paddingTop: SPACING.sm },
});
