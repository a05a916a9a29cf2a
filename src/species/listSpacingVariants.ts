import type { SpeciesIndex } from './speciesIndex';

const MIN_PART_LENGTH = 2;

/** Splits "snakeplant" into indexed words, or returns null when it has no such split. */
function splitCompound(index: SpeciesIndex, compound: string): string[] | null {
  for (let length = compound.length - MIN_PART_LENGTH; length >= MIN_PART_LENGTH; length -= 1) {
    const head = compound.slice(0, length);
    const tail = compound.slice(length);
    if (index.has(head)) {
      const tailWords = index.has(tail) ? [tail] : splitCompound(index, tail);
      if (tailWords) {
        return [head, ...tailWords];
      }
    }
  }
  return null;
}

function listSplitVariants(index: SpeciesIndex, words: string[]): string[][] {
  const splitWords = words.flatMap((word) => splitCompound(index, word) ?? [word]);
  return splitWords.length > words.length ? [splitWords] : [];
}

function listJoinedVariants(index: SpeciesIndex, words: string[]): string[][] {
  return words.slice(0, -1).flatMap((_, offset) => {
    const compound = words.slice(offset, offset + 2).join('');
    return index.has(compound)
      ? [[...words.slice(0, offset), compound, ...words.slice(offset + 2)]]
      : [];
  });
}

/** Returns the other ways to space `words` that give indexed words: "spider wort" as "spiderwort". */
export function listSpacingVariants(index: SpeciesIndex, words: string[]): string[][] {
  return [...listSplitVariants(index, words), ...listJoinedVariants(index, words)];
}
