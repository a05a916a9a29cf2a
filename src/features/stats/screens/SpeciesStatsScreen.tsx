import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumTotals } from '../../../domain/statistics';
import { BestMethodInsight } from '../../../shared/insights/BestMethodInsight';
import { useSpeciesMethodTotals } from '../../../shared/insights/useSpeciesMethodTotals';
import type { ScreenProps } from '../../../shared/routes';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { LockedSections } from '../components/LockedSections';
import { MethodRatesCard } from '../components/MethodRatesCard';
import { OverallRateCard } from '../components/OverallRateCard';
import { RootingTimesCard } from '../components/RootingTimesCard';
import { getSpeciesNames } from '../speciesNames';

const SKELETON_HEIGHTS = [136, 200, 160];

export function SpeciesStatsScreen({ route }: ScreenProps<'SpeciesStats'>): ReactNode {
  const { t } = useTranslation();
  const { name, scientificName } = getSpeciesNames(route.params);
  const methodTotals = useSpeciesMethodTotals(route.params);
  return (
    <Screen>
      <Header title={t('stats.species.screenTitle')} leading="back" />
      <QueryContent query={methodTotals} skeletonHeights={SKELETON_HEIGHTS}>
        {(methods) => (
          <ScreenScrollView>
            <View style={styles.summary}>
              <View style={styles.names}>
                <AppText role="heading" variant="heading">
                  {name}
                </AppText>
                {scientificName !== undefined && (
                  <AppText color="secondaryText" isItalic>
                    {scientificName}
                  </AppText>
                )}
              </View>
              <BestMethodInsight {...route.params} />
            </View>
            {methods ? (
              <>
                <OverallRateCard totals={sumTotals(methods)} showsRootedCount />
                <MethodRatesCard methods={methods} showsRootedCount />
                <RootingTimesCard methods={methods} />
              </>
            ) : (
              <LockedSections />
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  names: { paddingHorizontal: 6 },
});
