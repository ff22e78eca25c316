import { formatPhone } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import {
  CallButton,
  Card,
  CENTRE_ICON,
  Column,
  DELIVERY_ICONS,
  Divider,
  IconRow,
  TaxTiles,
  Text,
} from '../../components';
import { formatAddress } from '../../utils/text';

/** For the buyer: who supplies the order, and where it changes hands. */
export function CentreCard({ order }) {
  const { name, address, city, phone } = order.centre;
  return (
    <Card>
      <Party icon={CENTRE_ICON} name={name} phone={phone} />
      <Divider />
      <Delivery order={order} pickup={`${address}, ${city}`} />
    </Card>
  );
}

/** For the centre: who buys, and where the order changes hands. */
export function BuyerCard({ order }) {
  const { t } = useTranslation();
  const { name, phone } = order.business;
  return (
    <Card>
      <Party icon="domain" name={name} phone={phone} />
      <Divider />
      <Delivery order={order} pickup={t('orders.buyerCollects')} />
    </Card>
  );
}

export function InvoiceCard({ order: { business, invoiceAddress } }) {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.invoiceAddress')}>
      <Column>
        <Text variant="strong" selectable>
          {business.name}
        </Text>
        <Text variant="small" selectable>
          {formatAddress(invoiceAddress)}
        </Text>
      </Column>
      <TaxTiles business={business} />
    </Card>
  );
}

/** A deleted account leaves no phone. */
function Party({ icon, name, phone }) {
  return (
    <IconRow
      icon={icon}
      title={name}
      titleLines={3}
      subtitle={phone && formatPhone(phone)}
      right={phone && <CallButton phone={phone} />}
    />
  );
}

function Delivery({ order: { delivery, shippingAddress: to }, pickup }) {
  const { t } = useTranslation();
  return (
    <IconRow
      icon={DELIVERY_ICONS[delivery]}
      title={t(`labels.delivery.${delivery}`)}
      subtitle={to ? `${formatAddress(to)}\n${formatPhone(to.phone)}` : pickup}
    />
  );
}
