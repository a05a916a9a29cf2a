import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function RootRevealScreen(): ReactNode {
  return (
    <Screen>
      <Header title="RootReveal" leading="back" />
    </Screen>
  );
}
