import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { cartItem, newEmail, orderRequest } from '../../dev/scenario.js';
import {
  cancel,
  DEPOT,
  numberedParts,
  search,
  submit,
} from '../support/requests.js';
import {
  granted,
  inParallel,
  outcomes,
  refused,
  serverForFile,
} from '../support/suite.js';

// Every rate has its default. Behind one proxy, a header names the caller's IP.
const { api, db, given } = await serverForFile({
  CODES_PER_IP_PER_HOUR: '',
  TRUST_PROXY: 1,
});
const centre = await given.centre({ stock: numberedParts(201) });

const newBuyer = details => given.member({ centres: [centre], ...details });
const linesOf = (count, seller = centre) =>
  centre.stock.slice(0, count).map(part => cartItem(seller, part));
const askForCode = (email, ip) =>
  api.send(
    'POST',
    '/auth/code',
    { email, purpose: 'apply' },
    { 'x-forwarded-for': ip },
  );

/** Of two calls more than `limit`, made together, just two are told to wait, for at most `seconds`. */
async function assertRate(limit, seconds, send, outcome = 'ok') {
  const replies = await inParallel(limit + 2, send);
  assert.deepEqual(outcomes(replies), {
    [outcome]: limit,
    too_many_requests: 2,
  });
  const { body, headers } = replies.find(reply => reply.status === 429);
  assert.equal(headers.get('retry-after'), String(body.retryAfter));
  assert.ok(body.retryAfter > seconds - 60 && body.retryAfter <= seconds);
}

describe('Rates', () => {
  it('allow 10 codes an hour for an address from one IP, and then more', async () => {
    const email = newEmail('new');
    await assertRate(10, 3600, number =>
      askForCode(email, `198.51.100.${number}, 192.0.2.1`),
    );
    await inParallel(30, () =>
      refused(
        askForCode(email.toUpperCase(), '192.0.2.1'),
        'too_many_requests',
      ),
    );
    await granted(askForCode(email, '192.0.2.2'));

    await db('rateCounters').decrement('expire', 3_600_000);
    await granted(askForCode(email, '192.0.2.1'));
  });

  it('allow 30 codes an hour for an address', async () => {
    const email = newEmail('new');
    await assertRate(30, 3600, number =>
      askForCode(email, `192.0.2.${number}`),
    );
  });

  it('allow 300 codes an hour for an IP', () =>
    assertRate(300, 3600, () => askForCode(newEmail('new'), '203.0.113.1')));

  it('allow an e-mail 10 duplicate refusals a day, and then tell nothing of any tax ID', async () => {
    const { taxId } = (await given.applicant()).form;
    const application = await given.application();
    const apply = changes =>
      api.send('POST', '/applications', { ...application, ...changes });
    await assertRate(10, 86_400, () => apply({ taxId }), 'duplicate_tax_id');
    await refused(apply(), 'too_many_requests');
  });

  it('count duplicate refusals of edits too, but no edit that goes through', async () => {
    const { taxId } = (await given.applicant()).form;
    const applicant = await given.applicant();
    const edit = changes =>
      applicant.send('PUT', '/applications/mine', {
        ...applicant.form,
        ...changes,
      });
    for (let count = 0; count < 12; count++)
      await granted(edit({ name: `Oto ${count}` }));
    await assertRate(10, 86_400, () => edit({ taxId }), 'duplicate_tax_id');
  });

  it('allow a user 120 searches a minute', async () => {
    const buyer = await newBuyer();
    await assertRate(120, 60, () => search(buyer, centre));
    await granted(search(await given.subUser(buyer), centre));
  });

  it('allow a user 120 orders an hour, and still confirm one that was placed', async () => {
    const buyer = await newBuyer();
    const {
      items: [first, ...rest],
    } = await given.cart(buyer, linesOf(122));
    const order = item => submit(buyer, orderRequest(centre, [item]), item.id);
    await granted(order(first));
    await assertRate(119, 3600, number => order(rest[number]));
    await granted(order(first));
    assert.equal((await buyer.get('/cart')).items.length, 2);
  });

  it('allow a business 50 invites a day', async () => {
    const member = await newBuyer({ subUserLimit: 99 });
    await assertRate(50, 86_400, () =>
      member.send('POST', '/subusers', {
        name: 'Usta',
        email: newEmail('sub'),
      }),
    );
  });
});

describe('Sizes', () => {
  it('allow 200 cart lines for each centre', async () => {
    const other = await given.centre();
    const buyer = await newBuyer({ centres: [centre, other] });
    await refused(
      buyer.send('PUT', '/cart', { version: 0, items: linesOf(201) }),
      'invalid',
      { errors: { items: 'too_many_lines' } },
    );
    assert.equal(
      (await given.cart(buyer, [...linesOf(200), ...linesOf(200, other)])).items
        .length,
      400,
    );
  });

  it('allow 200 addresses, the business address among them', async () => {
    const member = await newBuyer();
    assert.deepEqual(
      outcomes(
        await inParallel(201, () => member.send('POST', '/addresses', DEPOT)),
      ),
      { ok: 199, address_limit: 2 },
    );
  });

  it('allow 500 characters in a note or reason, 120 in a name and 40 in a part number', async () => {
    const buyer = await newBuyer();
    const order = await given.order(buyer, centre, { items: linesOf(1) });
    const { items } = await given.cart(buyer, linesOf(1));
    for (const [field, length, code, send] of [
      [
        'note',
        500,
        'text_too_long',
        note => submit(buyer, orderRequest(centre, items, { note })),
      ],
      ['reason', 500, 'text_too_long', reason => cancel(buyer, order, reason)],
      [
        'name',
        120,
        'name_too_long',
        name =>
          buyer.send('POST', '/subusers', { name, email: newEmail('sub') }),
      ],
      ['part', 40, 'part_too_long', part => search(buyer, centre, { part })],
    ]) {
      await refused(send('Ş'.repeat(length + 1)), 'invalid', {
        errors: { [field]: code },
      });
      await granted(send('Ş'.repeat(length)));
    }
  });

  it('allow a JSON body of 256 kB', async () => {
    const buyer = await newBuyer();
    const sync = bytes =>
      buyer.send('PUT', '/cart', '{"version":0,"items":[]}'.padEnd(bytes));
    await refused(sync(256 * 1024 + 1), 'too_large');
    await granted(sync(256 * 1024));
  });
});
