import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function ExportScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Export" leading="back" />
    </Screen>
  );
}
