import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { FamilyTree } from '../../../domain/familyTree';
import type { PlantSummary } from '../../../domain/plant';
import { DescendantNode } from './DescendantNode';
import { EdgeSegmentView } from './EdgeSegmentView';
import { hasOverlap, type Size } from './geometry';
import { RootNode } from './RootNode';
import { TREE_CONTROLS_CLEARANCE, TreeControls } from './TreeControls';
import { useTreeLayout } from './useTreeLayout';
import { useTreeViewport } from './useTreeViewport';

interface TreeCanvasProps extends Size {
  plant: PlantSummary;
  tree: FamilyTree;
}

/** Mounts only the nodes and edge segments that are near the viewport. */
export function TreeCanvas({ plant, tree, width, height }: TreeCanvasProps): ReactNode {
  const { layout, isCollapsible, lastToggledNode, toggleNode } = useTreeLayout(tree);
  const { rootFrame, bounds: contentBounds } = layout;
  const hasControls = isCollapsible || contentBounds.width > width || contentBounds.height > height;
  const viewport = useMemo(
    () => ({
      width,
      height: hasControls ? height - TREE_CONTROLS_CLEARANCE : height,
      contentBounds,
    }),
    [width, height, hasControls, contentBounds],
  );
  const { gesture, isDragging, contentStyle, mountedRegion, availableSteps, runStep, resetView } =
    useTreeViewport({ viewport, rootFrame, focusedFrame: lastToggledNode?.frame });
  const segments = layout.segments.filter(({ frame }) => hasOverlap(frame, mountedRegion));
  const nodes = layout.nodes.filter(({ frame }) => hasOverlap(frame, mountedRegion));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, contentStyle]}>
            {segments.map((segment) => (
              <EdgeSegmentView key={segment.path} segment={segment} />
            ))}
            <RootNode plant={plant} style={[styles.root, rootFrame]} />
            {nodes.map((node) => (
              <DescendantNode
                key={node.descendant.id}
                node={node}
                parentName={(node.parent ?? plant).name}
                isDragging={isDragging}
                onToggle={isCollapsible ? toggleNode : undefined}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {hasControls && (
        <TreeControls availableSteps={availableSteps} onStep={runStep} onReset={resetView} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'left top' },
  root: { position: 'absolute' },
});
