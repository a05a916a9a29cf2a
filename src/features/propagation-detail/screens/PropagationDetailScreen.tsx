import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function PropagationDetailScreen(): ReactNode {
  return (
    <Screen>
      <Header title="PropagationDetail" leading="back" />
    </Screen>
  );
}
