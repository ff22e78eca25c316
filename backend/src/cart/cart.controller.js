import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { Actor, Allow, MEMBERS } from '../common/access.js';
import { CartService } from './cart.service.js';
import { cartBody } from './cart.validator.js';

@Controller('cart')
@Allow(...MEMBERS)
@Dependencies(CartService)
export class CartController {
  constructor(cart) {
    this.cart = cart;
  }

  @Get()
  @Bind(Actor())
  read(actor) {
    return this.cart.read(actor);
  }

  @Put()
  @Bind(Actor(), Body({ schema: cartBody }))
  replace(actor, cart) {
    return this.cart.replace(actor, cart);
  }
}
