import { listExportedPhotos } from '../../database/exportQueries';
import { t } from '../../i18n/i18n';
import type { ArchiveOptions } from '../../services/Archiver';
import type { FileStorage } from '../../services/FileStorage';
import type { AppContext } from '../AppContext';
import { listPhotoFiles } from '../backup/restorePaths';
import { getCurrentDate } from '../currentTime';
import { getPhotoPath } from '../photoFiles';
import { assertPremium } from '../premium/entitlement';
import { prepareShareDirectory } from '../shareDirectory';
import { UserFacingError } from '../UserFacingError';
import { buildPhotoEntries, type PhotoEntry } from './photoEntries';

/** The staging directory and the archive exist at the same time. */
const TEMPORARY_COPY_COUNT = 2;

type PhotoExportResult = { status: 'exported'; missingPhotoCount: number } | { status: 'aborted' };

interface PhotoExportPlan {
  entries: PhotoEntry[];
  byteCount: number;
  missingPhotoCount: number;
}

async function planPhotoExport({ database, fileStorage }: AppContext): Promise<PhotoExportPlan> {
  const photos = await listExportedPhotos(database);
  const files = await listPhotoFiles(fileStorage, fileStorage.documentDirectory);
  const entries = buildPhotoEntries(photos.filter(({ localUri }) => files.has(localUri)));
  return {
    entries,
    byteCount: entries.reduce(
      (sum, { localUri }) => sum + (files.get(localUri)?.byteCount ?? 0),
      0,
    ),
    missingPhotoCount: photos.length - entries.length,
  };
}

function assertExportable(plan: PhotoExportPlan, freeByteCount: number): void {
  const { entries, byteCount, missingPhotoCount } = plan;
  if (entries.length === 0) {
    throw new UserFacingError(
      `no photo file exists; missingPhotoCount is ${missingPhotoCount}`,
      t(missingPhotoCount === 0 ? 'exporting.photos.none' : 'exporting.photos.allMissing'),
    );
  }
  const requiredByteCount = byteCount * TEMPORARY_COPY_COUNT;
  if (requiredByteCount > freeByteCount) {
    throw new UserFacingError(
      `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`,
      t('exporting.photos.insufficientStorage', {
        megabytes: Math.ceil((requiredByteCount - freeByteCount) / 1_000_000),
      }),
    );
  }
}

/** The archiver takes entry names from file names, so each photo is first copied to its entry name. */
async function stageEntries(
  fileStorage: FileStorage,
  entries: readonly PhotoEntry[],
  outputDirectory: string,
  { onProgress, signal }: ArchiveOptions,
): Promise<void> {
  const createdDirectories = new Set<string>();
  for (const [index, { localUri, directoryName, fileName }] of entries.entries()) {
    if (signal?.aborted) {
      throw new Error(`staging was aborted at index ${index}`);
    }
    const directory = `${outputDirectory}/${directoryName}`;
    if (!createdDirectories.has(directory)) {
      await fileStorage.createDirectory(directory);
      createdDirectories.add(directory);
    }
    await fileStorage.copyFile(getPhotoPath(fileStorage, localUri), `${directory}/${fileName}`);
    onProgress?.((index + 1) / entries.length);
  }
}

/** Returns the path of the archive. Staging and archiving each report half of the progress. */
async function writeArchive(
  { archiver, clock, fileStorage }: AppContext,
  entries: readonly PhotoEntry[],
  outputDirectory: string,
  { onProgress, signal }: ArchiveOptions,
): Promise<string> {
  const archiveName = `rootkin-photos-${getCurrentDate(clock)}`;
  const stagingDirectory = `${outputDirectory}/staging`;
  const zipPath = `${outputDirectory}/${archiveName}.zip`;
  // Android rewrites the archive's index for each top-level entry, so there is only one.
  await stageEntries(fileStorage, entries, `${stagingDirectory}/${archiveName}`, {
    signal,
    onProgress: (fraction) => onProgress?.(fraction / 2),
  });
  await archiver.zipDirectory(stagingDirectory, zipPath, {
    signal,
    onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
  });
  // Android checks the signal only between top-level entries.
  if (signal?.aborted) {
    throw new Error('archiving was aborted');
  }
  await fileStorage.deletePath(stagingDirectory);
  return zipPath;
}

/** Offers a ZIP of every photo in the share sheet. A photo whose file is missing is skipped. */
export async function exportPhotos(
  context: AppContext,
  options: ArchiveOptions,
): Promise<PhotoExportResult> {
  const { crashReporter, fileStorage, shareSheet } = context;
  await assertPremium(context);
  const outputDirectory = await prepareShareDirectory(fileStorage, 'photos');
  const plan = await planPhotoExport(context);
  assertExportable(plan, await fileStorage.getFreeByteCount());
  try {
    const zipPath = await writeArchive(context, plan.entries, outputDirectory, options);
    await shareSheet.shareFile(zipPath, 'application/zip');
    return { status: 'exported', missingPhotoCount: plan.missingPhotoCount };
  } catch (error) {
    await fileStorage.deletePath(outputDirectory).catch(crashReporter.recordError);
    if (options.signal?.aborted) {
      return { status: 'aborted' };
    }
    throw error;
  }
}
