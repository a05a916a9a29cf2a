import { useState } from 'react';
import { DEFAULT_LIST_CRITERIA, type ListCriteria } from '../../../domain/listCriteria';

export interface ListControls {
  criteria: ListCriteria;
  isSearchOpen: boolean;
  updateCriteria: (changes: Partial<ListCriteria>) => void;
  resetCriteria: () => void;
  openSearch: () => void;
  closeSearch: () => void;
}

/** The state of the segments, the filters and the search box. */
export function useListControls(onCriteriaChange: () => void): ListControls {
  const [criteria, setCriteria] = useState(DEFAULT_LIST_CRITERIA);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function updateCriteria(changes: Partial<ListCriteria>): void {
    setCriteria((currentCriteria) => ({ ...currentCriteria, ...changes }));
    onCriteriaChange();
  }

  return {
    criteria,
    isSearchOpen,
    updateCriteria,
    resetCriteria() {
      setIsSearchOpen(false);
      updateCriteria(DEFAULT_LIST_CRITERIA);
    },
    openSearch: () => setIsSearchOpen(true),
    closeSearch() {
      setIsSearchOpen(false);
      updateCriteria({ searchQuery: '' });
    },
  };
}
