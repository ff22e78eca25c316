import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components';
import { MoveDialog } from './MoveDialog';
import { OrderCard } from './OrderCard';
import { useOrders, useSavedNote, useSide } from './useOrders';

/**
 * Either side's Orders tab, under the controls (`children`) that set its `filters`.
 * `empty` is shown when there is no order in any status.
 */
export function OrderList({ filters, empty, onShowAll, children }) {
  const { t } = useTranslation();
  const orders = useOrders(filters);
  const [move, setMove] = useState(null);
  const onMove = useSide() === 'centre' ? setMove : undefined;

  const noneInStatus = {
    title: t('orders.noneInStatus.title'),
    message: t('orders.noneInStatus.message'),
    action: {
      label: t('orders.noneInStatus.action'),
      variant: 'secondary',
      onPress: onShowAll,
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
        filters={children}
        renderItem={order => <OrderCard order={order} onMove={onMove} />}
        empty={{
          icon: 'clipboard-text-outline',
          ...(filters.status ? noneInStatus : empty),
        }}
      />
      {move && <MoveDialog {...move} onClose={() => setMove(null)} />}
    </Screen>
  );
}
