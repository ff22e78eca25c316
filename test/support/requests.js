// Requests that several topics make. Each returns the reply, whatever its status.
import { randomUUID } from 'node:crypto';
import { signedHeaders } from '../../dev/card-terminal/contract.js';
import { BRAKE_PADS } from '../../dev/scenario.js';

export const DEPOT = {
  label: 'Depo',
  line: 'Ostim 1234. Cadde No: 7',
  district: 'Yenimahalle',
  city: 'Ankara',
  postcode: '06374',
  phone: '+903125550142',
};

export const OIL_FILTER = {
  partNumber: '03L115562',
  brand: 'Volkswagen',
  description: 'Yağ filtresi',
  unitPrice: '310.10',
  quantity: 3,
};

export const numberedParts = (count, overrides) =>
  Array.from({ length: count }, (_, index) => ({
    ...OIL_FILTER,
    partNumber: `PART${index}`,
    ...overrides,
  }));

export const search = (buyer, { id: centreId }, query) =>
  buyer.send(
    'GET',
    `/search?${new URLSearchParams({ centreId, part: BRAKE_PADS.partNumber, ...query })}`,
  );

export const submit = (buyer, request, key = randomUUID()) =>
  buyer.send('POST', '/orders', request, { 'idempotency-key': key });

export const move = (staff, order, to, reason) =>
  staff.send('POST', `/orders/${order.id}/status`, { to, reason });

export const cancel = (caller, order, reason) =>
  caller.send('POST', `/orders/${order.id}/cancel`, { reason });

/** What a centre reports once `attempt` has paid `order`. */
export const paymentReport = (order, { reference }, overrides) =>
  JSON.stringify({
    reference,
    result: 'success',
    amount: order.subtotal,
    currency: 'TRY',
    centreReference: 'POS1',
    ...overrides,
  });

export const callBack = (
  api,
  centre,
  report,
  headers = signedHeaders(centre.paymentSecret, report),
) => api.send('POST', `/payments/callback/${centre.id}`, report, headers);

/** Follows a list's cursor to the end, and returns the ids on each page. */
export async function pagesOf(caller, path) {
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await caller.get(`${path}&cursor=${cursor}`);
    pages.push(items.map(item => item.id));
    cursor = nextCursor;
  }
  return pages;
}
