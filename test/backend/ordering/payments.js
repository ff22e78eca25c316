import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { signedHeaders } from '../../../dev/card-terminal/contract.js';
import {
  callBack,
  cancel,
  move,
  paymentReport,
} from '../../support/requests.js';
import {
  assertHas,
  granted,
  inParallel,
  refused,
} from '../../support/suite.js';
import { api, elapse, given, newMarket, server } from '../../support/world.js';
import { atTill } from './situations.js';

const UNPAID = { paymentStatus: 'unpaid', canPay: true };
const FAILED = { paymentStatus: 'failed', canPay: true };
const PENDING = { paymentStatus: 'pending', canPay: false };
const PAID_ONCE = { paymentStatus: 'paid', canPay: false, refundDue: false };
const REFUND_DUE = { ...PAID_ONCE, refundDue: true };

const statesAt = till => till.attempts().orderBy('at').pluck('state');

const orderings = steps =>
  steps.length === 0
    ? [[]]
    : steps.flatMap(step =>
        orderings(steps.filter(other => other !== step)).map(rest => [
          step,
          ...rest,
        ]),
      );

async function staySilent(till, interval) {
  await elapse(interval, till.attempts(), 'at', 'heardAt');
  await server.sweep();
}

describe('A card payment', () => {
  it('that is closed with no result is abandoned, and can be retried', async () => {
    const till = await atTill();
    assertHas(await till.close(await till.start(), 'none'), UNPAID);
    assert.deepEqual(await statesAt(till), ['abandoned']);
  });

  it('abandons the attempt before it', async () => {
    const till = await atTill();
    await inParallel(3, till.start);
    assert.deepEqual(await statesAt(till), [
      'abandoned',
      'abandoned',
      'started',
    ]);
    await till.shows(UNPAID);
  });

  it('is only pending after a success redirect, which anyone can type', async () => {
    const till = await atTill();
    const attempt = await till.start();
    assertHas(await till.close(attempt, 'success'), PENDING);
    assertHas(await till.close(attempt, 'none'), PENDING);
    await refused(till.tryToStart(), 'not_payable');
    await till.report(attempt, 'success');
    await till.shows(PAID_ONCE);
    await refused(till.tryToStart(), 'not_payable');
  });

  for (const way of ['close', 'report']) {
    it(`fails on a ${way} of failure, if it is the latest attempt`, async () => {
      const till = await atTill();
      const [earlier, latest] = [await till.start(), await till.start()];
      await till[way](earlier, 'failure');
      await till.shows(UNPAID);
      await till[way](latest, 'failure');
      await till.shows(FAILED);
      await till.start();
      await till.shows(UNPAID);
    });
  }

  it('lapses after 30 silent minutes, and is still paid by a callback after that', async () => {
    const till = await atTill();
    await till.start();
    await staySilent(till, '30 minutes');
    assert.deepEqual(await statesAt(till), ['abandoned']);

    const attempt = await till.start();
    await till.close(attempt, 'success');
    await staySilent(till, '29 minutes');
    await till.shows(PENDING);
    await staySilent(till, '1 minute');
    await till.shows(UNPAID);
    await till.report(attempt, 'success');
    await till.shows(PAID_ONCE);
  });

  it('ends paid, once, in every ordering of success, repeat, failure and close', async () => {
    const market = await newMarket();
    for (const redirect of ['none', 'success', 'failure']) {
      const steps = [
        ['report', 'success'],
        ['report', 'success'],
        ['report', 'failure'],
        ['close', redirect],
      ];
      for (const ordering of orderings(steps)) {
        const till = await atTill(market);
        const attempt = await till.start();
        for (const [way, result] of ordering) await till[way](attempt, result);
        await till.shows(PAID_ONCE);
      }

      const till = await atTill(market);
      const attempt = await till.start();
      await Promise.all(
        steps.map(([way, result]) => till[way](attempt, result)),
      );
      await till.shows(PAID_ONCE);
    }
  });

  it('is never made by a callback that is unsigned, old, altered, foreign or for another amount', async () => {
    const till = await atTill();
    const { centre, order } = till;
    const other = await given.centre();
    const attempt = await till.start();
    const report = paymentReport(order, attempt);
    const signedAt = minutes =>
      signedHeaders(
        centre.paymentSecret,
        report,
        new Date(Date.now() + minutes * 60_000),
      );
    const forFailure = signedHeaders(
      centre.paymentSecret,
      paymentReport(order, attempt, { result: 'failure' }),
    );

    for (const headers of [
      {},
      signedAt(-6),
      signedAt(10),
      forFailure,
      signedHeaders(other.paymentSecret, report),
    ])
      await refused(callBack(api, centre, report, headers), 'wrong_signature');
    await refused(callBack(api, other, report), 'not_found');
    assert.equal(order.subtotal, '4699.80');
    for (const wrong of [
      { amount: '4699.79' },
      { amount: '4699.81' },
      { currency: 'USD' },
    ])
      await refused(
        callBack(api, centre, paymentReport(order, attempt, wrong)),
        'invalid',
      );
    await till.shows(UNPAID);
  });
});

