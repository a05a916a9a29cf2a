import type { Propagation } from './propagation';

/** `speciesKey` is null for free text. */
export type SpeciesIdentity = Pick<Propagation, 'species' | 'speciesKey'>;
