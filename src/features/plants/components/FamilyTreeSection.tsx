import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { findParentOfPlant, listDescendants } from '../../../database/familyTreeQueries';
import { buildFamilyTree, countGenerations, type Descendant } from '../../../domain/familyTree';
import type { Plant, PlantSummary } from '../../../domain/plant';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { SPACING } from '../../../shared/theme/tokens';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import type { Size } from '../tree/geometry';
import { RootNode } from '../tree/RootNode';
import { TreeCanvas } from '../tree/TreeCanvas';
import { calculateNodeSize } from '../tree/treeLayout';
import { FamilyCounts } from './FamilyCounts';
import { NoCuttingsMessage } from './NoCuttingsMessage';
import { OriginLinks } from './OriginLinks';

const SKELETON_HEIGHTS = [58, 320];

interface FamilyProps {
  plant: PlantSummary;
  parentPlant: Plant | null;
  descendants: readonly Descendant[];
}

function EmptyFamily({ plant, parentPlant }: FamilyProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={[styles.summary, styles.emptyContent]}>
      <OriginLinks plant={plant} parentPlant={parentPlant} />
      <View style={styles.emptyTree}>
        <RootNode plant={plant} style={calculateNodeSize(width, fontScale)} />
        <NoCuttingsMessage segment="tree" />
      </View>
    </ScrollView>
  );
}

function Family({ plant, parentPlant, descendants }: FamilyProps): ReactNode {
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const tree = useMemo(() => buildFamilyTree(plant.id, descendants), [plant.id, descendants]);
  const generationCount = useMemo(() => countGenerations(tree), [tree]);
  return (
    <>
      <View style={styles.summary}>
        <FamilyCounts generationCount={generationCount} descendantCount={descendants.length} />
        <OriginLinks plant={plant} parentPlant={parentPlant} />
      </View>
      <View
        testID="family-tree"
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen under another one can report an empty layout, which would reset the view.
          if (layout.width > 0) {
            setCanvasSize(layout);
          }
        }}
        style={styles.canvas}
      >
        {canvasSize && (
          <TreeCanvas
            plant={plant}
            tree={tree}
            width={canvasSize.width}
            height={canvasSize.height}
          />
        )}
      </View>
    </>
  );
}

export function FamilyTreeSection({ plant }: { plant: PlantSummary }): ReactNode {
  const query = useDatabaseQuery(['family', plant.id], async ({ database }) => ({
    parentPlant: await findParentOfPlant(database, plant.id),
    descendants: await listDescendants(database, plant.id),
  }));
  return (
    <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {(family) =>
        family.descendants.length === 0 ? (
          <EmptyFamily plant={plant} {...family} />
        ) : (
          <Family plant={plant} {...family} />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  canvas: { flex: 1, marginTop: SPACING.xs },
  emptyContent: { flexGrow: 1 },
  emptyTree: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
