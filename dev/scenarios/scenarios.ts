import { getCurrentDate } from '../../src/commands/currentTime';
import { addCalendarDays } from '../../src/domain/calendarDate';
import { FREE_PROPAGATION_LIMIT } from '../../src/domain/entitlement';
import { seedGeneratedCollection } from '../seeding/seedGeneratedCollection';
import {
  type SeedContext,
  seedPlant,
  seedPropagations,
  seedUnreadableDatabase,
} from '../seeding/seedRecords';
import { seedSampleScenario } from './sample/seedSampleScenario';
import { seedLargeTrees } from './seedLargeTrees';

const LONGEST_NAME = 'Grandmother’s variegated pothos from the north kitchen shelf';
const LONGEST_SPECIES =
  'Philodendron hederaceum var. oxycardium ‘Extraordinarily Variegated Silver Stripe’ × Philodendron erubescens ‘Princess’';

async function seedLongNames(context: SeedContext): Promise<void> {
  const today = getCurrentDate(context.clock);
  const plant = await seedPlant(context, { name: LONGEST_NAME, species: LONGEST_SPECIES });
  const fields = {
    nickname: LONGEST_NAME,
    species: LONGEST_SPECIES,
    location: LONGEST_NAME,
    notes: `${LONGEST_SPECIES}\n${LONGEST_SPECIES}`,
    parentPlantId: plant.id,
    startDate: addCalendarDays(today, -400),
    rootDate: addCalendarDays(today, -280),
  };
  await seedPropagations(context, [
    fields,
    { ...fields, method: 'air_layering', establishedDate: today },
    { ...fields, method: 'air_layering', establishedDate: today, transferredDate: today },
    { ...fields, method: 'air_layering', failedDate: today, failureReason: 'no_growth' },
  ]);
}

/** Each fills an empty installation. */
export const SCENARIOS = {
  empty: () => Promise.resolve(),
  sample: seedSampleScenario,
  'free-limit': (context) =>
    seedGeneratedCollection(context, { propagationCount: FREE_PROPAGATION_LIMIT }),
  large: (context) => seedGeneratedCollection(context, { propagationCount: 5000 }),
  'large-trees': seedLargeTrees,
  'long-names': seedLongNames,
  'unreadable-database': seedUnreadableDatabase,
} satisfies Record<string, (context: SeedContext) => Promise<void>>;
