import { formatMoney, lineTotal } from '@otobanko/shared';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCart } from '../../cart/CartProvider';
import { isListed } from '../../cart/groups';
import { OverStockNotice } from '../../cart/OverStockNotice';
import {
  Column,
  FieldError,
  IconButton,
  Notice,
  QuantityStepper,
  Row,
  Text,
} from '../../components';
import { useOffline, useToast } from '../../hooks';
import { colors } from '../../theme';
import { dotted } from '../../utils/text';

/** Takes the line's fields one by one, so that a tap redraws one line of two hundred. */
export const CartLine = memo(function CartLine({ orderable, ...line }) {
  const { t } = useTranslation();
  const cart = useCart();
  const isOffline = useOffline();
  const toast = useToast();
  const [error, setError] = useState(null);
  const { id, partNumber, brand, description, quantity, priceSeen, stock } =
    line;

  function remove() {
    const undo = cart.remove(id);
    toast.show(
      t('cart.removed', { partNumber }),
      orderable ? { label: t('cart.undo'), onPress: undo } : undefined,
    );
  }

  return (
    <Column gap="sm">
      <Column>
        <Row wrap spread>
          <Text variant="heading" selectable>
            {partNumber}
          </Text>
          <Text variant="heading">
            {formatMoney(lineTotal(priceSeen, quantity))}
          </Text>
        </Row>
        <Text variant="small">{dotted(description, brand)}</Text>
      </Column>
      <Row wrap spread gap="xs">
        <Text variant="small">
          {t('cart.each', { price: formatMoney(priceSeen) })}
        </Text>
        <Row gap="xs">
          <IconButton
            icon="trash-can-outline"
            size={20}
            color={colors.muted}
            label={t('cart.remove', { partNumber })}
            disabled={isOffline}
            onPress={remove}
          />
          <QuantityStepper
            subject={dotted(partNumber, brand)}
            value={quantity}
            disabled={isOffline}
            onChange={next => cart.setQuantity(id, next)}
            onError={setError}
          />
        </Row>
      </Row>
      {error && <FieldError code={error} />}
      <OverStockNotice quantity={quantity} stock={stock} />
      {orderable && !isListed(line) && (
        <Notice tone="bad" message={t('cart.unlisted')} />
      )}
    </Column>
  );
});
