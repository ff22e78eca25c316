import { randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { CURRENCY } from '@otobanko/shared';
import { CentresService } from '../centres/centres.service.js';
import { found, Refusal } from '../common/refusal.js';
import { SETTINGS } from '../config/settings.module.js';
import { DATABASE } from '../database/database.module.js';
import { JobsService } from '../jobs/jobs.service.js';
import { OrdersService } from '../orders/orders.service.js';
import { handOffUrl } from './hand-off.js';
import { PaymentsRepository } from './payments.repository.js';
import { afterCallback, afterRedirect, paymentOf } from './payments.rules.js';

const LAPSE_MINUTES = 30;

// Turkish gateways refuse hyphens, and a reference that they have seen before.
const newReference = () => randomBytes(10).toString('hex').toUpperCase();

/** Every change to an attempt happens under its order's lock, and ends by settling the order. */
@Injectable()
@Dependencies(
  DATABASE,
  PaymentsRepository,
  OrdersService,
  CentresService,
  SETTINGS,
  JobsService,
)
export class PaymentsService {
  constructor(db, repository, orders, centres, settings, jobs) {
    this.db = db;
    this.repository = repository;
    this.orders = orders;
    this.centres = centres;
    this.returnUrl = `${settings.PUBLIC_URL}/payments/return`;
    this.callbackUrl = `${settings.PUBLIC_URL}/payments/callback`;
    jobs.everyMinute(() => this.#lapseSilentAttempts());
  }

  start(actor, orderId) {
    return this.db.transaction(async trx => {
      const { canPay, centreId, number, subtotal } = await this.orders.lockOwn(
        trx,
        actor,
        orderId,
      );
      if (!canPay) throw new Refusal('not_payable');

      const attempt = { orderId, reference: newReference(), amount: subtotal };
      await this.repository.abandonOpen(trx, orderId);
      await this.repository.insert(trx, attempt);
      await this.#settle(trx, orderId);

      const { returnUrl } = this;
      const url = handOffUrl(await this.centres.findTerminal(trx, centreId), {
        ...attempt,
        orderNumber: number,
        currency: CURRENCY,
        returnUrl,
        callbackUrl: `${this.callbackUrl}/${centreId}`,
        expires: Math.floor(Date.now() / 1000) + LAPSE_MINUTES * 60,
      });
      return { reference: attempt.reference, url, returnUrl };
    });
  }

  async close(actor, orderId, reference, result) {
    await this.db.transaction(async trx => {
      await this.orders.lockOwn(trx, actor, orderId);
      await this.#hear(trx, orderId, reference, (attempt, isLatest) =>
        afterRedirect(attempt, result, isLatest),
      );
    });
    return this.orders.read(actor, orderId);
  }

  /** `report` is already known to be signed by this centre. */
  receiveCallback(centreId, report) {
    return this.db.transaction(async trx => {
      const { orderId } = found(
        await this.repository.find(trx, report.reference),
      );
      const order = await this.orders.lock(trx, orderId);
      if (order.centreId !== centreId) throw new Refusal('not_found');
      if (report.amount !== order.subtotal)
        throw new Refusal('invalid', { errors: { amount: 'invalid' } });
      if (report.currency !== CURRENCY)
        throw new Refusal('invalid', { errors: { currency: 'invalid' } });

      await this.#hear(trx, orderId, report.reference, attempt =>
        afterCallback(attempt, report),
      );
      return { received: true };
    });
  }

  async #lapseSilentAttempts() {
    for (const orderId of await this.repository.listSilentOrderIds(
      this.db,
      LAPSE_MINUTES,
    )) {
      await this.db.transaction(async trx => {
        await this.orders.lock(trx, orderId);
        await this.repository.abandonSilent(trx, orderId, LAPSE_MINUTES);
        await this.#settle(trx, orderId);
      });
    }
  }

  async #hear(trx, orderId, reference, changesTo) {
    const attempts = await this.repository.listOf(trx, orderId);
    const attempt = found(
      attempts.find(candidate => candidate.reference === reference),
    );
    const changes = changesTo(attempt, attempt === attempts.at(-1));
    if (!changes.state) return;
    await this.repository.update(trx, attempt.id, changes);
    await this.#settle(trx, orderId);
  }

  async #settle(trx, orderId) {
    const attempts = await this.repository.listOf(trx, orderId);
    await this.orders.recordPayment(trx, orderId, paymentOf(attempts));
  }
}
