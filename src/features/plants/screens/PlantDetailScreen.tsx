import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenAddPropagation } from '../../../shared/hooks/useOpenAddPropagation';
import { usePlant } from '../../../shared/plants/usePlant';
import type { ScreenProps } from '../../../shared/routes';
import { BottomBar } from '../../../shared/ui/BottomBar';
import { Button } from '../../../shared/ui/Button';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { CuttingsSection } from '../components/CuttingsSection';
import { DeletedPlantState } from '../components/DeletedPlantState';
import { FamilyTreeSection } from '../components/FamilyTreeSection';
import { PlantActions } from '../components/PlantActions';

const SEGMENTS = ['tree', 'cuttings'] as const;

export function PlantDetailScreen({ route }: ScreenProps<'PlantDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = usePlant(route.params.plantId);
  const openAddPropagation = useOpenAddPropagation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('tree');
  const Section = segment === 'tree' ? FamilyTreeSection : CuttingsSection;

  return (
    <Screen>
      <Header
        title={query.isPending ? '' : (query.data?.name ?? t('plants.page.title'))}
        leading="back"
        actions={query.data && <PlantActions plant={query.data} />}
      >
        {query.data !== null && (
          <SegmentedControl
            values={SEGMENTS}
            selectedValue={segment}
            getLabel={(value) => t(`plants.page.segments.${value}`)}
            onSelect={setSegment}
          />
        )}
      </Header>
      <QueryContent query={query}>
        {(plant) =>
          plant ? (
            <>
              <View style={styles.fill}>
                <Section key={plant.id} plant={plant} />
              </View>
              <BottomBar>
                <Button
                  icon="content-cut"
                  label={t('plants.page.takeCutting')}
                  onPress={() => openAddPropagation({ parentPlantId: plant.id })}
                  style={styles.fill}
                />
              </BottomBar>
            </>
          ) : (
            <DeletedPlantState />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
