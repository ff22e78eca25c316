import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { cartItem, newEmail, orderRequest } from '../../../dev/scenario.js';
import {
  cancel,
  move,
  numberedParts,
  search,
  submit,
} from '../../support/requests.js';
import {
  granted,
  inParallel,
  outcomes,
  pluck,
  refused,
} from '../../support/suite.js';
import { server, via } from './cluster.js';

const { db, given } = server;

/** Fills the carts of ten buyers, then orders every line by itself, all at once on one instance. */
async function orderAtOnce(linesEach) {
  const centre = await given.centre({ stock: numberedParts(linesEach) });
  const carts = await inParallel(10, async () => {
    const buyer = await given.member({ centres: [centre] });
    const { items } = await given.cart(
      buyer,
      centre.stock.map(part => cartItem(centre, part)),
    );
    return items.map(item => ({
      buyer,
      request: orderRequest(centre, [item]),
    }));
  });
  return Promise.all(
    carts.flat().map(async ({ buyer, request }) => ({
      buyer,
      staff: centre.staff,
      order: await granted(submit(buyer, request)),
    })),
  );
}

describe('Two instances', () => {
  it("hold each other's revocation and suspension at the next call", async () => {
    const centre = await given.centre();
    const buyer = await given.member({ centres: [centre] });
    const { items } = await given.cart(buyer, [cartItem(centre)]);
    const onSecond = via(1, buyer);
    await granted(search(onSecond, centre));

    await given.link(buyer, centre, 'revoke', 'Hesap kapandı');
    await refused(search(onSecond, centre), 'link_required');
    await refused(
      submit(onSecond, orderRequest(centre, items)),
      'link_required',
    );
    await given.decision(buyer, 'suspend', { reason: 'Borç' });
    await refused(onSecond.send('GET', '/orders'), 'unauthenticated');
  });

  it('share the sign-in counters', async () => {
    const request = { email: newEmail('new'), purpose: 'apply' };
    assert.deepEqual(
      outcomes(
        await inParallel(14, number =>
          via(number).send('POST', '/auth/code', request),
        ),
      ),
      { ok: 10, too_many_requests: 4 },
    );
  });

  it('give one winner and one event when accept races cancel, 100 times', async () => {
    for (const [number, { buyer, staff, order }] of (
      await orderAtOnce(10)
    ).entries()) {
      const replies = await Promise.all([
        move(via(number, staff), order, 'accepted'),
        cancel(via(number + 1, buyer), order),
      ]);
      assert.deepEqual(outcomes(replies), { ok: 1, move_not_allowed: 1 });
      const won = replies[0].status === 200 ? 'accepted' : 'cancelled';
      const { status, events } = await buyer.get(`/orders/${order.id}`);
      assert.deepEqual([status, pluck(events, 'to')], [won, [won]]);
    }
  });
});

describe('Order numbers', () => {
  it('are unique among 200 parallel orders on a pool of 5, which do not deadlock', async () => {
    const placed = await orderAtOnce(20);
    assert.equal(new Set(placed.map(({ order }) => order.number)).size, 200);
  });

  it('start again at midnight in Istanbul, which is 21:00 UTC on 31 December', async () => {
    const numbers = [];
    for (const time of ['20:59:59.999', '21:00:00.000', '23:30:00.000']) {
      const { number } = await db.first(
        db.raw('next_order_number(?) as number', [`2098-12-31T${time}Z`]),
      );
      numbers.push(number);
    }
    assert.deepEqual(numbers, [
      'ORD-2098-000001',
      'ORD-2099-000001',
      'ORD-2099-000002',
    ]);
  });
});