describe('A refund is due, and both sides see it,', () => {
  const stories = {
    async 'when money arrives after a cancel'(till, attempt) {
      assertHas(await granted(cancel(till.buyer, till.order)), {
        refundDue: false,
        canPay: false,
      });
      await refused(till.tryToStart(), 'not_payable');
      await till.report(attempt, 'success');
    },
    async 'when a paid order is rejected'(till, attempt) {
      await till.report(attempt, 'success');
      await granted(move(till.staff, till.order, 'rejected', 'Stok hatası'));
    },
    async 'when an order is paid twice'(till, attempt) {
      await till.report(await till.start(), 'success');
      await till.report(attempt, 'success');
    },
  };
  for (const [name, story] of Object.entries(stories)) {
    it(name, async () => {
      const till = await atTill();
      await story(till, await till.start());
      await till.shows(REFUND_DUE);
      await till.shows(REFUND_DUE, till.staff);
    });
  }
});

describe("A centre's payment mode", () => {
  const accept = ({ staff, order }) => move(staff, order, 'accepted');
  const setMode = ({ staff }, paymentMode) =>
    staff.send('PATCH', '/centre/settings', { paymentMode });

  it('"required" holds an order back until the callback has paid it', async () => {
    const till = await atTill(await newMarket({ paymentMode: 'required' }));
    await till.shows(
      { awaitsPayment: true, nextStatuses: ['rejected', 'cancelled'] },
      till.staff,
    );
    await refused(accept(till), 'payment_required');
    const attempt = await till.start();
    await till.close(attempt, 'success');
    await refused(accept(till), 'payment_required');
    await till.report(attempt, 'success');
    await granted(accept(till));
  });

  for (const [atSubmit, now] of [
    ['required', 'optional'],
    ['optional', 'required'],
  ]) {
    it(`holds nothing back that was ordered under "${atSubmit}" if it is "${now}" now`, async () => {
      const till = await atTill(await newMarket({ paymentMode: atSubmit }));
      await granted(setMode(till, now));
      assertHas(await granted(accept(till)), {
        status: 'accepted',
        paymentStatus: 'unpaid',
      });
    });
  }

  it('"none" stops new payments, and still records one that was under way', async () => {
    const till = await atTill();
    const attempt = await till.start();
    await granted(setMode(till, 'none'));
    await refused(till.tryToStart(), 'not_payable');
    await till.report(attempt, 'success');
    await till.shows(PAID_ONCE);
  });

  it('can only be "none" without a payment page', async () => {
    const centre = await given.centre({
      paymentMode: 'none',
      paymentPageUrl: null,
    });
    for (const mode of ['optional', 'required'])
      await refused(setMode(centre, mode), 'option_unavailable', {
        option: 'paymentMode',
      });
    assertHas(await centre.staff.get('/centre/settings'), {
      paymentMode: 'none',
      hasPaymentPage: false,
    });
  });
});
