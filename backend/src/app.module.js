import { Module } from '@nestjs/common';
import { AddressesModule } from './addresses/addresses.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CartModule } from './cart/cart.module.js';
import { CentresModule } from './centres/centres.module.js';
import { CommonModule } from './common/common.module.js';
import { SettingsModule } from './config/settings.module.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { LinksModule } from './links/links.module.js';
import { MembershipModule } from './membership/membership.module.js';
import { OrdersModule } from './orders/orders.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { StockModule } from './stock/stock.module.js';
import { StockFeedModule } from './stock-feed/stock-feed.module.js';
import { SubusersModule } from './subusers/subusers.module.js';

@Module({
  imports: [
    SettingsModule,
    CommonModule,
    DatabaseModule,
    HealthModule,
    StockModule,
    CartModule,
    OrdersModule,
    PaymentsModule,
    AuthModule,
    MembershipModule,
    CentresModule,
    LinksModule,
    SubusersModule,
    AddressesModule,
    StockFeedModule,
  ],
})
export class AppModule {}
