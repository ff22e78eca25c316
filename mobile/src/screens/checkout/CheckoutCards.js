import { deliveriesOf, LIMITS, PAYMENT_CHOICES } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { useCart } from '../../cart/CartProvider';
import { isListed, isOverStock } from '../../cart/groups';
import {
  Button,
  Card,
  CENTRE_ICON,
  ChoiceCards,
  DELIVERY_ICONS,
  IconRow,
  Notice,
  Row,
  SwitchRow,
  Text,
  TextField,
} from '../../components';
import { useOffline } from '../../hooks';
import { dotted } from '../../utils/text';
import { AddressPicker } from './AddressPicker';
import { noteErrorOf } from './choices';

const PAYMENT_ICONS = { pay_now: 'credit-card-outline', later: 'send-outline' };

export function SummaryCard({ centre, lines }) {
  const { t } = useTranslation();
  const cart = useCart();
  const isOffline = useOffline();
  const pieces = lines.reduce((sum, line) => sum + line.quantity, 0);
  const overStock = lines.filter(isOverStock);
  const unlisted = lines.filter(line => centre.orderable && !isListed(line));
  return (
    <Card>
      <IconRow
        icon={CENTRE_ICON}
        title={centre.name}
        subtitle={dotted(
          t('common.lines', { count: lines.length }),
          t('checkout.pieces', { count: pieces }),
          t('common.vatIncluded'),
        )}
      />
      {overStock.length > 0 && (
        <Notice
          message={t('checkout.overStock', { count: overStock.length })}
        />
      )}
      {unlisted.length > 0 && (
        <Notice
          tone="bad"
          message={t('checkout.unlisted', {
            parts: unlisted.map(line => line.partNumber).join(', '),
          })}
        >
          <Button
            variant="secondary"
            label={t('checkout.removeUnlisted')}
            disabled={isOffline}
            onPress={() => unlisted.forEach(line => cart.remove(line.id))}
          />
        </Notice>
      )}
    </Card>
  );
}

/** A choice that the centre has withdrawn is never swapped for another: the buyer picks again. */
function OfferCard({ title, options, value, onChange, children }) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      {!options.some(option => option.value === value) && (
        <Notice message={t('checkout.optionWithdrawn')} />
      )}
      <ChoiceCards
        label={title}
        options={options}
        value={value}
        onChange={onChange}
      />
      {children}
    </Card>
  );
}

export function DeliveryCard({ centre, choices, choose }) {
  const { t } = useTranslation();
  const options = deliveriesOf(centre).map(value => ({
    value,
    icon: DELIVERY_ICONS[value],
    title: t(`labels.delivery.${value}`),
    subtitle: value === 'pickup' && `${centre.address}, ${centre.city}`,
  }));
  return (
    <OfferCard
      title={t('checkout.delivery')}
      options={options}
      value={choices.delivery}
      onChange={delivery => choose({ delivery })}
    >
      {centre.offersShipping && choices.delivery === 'shipping' && (
        <AddressPicker
          label={t('checkout.shipTo')}
          value={choices.shippingAddressId}
          onChange={shippingAddressId => choose({ shippingAddressId })}
        />
      )}
    </OfferCard>
  );
}

export function InvoiceCard({ choices, choose }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SwitchRow
        title={t('orders.invoiceAddress')}
        subtitle={t('checkout.sameAddress')}
        value={choices.sameInvoiceAddress}
        onChange={sameInvoiceAddress => choose({ sameInvoiceAddress })}
      />
      {!choices.sameInvoiceAddress && (
        <AddressPicker
          label={t('checkout.invoiceTo')}
          value={choices.invoiceAddressId}
          onChange={invoiceAddressId => choose({ invoiceAddressId })}
        />
      )}
    </Card>
  );
}

export function PaymentCard({ centre, choices, choose }) {
  const { t } = useTranslation();
  const options = PAYMENT_CHOICES[centre.paymentMode].map(value => ({
    value,
    icon: PAYMENT_ICONS[value],
    title: t(`labels.paymentChoice.${value}`),
    subtitle: t(`checkout.paymentHint.${value}`),
  }));
  return (
    <OfferCard
      title={t('payment.title')}
      options={options}
      value={choices.paymentChoice}
      onChange={paymentChoice => choose({ paymentChoice })}
    />
  );
}

export function NoteCard({ choices, choose }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row spread>
        <Text variant="heading" role="heading">
          {t('orders.note')}
        </Text>
        <Text variant="small">{`${choices.note.length} / ${LIMITS.text}`}</Text>
      </Row>
      <TextField
        multiline
        aria-label={t('orders.note')}
        placeholder={t('checkout.noteExample')}
        value={choices.note}
        error={noteErrorOf(choices.note)}
        onChangeText={note => choose({ note })}
      />
    </Card>
  );
}
