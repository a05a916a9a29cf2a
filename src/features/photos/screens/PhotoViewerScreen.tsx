import type { ReactNode } from 'react';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';

export function PhotoViewerScreen(): ReactNode {
  return (
    <Screen>
      <Header title="PhotoViewer" leading="back" />
    </Screen>
  );
}
