import { screen } from '@testing-library/react-native';
import packageManifest from '../../../../package.json';
import { seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { seedRestorePoint } from '../../../../dev/seeding/seedRestorePoint';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderApp, restartApp, returnToForeground } from '../../../../test/renderApp';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressByRole,
  pressTab,
} from '../../../../test/userActions';
import { updateSettings } from '../../../database/settingsRepository';
import { LIGHT_COLORS } from '../../../shared/theme/colors';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-10T12:00:00Z' });
});

async function openSettings() {
  await renderApp(context);
  await pressTab('Settings');
}

it.each([
  [4, '4 of 5 cuttings used'],
  [7, '7 cuttings. Upgrade to add more.'],
])('describes a free plan with %d propagations', async (length, expected) => {
  await seedPropagations(
    context,
    Array.from({ length }, () => ({})),
  );

  await openSettings();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('reminders', () => {
  it('has one reminder, at 18:00, after a change from 09:00 and three relaunches', async () => {
    await seedPropagation(context, { startDate: '2027-03-10', waterIntervalDays: 2 });
    await openSettings();

    await pressButton('Reminder time: 09:00');
    await pickDateTime('18:00');
    await restartApp(context);
    await restartApp(context);
    await restartApp(context);

    expect(await context.reminders.listScheduledReminders()).toMatchObject([
      { fireAt: Date.parse('2027-03-12T18:00:00Z') },
    ]);
  });

  it('links to the system settings while notifications are denied', async () => {
    context.reminders.currentPermission = 'denied';
    await openSettings();

    await pressButton('Notifications are off');

    expect(context.device.openSystemSettings).toHaveBeenCalled();
  });

  it('removes that link once notifications are allowed', async () => {
    context.reminders.currentPermission = 'denied';
    await openSettings();

    context.reminders.currentPermission = 'granted';
    await returnToForeground();

    expect(screen.queryByRole('button', { name: 'Notifications are off' })).toBeNull();
  });
});

it('applies the chosen appearance', async () => {
  await openSettings();

  await pressButton('Appearance: Dark');
  await pressByRole('radio', 'Light');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: LIGHT_COLORS.text,
  });
});

it('collects crash reports once the switch is turned on', async () => {
  await openSettings();
  expect(screen.getByRole('switch', { name: 'Send crash reports' })).not.toBeChecked();

  await pressByRole('switch', 'Send crash reports');

  expect(screen.getByRole('switch', { name: 'Send crash reports' })).toBeChecked();
  expect(context.crashReporter.isCollectionEnabled).toBe(true);
});

it('opens the Paywall from Export on the free plan', async () => {
  await openSettings();

  await pressButton('Export');

  expect(screen.getByRole('heading', { name: 'Rootkin Premium' })).toBeOnTheScreen();
});

it('offers a restore when a table is unreadable', async () => {
  jest.spyOn(context.database, 'selectCount').mockRejectedValue(new Error('SQLITE_CORRUPT'));
  await openSettings();

  await pressButton('Restore from a backup');

  expect(screen.getByRole('button', { name: 'Choose a backup file' })).toBeOnTheScreen();
});

describe('backup rows', () => {
  it('shows the local date of the last backup', async () => {
    context.clock.setTimeZone('America/Los_Angeles');
    await updateSettings(context.database, { lastBackupAt: '2027-03-10T02:00:00.000Z' });

    await openSettings();

    expect(screen.getByText('Last backup: 9 Mar')).toBeOnTheScreen();
  });

  it.each([
    { kind: 'restore', rowCount: 1 },
    { kind: 'undo', rowCount: 0 },
  ] as const)(
    'has $rowCount "Undo restore" rows for a restore point of kind $kind',
    async ({ kind, rowCount }) => {
      await seedRestorePoint(context, kind);

      await openSettings();

      expect(screen.queryAllByRole('button', { name: 'Undo restore' })).toHaveLength(rowCount);
    },
  );
});

describe('About', () => {
  it('shows the version of the package', async () => {
    await openSettings();

    await pressButton('About and privacy');

    expect(screen.getByText(`Version ${packageManifest.version}`)).toBeOnTheScreen();
  });

  it.each([
    ['Privacy', /Firebase Crashlytics/],
    ['Terms of use', /free for up to 5 cuttings/],
    ['Credits', /World Checklist of Vascular Plants/],
  ])('opens %s', async (title, expectedText) => {
    await openSettings();
    await pressButton('About and privacy');

    await pressButton(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  beforeEach(async () => {
    await seedPropagation(context);
    await openSettings();
    await pressButton('Delete all data');
  });

  async function confirmDeletion() {
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');
  }

  it('says that the subscription is not cancelled', () => {
    expect(screen.getByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
  });

  it('is disabled until DELETE is typed', async () => {
    await enterText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('deletes the records and says so', async () => {
    await confirmDeletion();

    expect(screen.getByText('0 of 5 cuttings used')).toBeOnTheScreen();
    expect(screen.getByText('All your data has been deleted')).toBeOnTheScreen();
  });

  it('says that nothing was deleted when the transaction fails', async () => {
    jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

    await confirmDeletion();

    expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  });

  it('offers a retry when files cannot be removed', async () => {
    jest.spyOn(context.fileStorage, 'deletePath').mockRejectedValueOnce(new Error('EACCES'));
    await confirmDeletion();
    expect(screen.getByText(/files couldn’t be removed/)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByText('All your data has been deleted')).toBeOnTheScreen();
  });
});
