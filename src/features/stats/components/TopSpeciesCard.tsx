import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeciesTotals } from '../../../domain/statisticsBySpecies';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { SmallSampleNote } from './SmallSampleNote';
import { getSpeciesRowKey, SpeciesRow } from './SpeciesRow';
import { StatsCard } from './StatsCard';

const MAX_ROW_COUNT = 5;

export function TopSpeciesCard({ species }: { species: readonly SpeciesTotals[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const topSpecies = species.slice(0, MAX_ROW_COUNT);
  return (
    <StatsCard title={t('stats.species.title')} description={t('stats.species.description')}>
      {topSpecies.map((totals) => (
        <SpeciesRow key={getSpeciesRowKey(totals)} totals={totals} />
      ))}
      <SmallSampleNote groups={topSpecies} />
      {species.length > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          label={t('stats.species.showAll', { count: species.length })}
          onPress={() => navigation.navigate('AllSpeciesStats')}
        />
      )}
    </StatsCard>
  );
}
