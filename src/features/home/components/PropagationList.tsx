import { useTabBarHeight } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasSearchOrFilters } from '../../../domain/listCriteria';
import { SPACING } from '../../../shared/theme/tokens';
import { Entrance } from '../../../shared/ui/Entrance';
import { FLOATING_BUTTON_CLEARANCE } from '../../../shared/ui/FloatingButton';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import type { ListContent } from '../hooks/usePropagationList';
import type { Selection } from '../hooks/useSelection';
import type { HomeListRow } from '../listRows';
import { BULK_ACTION_BAR_HEIGHT } from './BulkActionBar';
import { ChangeAllButton } from './ChangeAllButton';
import { PropagationRow } from './PropagationRow';
import { ReminderBanner } from './ReminderBanner';

interface PropagationListProps {
  content: ListContent;
  selection: Selection;
  onEndReached: () => void;
}

function getRowKey(row: HomeListRow): string {
  return row.type === 'heading' ? row.section : row.propagation.id;
}

/** Clears either bottom bar, so that the list does not move when one replaces the other. */
function useBottomPadding(): number {
  const bulkActionBarHeight = BULK_ACTION_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return Math.max(useTabBarHeight(), bulkActionBarHeight) + FLOATING_BUTTON_CLEARANCE;
}

export function PropagationList({
  content: { rows, criteria },
  selection: { selectedIds, toggleId },
  onEndReached,
}: PropagationListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<HomeListRow>>(null);
  const guardWaterTap = useDoubleTapGuard();
  const paddingBottom = useBottomPadding();
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [criteria]);

  function renderRow(row: HomeListRow): ReactNode {
    const isDue = row.section === 'needsWater';
    if (row.type === 'heading') {
      return (
        <SectionHeading
          title={t(`home.sections.${row.section}`)}
          detail={t('common.cuttingCount', { count: row.count })}
          action={isDue && selectedIds === null && <ChangeAllButton criteria={criteria} />}
        />
      );
    }
    return (
      <PropagationRow
        propagation={row.propagation}
        isDue={isDue}
        isSelected={selectedIds?.includes(row.propagation.id)}
        onToggle={toggleId}
        guardWaterTap={guardWaterTap}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="propagation-list"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      renderItem={({ item, index }) => <Entrance index={index}>{renderRow(item)}</Entrance>}
      // Above search results, the banner would fill the space that the keyboard leaves.
      ListHeaderComponent={hasSearchOrFilters(criteria) ? null : ReminderBanner}
      // By default the list would scroll after a card that moves to another section.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom,
      }}
    />
  );
}
