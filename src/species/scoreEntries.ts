import { findSimilarWords } from './findSimilarWords';
import { FULL_WEIGHT, getWordWeight } from './getWordWeight';
import { isPopularSpecies } from './speciesCatalog';
import type { IndexedEntry, IndexedName, SpeciesIndex } from './speciesIndex';

const POINTS = {
  queryCoverage: 3,
  nameCoverage: 1,
  wholePhrase: 0.5,
  popularSpecies: 0.25,
  everydayName: 0.05,
};

/** Applies to a query word that is found only in another name of the same entry. */
const OTHER_NAME_FACTOR = 0.85;
const MIN_LOOKUP_PREFIX_LENGTH = 3;

interface QueryTerm {
  word: string;
  weight: number;
  similarWords: Map<string, number>;
}

interface ScoredName {
  name: string;
  /** The weighted share of the query that the name accounts for, from 0 to 1. */
  queryCoverage: number;
  /** The weighted share of the name that the query accounts for, from 0 to 1. */
  nameCoverage: number;
  score: number;
}

export interface ScoredEntry {
  indexedEntry: IndexedEntry;
  bestName: ScoredName;
  /** The entry's first name that covers the query as well as `bestName` does. */
  matchedName: string;
}

/** A short word is looked up only in full, because as a prefix it selects hundreds of entries. */
function listLookupWords({ word, similarWords }: QueryTerm): string[] {
  return word.length >= MIN_LOOKUP_PREFIX_LENGTH ? [...similarWords.keys()] : [word];
}

/** A word of little weight, such as "plant", is looked up only when the query has no other. */
function findCandidates(index: SpeciesIndex, terms: QueryTerm[]): Set<IndexedEntry> {
  function findEntries(term: QueryTerm): IndexedEntry[] {
    return listLookupWords(term).flatMap((word) => index.get(word) ?? []);
  }

  const entries = terms.filter(({ weight }) => weight === FULL_WEIGHT).flatMap(findEntries);
  return new Set(entries.length > 0 ? entries : terms.slice(0, 1).flatMap(findEntries));
}

function getSimilarity({ similarWords }: QueryTerm, words: readonly string[]): number {
  let similarity = 0;
  for (const word of words) {
    similarity = Math.max(similarity, similarWords.get(word) ?? 0);
  }
  return similarity;
}

function calculateQueryCoverage(
  terms: QueryTerm[],
  name: IndexedName,
  entry: IndexedEntry,
): number {
  let matchedWeight = 0;
  let totalWeight = 0;
  for (const term of terms) {
    const similarity =
      getSimilarity(term, name.words) || OTHER_NAME_FACTOR * getSimilarity(term, entry.words);
    matchedWeight += term.weight * similarity;
    totalWeight += term.weight;
  }
  return matchedWeight / totalWeight;
}

function calculateNameCoverage(matchedWords: Set<string>, name: IndexedName): number {
  let matchedWeight = 0;
  let totalWeight = 0;
  for (const word of name.words) {
    // A first word always matters: a tree fern is one kind of fern.
    const weight = word === name.words[0] ? FULL_WEIGHT : getWordWeight(word);
    matchedWeight += matchedWords.has(word) ? weight : 0;
    totalWeight += weight;
  }
  return matchedWeight / totalWeight;
}

/** Tells "umbrella tree" from "umbrella plant", which differ only in a word of little weight. */
function isWholePhrase(terms: QueryTerm[], name: IndexedName): boolean {
  return (
    terms.length > 1 &&
    terms.length === name.words.length &&
    terms.every((term) => getSimilarity(term, name.words) > 0)
  );
}

/** Scores each entry that has a name resembling `queryWords`. */
export function scoreEntries(index: SpeciesIndex, queryWords: string[]): ScoredEntry[] {
  const terms = queryWords.map((word) => ({
    word,
    weight: getWordWeight(word),
    similarWords: findSimilarWords(index, word),
  }));
  const matchedWords = new Set(terms.flatMap(({ similarWords }) => [...similarWords.keys()]));

  function scoreName(indexedEntry: IndexedEntry, name: IndexedName): ScoredName {
    const { entry } = indexedEntry;
    const queryCoverage = calculateQueryCoverage(terms, name, indexedEntry);
    const nameCoverage = calculateNameCoverage(matchedWords, name);
    const score =
      POINTS.queryCoverage * queryCoverage +
      POINTS.nameCoverage * nameCoverage +
      (nameCoverage === 1 && isWholePhrase(terms, name) ? POINTS.wholePhrase : 0) +
      (isPopularSpecies(entry) ? POINTS.popularSpecies : 0) +
      (name.name === entry.commonNames[0] ? POINTS.everydayName : 0);
    return { name: name.name, queryCoverage, nameCoverage, score };
  }

  return [...findCandidates(index, terms)].map((indexedEntry) => {
    const names = indexedEntry.names
      .filter(({ words }) => words.some((word) => matchedWords.has(word)))
      .map((name) => scoreName(indexedEntry, name));
    const bestName = names.reduce((best, name) => (name.score > best.score ? name : best));
    const matchedName =
      names.find((name) => name.queryCoverage >= bestName.queryCoverage) ?? bestName;
    return { indexedEntry, bestName, matchedName: matchedName.name };
  });
}
