import type { ExportedPhoto } from '../../database/exportQueries';
import { truncateText } from '../../domain/text';
import { t } from '../../i18n/i18n';
import type { PhotoEntry } from '../shareArchive';

/** At up to 4 bytes each, this leaves 55 of a file name's 255 bytes for the numbers and the date. */
const MAX_NAME_CODE_POINTS = 50;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;
/** Apostrophes, and the variation selector of an emoji, which is a mark. */
const OMITTED_CHARACTERS_PATTERN = /['’]|\uFE0F/g;

/** Keeps the letters and digits of any script. The result can be empty. */
function sanitizeName(name: string): string {
  const words = name
    .replace(OMITTED_CHARACTERS_PATTERN, '')
    .replace(UNSAFE_CHARACTERS_PATTERN, ' ')
    .trim();
  // iOS decomposes file names, so the limit applies to the longer, decomposed form.
  return truncateText(words.normalize('NFD'), MAX_NAME_CODE_POINTS).normalize('NFC');
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

function buildOwnerLabel({ jarNumber, ownerName }: ExportedPhoto): string {
  const name = sanitizeName(ownerName) || t('exporting.photos.fallbackName');
  return jarNumber === null ? name : `${padNumber(jarNumber, 4)} ${name}`;
}

/**
 * Names each photo like `0042 Basil/0042 Basil 2027-03-10 001.jpg`. The last number counts within
 * the directory, which makes the name unique on a case-insensitive file system too.
 */
export function buildPhotoEntries(
  photos: readonly ExportedPhoto[],
  rootDirectory: string,
): PhotoEntry[] {
  const fileCounts = new Map<string, number>();
  return photos.map((photo) => {
    const ownerLabel = buildOwnerLabel(photo);
    const directoryName =
      photo.jarNumber === null ? t('exporting.photos.plantsDirectory') : ownerLabel;
    const sequenceNumber = (fileCounts.get(directoryName) ?? 0) + 1;
    fileCounts.set(directoryName, sequenceNumber);
    const fileName = `${ownerLabel} ${photo.takenDate} ${padNumber(sequenceNumber, 3)}.jpg`;
    return { localUri: photo.localUri, entryPath: `${rootDirectory}/${directoryName}/${fileName}` };
  });
}
