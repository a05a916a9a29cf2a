import { type ReactNode, useEffect, useState } from 'react';
import { resolvePendingDatabase } from '../../commands/backup/unreadableDatabase';
import { useErrorBoundary } from 'react-error-boundary';
import { useAppContext } from '../../shared/hooks/useAppContext';
import { LaunchScreen } from './LaunchScreen';

/** Holds the app at the launch screen until an interrupted restore is completed or rolled back. */
export function RestoreRecovery({ children }: { children: ReactNode }): ReactNode {
  const context = useAppContext();
  const { showBoundary } = useErrorBoundary();
  const [isResolved, setIsResolved] = useState(false);

  useEffect(() => {
    resolvePendingDatabase(context).then(() => setIsResolved(true), showBoundary);
  }, [context, showBoundary]);

  return isResolved ? children : <LaunchScreen />;
}
