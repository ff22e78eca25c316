import { queryKeys } from '../../api/queryKeys';
import { useApi, usePagedQuery, useScreenQuery } from '../../hooks';

export function useBusinessCounts() {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.businesses.counts,
    queryFn: () => api.admin.counts(),
    poll: true,
  }).data;
}

/** Adds `placeOf(business)`: the query for the page that it stands on. */
export function useBusinesses(filters) {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: queryKeys.businesses.list(filters),
    fetchPage: page => api.admin.list({ ...filters, ...page }),
    poll: true,
  });

  function placeOf(business) {
    const { pages, pageParams } = query.data;
    const index = pages.findIndex(page => page.items.includes(business));
    return { ...filters, cursor: pageParams[index] };
  }

  return { ...query, placeOf };
}

/**
 * Finds the application that waits after a decided one, as the Review screen's
 * params. It asks the server, since colleagues work through the same queue, and
 * never goes back to one that the reviewer passed over.
 */
export function useNextApplication() {
  const api = useApi();
  return async function findNext(decided, place) {
    const { items, nextCursor } = await api.admin.list(place);
    const next = items.find(
      ({ closedAt, submittedAt }) =>
        !closedAt && submittedAt >= decided.submittedAt,
    );
    if (next) return { businessId: next.id, place };
    return nextCursor && findNext(decided, { ...place, cursor: nextCursor });
  };
}
