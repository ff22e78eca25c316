import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BRAKE_PADS, cartItem, orderRequest } from '../../../dev/scenario.js';
import { OIL_FILTER, submit } from '../../support/requests.js';
import {
  assertHas,
  granted,
  inParallel,
  outcomes,
  pluck,
  refused,
} from '../../support/suite.js';
import { centre, given, newMarket } from '../../support/world.js';

const newBuyer = () => given.member({ centres: [centre] });
const sync = (buyer, version, items) =>
  buyer.send('PUT', '/cart', { version, items });

describe('The cart', () => {
  it('is one per user, and follows them to another phone', async () => {
    const buyer = await newBuyer();
    const items = [cartItem(centre)];
    const cart = await granted(sync(buyer, 0, items));
    assertHas(cart, {
      version: 1,
      items,
      parts: {
        [items[0].id]: {
          description: BRAKE_PADS.description,
          stock: BRAKE_PADS.quantity,
        },
      },
    });
    assertHas(cart.centres[0], { id: centre.id, orderable: true });
    assert.deepEqual(
      await (await given.signIn(buyer.email)).get('/cart'),
      cart,
    );
    assert.deepEqual(await (await given.subUser(buyer)).get('/cart'), {
      version: 0,
      items: [],
      parts: {},
      centres: [],
    });
  });

  it('keeps edits, removals and the order of its lines', async () => {
    const buyer = await newBuyer();
    const [pads, filter] = [cartItem(centre), cartItem(centre, OIL_FILTER)];
    const edits = [
      [pads, filter],
      [filter, { ...pads, quantity: 999 }],
      [cartItem(centre)],
      [],
    ];
    for (const [version, items] of edits.entries()) {
      await granted(sync(buyer, version, items));
      assertHas(await buyer.get('/cart'), { version: version + 1, items });
    }
  });

  it('takes one of several syncs from one version, and none from another', async () => {
    const buyer = await newBuyer();
    await refused(sync(buyer, 3, []), 'stale');
    for (const version of [0, 1]) {
      const replies = await inParallel(5, () =>
        sync(buyer, version, [cartItem(centre)]),
      );
      assert.deepEqual(outcomes(replies), { ok: 1, stale: 4 });
      assert.deepEqual(
        await buyer.get('/cart'),
        replies.find(reply => reply.status === 200).body,
      );
    }
  });

  it('is kept when a sync is refused', async () => {
    const buyer = await newBuyer();
    const line = cartItem(centre);
    const cart = await given.cart(buyer, [line]);
    for (const quantity of [0, 1000, 1.5, '2'])
      await refused(sync(buyer, 1, [{ ...line, quantity }]), 'invalid', {
        errors: { 'items.0.quantity': 'invalid_quantity' },
      });
    await refused(
      sync(buyer, 1, [line, { ...cartItem(centre), brand: 'VOLKSWAGEN' }]),
      'invalid',
    );
    await refused(
      sync(buyer, 1, [line, { ...line, partNumber: 'OTHER' }]),
      'invalid',
    );
    await refused(
      sync(buyer, 1, [{ ...line, centreId: (await given.centre()).id }]),
      'link_required',
    );
    assert.deepEqual(await buyer.get('/cart'), cart);
  });

  it('never refreshes the price that was seen', async () => {
    const market = await newMarket();
    const { items } = await given.cart(market.buyer, [cartItem(market.centre)]);
    await given.stock(market.centre, [{ ...BRAKE_PADS, unitPrice: '2500.00' }]);
    await given.cart(market.buyer, items);
    assert.deepEqual(
      pluck((await market.buyer.get('/cart')).items, 'priceSeen'),
      [BRAKE_PADS.unitPrice],
    );
  });

  it('never brings an ordered line back', async () => {
    const buyer = await newBuyer();
    const [ordered, fresh] = [cartItem(centre), cartItem(centre, OIL_FILTER)];
    await given.order(buyer, centre, { items: [ordered] });
    assertHas(await given.cart(buyer, [ordered, fresh]), { items: [fresh] });
    assertHas(await buyer.get('/cart'), { items: [fresh] });
  });

  it('reveals nothing about a brand that search hides', async () => {
    const hidden = { ...BRAKE_PADS, brand: 'Seat' };
    const market = await newMarket({ stock: [hidden] });
    const items = [{ ...cartItem(market.centre, hidden), priceSeen: '1.00' }];
    assertHas(await given.cart(market.buyer, items), { parts: {} });
    await refused(
      submit(market.buyer, orderRequest(market.centre, items)),
      'part_unavailable',
    );
  });

  it('keeps a group whose link was revoked: editable, marked, not orderable and without stock', async () => {
    const buyer = await newBuyer();
    const line = cartItem(centre);
    await given.cart(buyer, [line]);
    await given.link(buyer, centre, 'revoke', 'Hesap kapandı');

    const items = [{ ...line, quantity: 5 }];
    for (const cart of [
      await given.cart(buyer, items),
      await buyer.get('/cart'),
    ]) {
      assertHas(cart, { items, parts: {} });
      assertHas(cart.centres[0], { id: centre.id, orderable: false });
    }
    await refused(submit(buyer, orderRequest(centre, items)), 'link_required');
  });
});
