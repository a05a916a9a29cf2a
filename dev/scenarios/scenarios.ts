import { FREE_PROPAGATION_LIMIT } from '../../src/domain/entitlement';
import { seedGeneratedCollection } from '../seeding/seedGeneratedCollection';
import { type SeedContext, seedUnreadableDatabase } from '../seeding/seedRecords';
import { seedSampleScenario } from './sample/seedSampleScenario';
import { seedFullTimeline } from './seedFullTimeline';
import { seedLargeTrees } from './seedLargeTrees';
import { seedLongNames } from './seedLongNames';

/** Each fills an empty installation. */
export const SCENARIOS = {
  empty: () => Promise.resolve(),
  sample: seedSampleScenario,
  'free-limit': (context) =>
    seedGeneratedCollection(context, { propagationCount: FREE_PROPAGATION_LIMIT }),
  'full-timeline': seedFullTimeline,
  large: (context) => seedGeneratedCollection(context, { propagationCount: 5000 }),
  'large-trees': seedLargeTrees,
  'long-names': seedLongNames,
  'unreadable-database': seedUnreadableDatabase,
} satisfies Record<string, (context: SeedContext) => Promise<void>>;
