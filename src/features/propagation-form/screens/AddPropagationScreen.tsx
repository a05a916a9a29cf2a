import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function AddPropagationScreen(): ReactNode {
  return (
    <Screen>
      <Header title="AddPropagation" leading="back" />
    </Screen>
  );
}
