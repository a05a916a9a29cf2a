import { AROIDS } from './data/aroids';
import { FOLIAGE_PLANTS } from './data/foliagePlants';
import { HERBS } from './data/herbs';

export const SPECIES_ROWS = [AROIDS, FOLIAGE_PLANTS, HERBS].flat();
