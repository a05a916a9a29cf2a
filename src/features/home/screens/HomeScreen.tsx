import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Home" />
    </Screen>
  );
}
