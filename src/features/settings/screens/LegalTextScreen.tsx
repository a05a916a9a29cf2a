import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function LegalTextScreen(): ReactNode {
  return (
    <Screen>
      <Header title="LegalText" leading="back" />
    </Screen>
  );
}
