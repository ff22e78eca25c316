import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import { useApi, useCommand, useLoadedLists, usePagedQuery } from '../../hooks';

const awaitsAnswer = centre => centre.link?.status === 'pending';

export function useCentres(q) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.centres.list({ q }),
    fetchPage: page => api.centres.list({ q, ...page }),
    poll: ({ pages }) => pages.some(page => page.items.some(awaitsAnswer)),
  });
}

/** `run` takes the id of the centre to apply to. */
export function useLinkApplication() {
  const { t } = useTranslation();
  const api = useApi();
  const lists = useLoadedLists();
  return useCommand({
    send: api.links.apply,
    success: t('centres.applied'),
    invalidates: [queryKeys.centres.all],
    onSuccess: link =>
      lists.update(queryKeys.centres.lists, link.centreId, { link }),
  });
}
