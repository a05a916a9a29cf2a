import { hierarchy, type HierarchyPointNode, tree as createTidyTree } from 'd3-hierarchy';
import type { Descendant, FamilyTree } from '../../../domain/familyTree';
import { SPACING } from '../../../shared/theme/tokens';
import { buildEdgeSegments, type EdgeSegment } from './edgeSegments';
import { calculateBounds, getCenterX, type Rectangle, type Size } from './geometry';

const TREE_PADDING = SPACING.sm;
const SIBLING_GAP = SPACING.sm;
const GENERATION_GAP = 44;
const MAX_NODE_WIDTH = 114;
/** The picture and the padding keep their height when the text grows. */
const NODE_HEIGHTS = { picture: 62, text: 48 };
export const MAX_NODE_FONT_SCALE = 2;

export interface TreeNode {
  descendant: Descendant;
  /** Null when the parent is the root plant. */
  parent: Descendant | null;
  generation: number;
  frame: Rectangle;
  /** Includes the children that are hidden while the node is collapsed. */
  childCount: number;
  isExpanded: boolean;
}

export interface TreeLayout {
  rootFrame: Rectangle;
  /** Without the root. Each node is followed by its descendants, which is the reading order. */
  nodes: TreeNode[];
  segments: EdgeSegment[];
  bounds: Rectangle;
}

interface TreeLayoutOptions {
  nodeSize: Size;
  isExpanded: (plantId: string) => boolean;
  /** A node of the previous layout that keeps its position, while the others move around it. */
  anchor?: TreeNode;
}

/** The root plant's datum is null. */
type PointNode = HierarchyPointNode<Descendant | null>;

/** At the default text size, three siblings fit across the window. */
export function calculateNodeSize(windowWidth: number, fontScale: number): Size {
  const columnWidth = (windowWidth - 2 * TREE_PADDING - 2 * SIBLING_GAP) / 3;
  const textScale = Math.min(Math.max(fontScale, 1), MAX_NODE_FONT_SCALE);
  return {
    width: Math.floor(Math.min(columnWidth, MAX_NODE_WIDTH) * textScale),
    height: Math.ceil(NODE_HEIGHTS.picture + NODE_HEIGHTS.text * textScale),
  };
}

/**
 * Puts the siblings that have children in the middle, under their parent, which keeps the tree
 * narrow and its later generations in view. Failed siblings come last.
 */
function arrangeChildren({ childrenByPlantId }: FamilyTree, plantId: string): Descendant[] {
  const children = childrenByPlantId.get(plantId) ?? [];
  const branches = children.filter(({ id }) => childrenByPlantId.has(id));
  const leaves = children
    .filter(({ id }) => !childrenByPlantId.has(id))
    .sort((first, second) => Number(hasFailed(first)) - Number(hasFailed(second)));
  const middleIndex = Math.floor(leaves.length / 2);
  return [...leaves.slice(0, middleIndex), ...branches, ...leaves.slice(middleIndex)];
}

function hasFailed(descendant: Descendant | null): boolean {
  return descendant?.outcome === 'failed';
}

/** Sets `x` to the centre of each node, and `y` to its top. */
function positionNodes(
  tree: FamilyTree,
  { nodeSize, isExpanded, anchor }: TreeLayoutOptions,
): PointNode {
  const visibleHierarchy = hierarchy<Descendant | null>(null, (descendant) => {
    const id = descendant?.id ?? tree.rootPlantId;
    return isExpanded(id) ? arrangeChildren(tree, id) : undefined;
  });
  const root = createTidyTree<Descendant | null>()
    .nodeSize([nodeSize.width + SIBLING_GAP, nodeSize.height + GENERATION_GAP])
    .separation(() => 1)(visibleHierarchy);

  const anchorNode = anchor && root.find((node) => node.data?.id === anchor.descendant.id);
  const shift = anchorNode ? getCenterX(anchor.frame) - anchorNode.x : 0;
  return root.each((node) => {
    node.x = Math.round(node.x + shift);
  });
}

export function calculateTreeLayout(tree: FamilyTree, options: TreeLayoutOptions): TreeLayout {
  const { width, height } = options.nodeSize;
  const getFrame = ({ x, y }: PointNode): Rectangle => ({
    left: x - width / 2,
    top: y,
    width,
    height,
  });
  const root = positionNodes(tree, options);

  const nodes: TreeNode[] = [];
  root.eachBefore((node) => {
    if (node.data) {
      nodes.push({
        descendant: node.data,
        parent: node.parent?.data ?? null,
        generation: node.depth + 1,
        frame: getFrame(node),
        childCount: tree.childrenByPlantId.get(node.data.id)?.length ?? 0,
        isExpanded: node.children !== undefined,
      });
    }
  });

  const segments = root.descendants().flatMap(({ x, y, children = [] }) =>
    buildEdgeSegments(
      { x, y: y + height },
      children.map((child) => ({
        x: child.x,
        y: child.y,
        isDashed: hasFailed(child.data),
      })),
    ),
  );
  const corners = root.descendants().flatMap(({ x, y }) => [
    { x: x - width / 2, y },
    { x: x + width / 2, y: y + height },
  ]);
  return {
    rootFrame: getFrame(root),
    nodes,
    segments,
    bounds: calculateBounds(corners, TREE_PADDING),
  };
}
