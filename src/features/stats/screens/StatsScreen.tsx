import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countOutcomes } from '../../../domain/statistics';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { TabScrollView } from '../../../shared/ui/TabScrollView';
import { FailureReasonsCard } from '../components/FailureReasonsCard';
import { LockedSections } from '../components/LockedSections';
import { MethodRatesCard } from '../components/MethodRatesCard';
import { MonthlyChartCard } from '../components/MonthlyChartCard';
import { NotEnoughDataState } from '../components/NotEnoughDataState';
import { OverallRateCard } from '../components/OverallRateCard';
import { RootingTimesCard } from '../components/RootingTimesCard';
import { TopSpeciesCard } from '../components/TopSpeciesCard';
import { useStatistics } from '../hooks/useStatistics';
import type { Statistics } from '../readStatistics';

const SKELETON_HEIGHTS = [136, 280, 240];

function StatsSections({ overall, methods, premium }: Statistics): ReactNode {
  if (countOutcomes(overall) === 0) {
    return <NotEnoughDataState />;
  }
  return (
    <TabScrollView>
      <OverallRateCard totals={overall} showsRootedCount={premium !== null} />
      <MethodRatesCard methods={methods} showsRootedCount={premium !== null} />
      {premium ? (
        <>
          <MonthlyChartCard months={premium.months} />
          <TopSpeciesCard species={premium.species} />
          <RootingTimesCard methods={methods} />
          <FailureReasonsCard reasons={premium.failureReasons} failedCount={overall.failedCount} />
        </>
      ) : (
        <LockedSections />
      )}
    </TabScrollView>
  );
}

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const statistics = useStatistics();
  return (
    <Screen>
      <Header title={t('stats.title')} />
      <QueryContent query={statistics} skeletonHeights={SKELETON_HEIGHTS}>
        {(data) => <StatsSections {...data} />}
      </QueryContent>
    </Screen>
  );
}
