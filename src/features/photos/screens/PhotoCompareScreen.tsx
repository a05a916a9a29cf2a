import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function PhotoCompareScreen(): ReactNode {
  return (
    <Screen>
      <Header title="PhotoCompare" leading="back" />
    </Screen>
  );
}
