import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../../shared/ui/form/SearchBox';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { LockedSections } from '../components/LockedSections';
import { SpeciesList } from '../components/SpeciesList';
import { useStatistics } from '../hooks/useStatistics';

export function AllSpeciesStatsScreen(): ReactNode {
  const { t } = useTranslation();
  const statistics = useStatistics();
  const [query, setQuery] = useState('');
  const isLocked = statistics.data?.premium === null;
  return (
    <Screen>
      <Header title={t('stats.species.title')} leading="back">
        {!isLocked && (
          <SearchBox label={t('stats.species.search')} value={query} onChangeText={setQuery} />
        )}
      </Header>
      <QueryContent query={statistics}>
        {({ premium }) =>
          premium ? (
            <SpeciesList species={premium.species} query={query} />
          ) : (
            <ScreenScrollView>
              <LockedSections />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
