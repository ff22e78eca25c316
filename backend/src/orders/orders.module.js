import { Module } from '@nestjs/common';
import { AddressesModule } from '../addresses/addresses.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { CartModule } from '../cart/cart.module.js';
import { CentresModule } from '../centres/centres.module.js';
import { LimitsModule } from '../limits/limits.module.js';
import { MailModule } from '../mail/mail.module.js';
import { StockModule } from '../stock/stock.module.js';
import { UsersModule } from '../users/users.module.js';
import { CheckoutService } from './checkout.service.js';
import { OrdersController } from './orders.controller.js';
import { OrdersRepository } from './orders.repository.js';
import { OrdersService } from './orders.service.js';

@Module({
  imports: [
    AddressesModule,
    BusinessesModule,
    CartModule,
    CentresModule,
    LimitsModule,
    MailModule,
    StockModule,
    UsersModule,
  ],
  controllers: [OrdersController],
  providers: [CheckoutService, OrdersRepository, OrdersService],
  exports: [OrdersService],
})
export class OrdersModule {}
