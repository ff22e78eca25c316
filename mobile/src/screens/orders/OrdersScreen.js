import { ORDER_STATUSES } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusFilter } from '../../components';
import { OrderList } from './OrderList';

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  return (
    <OrderList
      filters={{ status }}
      onShowAll={() => setStatus(null)}
      empty={{
        title: t('orders.empty.title'),
        message: t('orders.empty.message'),
        action: {
          label: t('orders.empty.action'),
          onPress: () => navigation.navigate('Search'),
        },
      }}
    >
      <StatusFilter
        statuses={[null, ...ORDER_STATUSES]}
        value={status}
        onChange={setStatus}
      />
    </OrderList>
  );
}
