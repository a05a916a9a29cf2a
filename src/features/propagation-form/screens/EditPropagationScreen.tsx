import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function EditPropagationScreen(): ReactNode {
  return (
    <Screen>
      <Header title="EditPropagation" leading="back" />
    </Screen>
  );
}
