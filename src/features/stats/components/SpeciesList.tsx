import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SpeciesTotals } from '../../../domain/statisticsBySpecies';
import { containsEveryWord, normalizeText } from '../../../domain/text';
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
  const listRef = useRef<FlashListRef<SpeciesTotals>>(null);
  const searchableSpecies = useMemo(
    () => species.map((totals) => ({ ...totals, searchText: buildSpeciesSearchText(totals) })),
    [species],
  );
  const normalizedQuery = normalizeText(query);
  const matches: SpeciesTotals[] = searchableSpecies.filter(({ searchText }) =>
    containsEveryWord(searchText, normalizedQuery),
  );
  useEffect(() => listRef.current?.scrollToTop(), [normalizedQuery]);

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
      ref={listRef}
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
