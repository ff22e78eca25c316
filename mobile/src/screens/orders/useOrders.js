import { OPEN_ORDER_STATUSES } from '@otobanko/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import {
  useApi,
  useCommand,
  useDates,
  useLoadedLists,
  usePagedQuery,
  useProfile,
  useScreenQuery,
} from '../../hooks';

const mayChange = order =>
  OPEN_ORDER_STATUSES.includes(order.status) ||
  order.paymentStatus === 'pending';

/** Which side of an order the user is on: "centre" or "business". */
export const useSide = () => (useProfile().centre ? 'centre' : 'business');

export function useOrders(filters, options) {
  const api = useApi();
  const side = useSide();
  return usePagedQuery({
    queryKey: queryKeys.orders.list(filters),
    fetchPage: page => api.orders.list({ ...filters, ...page }),
    poll: ({ pages }) => side === 'centre' || pages[0].items.some(mayChange),
    ...options,
  });
}

/** Saves the latest orders for offline reading, whether or not their tab is opened. */
export const useOrdersAtHand = () =>
  useOrders({ status: null }, { poll: false, notifyOnChangeProps: [] });

export function useOrder(id) {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.orders.detail(id),
    queryFn: () => api.orders.get(id),
    poll: mayChange,
  });
}

/** For the offline banner: how old the saved copy on the screen is. */
export function useSavedNote({ dataUpdatedAt }) {
  const { t } = useTranslation();
  const dates = useDates();
  return dataUpdatedAt
    ? t('orders.savedAt', { time: dates.recent(dataUpdatedAt) })
    : undefined;
}

/** Takes `order` to the status `to`. `run` gets the reason, if there is one. */
export function useOrderMove(order, to, onDone) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const lists = useLoadedLists();
  const { id, number, status } = order;
  return useCommand({
    send: reason =>
      to === 'cancelled'
        ? api.orders.cancel(id, reason)
        : api.orders.move(id, { to, reason }),
    success: t(`orders.move.${to}.done`, { number }),
    invalidates: [queryKeys.orders.all],
    onSuccess(moved) {
      queryClient.setQueryData(queryKeys.orders.detail(id), moved);
      lists.remove(queryKeys.orders.list({ status }), id);
      lists.update(queryKeys.orders.lists, id, moved);
      onDone();
    },
    onConflict: onDone,
  });
}
