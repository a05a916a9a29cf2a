import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function PlantDetailScreen(): ReactNode {
  return (
    <Screen>
      <Header title="PlantDetail" leading="back" />
    </Screen>
  );
}
