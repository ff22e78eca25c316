import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { CentresModule } from '../centres/centres.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { LimitsModule } from '../limits/limits.module.js';
import { MailModule } from '../mail/mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { CodesRepository } from './codes.repository.js';
import { CodesService } from './codes.service.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [
    BusinessesModule,
    CentresModule,
    JobsModule,
    LimitsModule,
    MailModule,
    UsersModule,
  ],
  controllers: [AuthController],
  providers: [
    AuthService,
    CodesRepository,
    CodesService,
    SessionsRepository,
    SessionsService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AuthService, CodesService, SessionsService],
})
export class AuthModule {}
