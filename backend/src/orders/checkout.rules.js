// What must still hold at submit. Nothing is switched or dropped silently.
import { deliveriesOf, lineTotal, PAYMENT_CHOICES } from '@otobanko/shared';
import { Refusal } from '../common/refusal.js';

/** The cart's item for each requested line, with the price that the buyer confirms. */
export function matchCart({ centreId, lines }, cartItems) {
  const byId = new Map(cartItems.map(item => [item.id, item]));
  return lines.map(({ cartItemId, quantity, priceSeen }) => {
    const item = byId.get(cartItemId);
    if (item?.centreId !== centreId || item.quantity !== quantity)
      throw new Refusal('cart_changed');
    return { ...item, priceSeen };
  });
}

export function assertOffered({ delivery, paymentChoice }, centre) {
  if (!deliveriesOf(centre).includes(delivery))
    throw new Refusal('option_unavailable', { option: 'delivery' });
  if (!PAYMENT_CHOICES[centre.paymentMode].includes(paymentChoice)) {
    throw new Refusal('option_unavailable', { option: 'paymentChoice' });
  }
}

/** Order lines at today's prices. `parts` holds each item's stock record, in order. */
export function priceLines(items, parts) {
  const cartItemIds = items
    .filter((_, index) => !parts[index])
    .map(item => item.id);
  if (cartItemIds.length > 0)
    throw new Refusal('part_unavailable', { cartItemIds });

  const changes = items
    .map(({ id, priceSeen }, index) => ({
      cartItemId: id,
      priceSeen,
      unitPrice: parts[index].unitPrice,
    }))
    .filter(change => change.priceSeen !== change.unitPrice);
  if (changes.length > 0) throw new Refusal('prices_changed', { changes });

  return items.map(({ id, partNumber, quantity }, index) => {
    const { brand, description, unitPrice } = parts[index];
    return {
      cartItemId: id,
      partNumber,
      brand,
      description,
      quantity,
      unitPrice,
      lineTotal: lineTotal(unitPrice, quantity),
    };
  });
}
