import { randomUUID } from 'node:crypto';
import { signedHeaders } from '../../../dev/card-terminal/contract.js';
import {
  applicationForm,
  cartItem,
  newEmail,
  orderRequest,
} from '../../../dev/scenario.js';
import { DEPOT, paymentReport } from '../../support/requests.js';
import { given } from '../../support/world.js';

export const APPLICANTS = ['pending', 'rejected'];
const MEMBERS = ['main', 'sub'];
const TRADERS = [...MEMBERS, 'staff'];
export const SIGNED_IN = [...APPLICANTS, ...TRADERS, 'admin'];
export const EVERYONE = [
  ...SIGNED_IN,
  'anonymous',
  'forged',
  'suspended',
  'suspendedSub',
  'closed',
  'deactivated',
  'feed',
];

const STOCK_FILE = {
  query: { dryRun: true },
  body: 'part number,brand,description,price,quantity\n1K0698151A,Volkswagen,Balata,10.00,1\n',
  headers: { 'content-type': 'text/csv' },
};

// A route's `request` makes a valid call. Its ids belong to the `owner`: `{main, sub, centre}`.
const sending = body => () => ({ body });

const onBusiness =
  body =>
  ({ main: { business } }) => ({
    id: business.id,
    body: body?.(business.version),
  });

const onAddress =
  body =>
  async ({ main }) => ({ id: (await main.post('/addresses', DEPOT)).id, body });

const onOrder =
  body =>
  async ({ sub, centre }) => ({
    id: (await given.order(sub, centre)).id,
    body,
  });

const onLink = async ({ main, centre }) => ({
  id: (await main.post('/links', { centreId: centre.id })).id,
  body: { action: 'revoke', reason: 'Hesap kapandı' },
});

const onSession = ({ main: { refreshToken } }) => ({ body: { refreshToken } });

async function onAttempt({ sub, centre }) {
  const { id, subtotal } = await given.order(sub, centre);
  const { reference } = await sub.post(`/orders/${id}/payments`);
  return { id, subtotal, reference, body: { result: 'none' } };
}

async function callback(owner) {
  const { subtotal, reference } = await onAttempt(owner);
  const { id: centreId, paymentSecret } = owner.centre;
  return {
    centreId,
    body: JSON.parse(paymentReport({ subtotal }, { reference })),
    sign: text => signedHeaders(paymentSecret, text),
  };
}

async function checkout({ main, sub, centre }) {
  const items = [cartItem(centre)];
  for (const buyer of [main, sub]) await given.cart(buyer, items);
  const addressId = main.business.defaultAddressId;
  return {
    body: orderRequest(centre, items, {
      delivery: 'shipping',
      shippingAddressId: addressId,
      invoiceAddressId: addressId,
      note: 'Acil',
    }),
    headers: { 'idempotency-key': randomUUID() },
  };
}

