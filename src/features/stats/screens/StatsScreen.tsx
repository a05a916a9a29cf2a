import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function StatsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Stats" />
    </Screen>
  );
}
