import { BRAKE_PADS, cartItem, orderRequest } from '../../../dev/scenario.js';
import { callBack, OIL_FILTER, paymentReport } from '../../support/requests.js';
import { assertHas, granted } from '../../support/suite.js';
import { api, db, given, newMarket } from '../../support/world.js';

/** A buyer with two brake pad sets and three oil filters in the cart, and the request that orders them. */
export async function atCheckout(details) {
  const market = await newMarket({
    stock: [BRAKE_PADS, OIL_FILTER],
    ...details,
  });
  const { buyer, centre } = market;
  const { items } = await given.cart(buyer, [
    cartItem(centre, BRAKE_PADS, 2),
    cartItem(centre, OIL_FILTER, 3),
  ]);
  return { ...market, items, request: orderRequest(centre, items) };
}

/** A new "Pay now" order, and the steps of paying for it. */
export async function atTill(market) {
  const { buyer, centre, staff } = market ?? (await newMarket());
  const order = await given.order(buyer, centre, { paymentChoice: 'pay_now' });
  const path = `/orders/${order.id}`;
  const tryToStart = () => buyer.send('POST', `${path}/payments`);
  return {
    buyer,
    centre,
    staff,
    order,
    tryToStart,
    start: () => granted(tryToStart()),
    close: ({ reference }, result) =>
      buyer.post(`${path}/payments/${reference}/close`, { result }),
    report: (attempt, result) =>
      granted(callBack(api, centre, paymentReport(order, attempt, { result }))),
    attempts: () => db('paymentAttempts').where({ orderId: order.id }),
    shows: async (expected, reader = buyer) =>
      assertHas(await reader.get(path), expected),
  };
}
