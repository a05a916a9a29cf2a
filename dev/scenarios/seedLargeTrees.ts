import type { AppContext } from '../../src/commands/AppContext';
import { seedFamily } from '../seeding/seedFamily';

/** Trees of 500 nodes, of 40 siblings and of 30 generations. */
const FAMILY_SHAPES = [
  { name: 'Pilea', species: 'Pilea peperomioides', descendantCount: 499, childrenPerPlant: 3 },
  { name: 'Spider', species: 'Chlorophytum comosum', descendantCount: 40, childrenPerPlant: 40 },
  { name: 'Coleus', species: 'Coleus scutellarioides', descendantCount: 29, childrenPerPlant: 1 },
];

export async function seedLargeTrees(context: AppContext): Promise<void> {
  for (const shape of FAMILY_SHAPES) {
    await seedFamily(context, shape);
  }
}
