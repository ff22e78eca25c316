import { formatMoney, lineTotal } from '@otobanko/shared';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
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
import { useOffline } from '../../hooks';
import { colors } from '../../theme';
import { dotted } from '../../utils/text';

/** Takes the line's fields one by one, so that a tap redraws one line of two hundred. */
export const CartLine = memo(function CartLine({
  orderable,
  onRemove,
  ...line
}) {
  const { t } = useTranslation();
  const cart = useCart();
  const isOffline = useOffline();
  const { id, partNumber, brand, description, quantity, priceSeen, stock } =
    line;
  const [wrongText, setWrongText] = useRecyclingState(null, [id]);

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
            onPress={() => onRemove({ id, partNumber, orderable })}
          />
          <QuantityStepper
            subject={dotted(partNumber, brand)}
            value={quantity}
            wrongText={wrongText}
            disabled={isOffline}
            onChange={next => cart.setQuantity(id, next)}
            onWrongText={setWrongText}
          />
        </Row>
      </Row>
      {wrongText ? <FieldError code="invalid_quantity" /> : null}
      <OverStockNotice quantity={quantity} stock={stock} />
      {orderable && !isListed(line) && (
        <Notice tone="bad" message={t('cart.unlisted')} />
      )}
    </Column>
  );
});
