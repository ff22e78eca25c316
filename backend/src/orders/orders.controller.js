import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { Actor, Allow, MEMBERS } from '../common/access.js';
import { CheckedHeaders, Id } from '../common/params.js';
import { CheckoutService } from './checkout.service.js';
import { OrdersService } from './orders.service.js';
import {
  cancellation,
  newOrder,
  orderHeaders,
  orderMove,
  ordersQuery,
} from './orders.validator.js';

@Controller()
@Allow(...MEMBERS, 'centre_staff')
@Dependencies(OrdersService, CheckoutService)
export class OrdersController {
  constructor(orders, checkout) {
    this.orders = orders;
    this.checkout = checkout;
  }

  @Post('orders')
  @Allow(...MEMBERS)
  @ApiHeader({ name: 'Idempotency-Key', required: true })
  @Bind(Actor(), CheckedHeaders(orderHeaders), Body({ schema: newOrder }))
  place(actor, headers, request) {
    return this.checkout.place(actor, headers['idempotency-key'], request);
  }

  @Get('orders')
  @Bind(Actor(), Query({ schema: ordersQuery }))
  list(actor, query) {
    return this.orders.page(actor, query);
  }

  @Get('centre/order-counts')
  @Allow('centre_staff')
  @Bind(Actor())
  counts(actor) {
    return this.orders.countsFor(actor);
  }

  @Get('orders/:id')
  @Bind(Actor(), Id())
  read(actor, id) {
    return this.orders.read(actor, id);
  }

  @Post('orders/:id/status')
  @Allow('centre_staff')
  @HttpCode(200)
  @Bind(Actor(), Id(), Body({ schema: orderMove }))
  move(actor, id, move) {
    return this.orders.move(actor, id, move);
  }

  @Post('orders/:id/cancel')
  @HttpCode(200)
  @Bind(Actor(), Id(), Body({ schema: cancellation }))
  cancel(actor, id, { reason }) {
    return this.orders.move(actor, id, { to: 'cancelled', reason });
  }
}
