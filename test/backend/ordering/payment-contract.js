import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { runInNewContext } from 'node:vm';
import { Webhook } from 'standardwebhooks';
import { handOffUrl } from '../../../backend/src/payments/hand-off.js';
import { until } from '../../../dev/until.js';
import { assertHas } from '../../support/suite.js';
import { api, server } from '../../support/world.js';
import { atTill } from './situations.js';

const CONTRACT = readFileSync(
  new URL('../../../docs/payment-contract.md', import.meta.url),
  'utf8',
);

const queryOf = url => Object.fromEntries(new URL(url).searchParams);
const documented = pattern => CONTRACT.match(pattern)[1];

async function press(choice, url) {
  const { status, headers } = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ choice }),
    redirect: 'manual',
  });
  return headers.get('location') ?? status;
}

describe("The payment contract's worked example", () => {
  const secret = documented(/`(whsec_[\w+/=]+)`/);

  it('has the hand-off signature that its code and the server compute', () => {
    const rows = CONTRACT.matchAll(/^\| `(\w+)` +\|[^|]+\| `(.+)` +\|$/gm);
    const query = Object.fromEntries([...rows].map(row => row.slice(1)));
    assert.deepEqual(
      queryOf(handOffUrl({ pageUrl: 'https://pay.example', secret }, query)),
      query,
    );
    const code = documented(/```js\n([^`]+)```/);
    assert.equal(
      runInNewContext(`${code} expected`, { Buffer, crypto, secret, query }),
      query.signature,
    );
  });

  it('has the callback signature that Standard Webhooks computes', () => {
    const at = new Date(documented(/^webhook-timestamp: (.+)/m) * 1000);
    assert.equal(
      new Webhook(secret).sign(
        documented(/^webhook-id: (.+)/m),
        at,
        documented(/^({"reference".+)/m),
      ),
      documented(/^webhook-signature: (.+)/m),
    );
  });
});

describe('The hand-off', () => {
  it("carries the contract's parameters, and nothing of the session", async () => {
    const { centre, order, start } = await atTill();
    const { url, reference } = await start();
    const { expires, signature, ...payment } = queryOf(url);
    assert.ok(url.startsWith(`${centre.paymentPageUrl}?`));
    assert.deepEqual(payment, {
      orderId: order.id,
      orderNumber: order.number,
      reference,
      amount: order.subtotal,
      currency: 'TRY',
      returnUrl: `${server.url}/payments/return`,
      callbackUrl: `${server.url}/payments/callback/${centre.id}`,
    });
    assert.equal(Math.round((expires * 1000 - Date.now()) / 60_000), 30);
    assert.match(reference, /^[A-Za-z0-9]{20}$/);
    assert.notEqual((await start()).reference, reference);
  });

  it('returns to a page that changes nothing', async () => {
    const { order, start, shows } = await atTill();
    await start();
    assert.match(
      await api.get(`/payments/return?orderId=${order.id}&result=success`),
      /^<!doctype html>/,
    );
    await shows({ paymentStatus: 'unpaid' });
  });
});

describe('The stand-in card terminal', () => {
  const returnWith = ({ id }, result) =>
    `${server.url}/payments/return?orderId=${id}&result=${result}`;

  it('declines, pays, and refuses a second charge', async () => {
    const { order, start, shows, attempts } = await atTill();
    const declined = await start();
    assert.equal(
      await press('decline', declined.url),
      returnWith(order, 'failure'),
    );
    await shows({ paymentStatus: 'failed' });

    assert.equal(
      await press('pay', (await start()).url),
      returnWith(order, 'success'),
    );
    assert.equal(await press('pay', declined.url), 409);
    await shows({ paymentStatus: 'paid', refundDue: false, events: [] });
    assert.match(
      (await attempts().where({ state: 'succeeded' }).first()).centreReference,
      /^POS/,
    );
  });

  it('pays with a callback that comes after the redirect', async () => {
    const { buyer, order, start, close } = await atTill();
    const attempt = await start();
    assert.equal(
      await press('pay_late', attempt.url),
      returnWith(order, 'success'),
    );
    assertHas(await close(attempt, 'success'), { paymentStatus: 'pending' });
    await until(
      async () =>
        (await buyer.get(`/orders/${order.id}`)).paymentStatus === 'paid',
    );
  });

  it('refuses a hand-off that was altered or has expired', async () => {
    const { centre, start, shows } = await atTill();
    const { url } = await start();
    for (const [name, value] of Object.entries(queryOf(url))) {
      const altered = new URL(url);
      altered.searchParams.set(name, `${value}00`);
      assert.equal(await press('pay', altered), 403, name);
    }
    const expired = handOffUrl(
      { pageUrl: centre.paymentPageUrl, secret: centre.paymentSecret },
      { ...queryOf(url), expires: 1 },
    );
    assert.equal(await press('pay', expired), 403);
    await shows({ paymentStatus: 'unpaid' });
  });
});
