import { VOID_ORDER_STATUSES } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components';
import { useOffline } from '../../hooks';

/** The centre's way on with an order, and beside it Reject while that is open. */
export function MoveButtons({ order, onMove }) {
  const { nextStatuses, awaitsPayment } = order;
  if (nextStatuses.length === 0) return null;

  const onward = awaitsPayment
    ? 'accepted'
    : nextStatuses.find(status => !VOID_ORDER_STATUSES.includes(status));
  return (
    <Row wrap>
      {nextStatuses.includes('rejected') && (
        <MoveButton grow order={order} to="rejected" onMove={onMove} />
      )}
      <MoveButton grow={2} order={order} to={onward} onMove={onMove} />
    </Row>
  );
}

/** `onMove` gets `{order, to}`, the props of the dialog that asks first. */
export function MoveButton({ order, to, grow, onMove }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  return (
    <Button
      grow={grow}
      variant={VOID_ORDER_STATUSES.includes(to) ? 'danger' : 'primary'}
      label={t(`orders.move.${to}.label`)}
      disabled={isOffline || !order.nextStatuses.includes(to)}
      onPress={() => onMove({ order, to })}
    />
  );
}
