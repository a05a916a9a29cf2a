import type { ReactNode } from 'react';
import type { SpeciesTotals } from '../../../domain/statisticsBySpecies';
import { useStackNavigation } from '../../../shared/routes';
import { useSeriesColors } from '../hooks/useSeriesColors';
import { getSpeciesNames } from '../speciesNames';
import { SuccessRateRow } from './SuccessRateRow';

export function getSpeciesRowKey({ species, speciesKey }: SpeciesTotals): string {
  return JSON.stringify([speciesKey, species]);
}

export function SpeciesRow({ totals }: { totals: SpeciesTotals }): ReactNode {
  const navigation = useStackNavigation();
  const seriesColors = useSeriesColors();
  const { species, speciesKey } = totals;
  return (
    <SuccessRateRow
      {...getSpeciesNames(totals)}
      totals={totals}
      color={seriesColors.established}
      showsRootedCount
      onPress={() => navigation.navigate('SpeciesStats', { species, speciesKey })}
    />
  );
}
