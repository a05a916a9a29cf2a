import type { SpeciesRow } from '../SpeciesRow';

export const FOLIAGE_PLANTS: readonly SpeciesRow[] = [
  [5001, 'Chlorophytum comosum', ['Spider plant', 'Airplane plant', 'Ribbon plant', 'Spider ivy', 'Spiderette']],
  [5002, 'Pilea peperomioides', ['Chinese money plant', 'Pilea', 'UFO plant', 'Pancake plant', 'Missionary plant', 'Coin plant', 'Friendship plant', 'Money plant', 'Pass-it-on plant']],
  [5003, 'Dracaena trifasciata', ['Snake plant', 'Mother-in-law’s tongue', 'Sansevieria', 'Viper’s bowstring hemp', 'Saint George’s sword'], ['Sansevieria trifasciata']],
  [5004, 'Ficus lyrata', ['Fiddle-leaf fig', 'FLF', 'Banjo fig']],
  [5005, 'Ficus elastica', ['Rubber plant', 'Rubber tree', 'Rubber fig', 'India rubber tree']],
  [5006, 'Tradescantia zebrina', ['Inch plant', 'Silver inch plant', 'Wandering dude', 'Wandering Jew', 'Zebrina'], ['Zebrina pendula']],
];
