import { useQuery } from '@tanstack/react-query';
import { countByLocation } from '../../database/locationQueries';
import { useAppContext } from '../hooks/useAppContext';

/** The most used first, and empty until loaded. Works in a sheet, which is outside its screen. */
export function useLocations(): string[] {
  const { database } = useAppContext();
  const { data = [] } = useQuery({
    queryKey: ['locations'],
    queryFn: () => countByLocation(database),
  });
  return data.map(({ location }) => location);
}
