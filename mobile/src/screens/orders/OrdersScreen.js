import { ORDER_STATUSES } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, StatusFilter } from '../../components';
import { OrderCard } from './OrderCard';
import { useOrders, useSavedNote } from './useOrders';

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  const orders = useOrders({ status });

  const noOrders = {
    title: t('orders.empty.title'),
    message: t('orders.empty.message'),
    action: {
      label: t('orders.empty.action'),
      onPress: () => navigation.navigate('Search'),
    },
  };
  const noneInStatus = {
    title: t('orders.noneInStatus.title'),
    message: t('orders.noneInStatus.message'),
    action: {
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
          <StatusFilter
            statuses={[null, ...ORDER_STATUSES]}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={order => <OrderCard order={order} />}
        empty={{
          icon: 'clipboard-text-outline',
          ...(status ? noneInStatus : noOrders),
        }}
      />
    </Screen>
  );
}
