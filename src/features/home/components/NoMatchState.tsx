import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countActiveFilters, type ListCriteria } from '../../../domain/listCriteria';
import { Button } from '../../../shared/ui/Button';
import { MessageState } from '../../../shared/ui/states/MessageState';
import type { ListControls } from '../hooks/useListControls';

interface NoMatchStateProps {
  /** The criteria that matched nothing. */
  criteria: ListCriteria;
  controls: ListControls;
}

/** Offers the next wider view: the same search in every segment, and then the whole list. */
export function NoMatchState({ criteria, controls }: NoMatchStateProps): ReactNode {
  const { t } = useTranslation();
  const title = t('home.noMatch.title');

  if (criteria.segment !== 'all') {
    const segment = t(`home.segments.${criteria.segment}`);
    return (
      <MessageState icon="magnify" title={title} message={t('home.noMatch.segment', { segment })}>
        <Button
          variant="link"
          label={t('home.noMatch.searchAll')}
          onPress={() => controls.updateCriteria({ segment: 'all' })}
        />
      </MessageState>
    );
  }
  const cause = countActiveFilters(criteria.filters) > 0 ? 'filters' : 'search';
  return (
    <MessageState icon="magnify" title={title} message={t(`home.noMatch.${cause}`)}>
      <Button variant="link" label={t('home.noMatch.showAll')} onPress={controls.resetCriteria} />
    </MessageState>
  );
}
