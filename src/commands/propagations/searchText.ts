import type { Propagation } from '../../domain/propagation';
import { normalizeText } from '../../domain/text';

export function buildPropagationSearchText(propagation: Propagation): string {
  const { jarNumber, nickname, species, location, notes } = propagation;
  return normalizeText([`#${jarNumber}`, nickname, species, location, notes].join(' '));
}
