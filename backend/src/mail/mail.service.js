import { Dependencies, Injectable } from '@nestjs/common';
import { LOGGER } from '../common/logging.js';
import { Refusal } from '../common/refusal.js';
import { JobsService } from '../jobs/jobs.service.js';
import { SmtpTransport } from './smtp.transport.js';

const SEND_MAIL = 'send_mail';

/** A message is `{tr, en}`, each `[subject, ...paragraphs]`. Empty paragraphs drop out. */
function compose({ email, language = 'tr' }, message) {
  const [subject, ...paragraphs] = message[language];
  return {
    to: email,
    subject,
    text: [...paragraphs.filter(Boolean), 'Otobanko'].join('\n\n'),
  };
}

@Injectable()
@Dependencies(SmtpTransport, JobsService, LOGGER)
export class MailService {
  constructor(transport, jobs, logger) {
    this.transport = transport;
    this.jobs = jobs;
    this.logger = logger;
    jobs.handle(SEND_MAIL, mail => transport.send(mail));
  }

  /** Sent once `trx` commits, and retried until it arrives. Recipients are `{email, language}`. */
  queue(trx, recipients, message) {
    return this.jobs.add(
      trx,
      SEND_MAIL,
      recipients.map(recipient => compose(recipient, message)),
    );
  }

  async sendNow(recipient, message) {
    try {
      await this.transport.send(compose(recipient, message));
    } catch (err) {
      this.logger.error({ err }, 'mail was not sent');
      throw Object.assign(new Refusal('mail_unavailable'), { cause: err });
    }
  }
}
