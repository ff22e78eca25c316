import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { cancel, move, pagesOf } from '../../support/requests.js';
import {
  assertHas,
  assertMentions,
  granted,
  pluck,
  refused,
} from '../../support/suite.js';
import { admin, given, mailsAfter, newMarket } from '../../support/world.js';

const reason = 'Parça tedarik edilemiyor';
const STATUSES = [
  'submitted',
  'accepted',
  'rejected',
  'ready',
  'shipped',
  'completed',
  'cancelled',
];

// The moves that an order has made, and where staff and the buyer may take it from there.
const standingsOf = handedOver => [
  [[], { staff: ['accepted', 'rejected', 'cancelled'], buyer: ['cancelled'] }],
  [['accepted'], { staff: [handedOver] }],
  [['accepted', handedOver], { staff: ['completed'] }],
  [['accepted', handedOver, 'completed'], {}],
  [['rejected'], {}],
  [['cancelled'], {}],
];

const listed = async (caller, query = '') =>
  pluck((await caller.get(`/orders?${query}`)).items, 'id');

describe('An order', () => {
  for (const [delivery, handedOver] of [
    ['pickup', 'ready'],
    ['shipping', 'shipped'],
  ]) {
    for (const [
      moves,
      { staff: byStaff = [], buyer: byBuyer = [] },
    ] of standingsOf(handedOver)) {
      const from = moves.at(-1) ?? 'submitted';
      it(`for ${delivery} goes from ${from} to [${byStaff}] by staff and [${byBuyer}] by its buyer`, async () => {
        const { buyer, centre, staff } = await newMarket();
        const shippingAddressId =
          delivery === 'shipping' ? buyer.business.defaultAddressId : null;

        async function tryMove(caller, allowed, to, send) {
          const order = await given.order(buyer, centre, {
            delivery,
            shippingAddressId,
          });
          for (const next of moves)
            await granted(move(staff, order, next, reason));
          assertHas(await caller.get(`/orders/${order.id}`), {
            nextStatuses: allowed,
          });
          for (const outsider of [buyer, admin])
            await refused(move(outsider, order, to, reason), 'forbidden');
          if (!allowed.includes(to))
            return refused(send(order), 'move_not_allowed');

          const { status, events } = await granted(send(order));
          assert.deepEqual([status, pluck(events, 'to')], [to, [...moves, to]]);
          return assertHas(events.at(-1), {
            from,
            reason,
            byUserId: caller.user.id,
          });
        }

        for (const to of STATUSES)
          await tryMove(staff, byStaff, to, order =>
            move(staff, order, to, reason),
          );
        await tryMove(staff, byStaff, 'cancelled', order =>
          cancel(staff, order, reason),
        );
        await tryMove(buyer, byBuyer, 'cancelled', order =>
          cancel(buyer, order, reason),
        );
      });
    }
  }

  it('needs a reason to be rejected, but not to be cancelled', async () => {
    const { buyer, centre, staff } = await newMarket();
    const order = await given.order(buyer, centre);
    await refused(move(staff, order, 'rejected'), 'invalid', {
      errors: { reason: 'required' },
    });
    assertHas(await buyer.post(`/orders/${order.id}/cancel`), {
      status: 'cancelled',
    });
  });

  it('stays visible, payable and cancellable after its link is revoked', async () => {
    const { buyer, centre } = await newMarket();
    const order = await given.order(buyer, centre);
    await given.link(buyer, centre, 'revoke', reason);
    assert.deepEqual(await listed(buyer), [order.id]);
    await given.payment(buyer, order);
    assertHas(await granted(cancel(buyer, order)), {
      status: 'cancelled',
      paymentStatus: 'paid',
    });
  });
});

describe('Order mail', () => {
  it('tells whoever placed the order of each move, and the main user once they have left', async () => {
    const { buyer, centre, staff } = await newMarket();
    const sub = await given.subUser(buyer);
    const order = await given.order(sub, centre);
    const [accepted] = await mailsAfter(sub, () =>
      move(staff, order, 'accepted'),
    );
    assert.equal(accepted.subject, `${order.number} was accepted`);
    const [ready] = await mailsAfter(sub, () =>
      move(staff, order, 'ready', 'Raf 12'),
    );
    assertMentions(ready.text, 'ready for pickup', 'Raf 12', centre.address);

    await sub.delete('/me');
    const [last] = await mailsAfter(buyer, () =>
      move(staff, order, 'completed'),
    );
    assert.equal(last.subject, `${order.number} is completed`);
  });

  it('tells only the other side of a cancellation', async () => {
    const { buyer, centre, staff } = await newMarket();
    for (const [canceller, otherSide] of [
      [buyer, staff],
      [staff, buyer],
    ]) {
      const order = await given.order(buyer, centre);
      const [mail] = await mailsAfter(otherSide, async () =>
        assert.deepEqual(
          await mailsAfter(canceller, () => cancel(canceller, order, reason)),
          [],
        ),
      );
      assertMentions(mail.text, order.number, 'cancelled', reason);
    }
  });

  it("comes in the language of the recipient's last call", async () => {
    const { buyer, centre, staff } = await newMarket();
    const order = await given.order(buyer, centre);
    for (const language of ['tr-TR,tr;q=0.9,en;q=0.8', 'de'])
      await buyer.get('/me', undefined, { 'accept-language': language });
    const [mail] = await mailsAfter(buyer, () =>
      move(staff, order, 'accepted'),
    );
    assert.equal(mail.subject, `${order.number} kabul edildi`);
  });
});

describe('The order list', () => {
  it("shows the main user the business's orders, a sub-user its own, and staff their centre's", async () => {
    const [{ buyer, centre, staff }, other] = [
      await newMarket(),
      await newMarket(),
    ];
    await given.link(other.buyer, centre);
    await given.order(other.buyer, other.centre);
    const sub = await given.subUser(buyer);
    const [own, subs, rivals] = [
      await given.order(buyer, centre),
      await given.order(sub, centre),
      await given.order(other.buyer, centre),
    ];

    assert.deepEqual(await listed(buyer), [subs.id, own.id]);
    assert.deepEqual(await listed(sub), [subs.id]);
    assert.deepEqual(await listed(staff), [rivals.id, subs.id, own.id]);
    assertHas(await granted(cancel(buyer, subs)), {
      placedByName: sub.user.name,
    });
  });

  it('pages, filters, searches and counts', async () => {
    const { buyer, centre, staff } = await newMarket();
    const fleet = await given.member({ centres: [centre], name: 'Özgür Filo' });
    const [a, b, c] = [
      await given.order(buyer, centre),
      await given.order(fleet, centre),
      await given.order(buyer, centre),
    ];
    await granted(move(staff, a, 'accepted'));

    assert.deepEqual(await pagesOf(staff, '/orders?limit=2'), [
      [c.id, b.id],
      [a.id],
    ]);
    assert.deepEqual(
      await pagesOf(staff, '/orders?limit=1&status=submitted&sort=oldest'),
      [[b.id], [c.id]],
    );
    assert.deepEqual(await listed(buyer, 'status=accepted'), [a.id]);
    assert.deepEqual(await listed(staff, 'q=OZGUR'), [b.id]);
    assert.deepEqual(await listed(staff, `q=${c.number.slice(-6)}`), [c.id]);
    assert.deepEqual(await listed(staff, `q=${b.number.toLowerCase()}`), [
      b.id,
    ]);
    assert.deepEqual(await listed(buyer, `q=${b.number}`), []);
    assert.deepEqual(await staff.get('/centre/order-counts'), {
      submitted: 2,
      accepted: 1,
      ready: 0,
      shipped: 0,
    });
  });
});
