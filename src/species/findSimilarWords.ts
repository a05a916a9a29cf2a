import type { SpeciesIndex } from './speciesIndex';

const SIMILARITY = { exact: 1, inflection: 0.97, prefix: 0.85, oneTypo: 0.74, twoTypos: 0.6 };

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 5;

const SINGULAR_AND_PLURAL_SUFFIXES = [
  ['', 's'],
  ['', 'es'],
  ['y', 'ies'],
  ['f', 'ves'],
  ['us', 'i'],
] as const;

function replaceSuffix(word: string, suffix: string, replacement: string): string[] {
  return word.endsWith(suffix) ? [word.slice(0, word.length - suffix.length) + replacement] : [];
}

function listInflections(word: string): string[] {
  return SINGULAR_AND_PLURAL_SUFFIXES.flatMap(([singular, plural]) => [
    ...replaceSuffix(word, singular, plural),
    ...replaceSuffix(word, plural, singular),
  ]);
}

/** The index counts two swapped letters as two edits, but they are one typo. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, offset) =>
      word.slice(0, offset) +
      word.charAt(offset + 1) +
      word.charAt(offset) +
      word.slice(offset + 2),
  );
}

/** Maps each indexed word that `queryWord` may stand for to its similarity, from 0 to 1. */
export function findSimilarWords(index: SpeciesIndex, queryWord: string): Map<string, number> {
  const similarities = new Map<string, number>();

  function addWords(words: Iterable<string>, similarity: number): void {
    for (const word of words) {
      if (!similarities.has(word)) {
        similarities.set(word, similarity);
      }
    }
  }

  function addIndexedWords(words: string[], similarity: number): void {
    addWords(
      words.filter((word) => index.has(word)),
      similarity,
    );
  }

  addIndexedWords([queryWord], SIMILARITY.exact);
  addIndexedWords(listInflections(queryWord), SIMILARITY.inflection);
  addWords(index.atPrefix(queryWord).keys(), SIMILARITY.prefix);
  const isKnownWord = similarities.size > 0;
  if (queryWord.length >= MIN_LENGTH_FOR_ONE_TYPO) {
    addIndexedWords(listTranspositions(queryWord), SIMILARITY.oneTypo);
    addWords(index.fuzzyGet(queryWord, 1).keys(), SIMILARITY.oneTypo);
  }
  if (queryWord.length >= MIN_LENGTH_FOR_TWO_TYPOS && !isKnownWord) {
    addWords(index.fuzzyGet(queryWord, 2).keys(), SIMILARITY.twoTypos);
  }
  return similarities;
}
