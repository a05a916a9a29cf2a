import { NativeModules, Platform } from 'react-native';
import { createSqliteDriver } from '../createSqliteDriver';

// The library's JavaScript runs for real, on a mock of its native module.
jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/app/Documents' }));

type Callback = (value?: unknown) => void;
interface Statement {
  sql: string;
  params: unknown[];
}

function runNativeStatement({ sql, params }: Statement) {
  return sql.startsWith('SELECT')
    ? { type: 'success', result: { rows: [{ value: params[0] }] } }
    : { type: 'error', result: { message: `cannot run ${sql}`, code: 0 } };
}

function installNativeModule() {
  const nativeModule = {
    open: jest.fn<unknown, [object, Callback, Callback]>((_options, onSuccess) => onSuccess()),
    close: jest.fn((_options: object, onSuccess: Callback) => onSuccess()),
    backgroundExecuteSqlBatch: jest.fn(
      ({ executes }: { executes: Statement[] }, onSuccess: Callback) =>
        onSuccess(executes.map(runNativeStatement)),
    ),
  };
  NativeModules.SQLite = nativeModule;
  return nativeModule;
}

/** The library starts each statement in a `setImmediate` callback. */
async function runWithTimers<Result>(promise: Promise<Result>) {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
}

function openConnection(path: string) {
  return runWithTimers(createSqliteDriver().openConnection(path));
}

it.each([
  ['ios', '/app/Library/rootkin.db'],
  ['android', '/app/databases/rootkin.db'],
] as const)('locates the database on %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createSqliteDriver().databasePath).toBe(expected);
});

it('opens the file in the location that iOS backs up', async () => {
  const nativeModule = installNativeModule();

  await openConnection('/app/Library/location.db');

  expect(nativeModule.open.mock.calls[0]?.[0]).toMatchObject({
    name: 'location.db',
    dblocation: 'libs',
  });
});

it('rejects when the file does not open', async () => {
  installNativeModule().open.mockImplementation((_options, _onSuccess, onError) => onError());

  await expect(openConnection('/corrupt.db')).rejects.toThrow('Could not open database');
});

it('returns the rows of a statement with bound parameters', async () => {
  installNativeModule();
  const connection = await openConnection('/rows.db');

  expect(await runWithTimers(connection.executeSql('SELECT ? AS value', ['🌱']))).toEqual([
    { value: '🌱' },
  ]);
});

it('rejects a failed statement with an Error that has no parameter in it', async () => {
  installNativeModule();
  const connection = await openConnection('/failure.db');

  await expect(runWithTimers(connection.executeSql('INSERT ?', ['Pothos']))).rejects.toEqual(
    new Error('SQLite: cannot run INSERT ?'),
  );
});

it('closes right after a statement', async () => {
  const nativeModule = installNativeModule();
  const connection = await openConnection('/close.db');

  await runWithTimers(connection.executeSql('SELECT 1').then(connection.close));

  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});
