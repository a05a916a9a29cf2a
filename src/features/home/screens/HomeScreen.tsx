import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countPropagations } from '../../../database/propagationRepository';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { EmptySegmentState } from '../components/EmptySegmentState';
import { PropagationBrowser } from '../components/PropagationBrowser';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const hasPropagations = useDatabaseQuery(
    ['hasPropagations'],
    async ({ database }) => (await countPropagations(database)) > 0,
  );

  if (hasPropagations.data) {
    return (
      <Screen>
        <PropagationBrowser />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('home.title')} />
      <QueryContent query={hasPropagations}>
        {() => <EmptySegmentState segment="all" />}
      </QueryContent>
    </Screen>
  );
}
