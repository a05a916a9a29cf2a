import type { Propagation, Stage } from './propagation';

const MAX_REVEALED_GENERATIONS = 4;

/** A propagation in a family tree. Once promoted, it has the id, name and photo of its plant. */
export interface Descendant extends Pick<
  Propagation,
  'method' | 'stage' | 'outcome' | 'transferredDate'
> {
  id: string;
  recordType: 'plant' | 'propagation';
  parentPlantId: string;
  name: string;
  photoUri: string | null;
}

export interface FamilyTree {
  rootPlantId: string;
  /** Has no entry for a plant without propagations. */
  childrenByPlantId: ReadonlyMap<string, Descendant[]>;
}

export function buildFamilyTree(
  rootPlantId: string,
  descendants: readonly Descendant[],
): FamilyTree {
  const childrenByPlantId = new Map<string, Descendant[]>();
  for (const descendant of descendants) {
    const siblings = childrenByPlantId.get(descendant.parentPlantId) ?? [];
    siblings.push(descendant);
    childrenByPlantId.set(descendant.parentPlantId, siblings);
  }
  return { rootPlantId, childrenByPlantId };
}

export function getDescendantState(
  descendant: Descendant,
): Stage | 'failed' | 'transferred' | 'promoted' {
  if (descendant.outcome === 'failed') {
    return 'failed';
  }
  if (descendant.transferredDate !== null) {
    return 'transferred';
  }
  return descendant.recordType === 'plant' ? 'promoted' : descendant.stage;
}

function listChildIds({ childrenByPlantId }: FamilyTree, parentIds: readonly string[]): string[] {
  return parentIds.flatMap((id) => childrenByPlantId.get(id) ?? []).map((child) => child.id);
}

/** The root plant is the first generation. */
export function countGenerations(tree: FamilyTree): number {
  let generationCount = 0;
  for (let ids = [tree.rootPlantId]; ids.length > 0; ids = listChildIds(tree, ids)) {
    generationCount += 1;
  }
  return generationCount;
}

/**
 * Returns `plantId`, and the plants of each later generation that can be expanded with it without
 * revealing more than `maxRevealedCount` descendants.
 */
export function listIdsToExpand(
  tree: FamilyTree,
  plantId: string,
  maxRevealedCount: number,
): string[] {
  const expandedIds = [plantId];
  let generationIds = listChildIds(tree, [plantId]);
  let revealedCount = generationIds.length;
  for (let depth = 1; depth < MAX_REVEALED_GENERATIONS; depth += 1) {
    const childIds = listChildIds(tree, generationIds);
    revealedCount += childIds.length;
    if (revealedCount > maxRevealedCount) {
      break;
    }
    expandedIds.push(...generationIds);
    generationIds = childIds;
  }
  return expandedIds.filter((id) => tree.childrenByPlantId.has(id));
}
