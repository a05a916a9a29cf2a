import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { seedPropagation, seedUnreadableDatabase } from '../../../../dev/seeding/seedRecords';
import { createBackupBytes } from '../../../../test/backups';
import { createSeededContext } from '../../../../test/createSeededContext';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import { listDocumentFiles } from '../../../../test/storedState';
import { pressButton, pressTab } from '../../../../test/userActions';

const RESTORED_NICKNAME = 'Zoë, "top" 🌱';

async function createContextWithBackupFile() {
  const context = await createTestContext();
  context.documentPicker.selectedBytes = await createBackupBytes(await createSeededContext());
  return context;
}

async function openBackupScreen(context: TestContext) {
  await renderApp(context);
  await pressTab('Settings');
  await pressButton(/^Back up or restore/);
}

async function chooseBackupOverBasil() {
  const context = await createContextWithBackupFile();
  await seedPropagation(context, { nickname: 'Basil' });
  await openBackupScreen(context);
  await pressButton('Choose a backup file');
  return context;
}

it('shows the date of the backup after it is shared', async () => {
  await openBackupScreen(await createSeededContext());

  await pressButton('Back up now');

  expect(screen.getByText('Last backup: 10 Mar')).toBeOnTheScreen();
});

it('opens the Paywall for a free user', async () => {
  await openBackupScreen(await createTestContext());

  await pressButton('Unlock with Premium');

  expect(screen.getByRole('heading', { name: 'Rootkin Premium' })).toBeOnTheScreen();
});

it('shows what the file holds and what it replaces', async () => {
  await chooseBackupOverBasil();

  expect(screen.getByText('6 cuttings, 2 plants and 3 photos')).toBeOnTheScreen();
  expect(screen.getByText('1 cutting, 0 plants and 0 photos')).toBeOnTheScreen();
});

it('leaves no unpacked file when the user cancels', async () => {
  const context = await chooseBackupOverBasil();

  await pressButton('Cancel');

  expect(listDocumentFiles(context)).toEqual([]);
});

it('names the cause when the file is not a backup', async () => {
  const context = await createTestContext();
  context.documentPicker.selectedBytes = strToU8('id,nickname');
  await openBackupScreen(context);

  await pressButton('Choose a backup file');

  expect(screen.getByText(/That file isn’t a ZIP/)).toBeOnTheScreen();
});

it('restores from the empty Home', async () => {
  await renderApp(await createContextWithBackupFile());

  await pressButton('Restore from a backup');
  await pressButton('Choose a backup file');
  await pressButton('Restore');

  expect(screen.getByText(RESTORED_NICKNAME)).toBeOnTheScreen();
});

it('restores from the screen for a database that does not open', async () => {
  const context = await createContextWithBackupFile();
  await seedUnreadableDatabase(context);
  await renderApp(context);

  await pressButton('Restore from a backup');
  await pressButton('Restore');

  expect(screen.getByText(RESTORED_NICKNAME)).toBeOnTheScreen();
});

it('undoes a restore from Settings', async () => {
  await chooseBackupOverBasil();
  await pressButton('Restore');
  await pressTab('Settings');
  await pressButton(/^Undo restore/);

  await pressButton('Undo restore');
  await pressButton('Bring back');

  await pressButton('Back');
  await pressTab('Home');
  expect(screen.getByText('Basil')).toBeOnTheScreen();
});

it('stops offering the undo once the copy is discarded', async () => {
  await chooseBackupOverBasil();
  await pressButton('Restore');
  await pressTab('Settings');
  await pressButton(/^Undo restore/);

  await pressButton('Discard copy');
  await pressButton('Discard');

  await pressButton('Back');
  expect(screen.queryByText('Undo restore')).toBeNull();
});
