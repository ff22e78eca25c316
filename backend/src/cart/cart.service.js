import { Dependencies, Injectable } from '@nestjs/common';
import { CentresService } from '../centres/centres.service.js';
import { assertTradesWith, tradesWith } from '../common/access.js';
import { Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { StockService } from '../stock/stock.service.js';
import { CartRepository } from './cart.repository.js';

@Injectable()
@Dependencies(DATABASE, CartRepository, CentresService, StockService)
export class CartService {
  constructor(db, repository, centres, stock) {
    this.db = db;
    this.repository = repository;
    this.centres = centres;
    this.stock = stock;
  }

  async read(actor) {
    return this.#describe(actor, await this.repository.find(this.db, actor.id));
  }

  async replace(actor, sent) {
    const cart = await this.db.transaction(async trx => {
      const version = await this.repository.raiseVersion(trx, actor.id);
      if (version !== sent.version + 1) throw new Refusal('stale');
      await this.#assertNewLinesAreLinked(trx, actor, sent.items);
      return {
        version,
        items: await this.repository.replaceItems(trx, actor.id, sent.items),
      };
    });
    return this.#describe(actor, cart);
  }

  /** The user's lines. Their other syncs and orders wait until `trx` ends. */
  async lockItems(trx, userId) {
    await this.repository.lock(trx, userId);
    const { items } = await this.repository.find(trx, userId);
    return items;
  }

  takeOut(trx, userId, ids) {
    return this.repository.removeItems(trx, userId, ids);
  }

  removeAllOf(trx, users) {
    return this.repository.remove(
      trx,
      users.map(user => user.id),
    );
  }

  /** Lines outlive their link, but none is added without one. */
  async #assertNewLinesAreLinked(trx, actor, items) {
    const unlinked = items.filter(item => !tradesWith(actor, item.centreId));
    if (unlinked.length === 0) return;

    const stored = await this.repository.find(trx, actor.id);
    const centreOf = new Map(
      stored.items.map(item => [item.id, item.centreId]),
    );
    for (const { id, centreId } of unlinked) {
      if (centreOf.get(id) !== centreId) assertTradesWith(actor, centreId);
    }
  }

  async #describe(actor, cart) {
    const centreIds = [...new Set(cart.items.map(item => item.centreId))];
    const linked = cart.items.filter(item => tradesWith(actor, item.centreId));
    const [centres, stock] = await Promise.all([
      this.centres.findMany(this.db, centreIds),
      this.stock.lookUp(this.db, linked),
    ]);

    const parts = {};
    stock.forEach((part, index) => {
      if (part)
        parts[linked[index].id] = {
          description: part.description,
          stock: part.quantity,
        };
    });
    return {
      ...cart,
      parts,
      centres: centres.map(centre => ({
        ...centre,
        orderable: tradesWith(actor, centre.id),
      })),
    };
  }
}
