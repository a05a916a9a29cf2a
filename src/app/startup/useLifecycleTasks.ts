import { useEffect } from 'react';
import { runForegroundTasks, runLaunchTasks } from '../../commands/lifecycle';
import { refreshEntitlement } from '../../commands/premium/entitlement';
import { useAppContext } from '../../shared/hooks/useAppContext';
import { useForegroundEffect } from '../../shared/hooks/useForegroundEffect';

/** Mount this once the database is open. */
export function useLifecycleTasks(): void {
  const context = useAppContext();
  useForegroundEffect(() => void runForegroundTasks(context));
  useEffect(() => {
    void runLaunchTasks(context);
    return context.billing.subscribeToEntitlementChanges(() => void refreshEntitlement(context));
  }, [context]);
}
