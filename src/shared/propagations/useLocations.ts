import { useQuery } from '@tanstack/react-query';
import { listLocations } from '../../database/locationQueries';
import { useAppContext } from '../hooks/useAppContext';

/** The most used first, and empty until loaded. Works in a sheet, which is outside its screen. */
export function useLocations(): string[] {
  const { database } = useAppContext();
  return useQuery({ queryKey: ['locations'], queryFn: () => listLocations(database) }).data ?? [];
}
