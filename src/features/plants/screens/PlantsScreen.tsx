import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function PlantsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Plants" />
    </Screen>
  );
}
