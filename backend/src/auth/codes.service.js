import { randomInt, randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { LIMITS } from '@otobanko/shared';
import { Refusal } from '../common/refusal.js';
import { Vault } from '../common/secrets.js';
import { DATABASE } from '../database/database.module.js';
import { JobsService } from '../jobs/jobs.service.js';
import { LimitsService } from '../limits/limits.service.js';
import { MailService } from '../mail/mail.service.js';
import { UsersService } from '../users/users.service.js';
import { codeMail, noAccountMail } from './auth.mails.js';
import { CodesRepository } from './codes.repository.js';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

const newCode = () =>
  String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');

/** One-time codes that prove an e-mail address. */
@Injectable()
@Dependencies(
  DATABASE,
  CodesRepository,
  Vault,
  LimitsService,
  MailService,
  UsersService,
  JobsService,
)
export class CodesService {
  constructor(db, repository, vault, limits, mail, users, jobs) {
    this.db = db;
    this.repository = repository;
    this.vault = vault;
    this.limits = limits;
    this.mail = mail;
    this.users = users;
    jobs.everyMinute(() => repository.removeExpired(db));
  }

  async send({ email, purpose, ip, language }) {
    // Narrowest first: a caller that is already refused spends nobody else's allowance.
    await this.limits.spend(
      'CODES_PER_ADDRESS_AND_IP_PER_HOUR',
      `${email} ${ip}`,
    );
    await this.limits.spend('CODES_PER_IP_PER_HOUR', `${ip}`);
    await this.limits.spend('CODES_PER_ADDRESS_PER_HOUR', email);

    const challengeId = randomUUID();
    const code = newCode();
    const codeHash = this.#hash({ challengeId, code });
    await this.repository.insert(
      this.db,
      { id: challengeId, email, purpose, codeHash },
      CODE_MINUTES,
    );

    // Unknown addresses get a mail too, so neither the reply nor its timing tells them apart.
    const user = await this.users.findActive(this.db, { email });
    const message =
      user || purpose === 'apply'
        ? codeMail(code, CODE_MINUTES)
        : noAccountMail();
    await this.mail.sendNow(
      { email, language: language ?? user?.language },
      message,
    );
    return { challengeId };
  }

  /** Returns the proven address. Call it outside a transaction: a miss must count although the request fails. */
  async check(answer, purpose) {
    const guess = {
      id: answer.challengeId,
      purpose,
      codeHash: this.#hash(answer),
    };
    const outcome = await this.repository.tryCode(this.db, guess, CODE_TRIES);
    if (!outcome?.matches) throw new Refusal('wrong_code');
    return outcome.email;
  }

  /** If `trx` rolls back, the code stays good. */
  async useUp(trx, challengeId) {
    const removed = await this.repository.remove(trx, challengeId);
    if (!removed) throw new Refusal('wrong_code');
  }

  #hash({ challengeId, code }) {
    return this.vault.hash(`${challengeId} ${code}`);
  }
}
