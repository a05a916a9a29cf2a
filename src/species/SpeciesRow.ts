/** One line of a data file. See docs/species.md for the rules that a row follows. */
export type SpeciesRow = readonly [
  id: number,
  scientificName: string,
  commonNames?: readonly [string, ...string[]],
  formerNames?: readonly string[],
];
