import { buildPlant, buildPropagation } from '../../../dev/seeding/builders';
import { hasParentCycle } from '../collection';

/** Each key is a plant, promoted from a propagation of the plant that is its value. */
function buildFamily(parentIds: Record<string, string | null>) {
  const entries = Object.entries(parentIds);
  return {
    plants: entries.map(([id]) => buildPlant({ id, originPropagationId: `origin-${id}` })),
    propagations: entries.map(([id, parentPlantId]) =>
      buildPropagation({ id: `origin-${id}`, parentPlantId }),
    ),
  };
}

it('finds no cycle among plants that share an ancestor', () => {
  expect(hasParentCycle(buildFamily({ c: 'a', b: 'a', a: null }))).toBe(false);
});

it('finds a plant that is its own parent', () => {
  expect(hasParentCycle(buildFamily({ a: 'a' }))).toBe(true);
});

it('finds a cycle that is reached from a plant outside it', () => {
  expect(hasParentCycle(buildFamily({ d: 'a', a: 'b', b: 'c', c: 'a' }))).toBe(true);
});
