import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSearchOrFilters } from '../../../domain/listCriteria';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useOpenAddPropagation } from '../../../shared/hooks/useOpenAddPropagation';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { useListControls } from '../hooks/useListControls';
import { type ListContent, usePropagationList } from '../hooks/usePropagationList';
import { useSelection } from '../hooks/useSelection';
import { BulkActions } from './BulkActions';
import { EmptySegmentState } from './EmptySegmentState';
import { ListHeader } from './ListHeader';
import { NoMatchState } from './NoMatchState';
import { PropagationList } from './PropagationList';

/** Home, once there is a propagation to list. */
export function PropagationBrowser(): ReactNode {
  const { t } = useTranslation();
  const openAddPropagation = useOpenAddPropagation();
  const selection = useSelection();
  const { selectedIds, endSelection } = selection;
  // New criteria end the selection, so that a bulk action never affects a hidden propagation.
  const controls = useListControls(endSelection);
  const list = usePropagationList(controls.criteria);

  const isFocused = useIsFocused();
  useBackButton(endSelection, selectedIds !== null);
  useBackButton(controls.closeSearch, isFocused && controls.isSearchOpen && selectedIds === null);

  function loadNextPage(): void {
    if (list.hasNextPage) {
      // Cancelling a refresh that follows a write would leave the loaded pages outdated.
      void list.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderContent(content: ListContent): ReactNode {
    if (content.matchCount === 0) {
      return hasSearchOrFilters(content.criteria) ? (
        <NoMatchState criteria={content.criteria} controls={controls} />
      ) : (
        <EmptySegmentState segment={content.criteria.segment} />
      );
    }
    return (
      <>
        <PropagationList content={content} selection={selection} onEndReached={loadNextPage} />
        {!selectedIds && <FloatingButton label={t('home.add')} onPress={openAddPropagation} />}
      </>
    );
  }

  return (
    <>
      <ListHeader
        controls={controls}
        selection={selection}
        matchCount={list.data?.matchCount ?? 0}
      />
      <QueryContent query={list}>{renderContent}</QueryContent>
      {selectedIds && <BulkActions propagationIds={selectedIds} onDone={endSelection} />}
    </>
  );
}
