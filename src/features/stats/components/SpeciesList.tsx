import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SpeciesTotals } from '../../../domain/statisticsBySpecies';
import { normalizeText } from '../../../domain/text';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { Card } from '../../../shared/ui/Card';
import { MessageState } from '../../../shared/ui/states/MessageState';
import { buildSpeciesSearchText } from '../speciesNames';
import { SmallSampleNote } from './SmallSampleNote';
import { getSpeciesRowKey, SpeciesRow } from './SpeciesRow';

interface SpeciesListProps {
  species: readonly SpeciesTotals[];
  query: string;
}

export function SpeciesList({ species, query }: SpeciesListProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const searchTexts = useMemo(() => species.map(buildSpeciesSearchText), [species]);
  const words = normalizeText(query).split(' ');
  const matches = species.filter((_, index) =>
    words.every((word) => searchTexts[index]?.includes(word)),
  );

  if (matches.length === 0) {
    return (
      <MessageState
        icon="magnify"
        title={t('stats.species.noMatch.title')}
        message={t('stats.species.noMatch.message')}
      />
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={getSpeciesRowKey}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListFooterComponent={<SmallSampleNote groups={matches} />}
      renderItem={({ item }) => (
        <Card style={styles.card}>
          <SpeciesRow totals={item} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  card: { marginBottom: SPACING.sm, paddingTop: SPACING.md, borderRadius: RADIUS.tile },
});
