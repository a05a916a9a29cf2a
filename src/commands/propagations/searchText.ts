import type { Propagation } from '../../domain/propagation';
import { normalizeText } from '../../domain/text';
import { listSearchableNames } from '../../species/speciesCatalog';

export function buildPropagationSearchText(propagation: Propagation): string {
  const { jarNumber, nickname, location, notes, transferNote } = propagation;
  const speciesNames = listSearchableNames(propagation);
  return normalizeText(
    [`#${jarNumber}`, nickname, ...speciesNames, location, notes, transferNote].join(' '),
  );
}
