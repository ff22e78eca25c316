import { queryKeys } from '../../api/queryKeys';
import { useApi, useScreenQuery } from '../../hooks';

/** How many of the centre's orders stand in each open status, once known. */
export function useOrderCounts() {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.orders.counts,
    queryFn: () => api.orders.counts(),
    poll: true,
  }).data;
}
