import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readSettings } from '../../database/settingsRepository';
import type { Settings } from '../../domain/settings';
import { useAppContext } from './useAppContext';

/** Works outside a screen too, because the theme depends on it. */
export function useSettings(): UseQueryResult<Settings> {
  const { database } = useAppContext();
  return useQuery({ queryKey: ['settings'], queryFn: () => readSettings(database) });
}
