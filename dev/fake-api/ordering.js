import {
  CURRENCY,
  OPEN_ORDER_STATUSES,
  lineTotal,
  nextStatuses,
  normalisePartNumber,
  sumMoney,
} from '@otobanko/shared';
import {
  byId,
  countsOf,
  insert,
  listOf,
  now,
  refusal,
  update,
} from './replies.js';

const PAYMENT_RESULTS = { success: 'paid', failure: 'failed', none: 'unpaid' };

/** From a search to a completed order. */
export function orderingCalls(records, session) {
  const { addresses, businesses, cart, centres, orders, stock } = records;

  const partOf = ({ centreId, partNumber }) =>
    stock.find(
      part => part.centreId === centreId && part.partNumber === partNumber,
    );

  const showCart = () => ({
    ...cart,
    parts: Object.fromEntries(
      cart.items.map(item => {
        const { description, quantity } = partOf(item);
        return [item.id, { description, stock: quantity }];
      }),
    ),
    centres: centres.map(centre => ({ ...centre, orderable: true })),
  });

  const isOrdered = ({ id }) =>
    orders.some(order => order.lines.some(line => line.cartItemId === id));

  function fillCart(items) {
    cart.items = items.filter(item => !isOrdered(item));
    cart.version += 1;
    return showCart();
  }

  const showOrder = order => ({
    ...order,
    business: byId(businesses, order.businessId),
    centre: byId(centres, order.centreId),
    lineCount: order.lines.length,
    subtotal: sumMoney(order.lines.map(line => line.lineTotal)),
    nextStatuses: nextStatuses(
      order,
      session.user.businessId ? 'business' : 'centre',
    ),
    canPay:
      Boolean(session.user.businessId) &&
      ['unpaid', 'failed'].includes(order.paymentStatus),
  });

  function create({ lines, ...choices }) {
    const priced = lines.map(line => {
      const part = partOf(byId(cart.items, line.cartItemId));
      return {
        ...part,
        ...line,
        lineTotal: lineTotal(part.unitPrice, line.quantity),
      };
    });
    const changes = priced.filter(line => line.priceSeen !== line.unitPrice);
    if (changes.length > 0) throw refusal('prices_changed', { changes });

    const { paymentMode } = byId(centres, choices.centreId);
    const order = insert(orders, {
      ...choices,
      number: `ORD-2027-${String(orders.length + 1).padStart(6, '0')}`,
      businessId: session.user.businessId,
      placedByUserId: session.user.id,
      placedByName: session.user.name,
      shippingAddress: byId(addresses, choices.shippingAddressId) ?? null,
      invoiceAddress: byId(addresses, choices.invoiceAddressId) ?? addresses[0],
      status: 'submitted',
      paymentStatus: paymentMode === 'none' ? 'not_required' : 'unpaid',
      currency: CURRENCY,
      lines: priced,
      events: [],
      createdAt: now(),
    });
    fillCart(cart.items);
    return showOrder(order);
  }

  function move(id, { to, reason }) {
    const order = showOrder(byId(orders, id));
    if (!order.nextStatuses.includes(to)) throw refusal('move_not_allowed');
    const event = {
      from: order.status,
      to,
      reason,
      byUserId: session.user.id,
      at: now(),
    };
    return showOrder(
      update(orders, id, { status: to, events: [...order.events, event] }),
    );
  }

  return {
    stock: {
      search: ({ centreId, part }) => ({
        items: [
          partOf({ centreId, partNumber: normalisePartNumber(part) }),
        ].filter(Boolean),
      }),
    },
    cart: {
      get: showCart,
      save({ version, items }) {
        if (version !== cart.version) throw refusal('stale');
        return fillCart(items);
      },
    },
    addresses: {
      list: () => listOf(addresses),
      create: address => insert(addresses, address),
      update: (id, address) => update(addresses, id, address),
      remove(id) {
        addresses.splice(addresses.indexOf(byId(addresses, id)), 1);
      },
    },
    orders: {
      create,
      list: query => listOf(orders.map(showOrder), query),
      counts: () => countsOf(orders, OPEN_ORDER_STATUSES),
      get: id => showOrder(byId(orders, id)),
      move,
      cancel: (id, reason) => move(id, { to: 'cancelled', reason }),
    },
    payments: {
      start: () => ({
        reference: 'attempt',
        url: 'https://pay.example.com/',
        returnUrl: 'https://api.example.com/payments/return',
      }),
      close: (id, reference, result) =>
        showOrder(
          update(orders, id, { paymentStatus: PAYMENT_RESULTS[result] }),
        ),
    },
  };
}
