import { normalizeText } from '../domain/text';

const SEPARATORS = /[\s\-–—_.,:;!?()/&+×]+/;

/** The typed forms of "&" and the hybrid sign. */
const SEPARATOR_WORDS = new Set(['and', 'x']);

/** Splits a name or a query into normalized words. */
export function tokenizeName(name: string): string[] {
  return normalizeText(name)
    .split(SEPARATORS)
    .filter((word) => word !== '' && !SEPARATOR_WORDS.has(word));
}
