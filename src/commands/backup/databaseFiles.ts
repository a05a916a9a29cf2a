import { createDatabase, type Database } from '../../database/Database';
import type { AppContext } from '../AppContext';

/** The suffixes of the files of one SQLite database, the main file first. */
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export function getKeptDatabasePath(directory: string): string {
  return `${directory}/database`;
}

export async function listExistingSuffixes(
  { fileStorage }: AppContext,
  databasePath: string,
): Promise<string[]> {
  const suffixes: string[] = [];
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    if (await fileStorage.pathExists(databasePath + suffix)) {
      suffixes.push(suffix);
    }
  }
  return suffixes;
}

export async function deleteDatabaseFiles(
  { fileStorage }: AppContext,
  databasePath: string,
): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    await fileStorage.deletePath(databasePath + suffix);
  }
}

function getScratchPath({ databaseDriver }: AppContext): string {
  return `${databaseDriver.databasePath}.scratch`;
}

export function deleteScratchDatabase(context: AppContext): Promise<void> {
  return deleteDatabaseFiles(context, getScratchPath(context));
}

/** Runs `work` on a temporary database, whose file at `path` does not exist until its first use. */
export async function runWithScratchDatabase<Result>(
  context: AppContext,
  work: (database: Database, path: string) => Promise<Result>,
): Promise<Result> {
  const databasePath = getScratchPath(context);
  const database = createDatabase({ ...context.databaseDriver, databasePath });
  await deleteScratchDatabase(context);
  try {
    return await work(database, databasePath);
  } finally {
    await database.close();
    await deleteScratchDatabase(context);
  }
}
