import { useTabBarHeight } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { PlantSummary } from '../../../domain/plant';
import { SPACING } from '../../../shared/theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from '../../../shared/ui/FloatingButton';
import { Touchable } from '../../../shared/ui/Touchable';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { describeCuttingCount, PlantCard } from './PlantCard';

const CELL_PADDING = SPACING.md / 2;
const MAX_FONT_SCALE_FOR_TWO_COLUMNS = 1.5;

interface PlantGridProps {
  plants: readonly PlantSummary[];
  /** The grid scrolls to its top when this changes. */
  searchText: string | null;
}

function describePlant({ name, species, cuttingCount }: PlantSummary): string {
  return [name, species, describeCuttingCount(cuttingCount)]
    .filter((part) => part !== null)
    .join(', ');
}

export function PlantGrid({ plants, searchText }: PlantGridProps): ReactNode {
  const openRecord = useOpenRecord();
  const { fontScale } = useWindowDimensions();
  const paddingBottom = useTabBarHeight() + FLOATING_BUTTON_CLEARANCE;
  const listRef = useRef<FlashListRef<PlantSummary>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [searchText]);

  return (
    <FlashList
      ref={listRef}
      data={plants}
      numColumns={fontScale > MAX_FONT_SCALE_FOR_TWO_COLUMNS ? 1 : 2}
      keyExtractor={(plant) => plant.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      renderItem={({ item: plant }) => (
        <Touchable
          aria-label={describePlant(plant)}
          onPress={() => openRecord('plant', plant.id)}
          style={styles.cell}
        >
          <PlantCard plant={plant} isCompact />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING, paddingTop: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
