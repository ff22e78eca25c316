import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  Icon,
  PaymentPill,
  Price,
  Row,
  StatusPill,
  Text,
  Touchable,
} from '../../components';
import { useDates, useProfile } from '../../hooks';
import { radii, spacing } from '../../theme';
import { dotted } from '../../utils/text';
import { MoveButtons } from './MoveButtons';
import { OrderNotices } from './OrderNotices';
import { useSide } from './useOrders';

/** An order in a list. With `onMove`, the centre's next moves stand under it. */
export function OrderCard({ order, onMove }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
        style={styles.summary}
      >
        <Row wrap spread>
          <Text variant="heading">{order.number}</Text>
          <StatusPill status={order.status} />
        </Row>
        <OtherSide order={order} />
        <Divider />
        <Row wrap spread>
          <Price amount={order.subtotal} />
          <Row gap="xs" style={styles.payment}>
            <PaymentPill status={order.paymentStatus} />
            <Icon name="chevron-right" />
          </Row>
        </Row>
      </Touchable>
      <OrderNotices order={order} brief />
      {onMove && <MoveButtons order={order} onMove={onMove} />}
    </Card>
  );
}

function OtherSide({ order }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { user } = useProfile();
  const isCentre = useSide() === 'centre';
  const colleague =
    !isCentre && order.placedByUserId !== user.id && order.placedByName;
  return (
    <Column>
      <Text variant="strong" numberOfLines={2}>
        {isCentre ? order.business.name : order.centre.name}
      </Text>
      <Text variant="small">
        {dotted(
          isCentre ? dates.ago(order.createdAt) : dates.recent(order.createdAt),
          t('common.lines', { count: order.lineCount }),
          t(`labels.delivery.${order.delivery}`),
        )}
      </Text>
      {colleague ? (
        <Text variant="small" numberOfLines={1}>
          {t('orders.placedBy', { name: colleague })}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reaches the card's edges, and stops where its notices and buttons begin.
  summary: {
    gap: spacing.md,
    margin: -spacing.lg,
    marginBottom: -spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
  },
  payment: { maxWidth: '100%' },
});
