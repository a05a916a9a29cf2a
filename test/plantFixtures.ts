import { seedPlant, seedPropagation } from '../dev/seeding/seedRecords';
import { editPropagation } from '../src/commands/propagations/editPropagation';
import { loadPropagation } from '../src/commands/propagations/savePropagation';
import { buildFamilyTree, type Descendant } from '../src/domain/familyTree';
import type { Plant } from '../src/domain/plant';
import { buildEditInput } from './commandInputs';
import type { TestContext } from './createTestContext';
import { listDocumentFiles } from './storedState';

/** Seeds "Cutting <label>", established from `parent`, and "Plant <label>" promoted from it. */
async function seedPromotedCutting(context: TestContext, label: string, parent: Plant) {
  const cutting = await seedPropagation(context, {
    nickname: `Cutting ${label}`,
    parentPlantId: parent.id,
    establishedDate: '2027-03-05',
  });
  const plant = await seedPlant(context, {
    name: `Plant ${label}`,
    originPropagationId: cutting.id,
  });
  return { cutting, plant };
}

/** Plant A → Cutting B → Plant B → Cutting C → Plant C. */
export async function seedThreeGenerations(context: TestContext) {
  const plantA = await seedPlant(context, { name: 'Plant A' });
  const { cutting: cuttingB, plant: plantB } = await seedPromotedCutting(context, 'B', plantA);
  const { cutting: cuttingC, plant: plantC } = await seedPromotedCutting(context, 'C', plantB);
  return { plantA, cuttingB, plantB, cuttingC, plantC };
}

/** Saves the edit form's values with only the parent changed. */
export async function setParent(
  context: TestContext,
  propagationId: string,
  parentPlantId: string | null,
) {
  const propagation = await loadPropagation(context.database, propagationId);
  await editPropagation(context, buildEditInput(propagation, { parentPlantId }));
}

/** The `localUri` of every stored file. */
export function listStoredPhotoUris(context: TestContext) {
  const prefix = `${context.fileStorage.documentDirectory}/`;
  return listDocumentFiles(context).map((path) => path.slice(prefix.length));
}

export function buildDescendant(
  id: string,
  parentPlantId: string,
  fields: Partial<Descendant> = {},
): Descendant {
  return {
    id,
    parentPlantId,
    recordType: 'propagation',
    name: id,
    photoUri: null,
    method: 'water',
    stage: 'cutting',
    outcome: 'active',
    transferredDate: null,
    ...fields,
  };
}

/** The root's id is "0", and the descendants are numbered breadth-first from "1". */
export function buildNumberedTree(descendantCount: number, childrenPerPlant: number) {
  const descendants = Array.from({ length: descendantCount }, (_, index) =>
    buildDescendant(`${index + 1}`, `${Math.floor(index / childrenPerPlant)}`),
  );
  return buildFamilyTree('0', descendants);
}
