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
  children?: ReactNode;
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

/** Says why the list is empty, and offers the next wider view. */
export function EmptyListState({ criteria, controls }: EmptyListStateProps): ReactNode {
  const { t } = useTranslation();
  const { segment, filters, searchQuery } = criteria;
  const hasFilters = countActiveFilters(filters) > 0;

  if (!hasFilters && searchQuery.trim() === '') {
    return <EmptySegmentState segment={segment} />;
  }
  const { message, ...buttonProps } =
    segment === 'all'
      ? {
          message: t(hasFilters ? 'home.noMatch.filters' : 'home.noMatch.search'),
          label: t('home.noMatch.showAll'),
          onPress: controls.resetCriteria,
        }
      : {
          message: t('home.noMatch.segment', { segment: t(`home.segments.${segment}`) }),
          label: t('home.noMatch.searchAll'),
          onPress: () => controls.updateCriteria({ segment: 'all' }),
        };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <MessageState icon="magnify" title={t('home.noMatch.title')} message={message}>
        <Button {...buttonProps} variant="link" />
      </MessageState>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
