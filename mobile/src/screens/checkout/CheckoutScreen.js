import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCartGroups, useUnconfirmedOrders } from '../../cart/CartProvider';
import { subtotalOf } from '../../cart/groups';
import { SubtotalRow } from '../../cart/SubtotalRow';
import { UnconfirmedOrder } from '../../cart/UnconfirmedOrder';
import { Dialog, EmptyState, Notice, Screen, Text } from '../../components';
import {
  DeliveryCard,
  InvoiceCard,
  NoteCard,
  PaymentCard,
  SummaryCard,
} from './CheckoutCards';
import { PriceChangesDialog } from './PriceChangesDialog';
import { useCheckout } from './useCheckout';

export function CheckoutScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { centreId } = route.params;
  const group = useCartGroups().data?.find(
    ({ centre }) => centre.id === centreId,
  );
  const unconfirmed = useUnconfirmedOrders().find(
    ({ request }) => request.centreId === centreId,
  );
  const [earlier, setEarlier] = useState(null);

  return (
    <>
      {group ? (
        <CheckoutForm
          group={group}
          unconfirmed={unconfirmed}
          onEarlierOrder={setEarlier}
        />
      ) : (
        <Screen back title={t('checkout.title')}>
          {unconfirmed && <UnconfirmedOrder submission={unconfirmed} />}
          <EmptyState
            icon="cart-check"
            title={t('checkout.gone.title')}
            message={t('checkout.gone.message')}
            action={{
              label: t('checkout.gone.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }),
            }}
          />
        </Screen>
      )}
      {earlier && (
        <Dialog
          title={t('checkout.earlier.title')}
          subject={earlier.orderNumber}
          message={t('checkout.earlier.message')}
          cancelLabel={t('common.close')}
          confirmLabel={t('checkout.viewOrder')}
          onConfirm={() =>
            navigation.replace('Order', { orderId: earlier.orderId })
          }
          onClose={() => setEarlier(null)}
        />
      )}
    </>
  );
}

function CheckoutForm({ group, unconfirmed, onEarlierOrder }) {
  const { t } = useTranslation();
  const checkout = useCheckout(group, { unconfirmed, onEarlierOrder });
  const { lines, choices, choose, obstacle, isSubmitting, priceChanges } =
    checkout;
  const cardProps = { centre: group.centre, choices, choose };

  const footer = (
    <>
      {unconfirmed && !isSubmitting && (
        <Notice
          role="alert"
          title={t('checkout.unconfirmed.title')}
          message={!obstacle && t('checkout.unconfirmed.safe')}
        />
      )}
      {obstacle && (
        <Text variant="small" centred>
          {t(`checkout.blocked.${obstacle}`)}
        </Text>
      )}
      <SubtotalRow
        amount={subtotalOf(lines)}
        label={t('checkout.submit')}
        disabled={Boolean(obstacle)}
        loading={isSubmitting}
        onPress={checkout.submit}
      />
    </>
  );

  return (
    <Screen back title={t('checkout.title')} footer={footer}>
      <SummaryCard centre={group.centre} lines={lines} />
      <DeliveryCard {...cardProps} />
      <InvoiceCard {...cardProps} />
      <PaymentCard {...cardProps} />
      <NoteCard {...cardProps} />
      {priceChanges && (
        <PriceChangesDialog
          lines={lines}
          changes={priceChanges}
          onConfirm={checkout.confirmPrices}
          onClose={checkout.declinePrices}
        />
      )}
    </Screen>
  );
}
