import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';
import { useCondition, usePlan } from '../../hooks/useStores';
import type { Product } from '../../types/billing';

/** Asked afresh for each showing and after a lapse, so a trial that is spent is never offered. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices().device;
  const isOnline = useCondition('online');
  const isPremium = usePlan((plan) => plan.isPremium);
  const paidUntil = usePlan((plan) => plan.entitlement.expiresAt);
  return useQuery({
    queryKey: ['products', paidUntil],
    queryFn: () => billing.getProducts(),
    enabled: isOnline && !isPremium,
    networkMode: 'always',
    gcTime: 0,
  });
}
