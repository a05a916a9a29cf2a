import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <Header title="About" leading="back" />
    </Screen>
  );
}
