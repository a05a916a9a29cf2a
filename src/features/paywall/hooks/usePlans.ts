import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchPlans } from '../../../commands/premium/subscription';
import type { Plan } from '../../../services/Billing';
import { useAppContext } from '../../../shared/hooks/useAppContext';

export function usePlans(): UseQueryResult<Plan[]> {
  const context = useAppContext();
  // Prices and availability change outside the app, so no result outlives the screen.
  return useQuery({ queryKey: ['plans'], queryFn: () => fetchPlans(context), gcTime: 0 });
}
