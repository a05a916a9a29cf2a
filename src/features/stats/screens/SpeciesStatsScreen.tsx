import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function SpeciesStatsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="SpeciesStats" leading="back" />
    </Screen>
  );
}
