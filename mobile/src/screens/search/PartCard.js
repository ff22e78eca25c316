import { formatMoney } from '@otobanko/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCart } from '../../cart/CartProvider';
import { OverStockNotice } from '../../cart/OverStockNotice';
import {
  Button,
  Card,
  Column,
  Eyebrow,
  FactTiles,
  FieldError,
  QuantityStepper,
  Row,
  StatusPill,
  Text,
} from '../../components';
import { useDates, useOffline, useToast } from '../../hooks';
import { colors } from '../../theme';
import { dotted } from '../../utils/text';

export function PartCard({ centre, item, onAdded }) {
  const { t } = useTranslation();
  const cart = useCart();
  const dates = useDates();
  const isOffline = useOffline();
  const navigation = useNavigation();
  const toast = useToast();
  const [quantity, setQuantity] = useState(1);
  const [wrongText, setWrongText] = useState(null);
  const { partNumber, brand } = item;

  function add() {
    if (!cart.hasRoomFor(item))
      return toast.showError(t('fieldErrors.too_many_lines'));
    const total = cart.add(centre, item, quantity);
    toast.show(t('search.added', { partNumber, total }), {
      label: t('search.viewCart'),
      onPress() {
        Keyboard.dismiss();
        navigation.navigate('Cart');
      },
    });
    onAdded();
  }

  return (
    <Card lead>
      <Column>
        <Row wrap spread>
          <Eyebrow language="en">{brand}</Eyebrow>
          <StatusPill status={item.availability} />
        </Row>
        <Text variant="section" role="heading" selectable>
          {partNumber}
        </Text>
        <Text>{item.description}</Text>
      </Column>
      <FactTiles
        large
        facts={[
          {
            label: t('search.unitPrice', { currency: item.currency }),
            value: formatMoney(item.unitPrice),
            color: colors.action,
          },
          { label: t('search.stock'), value: String(item.quantity) },
        ]}
      />
      <Text variant="small">
        {dotted(
          t('common.vatIncluded'),
          t('search.updated', { ago: dates.ago(item.updatedAt) }),
        )}
      </Text>
      <Row wrap>
        <QuantityStepper
          subject={dotted(partNumber, brand)}
          value={quantity}
          wrongText={wrongText}
          onChange={setQuantity}
          onWrongText={setWrongText}
        />
        <Button
          grow
          icon="cart-plus"
          label={t('search.add')}
          disabled={isOffline || wrongText !== null}
          onPress={add}
        />
      </Row>
      {wrongText ? (
        <FieldError code="invalid_quantity" />
      ) : (
        <OverStockNotice quantity={quantity} stock={item.quantity} />
      )}
    </Card>
  );
}
