import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function PaywallScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Paywall" leading="back" />
    </Screen>
  );
}
