import type { SpeciesIdentity } from '../domain/species';
import { POPULAR_SPECIES } from './popularSpecies';
import type { SpeciesRow } from './SpeciesRow';
import { SPECIES_ROWS } from './speciesRows';
import { tokenizeName } from './tokenizeName';

export interface SpeciesEntry {
  /** Permanent: records store it as `speciesKey`. */
  id: number;
  scientificName: string;
  /** The first is the everyday name, which is the scientific name for a plant with no other. */
  commonNames: readonly [string, ...string[]];
  formerNames: readonly string[];
}

const HYBRID_SIGN = '×';

let entries: readonly SpeciesEntry[] | undefined;
let entriesById: Map<number, SpeciesEntry> | undefined;
const nameMapsByInitial = new Map<string, Map<string, SpeciesEntry>>();

function createEntry([id, scientificName, commonNames, formerNames]: SpeciesRow): SpeciesEntry {
  return {
    id,
    scientificName,
    commonNames: commonNames ?? [scientificName],
    formerNames: formerNames ?? [],
  };
}

export function isPopularSpecies(entry: SpeciesEntry): boolean {
  return POPULAR_SPECIES.has(entry.scientificName);
}

/** Returns every entry in order of precedence: the popular ones, then the rest, in list order. */
export function listSpecies(): readonly SpeciesEntry[] {
  if (!entries) {
    const listedEntries = SPECIES_ROWS.map(createEntry);
    entries = [
      ...listedEntries.filter(isPopularSpecies),
      ...listedEntries.filter((entry) => !isPopularSpecies(entry)),
    ];
  }
  return entries;
}

export function listSpeciesNames(entry: SpeciesEntry): string[] {
  return [entry.scientificName, ...entry.commonNames, ...entry.formerNames];
}

/** `id` is a record's `speciesKey`, which is null for free text. */
export function findSpeciesById(id: number | null): SpeciesEntry | null {
  if (id === null) {
    return null;
  }
  entriesById ??= new Map(listSpecies().map((entry) => [entry.id, entry]));
  return entriesById.get(id) ?? null;
}

function getNameKey(name: string): string {
  return tokenizeName(name).join('');
}

/** Maps only the names that start with `initial`: normalizing every name would delay a save. */
function buildNameMap(initial: string): Map<string, SpeciesEntry> {
  const everydayNames = new Map<string, SpeciesEntry>();
  const otherNames = new Map<string, SpeciesEntry>();
  for (const entry of listSpecies()) {
    for (const name of listSpeciesNames(entry)) {
      if (name.startsWith(initial) || name.startsWith(HYBRID_SIGN)) {
        const names = name === entry.commonNames[0] ? everydayNames : otherNames;
        const key = getNameKey(name);
        names.set(key, names.get(key) ?? entry);
      }
    }
  }
  return new Map([...otherNames, ...everydayNames]);
}

/**
 * Finds the entry with a name equal to `text`, ignoring case, accents, punctuation and spacing.
 * A shared name resolves to the entry that has it as its everyday name, or else to the first in
 * order of precedence.
 */
export function findSpeciesByName(text: string): SpeciesEntry | null {
  const key = getNameKey(text);
  if (key === '') {
    return null;
  }
  const initial = key.charAt(0).toUpperCase();
  const nameMap = nameMapsByInitial.get(initial) ?? buildNameMap(initial);
  nameMapsByInitial.set(initial, nameMap);
  return nameMap.get(key) ?? null;
}

/** Finds the entry that a record refers to by its key, or else names in free text. */
export function findSpecies({ species, speciesKey }: SpeciesIdentity): SpeciesEntry | null {
  return speciesKey === null ? findSpeciesByName(species) : findSpeciesById(speciesKey);
}

/** The names by which a search finds this species: its text, and every name of its entry. */
export function listSearchableNames(identity: SpeciesIdentity): string[] {
  const entry = findSpecies(identity);
  return [identity.species, ...(entry ? listSpeciesNames(entry) : [])];
}