/** Every route, as `[who may call it, request, the refusal for someone else's ids]`. */
export const ROUTES = {
  'GET /health': [EVERYONE],
  'GET /about': [EVERYONE],
  'POST /auth/code': [
    EVERYONE,
    () => ({ body: { email: newEmail('new'), purpose: 'apply' } }),
  ],
  'POST /auth/login': [
    EVERYONE,
    async ({ main }) => ({ body: await given.code(main.email) }),
  ],
  'POST /auth/refresh': [EVERYONE, onSession],
  'POST /auth/logout': [EVERYONE, onSession],
  'GET /me': [SIGNED_IN],
  'DELETE /me': [SIGNED_IN],

  'POST /applications': [
    EVERYONE,
    async () => ({ body: await given.application() }),
  ],
  'GET /applications/mine': [[...APPLICANTS, 'main']],
  'PUT /applications/mine': [APPLICANTS, () => ({ body: applicationForm() })],
  'GET /admin/businesses': [['admin']],
  'GET /admin/counts': [['admin']],
  'GET /admin/businesses/{id}': [['admin'], onBusiness()],
  'PATCH /admin/businesses/{id}': [
    ['admin'],
    onBusiness(version => ({ version, subUserLimit: 9 })),
  ],
  'POST /admin/businesses/{id}/decision': [
    ['admin'],
    onBusiness(version => ({ version, action: 'suspend', reason: 'Borç' })),
  ],
  'PUT /admin/businesses/{id}/email': [
    ['admin'],
    onBusiness(version => ({ version, email: newEmail('main') })),
  ],
  'POST /admin/businesses/{id}/notes': [
    ['admin'],
    onBusiness(() => ({ text: 'Arandı' })),
  ],

  'GET /centres': [['main']],
  'POST /links': [
    ['main'],
    ({ centre }) => ({ body: { centreId: centre.id } }),
  ],
  'GET /centre/links': [['staff']],
  'POST /centre/links/{id}/decision': [['staff'], onLink, 'not_found'],
  'GET /centre/settings': [['staff']],
  'PATCH /centre/settings': [
    ['staff'],
    sending({ offersShipping: false, paymentMode: 'none' }),
  ],
  'GET /subusers': [['main']],
  'POST /subusers': [
    ['main'],
    () => ({ body: { name: 'Usta', email: newEmail('sub') } }),
  ],
  'PATCH /subusers/{id}': [
    ['main'],
    ({ sub }) => ({ id: sub.user.id, body: { active: false } }),
    'not_found',
  ],
  'GET /addresses': [MEMBERS],
  'POST /addresses': [MEMBERS, sending(DEPOT)],
  'PUT /addresses/{id}': [MEMBERS, onAddress(DEPOT), 'not_found'],
  'DELETE /addresses/{id}': [MEMBERS, onAddress(), 'not_found'],

  'GET /search': [
    MEMBERS,
    ({ centre }) => ({ query: { centreId: centre.id, part: '1K0698151A' } }),
    'link_required',
  ],
  'GET /cart': [MEMBERS],
  'PUT /cart': [
    MEMBERS,
    ({ centre }) => ({ body: { version: 0, items: [cartItem(centre)] } }),
    'link_required',
  ],
  'POST /orders': [MEMBERS, checkout, 'link_required'],
  'GET /orders': [TRADERS],
  'GET /centre/order-counts': [['staff']],
  'GET /orders/{id}': [TRADERS, onOrder(), 'not_found'],
  'POST /orders/{id}/status': [
    ['staff'],
    onOrder({ to: 'accepted', reason: 'Yarın hazır' }),
    'not_found',
  ],
  'POST /orders/{id}/cancel': [
    TRADERS,
    onOrder({ reason: 'Vazgeçildi' }),
    'not_found',
  ],

  'POST /orders/{id}/payments': [MEMBERS, onOrder(), 'not_found'],
  'POST /orders/{id}/payments/{reference}/close': [
    MEMBERS,
    onAttempt,
    'not_found',
  ],
  'POST /payments/callback/{centreId}': [EVERYONE, callback],
  'GET /payments/return': [EVERYONE],
  'POST /payments/return': [EVERYONE],
  'PUT /stock': [['feed'], () => STOCK_FILE],
  'PATCH /stock': [['feed'], () => STOCK_FILE],
};

/** A business with a sub-user, and a centre that has approved it. */
export async function newOwner() {
  const centre = await given.centre();
  const main = await given.member({ centres: [centre], subUserLimit: 2 });
  return { main, sub: await given.subUser(main), centre, staff: centre.staff };
}

let reader;

/** An owner whose records a call may change. Routes that only read share one. */
export const ownerFor = route =>
  route.startsWith('GET') ? (reader ??= newOwner()) : newOwner();

export const requestFor = async (route, owner) =>
  (await ROUTES[route][1]?.(owner)) ?? {};

export function call(caller, route, { query, body, headers, sign, ...ids }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/{(\w+)}/g, (_, name) => ids[name]);
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return caller.send(method, `${path}?${new URLSearchParams(query)}`, text, {
    ...sign?.(text),
    ...headers,
  });
}
