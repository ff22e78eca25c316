import { formatMoney } from '@otobanko/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../components';
import { useOffline } from '../../hooks';

export function RetryPaymentButton({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const [isAsking, setAsking] = useState(false);
  // Cash at the counter or a bank transfer leaves no trace here.
  const mayBePaidDirectly = order.paymentChoice === 'later';

  function pay() {
    setAsking(false);
    navigation.navigate('Payment', { orderId: order.id });
  }

  return (
    <>
      <Button
        grow={2}
        label={t('orders.retryPayment')}
        disabled={isOffline}
        onPress={mayBePaidDirectly ? () => setAsking(true) : pay}
      />
      {isAsking && (
        <Dialog
          title={t('orders.paidDirectly.title')}
          message={t('orders.paidDirectly.message', {
            amount: formatMoney(order.subtotal),
          })}
          cancelLabel={t('orders.paidDirectly.yes')}
          confirmLabel={t('orders.paidDirectly.no')}
          onConfirm={pay}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
