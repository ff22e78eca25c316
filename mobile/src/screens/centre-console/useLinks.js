import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import {
  useApi,
  useCommand,
  useLoadedLists,
  usePagedQuery,
  useScreenQuery,
} from '../../hooks';

export function useLinks(status) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.links.list({ status }),
    fetchPage: page => api.links.list({ status, ...page }),
    poll: true,
  });
}

/** How many of the centre's links stand in each status, once known. */
export function useLinkCounts() {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.links.counts,
    queryFn: async () => (await api.links.list({ limit: 1 })).counts,
    poll: true,
  }).data;
}

/** `run` gets the reason, where the action needs one. */
export function useLinkDecision({ id, status }, action, onDone) {
  const { t } = useTranslation();
  const api = useApi();
  const lists = useLoadedLists();
  return useCommand({
    send: reason => api.links.decide(id, { action, reason }),
    success: t(`console.links.${action}.done`),
    invalidates: [queryKeys.links.all],
    onSuccess() {
      lists.remove(queryKeys.links.list({ status }), id);
      onDone();
    },
    onConflict: onDone,
  });
}
