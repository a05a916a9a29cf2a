import { render, screen } from '@testing-library/react-native';
import { seedPropagation, seedUnreadableDatabase } from '../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';
import { flushUpdates, pressButton } from '../../../test/userActions';
import { moveDatabaseAside } from '../../commands/backup/unreadableDatabase';
import { App } from '../App';

it('shows the launch screen while the database opens', async () => {
  const context = await createTestContext();
  jest
    .spyOn(context.databaseDriver, 'openConnection')
    .mockReturnValue(new Promise(() => undefined));

  render(<App context={context} />);
  await flushUpdates();

  expect(screen.getByLabelText('Rootkin')).toBeOnTheScreen();
});

it('explains an unreadable database and keeps its file', async () => {
  const context = await createTestContext();
  await seedUnreadableDatabase(context);

  await renderApp(context);

  expect(screen.getByText('Your records won’t open')).toBeOnTheScreen();
  expect(await context.fileStorage.readTextFile(context.databaseDriver.databasePath)).toContain(
    'not a database',
  );
});

it('opens the database on a retry', async () => {
  const context = await createTestContext();
  jest
    .spyOn(context.databaseDriver, 'openConnection')
    .mockRejectedValueOnce(new Error('injected failure'));
  await renderApp(context);

  await pressButton('Try again');

  expect(screen.getByText('No cuttings yet')).toBeOnTheScreen();
});

it('on a retry, opens the database that a failed restore left moved aside', async () => {
  const context = await createTestContext();
  await seedPropagation(context, { nickname: 'Pothos' });
  await context.database.close();
  jest
    .spyOn(context.databaseDriver, 'openConnection')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await renderApp(context);
  await moveDatabaseAside(context);

  await pressButton('Try again');

  expect(screen.getByText('Pothos')).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  const context = await createTestContext();
  await context.database.executeStatement('PRAGMA user_version = 99');
  await context.database.close();

  await renderApp(context);

  expect(screen.getByText('Update Rootkin')).toBeOnTheScreen();
});

describe('a render error', () => {
  async function renderWithError() {
    const context = await createTestContext();
    await seedPropagation(context);
    const error = new Error('injected failure');
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const getOffset = jest.spyOn(context.clock, 'getUtcOffsetMinutes').mockImplementation(() => {
      throw error;
    });
    await renderApp(context);
    consoleError.mockRestore();
    getOffset.mockRestore();
    return { context, error };
  }

  it('is logged', async () => {
    const { context, error } = await renderWithError();

    expect(context.crashReporter.loggedErrors).toEqual([error]);
  });

  it('offers a retry that returns to Home', async () => {
    await renderWithError();

    await pressButton('Try again');

    expect(screen.getByText('Pothos')).toBeOnTheScreen();
  });
});
