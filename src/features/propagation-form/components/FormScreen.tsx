import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AppContext } from '../../../commands/AppContext';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { QueryContent } from '../../../shared/ui/states/QueryContent';

const SKELETON_HEIGHTS = [72, 72, 208, 72];

interface FormScreenProps<Data> {
  title: string;
  readInitialData: (context: AppContext) => Promise<Data>;
  children: (initialData: Data) => ReactNode;
}

export function FormScreen<Data>({
  title,
  readInitialData,
  children,
}: FormScreenProps<Data>): ReactNode {
  // A form takes its initial values once, so the route key keeps it from finding stale cached ones.
  const initialData = useDatabaseQuery(['formInitialData', useRoute().key], readInitialData);
  return (
    <Screen>
      <Header title={title} leading="close" />
      <QueryContent query={initialData} skeletonHeights={SKELETON_HEIGHTS} keepsContentOnError>
        {children}
      </QueryContent>
    </Screen>
  );
}
