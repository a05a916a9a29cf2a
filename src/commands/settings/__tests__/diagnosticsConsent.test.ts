import { createTestContext } from '../../../../test/createTestContext';
import { readSettings } from '../../../database/settingsRepository';
import { runLaunchTasks } from '../../lifecycle';
import { setDiagnosticsConsent } from '../diagnosticsConsent';

async function createContextWithConsent() {
  const context = await createTestContext();
  await setDiagnosticsConsent(context, true);
  context.crashReporter.deleteUnsentReports.mockClear();
  return context;
}

describe('at launch', () => {
  it('disables collection and deletes unsent reports without consent', async () => {
    const context = await createTestContext();

    await runLaunchTasks(context);

    expect(context.crashReporter.setCollectionEnabled.mock.calls).toEqual([[false]]);
    expect(context.crashReporter.deleteUnsentReports).toHaveBeenCalled();
  });

  it('enables collection and keeps unsent reports with consent', async () => {
    const context = await createContextWithConsent();
    context.crashReporter.isCollectionEnabled = false;

    await runLaunchTasks(context);

    expect(context.crashReporter.isCollectionEnabled).toBe(true);
    expect(context.crashReporter.deleteUnsentReports).not.toHaveBeenCalled();
  });
});

describe('setDiagnosticsConsent', () => {
  it('does not enable collection until the earlier reports are deleted', async () => {
    const context = await createTestContext();
    context.crashReporter.deleteUnsentReports.mockRejectedValue(new Error('EIO'));

    await expect(setDiagnosticsConsent(context, true)).rejects.toThrow('EIO');

    expect(context.crashReporter.isCollectionEnabled).toBe(false);
    expect(await readSettings(context.database)).toMatchObject({ diagnosticsOn: false });
  });

  it('disables collection and deletes unsent reports when consent is withdrawn', async () => {
    const context = await createContextWithConsent();

    await setDiagnosticsConsent(context, false);

    expect(context.crashReporter.isCollectionEnabled).toBe(false);
    expect(context.crashReporter.deleteUnsentReports).toHaveBeenCalled();
  });

  it('withdraws consent although unsent reports cannot be deleted', async () => {
    const context = await createContextWithConsent();
    context.crashReporter.deleteUnsentReports.mockRejectedValue(new Error('EIO'));

    await setDiagnosticsConsent(context, false);

    expect(await readSettings(context.database)).toMatchObject({ diagnosticsOn: false });
  });
});
