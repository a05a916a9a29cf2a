/** People add or omit these at will: "jade", "jade plant", "jade cutting". */
const GENERIC_WORDS = `plant plants houseplant tree bush shrub vine succulent herb flower leaf
  cutting cuttings node common of the a n var subsp sp`;

/** These narrow a name down, but do not identify a plant. */
const DESCRIPTIVE_WORDS = `variegated variegata dwarf mini giant trailing climbing creeping
  black blue golden green pink purple red silver white yellow`;

export const FULL_WEIGHT = 1;

function assignWeight(words: string, weight: number): [string, number][] {
  return words.split(/\s+/).map((word) => [word, weight]);
}

const WEIGHTS = new Map([
  ...assignWeight(GENERIC_WORDS, 0.1),
  ...assignWeight(DESCRIPTIVE_WORDS, 0.5),
]);

/** Returns how much `word` says about which plant is meant, from 0 to `FULL_WEIGHT`. */
export function getWordWeight(word: string): number {
  return WEIGHTS.get(word) ?? FULL_WEIGHT;
}
