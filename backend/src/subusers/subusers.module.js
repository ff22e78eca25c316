import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { LimitsModule } from '../limits/limits.module.js';
import { MailModule } from '../mail/mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { SubusersController } from './subusers.controller.js';
import { SubusersService } from './subusers.service.js';

@Module({
  imports: [
    AuthModule,
    BusinessesModule,
    LimitsModule,
    MailModule,
    UsersModule,
  ],
  controllers: [SubusersController],
  providers: [SubusersService],
})
export class SubusersModule {}
