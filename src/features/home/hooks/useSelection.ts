import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { toggleValue } from '../toggleValue';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  /** Like `toggleId`, this enters selection mode. */
  selectIds: (propagationIds: readonly string[]) => void;
  toggleId: (propagationId: string) => void;
  endSelection: () => void;
}

/** Selection mode, which ends when the screen loses focus. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleId = useCallback((propagationId: string) => {
    setSelectedIds((currentIds) => toggleValue(currentIds ?? [], propagationId));
  }, []);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));
  return { selectedIds, selectIds: setSelectedIds, toggleId, endSelection };
}
