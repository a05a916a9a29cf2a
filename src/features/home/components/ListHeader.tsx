import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_FILTERS, LIST_SEGMENTS } from '../../../domain/listCriteria';
import { SearchBox } from '../../../shared/ui/form/SearchBox';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import type { ListControls } from '../hooks/useListControls';
import type { Selection } from '../hooks/useSelection';
import { FilterButton } from './FilterButton';
import { FilterSummary } from './FilterSummary';
import { SelectAllButton } from './SelectAllButton';

interface ListHeaderProps {
  controls: ListControls;
  selection: Selection;
  matchCount: number;
}

/** The title row has three modes: selecting, searching and browsing. The rows under it stay. */
export function ListHeader({ controls, selection, matchCount }: ListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { criteria, updateCriteria } = controls;
  const { selectedIds, selectIds } = selection;
  const filterButton = (
    <FilterButton
      filters={criteria.filters}
      matchCount={matchCount}
      onChange={(filters) => updateCriteria({ filters })}
    />
  );
  const criteriaRows = (
    <>
      <SegmentedControl
        values={LIST_SEGMENTS}
        selectedValue={criteria.segment}
        getLabel={(segment) => t(`home.segments.${segment}`)}
        onSelect={(segment) => updateCriteria({ segment })}
      />
      <FilterSummary
        filters={criteria.filters}
        onClear={() => updateCriteria({ filters: EMPTY_FILTERS })}
      />
    </>
  );

  if (selectedIds) {
    return (
      <Header
        title={t('home.selection.count', { count: selectedIds.length })}
        leading="close"
        onLeadingPress={selection.endSelection}
        actions={
          <SelectAllButton
            criteria={criteria}
            isAllSelected={selectedIds.length === matchCount}
            onSelect={selectIds}
          />
        }
      >
        {criteriaRows}
      </Header>
    );
  }
  if (controls.isSearchOpen) {
    return (
      <Header
        title={t('home.title')}
        titleContent={
          <SearchBox
            label={t('home.search.label')}
            placeholder={t('home.search.placeholder')}
            value={criteria.searchQuery}
            onChangeText={(searchQuery) => updateCriteria({ searchQuery })}
            autoFocus={criteria.searchQuery === ''}
          />
        }
        leading="back"
        onLeadingPress={controls.closeSearch}
        actions={filterButton}
      >
        {criteriaRows}
      </Header>
    );
  }
  return (
    <Header
      title={t('home.title')}
      actions={
        <>
          <IconButton icon="magnify" label={t('home.search.open')} onPress={controls.openSearch} />
          {filterButton}
          <IconButton
            icon="checkbox-multiple-marked-circle-outline"
            label={t('home.selection.start')}
            isDisabled={matchCount === 0}
            onPress={() => selectIds([])}
          />
        </>
      }
    >
      {criteriaRows}
    </Header>
  );
}
