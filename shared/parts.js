import { foldText } from './text.js';

const LOW_STOCK = 5;

// Pasted numbers bring every kind of space and dash, and invisible marks.
const SEPARATORS = /[\s.\u2212\p{Pd}\p{Cf}]/gu;

export const normalisePartNumber = typed =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/İ|I\u0307/g, 'I')
    .replace(SEPARATORS, '');

/** The centre's own spelling of a brand, or undefined if it is not authorised. */
export function findBrand(brands, brand) {
  const wanted = foldText(brand);
  return brands.find(candidate => foldText(candidate) === wanted);
}

export function availabilityOf(quantity) {
  if (quantity <= 0) return 'out_of_stock';
  return quantity <= LOW_STOCK ? 'low_stock' : 'in_stock';
}
