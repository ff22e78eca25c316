import { OPEN_ORDER_STATUSES, ORDER_STATUSES } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, SearchBox, StatusFilter } from '../../components';
import { MoveDialog } from '../orders/MoveDialog';
import { OrderCard } from '../orders/OrderCard';
import { useOrders, useSavedNote } from '../orders/useOrders';
import { useOrderCounts } from './useOrderCounts';

/** Open orders are worked in turn. A search looks in every status. */
function filtersFor(status, q) {
  if (q) return { q };
  return OPEN_ORDER_STATUSES.includes(status)
    ? { status, sort: 'oldest' }
    : { status };
}

export function CentreOrdersScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('submitted');
  const [q, setQ] = useState('');
  const [move, setMove] = useState(null);
  const orders = useOrders(filtersFor(status, q));
  const counts = useOrderCounts();

  const noMatch = {
    icon: 'magnify',
    title: t('console.orders.noMatch.title'),
    message: t('console.orders.noMatch.message'),
  };
  const noOrders = {
    icon: 'clipboard-check-outline',
    title: t('console.orders.empty.title'),
    message: t('console.orders.empty.message'),
    action: status && {
      label: t('orders.noneInStatus.action'),
      variant: 'secondary',
      onPress: () => setStatus(null),
    },
  };

  return (
    <Screen
      title={t('labels.tab.Orders')}
      offlineNote={useSavedNote(orders)}
      scroll={false}
    >
      <PagedList
        query={orders}
        filters={
          <>
            <SearchBox
              placeholder={t('console.orders.search')}
              onSearch={setQ}
            />
            {!q && (
              <StatusFilter
                statuses={[...ORDER_STATUSES, null]}
                counts={counts}
                value={status}
                onChange={setStatus}
              />
            )}
          </>
        }
        renderItem={order => <OrderCard order={order} onMove={setMove} />}
        empty={q ? noMatch : noOrders}
      />
      {move && <MoveDialog {...move} onClose={() => setMove(null)} />}
    </Screen>
  );
}
