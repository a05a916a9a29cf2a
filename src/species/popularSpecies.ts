/** The scientific names of the most propagated plants. They rank above equally good matches. */
export const POPULAR_SPECIES: ReadonlySet<string> = new Set([
  'Epipremnum aureum',
  'Monstera deliciosa',
]);
