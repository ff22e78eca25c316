import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  PaymentPill,
  Price,
  QueryView,
  Row,
  Screen,
  StatusPill,
  Text,
} from '../../components';
import { useDates, useOffline } from '../../hooks';
import { MoveButton, MoveButtons } from './MoveButtons';
import { MoveDialog } from './MoveDialog';
import { OrderHistory } from './OrderHistory';
import { OrderLines } from './OrderLines';
import { OrderNotices } from './OrderNotices';
import { BuyerCard, CentreCard, InvoiceCard } from './OrderParties';
import { RetryPaymentButton } from './RetryPaymentButton';
import { useOrder, useSavedNote, useSide } from './useOrders';

const hasActions = order => order?.canPay || order?.nextStatuses.length > 0;
const canCancel = order => order.nextStatuses.includes('cancelled');

export function OrderScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const [move, setMove] = useState(null);
  return (
    <Screen
      back
      title={t('orders.order')}
      offlineNote={useSavedNote(query)}
      onRefresh={query.refetch}
      footer={
        hasActions(query.data) && (
          <Actions order={query.data} onMove={setMove} />
        )
      }
    >
      <QueryView query={query}>
        {order => <Details order={order} onMove={setMove} />}
      </QueryView>
      {move && <MoveDialog {...move} onClose={() => setMove(null)} />}
    </Screen>
  );
}

function Details({ order, onMove }) {
  const { t } = useTranslation();
  const isCentre = useSide() === 'centre';
  // A buyer comes for the progress, and the centre for the parts to pick.
  const history = <OrderHistory events={order.events} />;
  return (
    <>
      <Summary order={order} />
      <OrderNotices order={order} />
      {isCentre ? <BuyerCard order={order} /> : <CentreCard order={order} />}
      {order.note ? (
        <Card title={t('orders.note')}>
          <Text selectable>{order.note}</Text>
        </Card>
      ) : null}
      {!isCentre && history}
      <OrderLines order={order} />
      <InvoiceCard order={order} />
      {isCentre && history}
      {isCentre && canCancel(order) && (
        <MoveButton order={order} to="cancelled" onMove={onMove} />
      )}
    </>
  );
}

function Summary({ order }) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <Card lead>
      <Row wrap spread>
        <Text variant="figure" role="heading" selectable>
          {order.number}
        </Text>
        <Price amount={order.subtotal} />
      </Row>
      <Row wrap gap="xs" aria-live="polite">
        <StatusPill status={order.status} />
        <PaymentPill status={order.paymentStatus} />
      </Row>
      <Column>
        <Text variant="small">{dates.dateTime(order.createdAt)}</Text>
        <Text variant="small">
          {t('orders.placedBy', {
            name: order.placedByName ?? t('orders.deletedUser'),
          })}
        </Text>
      </Column>
    </Card>
  );
}

function Actions({ order, onMove }) {
  const { t } = useTranslation();
  const isCentre = useSide() === 'centre';
  const isOffline = useOffline();
  return (
    <>
      {isOffline && (
        <Text variant="small" centred>
          {t('orders.needsConnection')}
        </Text>
      )}
      {isCentre ? (
        <MoveButtons order={order} onMove={onMove} />
      ) : (
        <Row wrap>
          {canCancel(order) && (
            <MoveButton grow order={order} to="cancelled" onMove={onMove} />
          )}
          {order.canPay && <RetryPaymentButton order={order} />}
        </Row>
      )}
    </>
  );
}
