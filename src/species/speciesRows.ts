import { AQUATIC_PLANTS } from './data/aquaticPlants';
import { AROIDS } from './data/aroids';
import { BEGONIAS_AND_PEPEROMIAS } from './data/begoniasAndPeperomias';
import { CACTI } from './data/cacti';
import { CLIMBERS } from './data/climbers';
import { FLOWERING_HOUSEPLANTS } from './data/floweringHouseplants';
import { FOLIAGE_PLANTS } from './data/foliagePlants';
import { FRUIT_AND_VEGETABLES } from './data/fruitAndVegetables';
import { GARDEN_FLOWERS } from './data/gardenFlowers';
import { HERBS } from './data/herbs';
import { HOYAS } from './data/hoyas';
import { PRAYER_PLANTS_FERNS_AND_PALMS } from './data/prayerPlantsFernsAndPalms';
import { SHRUBS_AND_TREES } from './data/shrubsAndTrees';
import { SUCCULENTS } from './data/succulents';

/** Houseplants come first, because an earlier row wins a tie. */
export const SPECIES_ROWS = [
  AROIDS,
  HOYAS,
  BEGONIAS_AND_PEPEROMIAS,
  PRAYER_PLANTS_FERNS_AND_PALMS,
  FOLIAGE_PLANTS,
  FLOWERING_HOUSEPLANTS,
  SUCCULENTS,
  CACTI,
  AQUATIC_PLANTS,
  FRUIT_AND_VEGETABLES,
  HERBS,
  SHRUBS_AND_TREES,
  CLIMBERS,
  GARDEN_FLOWERS,
].flat();
