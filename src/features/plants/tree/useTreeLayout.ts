import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type FamilyTree, listIdsToExpand } from '../../../domain/familyTree';
import {
  calculateNodeSize,
  calculateTreeLayout,
  type TreeLayout,
  type TreeNode,
} from './treeLayout';

const MAX_REVEALED_COUNTS = { initial: 24, perToggle: 8 };

interface CollapsibleTreeLayout {
  layout: TreeLayout;
  /** False for a tree that is small enough to start fully expanded. */
  isCollapsible: boolean;
  lastToggledNode: TreeNode | undefined;
  toggleNode: (node: TreeNode) => void;
}

export function useTreeLayout(tree: FamilyTree): CollapsibleTreeLayout {
  const { width, fontScale } = useWindowDimensions();
  const defaultExpandedIds = useMemo(
    () => new Set(listIdsToExpand(tree, tree.rootPlantId, MAX_REVEALED_COUNTS.initial)),
    [tree],
  );
  const [expansionOverrides, setExpansionOverrides] = useState<Record<string, boolean>>({});
  const [lastToggledNode, setLastToggledNode] = useState<TreeNode>();

  const layout = useMemo(
    () =>
      calculateTreeLayout(tree, {
        nodeSize: calculateNodeSize(width, fontScale),
        isExpanded: (id) => expansionOverrides[id] ?? defaultExpandedIds.has(id),
        anchor: lastToggledNode,
      }),
    [tree, width, fontScale, expansionOverrides, defaultExpandedIds, lastToggledNode],
  );

  const toggleNode = useCallback(
    (node: TreeNode) => {
      const { descendant, isExpanded } = node;
      const toggledIds = isExpanded
        ? [descendant.id]
        : listIdsToExpand(tree, descendant.id, MAX_REVEALED_COUNTS.perToggle);
      const changes = Object.fromEntries(toggledIds.map((id) => [id, !isExpanded]));
      setExpansionOverrides((overrides) => ({ ...overrides, ...changes }));
      setLastToggledNode(node);
    },
    [tree],
  );

  const startsCollapsed = defaultExpandedIds.size < tree.childrenByPlantId.size;
  const isCollapsible = startsCollapsed || lastToggledNode !== undefined;
  return { layout, isCollapsible, lastToggledNode, toggleNode };
}
