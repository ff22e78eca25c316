import { Dependencies, Injectable } from '@nestjs/common';
import { foldText, sumMoney } from '@otobanko/shared';
import { AddressesService } from '../addresses/addresses.service.js';
import { BusinessesService } from '../businesses/businesses.service.js';
import { CartService } from '../cart/cart.service.js';
import { CentresService } from '../centres/centres.service.js';
import { assertTradesWith } from '../common/access.js';
import { Refusal } from '../common/refusal.js';
import { sha256 } from '../common/secrets.js';
import { DATABASE } from '../database/database.module.js';
import { LimitsService } from '../limits/limits.service.js';
import { MailService } from '../mail/mail.service.js';
import { StockService } from '../stock/stock.service.js';
import { UsersService } from '../users/users.service.js';
import { assertOffered, matchCart, priceLines } from './checkout.rules.js';
import { newOrderMail } from './orders.mails.js';
import { OrdersRepository } from './orders.repository.js';
import { OrdersService } from './orders.service.js';

/** Turns cart lines into an order, exactly once. */
@Injectable()
@Dependencies(
  DATABASE,
  OrdersRepository,
  OrdersService,
  CartService,
  StockService,
  CentresService,
  BusinessesService,
  AddressesService,
  UsersService,
  LimitsService,
  MailService,
)
export class CheckoutService {
  constructor(
    db,
    repository,
    orders,
    cart,
    stock,
    centres,
    businesses,
    addresses,
    users,
    limits,
    mail,
  ) {
    this.db = db;
    this.repository = repository;
    this.orders = orders;
    this.cart = cart;
    this.stock = stock;
    this.centres = centres;
    this.businesses = businesses;
    this.addresses = addresses;
    this.users = users;
    this.limits = limits;
    this.mail = mail;
  }

  async place(actor, idempotencyKey, request) {
    const requestHash = sha256(JSON.stringify(request));
    const id = await this.db.transaction(async trx => {
      const business = await this.businesses.holdInGoodStanding(
        trx,
        actor.businessId,
      );
      // A simultaneous twin waits here, and then finds the first one's order.
      const cartItems = await this.cart.lockItems(trx, actor.id);
      const earlier = await this.repository.findByKey(
        trx,
        actor.id,
        idempotencyKey,
      );
      if (earlier?.requestHash.equals(requestHash)) return earlier.id;
      if (earlier)
        throw new Refusal('key_used', {
          orderId: earlier.id,
          orderNumber: earlier.number,
        });

      assertTradesWith(actor, request.centreId);
      const draft = await this.#draft(
        trx,
        business,
        request,
        matchCart(request, cartItems),
      );
      await this.limits.spend('ORDERS_PER_HOUR', actor.id);
      return this.#submit(trx, business, {
        ...draft,
        placedByUserId: actor.id,
        idempotencyKey,
        requestHash,
      });
    });
    return this.orders.read(actor, id);
  }

  async #draft(trx, business, request, items) {
    const {
      centreId,
      delivery,
      paymentChoice,
      note,
      shippingAddressId,
      invoiceAddressId,
    } = request;
    const centre = await this.centres.get(trx, centreId);
    assertOffered(request, centre);

    const snapshot = id => this.addresses.snapshot(trx, business.id, id);
    return {
      centreId,
      delivery,
      paymentChoice,
      note,
      shippingAddress: shippingAddressId && (await snapshot(shippingAddressId)),
      invoiceAddress: await snapshot(
        invoiceAddressId ?? business.defaultAddressId,
      ),
      paymentStatus: centre.paymentMode === 'none' ? 'not_required' : 'unpaid',
      paymentWasRequired: centre.paymentMode === 'required',
      lines: priceLines(items, await this.stock.lookUp(trx, items)),
    };
  }

  async #submit(trx, business, { lines, ...draft }) {
    const createdAt = new Date();
    const number = await this.repository.nextNumber(trx, createdAt);
    const order = {
      ...draft,
      number,
      createdAt,
      businessId: business.id,
      subtotal: sumMoney(lines.map(line => line.lineTotal)),
      lineCount: lines.length,
      searchText: foldText(`${number} ${business.name}`),
    };
    const id = await this.repository.insert(trx, order, lines);
    await this.cart.takeOut(
      trx,
      order.placedByUserId,
      lines.map(line => line.cartItemId),
    );
    await this.mail.queue(
      trx,
      await this.users.staffOf(trx, order.centreId),
      newOrderMail(order, business, lines),
    );
    return id;
  }
}
