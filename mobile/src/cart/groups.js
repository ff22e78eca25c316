import { lineTotal, sumMoney } from '@otobanko/shared';

export const subtotalOf = lines =>
  sumMoney(lines.map(line => lineTotal(line.priceSeen, line.quantity)));

/** A line has `stock` and `description` only while search would find its part. */
export const isListed = line => line.stock !== undefined;

export const isOverStock = line => line.quantity > line.stock;

/** `[{centre, lines}]`, in the order in which the centres entered the cart. */
export function groupsOf({ items, parts, centres }) {
  return [...new Set(items.map(item => item.centreId))].map(centreId => ({
    centre: centres.find(centre => centre.id === centreId),
    lines: items
      .filter(item => item.centreId === centreId)
      .map(item => ({ ...item, ...parts[item.id] })),
  }));
}
