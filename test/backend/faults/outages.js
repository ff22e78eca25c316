// FAULT_ROUNDS=10 repeats each fault, and waits out the mail queue's real delays.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, before, describe, it } from 'node:test';
import { cartItem, orderRequest } from '../../../dev/scenario.js';
import { until } from '../../../dev/until.js';
import { numberedParts, submit } from '../../support/requests.js';
import { granted, inParallel, pluck, refused } from '../../support/suite.js';
import {
  cutConnections,
  killSecondMidSubmit,
  reviveSecond,
  server,
  via,
  withoutDatabase,
} from './cluster.js';

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 1);
const BUYERS = 16;
const MOST_ORDERS_EACH = 500;
const STOCK = numberedParts(4);
const [NEVER_ORDERED, ...PARTS] = STOCK;

const { db, given, inbox } = server;
const confirmed = [];
let buyers;
let calls = 0;
let interruptions = 0;

/** Repeats a call, as its user would, until an instance gives a real answer. */
const insist = (buyer, send) =>
  until(async () => {
    const reply = await send(via(calls++, buyer)).catch(() => null);
    if (reply?.status < 500) return reply;
    interruptions += 1;
    return null;
  });

const cartOf = buyer =>
  granted(insist(buyer, phone => phone.send('GET', '/cart')));

async function placeOrder(buyer, centre = buyer.approvedCentres[0]) {
  const lines = PARTS.map(part => cartItem(centre, part));
  const { version, items } = await cartOf(buyer);
  assert.deepEqual(pluck(items, 'partNumber'), [NEVER_ORDERED.partNumber]);
  // After a lost reply this is refused as stale, and the lines are in the cart.
  await insist(buyer, phone =>
    phone.send('PUT', '/cart', { version, items: [...items, ...lines] }),
  );
  const key = randomUUID();
  const order = await granted(
    insist(buyer, phone => submit(phone, orderRequest(centre, lines), key)),
  );
  confirmed.push({
    number: order.number,
    subtotal: '1860.60',
    lineIds: pluck(lines, 'id'),
  });
}

function moreOrders(count = BUYERS) {
  const goal = confirmed.length + count;
  return until(() => confirmed.length >= goal);
}

/** Has every buyer order before, during and after `fault`. */
async function orderThrough(fault) {
  let isOver = false;
  const ordering = buyers.map(async buyer => {
    for (let count = 0; count < MOST_ORDERS_EACH && !isOver; count++)
      await placeOrder(buyer);
  });
  const trouble = moreOrders()
    .then(fault)
    .then(() => moreOrders())
    .finally(() => (isOver = true));
  await Promise.all([...ordering, trouble]);
}

async function skipMailDelays() {
  await db.raw(
    `update graphile_worker._private_jobs set run_at = now(), locked_at = locked_at - interval '2 minutes'`,
  );
  await server.sweep();
}

describe('With 16 buyers ordering on two instances', () => {
  before(async () => {
    const centre = await given.centre({ stock: STOCK });
    buyers = await inParallel(BUYERS, () =>
      given.member({ centres: [centre] }),
    );
    for (const buyer of buyers)
      await given.cart(buyer, [cartItem(centre, NEVER_ORDERED)]);
  });

  afterEach(async () => {
    await reviveSecond();
    await inParallel(2, number => via(number).get('/health'));
  });

  for (let round = 0; round < ROUNDS; round++) {
    it('orders go on when an instance is killed mid-submit', async () => {
      interruptions = 0;
      await orderThrough(killSecondMidSubmit);
      assert.ok(interruptions > 0);
    });

    it("orders go on when the database's connections are cut", async () => {
      interruptions = 0;
      await orderThrough(async () => {
        for (let cut = 0; cut < 10; cut++)
          await cutConnections().then(() => moreOrders(4));
      });
      assert.ok(interruptions > 0);
    });

    it('/health fails while the database is away, and orders resume after', () =>
      orderThrough(() =>
        withoutDatabase(() =>
          inParallel(2, number =>
            refused(via(number).send('GET', '/health'), 'unavailable'),
          ),
        ),
      ));

    it('orders go on without SMTP, and a sign-in code is refused, not lost', () =>
      orderThrough(() =>
        inbox.downDuring(async () => {
          await refused(
            via(0).send('POST', '/auth/code', {
              email: buyers[round % BUYERS].email,
              purpose: 'sign_in',
            }),
            'mail_unavailable',
          );
          await moreOrders();
          await until(() =>
            db('graphile_worker.jobs').whereNotNull('lastError').first('id'),
          );
        }),
      ));
  }

  it('every confirmed order exists once and whole, with a number of its own', async () => {
    const stored = await db('orders')
      .leftJoin('orderLines', 'orderId', 'orders.id')
      .groupBy('orders.id')
      .orderBy('number')
      .select(
        'number',
        'subtotal',
        db.raw('array_agg(cart_item_id order by position) as line_ids'),
      );
    assert.deepEqual(
      stored,
      confirmed.toSorted((a, b) => a.number.localeCompare(b.number)),
    );
    assert.equal(new Set(pluck(stored, 'number')).size, confirmed.length);
  });

  it('each cart holds just the line that was never ordered', async () => {
    for (const buyer of buyers)
      assert.deepEqual(pluck((await cartOf(buyer)).items, 'partNumber'), [
        NEVER_ORDERED.partNumber,
      ]);
  });

  it('the mail of every order arrives', async t => {
    if (ROUNDS === 1) await skipMailDelays();
    else
      await until(
        async () => !(await db('graphile_worker.jobs').first('id')),
        600,
      );
    const mailed = new Set(
      inbox.mails.flatMap(mail => mail.subject.match(/ORD-\S+/g) ?? []),
    );
    assert.deepEqual(mailed, new Set(pluck(confirmed, 'number')));
    if (ROUNDS > 1)
      t.diagnostic(`${confirmed.length} orders in ${calls} calls`);
  });
});
