import { seedGeneratedCollection } from '../../seeding/seedGeneratedCollection';
import type { SeedContext } from '../../seeding/seedRecords';

export function seedSampleScenario(context: SeedContext): Promise<void> {
  return seedGeneratedCollection(context, { propagationCount: 40 });
}
