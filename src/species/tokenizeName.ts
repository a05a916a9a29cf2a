import { normalizeText } from '../domain/text';

/** Connectives and rank abbreviations, which people type or omit at will. */
const STOP_WORDS = new Set(['and', 'the', 'x', 'var', 'subsp', 'ssp', 'sp', 'spp', 'cv']);

/** Gives a singular and its plural the same form, which need not be a word: "pansies" is "pansi". */
function stemWord(word: string): string {
  if (word.length <= 3) {
    return word;
  }
  return word
    .replace(/ies$/, 'y')
    .replace(/leaves$/, 'leaf')
    .replace(/(to|ch|sh|ss|x)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

/** Splits a name or a query into normalized, stemmed words. */
export function tokenizeName(name: string): string[] {
  return normalizeText(name)
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !STOP_WORDS.has(word))
    .map(stemWord);
}
