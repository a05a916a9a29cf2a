import type { TestContext } from '../createTestContext';

const FILE_OPERATIONS = [
  'pathExists',
  'createDirectory',
  'listDirectory',
  'readTextFile',
  'readFileHeader',
  'writeTextFile',
  'copyFile',
  'movePath',
  'deletePath',
  'getFreeByteCount',
] as const;

type AsyncOperation = (...parameters: never[]) => Promise<unknown>;

/** Numbers every SQL statement and file operation, and rejects those that `shouldFail` selects. */
export async function injectFaults(
  context: TestContext,
  shouldFail: (operationIndex: number) => boolean,
) {
  const injector = { isEnabled: false, operationCount: 0 };

  function wrapOperations<Name extends string>(
    service: Record<Name, AsyncOperation>,
    names: readonly Name[],
  ) {
    for (const name of names) {
      const operation = service[name];
      service[name] = (...parameters) => {
        if (injector.isEnabled && shouldFail(injector.operationCount++)) {
          return Promise.reject(new Error(`injected failure in ${name}`));
        }
        return operation(...parameters);
      };
    }
  }

  wrapOperations(context.fileStorage, FILE_OPERATIONS);
  wrapOperations(context.images, ['resizeImage']);
  wrapOperations(context.archiver, ['zipDirectory', 'listEntries', 'extractArchive']);
  const { openConnection } = context.databaseDriver;
  context.databaseDriver.openConnection = async (path) => {
    const connection = await openConnection(path);
    wrapOperations(connection, ['executeSql']);
    return connection;
  };

  await context.database.close();
  injector.isEnabled = true;
  return injector;
}
