import type { ArchiveOptions } from '../services/Archiver';
import type { FileStorage } from '../services/FileStorage';
import type { AppContext } from './AppContext';
import { assertNotAborted } from './assertNotAborted';
import { listPhotoFiles } from './backup/restorePaths';
import { createId } from './createId';
import { assertFreeSpace, sumByteCounts } from './freeSpace';
import { prepareShareDirectory } from './shareDirectory';

/** The staging directory and the archive exist at the same time. */
const TEMPORARY_COPY_COUNT = 2;

export interface PhotoEntry {
  entryPath: string;
  localUri: string;
}

/** Android rewrites the archive's index for each top-level entry, so entry paths should share few. */
interface ArchiveRequest {
  /** For `prepareShareDirectory`. */
  directoryName: string;
  fileName: string;
  photos: readonly PhotoEntry[];
  textFiles?: readonly { entryPath: string; text: string }[];
}

export interface ArchiveResult {
  /** `cancelled` comes from the share sheet, `aborted` from the signal. `empty` means no file exists. */
  status: 'shared' | 'cancelled' | 'aborted' | 'empty';
  missingPhotoCount: number;
}

interface StagedFile {
  entryPath: string;
  byteCount: number;
  writeFile: (outputPath: string) => Promise<void>;
}

/** Omits each photo whose file is missing. */
async function listStagedFiles(
  fileStorage: FileStorage,
  { photos, textFiles = [] }: ArchiveRequest,
): Promise<{ files: StagedFile[]; missingPhotoCount: number }> {
  const storedFiles = await listPhotoFiles(fileStorage, fileStorage.documentDirectory);
  const files = textFiles.map<StagedFile>(({ entryPath, text }) => ({
    entryPath,
    byteCount: new TextEncoder().encode(text).length,
    writeFile: (outputPath) => fileStorage.writeTextFile(outputPath, text),
  }));
  let missingPhotoCount = 0;
  for (const { entryPath, localUri } of photos) {
    const storedFile = storedFiles.get(localUri);
    if (storedFile) {
      files.push({
        entryPath,
        byteCount: storedFile.byteCount,
        writeFile: (outputPath) => fileStorage.copyFile(storedFile.path, outputPath),
      });
    } else {
      missingPhotoCount += 1;
    }
  }
  return { files, missingPhotoCount };
}

/** The archiver takes entry paths from a directory tree, so each file is first written to one. */
async function stageFiles(
  fileStorage: FileStorage,
  files: readonly StagedFile[],
  stagingDirectory: string,
  { onProgress, signal }: ArchiveOptions,
): Promise<void> {
  const createdDirectories = new Set<string>();
  for (const [index, { entryPath, writeFile }] of files.entries()) {
    assertNotAborted(signal);
    const outputPath = `${stagingDirectory}/${entryPath}`;
    const parentDirectory = outputPath.slice(0, outputPath.lastIndexOf('/'));
    if (!createdDirectories.has(parentDirectory)) {
      await fileStorage.createDirectory(parentDirectory);
      createdDirectories.add(parentDirectory);
    }
    await writeFile(outputPath);
    onProgress?.((index + 1) / files.length);
  }
}

/** Staging and archiving each report half of the progress. */
async function writeArchive(
  { archiver, fileStorage }: AppContext,
  files: readonly StagedFile[],
  zipPath: string,
  { onProgress, signal }: ArchiveOptions,
): Promise<void> {
  const stagingDirectory = `${zipPath}-staging`;
  await stageFiles(fileStorage, files, stagingDirectory, {
    signal,
    onProgress: (fraction) => onProgress?.(fraction / 2),
  });
  await archiver.zipDirectory(stagingDirectory, zipPath, {
    signal,
    onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
  });
  await fileStorage.deletePath(stagingDirectory);
  // Android checks the signal only between top-level entries.
  assertNotAborted(signal);
}

/** Writes a ZIP and offers it in the share sheet. A failure or an abort leaves no file behind. */
export async function shareArchive(
  context: AppContext,
  request: ArchiveRequest,
  options: ArchiveOptions,
): Promise<ArchiveResult> {
  const { crashReporter, fileStorage, shareSheet } = context;
  const { files, missingPhotoCount } = await listStagedFiles(fileStorage, request);
  if (files.length === 0) {
    return { status: 'empty', missingPhotoCount };
  }
  const shareDirectory = await prepareShareDirectory(fileStorage, request.directoryName);
  // An aborted call can still be running, and must delete only its own files when it ends.
  const outputDirectory = `${shareDirectory}/${createId()}`;
  const zipPath = `${outputDirectory}/${request.fileName}`;
  await assertFreeSpace(fileStorage, sumByteCounts(files) * TEMPORARY_COPY_COUNT);
  try {
    await writeArchive(context, files, zipPath, options);
    return { status: await shareSheet.shareFile(zipPath, 'application/zip'), missingPhotoCount };
  } catch (error) {
    await fileStorage.deletePath(outputDirectory).catch(crashReporter.recordError);
    if (options.signal?.aborted) {
      return { status: 'aborted', missingPhotoCount };
    }
    // The original message can quote an entry path with a nickname. Crash reports omit `cause`.
    throw new Error(`sharing ${request.fileName} with ${files.length} entries failed`, {
      cause: error,
    });
  }
}
