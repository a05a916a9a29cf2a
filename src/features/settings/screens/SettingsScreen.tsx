import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
