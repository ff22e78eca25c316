import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { MailService } from './mail.service.js';
import { SmtpTransport } from './smtp.transport.js';

@Module({
  imports: [JobsModule],
  providers: [MailService, SmtpTransport],
  exports: [MailService],
})
export class MailModule {}
