import { fields, foldText, LIMITS } from '@otobanko/shared';
import { z } from 'zod';

// More than a body can hold of valid lines. It spares checking a flood of empty ones.
const MOST_LINES = 2000;

export const distinctBy = keyOf => items =>
  new Set(items.map(keyOf)).size === items.length;

function fitsEveryCentre(items) {
  const lines = {};
  return items.every(({ centreId }) => {
    lines[centreId] = (lines[centreId] ?? 0) + 1;
    return lines[centreId] <= LIMITS.cartLinesPerCentre;
  });
}

const cartItem = z.strictObject({
  id: fields.id,
  centreId: fields.id,
  partNumber: fields.partNumber,
  brand: fields.name,
  quantity: fields.quantity,
  priceSeen: fields.price,
});

export const cartBody = z.strictObject({
  version: fields.version,
  items: z
    .array(cartItem)
    .max(MOST_LINES, 'too_many_lines')
    .refine(fitsEveryCentre, 'too_many_lines')
    .refine(distinctBy(item => item.id))
    .refine(
      distinctBy(
        item => `${item.centreId} ${item.partNumber} ${foldText(item.brand)}`,
      ),
    ),
});
