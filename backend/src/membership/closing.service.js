import { Dependencies, Injectable } from '@nestjs/common';
import { isPersonalTaxId } from '@otobanko/shared';
import { AddressesService } from '../addresses/addresses.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { BusinessesService } from '../businesses/businesses.service.js';
import { CartService } from '../cart/cart.service.js';
import { Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { LinksService } from '../links/links.service.js';
import { OrdersService } from '../orders/orders.service.js';
import { ReviewRepository } from './review.repository.js';
import { searchTextOf } from './search-text.js';

/** Closing a business and deleting an account. Both are final, and orders stay. */
@Injectable()
@Dependencies(
  DATABASE,
  ReviewRepository,
  BusinessesService,
  SessionsService,
  LinksService,
  OrdersService,
  AddressesService,
  CartService,
)
export class ClosingService {
  constructor(
    db,
    repository,
    businesses,
    sessions,
    links,
    orders,
    addresses,
    cart,
  ) {
    this.db = db;
    this.repository = repository;
    this.businesses = businesses;
    this.sessions = sessions;
    this.links = links;
    this.orders = orders;
    this.addresses = addresses;
    this.cart = cart;
  }

  /** Shuts out a locked business's users and revokes its links. Returns the change that closes it. */
  async windUp(trx, businessId) {
    await this.sessions.deactivate(trx, { businessId });
    await this.links.revokeAllOf(trx, businessId);
    return { closedAt: new Date() };
  }

  deleteAccount(actor) {
    return this.db.transaction(trx =>
      actor.role === 'main'
        ? this.#eraseBusiness(trx, actor)
        : this.#eraseUsers(trx, { id: actor.id }),
    );
  }

  async #eraseUsers(trx, where) {
    const users = await this.sessions.deactivate(trx, where, {
      name: null,
      email: null,
      phone: null,
    });
    await this.cart.removeAllOf(trx, users);
  }

  async #eraseBusiness(trx, { id: byUserId, businessId }) {
    const business = await this.businesses.lockDetails(trx, businessId);
    if (await this.orders.countOpenOf(trx, businessId))
      throw new Refusal('orders_open');

    // An 11-digit tax ID is a person's identity number. Only invoices are a reason to keep it.
    const keepsTaxId =
      !isPersonalTaxId(business.taxId) ||
      (await this.orders.existFor(trx, businessId));
    const kept = {
      name: business.name,
      taxId: keepsTaxId ? business.taxId : null,
    };
    await this.businesses.changeDetails(
      trx,
      businessId,
      {
        ...(await this.windUp(trx, businessId)),
        ...kept,
        searchText: searchTextOf(kept),
        phone: null,
        address: null,
        defaultAddressId: null,
        rejectReason: null,
      },
      { kind: 'closed', byUserId },
    );
    await this.#eraseUsers(trx, { businessId });
    await this.addresses.removeAllOf(trx, businessId);
    await this.businesses.scrubHistory(trx, businessId);
    await this.repository.removeNotes(trx, businessId);
  }
}
