// An amount is a string with two decimals ("2349.90"). Sums run on whole kuruş.

export const CURRENCY = 'TRY';
export const MAX_UNIT_PRICE = '9999999.99';

export const toKurus = amount => BigInt(amount.replace('.', ''));

export function fromKurus(kurus) {
  const digits = kurus.toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const lineTotal = (unitPrice, quantity) =>
  fromKurus(toKurus(unitPrice) * BigInt(quantity));

export const sumMoney = amounts =>
  fromKurus(amounts.reduce((sum, amount) => sum + toKurus(amount), 0n));

/** "1234.50" reads "₺1.234,50" in every language. */
export function formatMoney(amount) {
  const [lira, kurus] = amount.split('.');
  return `₺${lira.replace(/\B(?=(\d{3})+$)/g, '.')},${kurus}`;
}
