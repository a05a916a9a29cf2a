import type { AppContext } from '../../src/commands/AppContext';
import { getCurrentDate } from '../../src/commands/currentTime';
import { insertPlants, updatePlant } from '../../src/database/plantRepository';
import { addCalendarDays } from '../../src/domain/calendarDate';
import { METHODS, type Propagation } from '../../src/domain/propagation';
import { buildPlant } from './builders';
import { seedPropagations } from './seedRecords';

interface FamilyShape {
  /** The root plant's name. A descendant has this name and its number. */
  name: string;
  species?: string;
  descendantCount: number;
  childrenPerPlant: number;
}

/** Numbers the descendants breadth-first from 1, and promotes each one that has children. */
export async function seedFamily(
  context: AppContext,
  { name, species = name, descendantCount, childrenPerPlant }: FamilyShape,
): Promise<void> {
  const today = getCurrentDate(context.clock);
  const leafProgress: Partial<Propagation>[] = [
    { failedDate: today },
    {},
    { rootDate: today },
    { pottedDate: today },
    { rootDate: today, transferredDate: today },
  ];
  // The plant at index N is descendant N. The root is at index 0.
  const plants = Array.from({ length: Math.ceil(descendantCount / childrenPerPlant) }, (_, index) =>
    buildPlant({ name: index === 0 ? name : `${name} ${index}`, species }),
  );
  await context.database.runTransaction((transaction) => insertPlants(transaction, plants));

  const propagations = await seedPropagations(
    context,
    Array.from({ length: descendantCount }, (_, index) => {
      const number = index + 1;
      const isPromoted = number < plants.length;
      return {
        nickname: `${name} ${number}`,
        species,
        method: METHODS[index % METHODS.length],
        parentPlantId: plants[Math.floor(index / childrenPerPlant)]?.id,
        startDate: addCalendarDays(today, -5),
        ...(isPromoted ? { establishedDate: today } : leafProgress[number % leafProgress.length]),
      };
    }),
  );

  await context.database.runTransaction(async (transaction) => {
    for (const [index, plant] of plants.entries()) {
      const originPropagationId = propagations[index - 1]?.id ?? null;
      await updatePlant(transaction, { ...plant, originPropagationId });
    }
  });
}
