import { buildDescendant, buildNumberedTree } from '../../../../../test/plantFixtures';
import { buildFamilyTree } from '../../../../domain/familyTree';
import { hasOverlap } from '../geometry';
import { calculateNodeSize, calculateTreeLayout, type TreeLayout } from '../treeLayout';

const FULLY_EXPANDED = { nodeSize: calculateNodeSize(390, 1), isExpanded: () => true };

function findNode({ nodes }: TreeLayout, id: string) {
  return nodes.find((node) => node.descendant.id === id);
}

describe.each([
  { shape: '500 nodes', tree: buildNumberedTree(499, 3) },
  { shape: '40 siblings', tree: buildNumberedTree(40, 40) },
  { shape: '30 generations', tree: buildNumberedTree(29, 1) },
])('a fully expanded tree of $shape', ({ tree }) => {
  const { nodes, segments } = calculateTreeLayout(tree, FULLY_EXPANDED);

  it('has no overlapping nodes', () => {
    const overlappingNodes = nodes.filter((node) =>
      nodes.some((other) => other !== node && hasOverlap(node.frame, other.frame)),
    );

    expect(overlappingNodes).toEqual([]);
  });

  it('has no edge segment larger than 256 × 32', () => {
    expect(Math.max(...segments.map(({ frame }) => frame.width))).toBeLessThanOrEqual(256);
    expect(Math.max(...segments.map(({ frame }) => frame.height))).toBeLessThanOrEqual(32);
  });
});

it('puts each generation in its own row', () => {
  const layout = calculateTreeLayout(buildNumberedTree(3, 2), FULLY_EXPANDED);

  expect(layout.rootFrame.top).toBe(0);
  expect(['1', '2', '3'].map((id) => findNode(layout, id)?.frame.top)).toEqual([154, 154, 308]);
});

it.each([320, 360, 390, 411.4])('fits three siblings in a window %d wide', (windowWidth) => {
  const options = { ...FULLY_EXPANDED, nodeSize: calculateNodeSize(windowWidth, 1) };

  const { bounds } = calculateTreeLayout(buildNumberedTree(3, 3), options);

  expect(bounds.width).toBeLessThanOrEqual(windowWidth);
});

it('puts a sibling with children between the growing and the failed siblings', () => {
  const tree = buildFamilyTree('root', [
    buildDescendant('promoted', 'root'),
    buildDescendant('failed', 'root', { outcome: 'failed' }),
    buildDescendant('growing', 'root'),
    buildDescendant('grandchild', 'promoted'),
  ]);

  const siblings = calculateTreeLayout(tree, FULLY_EXPANDED).nodes.filter(
    (node) => node.generation === 2,
  );

  expect(siblings.map((node) => node.descendant.id)).toEqual(['growing', 'promoted', 'failed']);
});

it('leaves out the descendants of a collapsed node', () => {
  const options = { ...FULLY_EXPANDED, isExpanded: (id: string) => id !== '1' };

  const { nodes } = calculateTreeLayout(buildNumberedTree(5, 1), options);

  expect(nodes).toMatchObject([{ descendant: { id: '1' }, childCount: 1, isExpanded: false }]);
});

it('keeps the position of the anchor when its branch expands', () => {
  const tree = buildNumberedTree(39, 3);
  const collapsed = calculateTreeLayout(tree, {
    ...FULLY_EXPANDED,
    isExpanded: (id) => id !== '1',
  });
  const anchor = findNode(collapsed, '1');

  const expanded = calculateTreeLayout(tree, { ...FULLY_EXPANDED, anchor });

  expect(findNode(expanded, '1')).toMatchObject({ isExpanded: true, frame: anchor?.frame });
  expect(expanded.rootFrame).not.toEqual(collapsed.rootFrame);
});
