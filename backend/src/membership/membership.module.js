import { Module } from '@nestjs/common';
import { AddressesModule } from '../addresses/addresses.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { CartModule } from '../cart/cart.module.js';
import { LimitsModule } from '../limits/limits.module.js';
import { LinksModule } from '../links/links.module.js';
import { MailModule } from '../mail/mail.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountController } from './account.controller.js';
import { ApplicationsController } from './applications.controller.js';
import { ApplicationsService } from './applications.service.js';
import { ClosingService } from './closing.service.js';
import { DecisionsService } from './decisions.service.js';
import { ReviewController } from './review.controller.js';
import { ReviewRepository } from './review.repository.js';
import { ReviewService } from './review.service.js';

@Module({
  imports: [
    AddressesModule,
    AuthModule,
    BusinessesModule,
    CartModule,
    LimitsModule,
    LinksModule,
    MailModule,
    OrdersModule,
    UsersModule,
  ],
  controllers: [AccountController, ApplicationsController, ReviewController],
  providers: [
    ApplicationsService,
    ClosingService,
    DecisionsService,
    ReviewRepository,
    ReviewService,
  ],
})
export class MembershipModule {}
