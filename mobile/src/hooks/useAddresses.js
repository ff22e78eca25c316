import { LIMITS } from '@otobanko/shared';
import { queryKeys } from '../api/queryKeys';
import { useApi } from '../services/ServicesProvider';
import { useScreenQuery } from './useScreenQuery';

/** Every saved address, the business address first. They fit in one page. */
export function useAddresses() {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.addresses,
    queryFn: async () =>
      (await api.addresses.list({ limit: LIMITS.addresses })).items,
  });
}
