import fc from 'fast-check';
import { buildCreateInput } from '../../../../test/commandInputs';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { seedThreeGenerations, setParent } from '../../../../test/plantFixtures';
import { advanceStage } from '../../propagations/advanceStage';
import { createPropagations } from '../../propagations/createPropagations';
import { deletePropagations } from '../../propagations/deletePropagations';
import { undoStage } from '../../propagations/undoStage';
import { UserFacingError } from '../../UserFacingError';
import { deletePlant } from '../deletePlant';
import { promotePropagation } from '../promotePropagation';
import { createPlant } from '../savePlant';

const TODAY = '2027-03-10';

/** A plant's predecessor is its origin propagation, and a propagation's is its parent plant. */
interface Link {
  id: string;
  predecessorId: string | null;
}

type Edit = (
  context: TestContext,
  ids: { plantId: string; propagationId: string },
) => Promise<unknown>;

const EDITS = {
  setParent: (context, { propagationId, plantId }) => setParent(context, propagationId, plantId),
  clearParent: (context, { propagationId }) => setParent(context, propagationId, null),
  createPlant: (context) => createPlant(context, { name: 'Fig', species: '', speciesKey: null }),
  createPropagation: (context, { plantId }) =>
    createPropagations(context, buildCreateInput({ parentPlantId: plantId })),
  async establishAndPromote(context, { propagationId }) {
    for (const expectedStage of ['cutting', 'rooting', 'potting'] as const) {
      await advanceStage(context, { propagationId, expectedStage, date: TODAY });
    }
    await promotePropagation(context, propagationId);
  },
  undoEstablished: (context, { propagationId }) =>
    undoStage(context, {
      propagationId,
      expectedStage: 'established',
      isPlantRemovalConfirmed: true,
    }),
  deletePlant: (context, { plantId }) => deletePlant(context, plantId),
  deletePropagation: (context, { propagationId }) => deletePropagations(context, [propagationId]),
} satisfies Record<string, Edit>;

const stepArbitrary = fc.record({
  // Half of the steps set a parent, which is the edit that can close a cycle.
  editName: fc.oneof(
    fc.constant('setParent'),
    fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])),
  ),
  plantIndex: fc.nat(),
  propagationIndex: fc.nat(),
});

async function readLinks({ database }: TestContext) {
  return {
    plants: await database.selectRows<Link>(
      'SELECT id, originPropagationId AS predecessorId FROM plants ORDER BY rowid',
    ),
    propagations: await database.selectRows<Link>(
      'SELECT id, parentPlantId AS predecessorId FROM propagations ORDER BY rowid',
    ),
  };
}

function selectId(links: readonly Link[], index: number) {
  return links[index % links.length]?.id ?? 'deleted';
}

function hasCycle(links: readonly Link[]) {
  const predecessorIds = new Map(links.map((link) => [link.id, link.predecessorId]));
  return links.some((link) => {
    const visitedIds = new Set<string>();
    let id: string | null = link.id;
    while (id !== null && !visitedIds.has(id)) {
      visitedIds.add(id);
      id = predecessorIds.get(id) ?? null;
    }
    return id !== null;
  });
}

it('makes no cycle through any sequence of edits', async () => {
  const refusalMessages: string[] = [];
  function recordRefusal(error: unknown) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    refusalMessages.push(error.message);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
      const context = await createTestContext({ isPremium: true });
      await seedThreeGenerations(context);
      let links = await readLinks(context);
      for (const { editName, plantIndex, propagationIndex } of steps) {
        await EDITS[editName](context, {
          plantId: selectId(links.plants, plantIndex),
          propagationId: selectId(links.propagations, propagationIndex),
        }).catch(recordRefusal);

        links = await readLinks(context);
        expect(hasCycle([...links.plants, ...links.propagations])).toBe(false);
      }
    }),
    { seed: 20270310, numRuns: 60 },
  );

  // The property would hold trivially if no sequence attempted a cycle.
  expect(refusalMessages).toContainEqual(expect.stringContaining('descends from'));
});
