import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BRAKE_PADS, orderRequest } from '../../../dev/scenario.js';
import { submit } from '../../support/requests.js';
import {
  assertHas,
  granted,
  inParallel,
  outcomes,
  pluck,
  refused,
} from '../../support/suite.js';
import { given, mailsAfter } from '../../support/world.js';
import { atCheckout } from './situations.js';

describe('Submitting again', () => {
  it('makes one order and one mail of twenty parallel submits with one key', async () => {
    const { buyer, staff, request } = await atCheckout();
    const mails = await mailsAfter(staff, async () => {
      const orders = await inParallel(20, () =>
        granted(submit(buyer, request, 'one-key')),
      );
      assert.deepEqual(
        [...new Set(pluck(orders, 'id'))],
        pluck((await buyer.get('/orders')).items, 'id'),
      );
    });
    assert.equal(mails.length, 1);
  });

  it('returns the order although prices, settings and the link have changed since', async () => {
    const { buyer, centre, staff, request } = await atCheckout();
    const { id, subtotal } = await granted(submit(buyer, request, 'one-key'));
    await given.stock(centre, [{ ...BRAKE_PADS, unitPrice: '1.00' }]);
    await staff.patch('/centre/settings', { paymentMode: 'required' });
    await given.link(buyer, centre, 'revoke', 'Hesap kapandı');
    const reordered = Object.fromEntries(Object.entries(request).reverse());
    assertHas(await granted(submit(buyer, reordered, 'one-key')), {
      id,
      subtotal,
    });
  });

  it('with another body names the earlier order, and keeps the unordered lines', async () => {
    const {
      buyer,
      centre,
      items: [pads, filter],
    } = await atCheckout();
    const order = await granted(
      submit(buyer, orderRequest(centre, [pads]), 'one-key'),
    );
    await refused(
      submit(buyer, orderRequest(centre, [filter]), 'one-key'),
      'key_used',
      { orderId: order.id, orderNumber: order.number },
    );
    assertHas(await buyer.get('/cart'), { items: [filter] });
  });

  it('from a second phone, with its own key, makes no second order', async () => {
    const { buyer, request } = await atCheckout();
    const phones = [buyer, await given.signIn(buyer.email)];
    assert.deepEqual(
      outcomes(await Promise.all(phones.map(phone => submit(phone, request)))),
      { ok: 1, cart_changed: 1 },
    );
  });

  it('needs a key from the first submit on', async () => {
    const { buyer, request } = await atCheckout();
    await refused(buyer.send('POST', '/orders', request), 'invalid', {
      errors: { 'idempotency-key': 'required' },
    });
  });
});
