import type { SpeciesRow } from '../SpeciesRow';

export const HERBS: readonly SpeciesRow[] = [
  [11001, 'Ocimum basilicum', ['Basil', 'Sweet basil']],
  [11002, 'Mentha', ['Mint']],
  [11003, 'Salvia rosmarinus', ['Rosemary'], ['Rosmarinus officinalis']],
];
