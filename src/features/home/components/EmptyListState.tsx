import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  countActiveFilters,
  type ListCriteria,
  type ListSegment,
} from '../../../domain/listCriteria';
import type { IllustrationSubject } from '../../../shared/illustrations/PlantIllustration';
import { Button } from '../../../shared/ui/Button';
import { MessageState } from '../../../shared/ui/states/MessageState';
import type { ListControls } from '../hooks/useListControls';

const SEGMENT_ILLUSTRATIONS: Record<ListSegment, IllustrationSubject> = {
  all: { method: 'water', stage: 'rooting', outcome: 'active' },
  due: { method: 'water', stage: 'rooting', outcome: 'active' },
  rooted: { method: 'water', stage: 'cutting', outcome: 'active' },
  finished: { method: 'soil', stage: 'established', outcome: 'succeeded' },
};

interface EmptySegmentStateProps {
  segment: ListSegment;
  /** Buttons. */
  children: ReactNode;
}

interface EmptyListStateProps {
  /** The criteria that matched nothing. */
  criteria: ListCriteria;
  controls: ListControls;
}

export function EmptySegmentState({ segment, children }: EmptySegmentStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      illustration={SEGMENT_ILLUSTRATIONS[segment]}
      title={t(`home.empty.${segment}.title`)}
      message={t(`home.empty.${segment}.message`)}
    >
      {children}
    </MessageState>
  );
}

function NoMatchState({ message, children }: { message: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <MessageState icon="magnify-close" title={t('home.noMatch.title')} message={message}>
        {children}
      </MessageState>
    </KeyboardAvoidingView>
  );
}

/** Says why the list is empty, and offers the next wider view. */
export function EmptyListState({ criteria, controls }: EmptyListStateProps): ReactNode {
  const { t } = useTranslation();
  const { segment, filters, searchQuery } = criteria;
  const hasFilters = countActiveFilters(filters) > 0;
  const resetButton = (
    <Button variant="secondary" label={t('home.empty.showAll')} onPress={controls.resetCriteria} />
  );

  if (!hasFilters && searchQuery.trim() === '') {
    return <EmptySegmentState segment={segment}>{resetButton}</EmptySegmentState>;
  }
  if (segment === 'all') {
    return (
      <NoMatchState message={t(hasFilters ? 'home.noMatch.filters' : 'home.noMatch.search')}>
        {resetButton}
      </NoMatchState>
    );
  }
  return (
    <NoMatchState message={t('home.noMatch.segment', { segment: t(`home.segments.${segment}`) })}>
      <Button
        variant="secondary"
        label={t('home.noMatch.searchAll')}
        onPress={() => controls.updateCriteria({ segment: 'all' })}
      />
    </NoMatchState>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
