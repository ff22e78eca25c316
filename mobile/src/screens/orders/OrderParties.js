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
export function CentreCard({ order: { centre, shippingAddress } }) {
  const { t } = useTranslation();
  const call = <CallButton phone={centre.phone} />;
  return shippingAddress ? (
    <Card>
      <IconRow
        icon={CENTRE_ICON}
        title={centre.name}
        subtitle={centre.city}
        right={call}
      />
      <Divider />
      <ShippingRow address={shippingAddress} />
    </Card>
  ) : (
    <Card>
      <IconRow
        icon={DELIVERY_ICONS.pickup}
        title={t('orders.pickUpAt', { centre: centre.name })}
        subtitle={`${centre.address}, ${centre.city}`}
        right={call}
      />
    </Card>
  );
}

/** For the centre: who buys, and where the order changes hands. */
export function BuyerCard({ order: { business, shippingAddress } }) {
  const { t } = useTranslation();
  const { name, phone } = business;
  return (
    <Card>
      <IconRow
        icon="domain"
        title={name}
        subtitle={phone && formatPhone(phone)}
        right={phone && <CallButton phone={phone} />}
      />
      <Divider />
      {shippingAddress ? (
        <ShippingRow address={shippingAddress} />
      ) : (
        <IconRow
          icon={DELIVERY_ICONS.pickup}
          title={t('labels.delivery.pickup')}
          subtitle={t('orders.buyerCollects')}
        />
      )}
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

function ShippingRow({ address }) {
  const { t } = useTranslation();
  return (
    <IconRow
      icon={DELIVERY_ICONS.shipping}
      title={t('orders.shippingAddress')}
      subtitle={`${formatAddress(address)}\n${formatPhone(address.phone)}`}
    />
  );
}
