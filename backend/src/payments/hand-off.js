import { createHmac } from 'node:crypto';

const SIGNED = [
  'orderId',
  'orderNumber',
  'reference',
  'amount',
  'currency',
  'returnUrl',
  'callbackUrl',
  'expires',
];

/** The centre's payment page, with the signed parameters of docs/payment-contract.md. */
export function handOffUrl({ pageUrl, secret }, payment) {
  const key = Buffer.from(secret.replace('whsec_', ''), 'base64');
  const message = SIGNED.map(name => payment[name]).join('\n');

  const url = new URL(pageUrl);
  for (const name of SIGNED) url.searchParams.set(name, payment[name]);
  url.searchParams.set(
    'signature',
    createHmac('sha256', key).update(message).digest('hex'),
  );
  return url.href;
}
