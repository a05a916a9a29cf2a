import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function EditPlantScreen(): ReactNode {
  return (
    <Screen>
      <Header title="EditPlant" leading="back" />
    </Screen>
  );
}
