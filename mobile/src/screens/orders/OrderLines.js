import { formatMoney } from '@otobanko/shared';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  Price,
  Row,
  StatusPill,
  Text,
} from '../../components';
import { dotted } from '../../utils/text';

export function OrderLines({ order }) {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.lines')}>
      {order.lines.map(line => (
        <Fragment key={line.cartItemId}>
          <Line
            line={line}
            isOverStock={order.overStockLines > 0 && line.quantity > line.stock}
          />
          <Divider />
        </Fragment>
      ))}
      <Row wrap spread>
        <Column>
          <Text variant="strong">{t('common.subtotal')}</Text>
          <Text variant="small">{t('common.vatIncluded')}</Text>
        </Column>
        <Price amount={order.subtotal} />
      </Row>
    </Card>
  );
}

function Line({ line, isOverStock }) {
  return (
    <Column>
      <Row wrap spread>
        <Text variant="heading" selectable>
          {line.partNumber}
        </Text>
        <Text variant="heading">{formatMoney(line.lineTotal)}</Text>
      </Row>
      <Text variant="small">{dotted(line.description, line.brand)}</Text>
      <Row wrap spread>
        <Text variant="label">
          {`${line.quantity} × ${formatMoney(line.unitPrice)}`}
        </Text>
        {isOverStock && <Shortage stock={line.stock} />}
      </Row>
    </Column>
  );
}

function Shortage({ stock }) {
  const { t } = useTranslation();
  return stock === 0 ? (
    <StatusPill status="out_of_stock" />
  ) : (
    <StatusPill status="low_stock" label={t('orders.onlyInStock', { stock })} />
  );
}
