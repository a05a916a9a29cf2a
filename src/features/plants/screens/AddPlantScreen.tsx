import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function AddPlantScreen(): ReactNode {
  return (
    <Screen>
      <Header title="AddPlant" leading="back" />
    </Screen>
  );
}
