/** Maximum lengths of user text, in Unicode code points. */
export const TEXT_LIMITS = {
  name: 60,
  species: 120,
  location: 60,
  caption: 200,
  transferNote: 200,
  notes: 2000,
} as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** Also removes U+0000, at which SQLite on iOS truncates a bound string. */
export function trimText(text: string): string {
  return text.replaceAll('\u0000', '').trim();
}

export function convertToSingleLine(text: string): string {
  return trimText(text).replace(/\s+/g, ' ');
}

/** Folds case, accents, apostrophes and white space, so that equal words compare as equal. */
export function normalizeText(text: string): string {
  return text
    .replace(/['‘’ʼ`´"“”]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function containsEveryWord(normalizedText: string, normalizedQuery: string): boolean {
  return normalizedQuery.split(' ').every((word) => normalizedText.includes(word));
}
