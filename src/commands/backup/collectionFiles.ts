import { splitIntoChunks } from '../../database/rowStatements';
import {
  type Collection,
  loadRecords,
  RECORD_TABLES,
  type RecordTable,
  type RecordTypes,
} from '../../domain/collection';
import type { Timestamp } from '../../domain/localTime';
import type { FileStorage } from '../../services/FileStorage';
import { createBackupFileError } from './backupErrors';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getRecordFileName,
  type Manifest,
  MANIFEST_NAME,
  manifestHeaderSchema,
  manifestSchema,
  RECORD_DIRECTORY,
  RECORD_SCHEMAS,
  RECORDS_PER_FILE,
} from './backupFormat';

// The manifest and record files in a directory: an unpacked backup, or a restore point.

interface TextFile {
  entryPath: string;
  text: string;
}

export function serializeCollection(
  { records, lastJarNumber, preferences }: Collection,
  createdAt: Timestamp,
): TextFile[] {
  const manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    recordCounts: Object.fromEntries(RECORD_TABLES.map((table) => [table, records[table].length])),
    lastJarNumber,
    preferences,
  };
  const recordFiles = RECORD_TABLES.flatMap((table) =>
    splitIntoChunks<object>(records[table], RECORDS_PER_FILE).map((chunk, index) => ({
      entryPath: getRecordFileName(table, index),
      text: JSON.stringify(chunk),
    })),
  );
  return [{ entryPath: MANIFEST_NAME, text: JSON.stringify(manifest, null, 2) }, ...recordFiles];
}

export async function writeCollectionFiles(
  fileStorage: FileStorage,
  directory: string,
  collection: Collection,
  createdAt: Timestamp,
): Promise<void> {
  await fileStorage.createDirectory(`${directory}/${RECORD_DIRECTORY}`);
  for (const { entryPath, text } of serializeCollection(collection, createdAt)) {
    await fileStorage.writeTextFile(`${directory}/${entryPath}`, text);
  }
}

/** Returns undefined, which no schema accepts, when the file is missing or is not JSON. */
async function readJsonFile(fileStorage: FileStorage, path: string): Promise<unknown> {
  const text = (await fileStorage.pathExists(path)) ? await fileStorage.readTextFile(path) : '';
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function readManifest(fileStorage: FileStorage, directory: string): Promise<Manifest> {
  const json = await readJsonFile(fileStorage, `${directory}/${MANIFEST_NAME}`);
  const header = manifestHeaderSchema.safeParse(json).data;
  if (!header) {
    throw createBackupFileError('notBackup', `${MANIFEST_NAME} has no format "${BACKUP_FORMAT}"`);
  }
  if (header.version > BACKUP_VERSION) {
    throw createBackupFileError(
      'newerFormat',
      `version ${header.version} is above ${BACKUP_VERSION}`,
    );
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) {
    throw createBackupFileError('invalidRecords', `${MANIFEST_NAME} does not match its schema`);
  }
  return manifest;
}

export async function readCollectionFiles(
  fileStorage: FileStorage,
  directory: string,
  { recordCounts, lastJarNumber, preferences }: Manifest,
): Promise<Collection> {
  async function readTable<Table extends RecordTable>(table: Table): Promise<RecordTypes[Table][]> {
    const rows: RecordTypes[Table][] = [];
    while (rows.length < recordCounts[table]) {
      const fileName = getRecordFileName(table, rows.length / RECORDS_PER_FILE);
      const expectedCount = Math.min(RECORDS_PER_FILE, recordCounts[table] - rows.length);
      const json = await readJsonFile(fileStorage, `${directory}/${fileName}`);
      const fileRows = RECORD_SCHEMAS[table].array().safeParse(json).data;
      if (fileRows?.length !== expectedCount) {
        throw createBackupFileError(
          'invalidRecords',
          `${fileName} does not hold ${expectedCount} valid records`,
        );
      }
      rows.push(...fileRows);
    }
    return rows;
  }

  return { records: await loadRecords(readTable), lastJarNumber, preferences };
}
