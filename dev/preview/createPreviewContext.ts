import { clear as clearStoredFiles } from 'idb-keyval';
import { type AppContext, createAppContext } from '../../src/commands/AppContext';
import { refreshEntitlement } from '../../src/commands/premium/entitlement';
import { readEntitlement } from '../../src/database/entitlementRepository';
import { updateSettings } from '../../src/database/settingsRepository';
import { FREE_ENTITLEMENT } from '../../src/domain/entitlement';
import { SCENARIOS } from '../scenarios/scenarios';
import { type BrowserServices, createBrowserServices } from './createBrowserServices';
import { readUrlParameter, removeUrlParameter } from './urlParameters';

export type PreviewContext = BrowserServices & AppContext;

declare global {
  interface Window {
    /** Read by the surrounding frame and by the end-to-end tests. */
    previewContext?: PreviewContext;
  }
}

async function applyStoredStateParameters(context: PreviewContext): Promise<void> {
  const { billing, database } = context;
  const premium = readUrlParameter('premium');
  if (premium) {
    billing.setSubscription(premium === '1' ? 'yearly' : null);
    await refreshEntitlement(context);
  } else {
    // The fake store has no storage of its own, so a purchase survives a reload through the cache.
    billing.entitlement = (await readEntitlement(database)) ?? FREE_ENTITLEMENT;
  }
  const appearance = readUrlParameter('appearance');
  if (appearance) {
    await database.runTransaction((transaction) => updateSettings(transaction, { appearance }));
  }
}

export async function createPreviewContext(): Promise<PreviewContext> {
  const scenario = readUrlParameter('scenario');
  if (scenario) {
    await clearStoredFiles();
  }
  const context = createAppContext(await createBrowserServices());
  context.reminders.currentPermission = readUrlParameter('notifications') ?? 'granted';
  if (scenario) {
    await SCENARIOS[scenario](context);
    // A reload then keeps the user's changes.
    removeUrlParameter('scenario');
  }
  // When the database does not open, the app shows its own error screen.
  await applyStoredStateParameters(context).catch(console.warn);
  context.billing.mode = readUrlParameter('billing') ?? 'normal';
  return context;
}
