import { OPEN_ORDER_STATUSES, ORDER_STATUSES } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox, StatusFilter } from '../../components';
import { OrderList } from '../orders/OrderList';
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
  const counts = useOrderCounts();

  const noMatch = {
    icon: 'magnify',
    title: t('console.orders.noMatch.title'),
    message: t('console.orders.noMatch.message'),
  };
  const noOrders = {
    title: t('orders.empty.title'),
    message: t('console.orders.noneYet'),
  };

  return (
    <OrderList
      filters={filtersFor(status, q)}
      onShowAll={() => setStatus(null)}
      empty={q ? noMatch : noOrders}
    >
      <SearchBox placeholder={t('console.orders.search')} onSearch={setQ} />
      {!q && (
        <StatusFilter
          statuses={[...ORDER_STATUSES, null]}
          counts={counts}
          value={status}
          onChange={setStatus}
        />
      )}
    </OrderList>
  );
}
