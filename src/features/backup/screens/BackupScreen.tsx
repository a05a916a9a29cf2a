import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function BackupScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Backup" leading="back" />
    </Screen>
  );
}
