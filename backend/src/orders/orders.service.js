import { Dependencies, Injectable } from '@nestjs/common';
import { found, Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { MailService } from '../mail/mail.service.js';
import { StockService } from '../stock/stock.service.js';
import { UsersService } from '../users/users.service.js';
import { orderMovedMail } from './orders.mails.js';
import { OrdersRepository } from './orders.repository.js';
import { scopeOf, sideOf, viewOf } from './orders.view.js';

@Injectable()
@Dependencies(
  DATABASE,
  OrdersRepository,
  StockService,
  UsersService,
  MailService,
)
export class OrdersService {
  constructor(db, repository, stock, users, mail) {
    this.db = db;
    this.repository = repository;
    this.stock = stock;
    this.users = users;
    this.mail = mail;
  }

  async page(actor, query) {
    const side = sideOf(actor);
    const { items, nextCursor } = await this.repository.page(
      this.db,
      scopeOf(actor),
      query,
    );
    const undecided = items.filter(
      order => side === 'centre' && order.status === 'submitted',
    );
    const lines =
      undecided.length > 0 ? await this.#linesOf(actor, undecided) : [];
    return {
      items: items.map(order => viewOf(order, side, lines)),
      nextCursor,
    };
  }

  async read(actor, id) {
    const order = found(
      await this.repository.find(this.db, scopeOf(actor), id),
    );
    const [lines, events] = await Promise.all([
      this.#linesOf(actor, [order]),
      order.status === 'submitted'
        ? []
        : this.repository.listEvents(this.db, id),
    ]);
    return {
      ...viewOf(order, sideOf(actor), lines),
      lines,
      events,
    };
  }

  countsFor(actor) {
    return this.repository.countOpen(this.db, scopeOf(actor));
  }

  async countOpenOf(db, businessId) {
    const counts = await this.repository.countOpen(db, { businessId });
    return Object.values(counts).reduce((sum, count) => sum + count);
  }

  existFor(db, businessId) {
    return this.repository.exists(db, { businessId });
  }

  async move(actor, id, { to, reason }) {
    await this.db.transaction(async trx => {
      const order = await this.lockOwn(trx, actor, id);
      if (to === 'accepted' && order.awaitsPayment)
        throw new Refusal('payment_required');
      if (!order.nextStatuses.includes(to))
        throw new Refusal('move_not_allowed');

      await this.repository.update(trx, id, { status: to });
      await this.repository.insertEvent(trx, {
        orderId: id,
        from: order.status,
        to,
        byUserId: actor.id,
        reason: reason || null,
      });
      const side = sideOf(actor);
      const recipients =
        side === 'centre'
          ? await this.#buyerOf(trx, order)
          : await this.users.staffOf(trx, order.centreId);
      await this.mail.queue(
        trx,
        recipients,
        orderMovedMail(order, { to, reason, by: order[side].name }),
      );
    });
    return this.read(actor, id);
  }

  /** The caller's own order. Other moves and payments wait until `trx` ends. */
  async lockOwn(trx, actor, id) {
    return viewOf(
      found(await this.repository.lock(trx, scopeOf(actor), id)),
      sideOf(actor),
    );
  }

  /** The same for work that no user asked for: callbacks and sweeps. */
  lock(trx, id) {
    return this.repository.lock(trx, {}, id);
  }

  recordPayment(trx, id, { paymentStatus, timesPaid }) {
    return this.repository.update(trx, id, { paymentStatus, timesPaid });
  }

  /** Staff also see their stock beside each line. */
  async #linesOf(actor, orders) {
    const lines = await this.repository.listLines(
      this.db,
      orders.map(order => order.id),
    );
    if (sideOf(actor) !== 'centre') return lines;

    const parts = await this.stock.lookUp(
      this.db,
      lines.map(line => ({ ...line, centreId: actor.serviceCentreId })),
    );
    return lines.map((line, index) => ({
      ...line,
      stock: parts[index]?.quantity ?? 0,
    }));
  }

  /** Whoever placed the order or, once they have left, the main user. */
  async #buyerOf(trx, { businessId, placedByUserId }) {
    const members = await this.users.list(trx, { businessId, active: true });
    const placer = members.filter(user => user.id === placedByUserId);
    return placer.length > 0
      ? placer
      : members.filter(user => user.role === 'main');
  }
}
