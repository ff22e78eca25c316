import { Dependencies, Injectable } from '@nestjs/common';
import { MEMBERSHIP_MOVES, membershipActions } from '@otobanko/shared';
import { SessionsService } from '../auth/sessions.service.js';
import { BusinessesService } from '../businesses/businesses.service.js';
import { changesBetween } from '../businesses/changes.js';
import { Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { MailService } from '../mail/mail.service.js';
import { UsersService } from '../users/users.service.js';
import { ClosingService } from './closing.service.js';
import {
  emailAddedMail,
  emailRemovedMail,
  membershipMail,
} from './membership.mails.js';
import { statusChange } from './membership.rules.js';
import { ReviewService } from './review.service.js';
import { searchTextOf } from './search-text.js';

/** What an administrator changes. Each change names the version that was reviewed. */
@Injectable()
@Dependencies(
  DATABASE,
  ReviewService,
  ClosingService,
  BusinessesService,
  UsersService,
  SessionsService,
  MailService,
)
export class DecisionsService {
  constructor(db, review, closing, businesses, users, sessions, mail) {
    this.db = db;
    this.review = review;
    this.closing = closing;
    this.businesses = businesses;
    this.users = users;
    this.sessions = sessions;
    this.mail = mail;
  }

  decide(actor, id, { action, version, reason, fields, subUserLimit }) {
    const { to, closes, recordedAs: kind } = MEMBERSHIP_MOVES[action];
    return this.#onVersion(id, version, async (trx, business) => {
      if (!membershipActions(business).includes(action))
        throw new Refusal('move_not_allowed');

      const users = await this.users.list(trx, {
        businessId: id,
        active: true,
      });
      if (to === 'suspended') await this.sessions.endAllOf(trx, users);
      const outcome = closes
        ? await this.closing.windUp(trx, id)
        : statusChange(to, { reason, fields });
      const limit = { subUserLimit: subUserLimit ?? business.subUserLimit };
      await this.businesses.change(
        trx,
        id,
        { ...outcome, ...limit },
        {
          kind,
          byUserId: actor.id,
          reason: reason || null,
          fields: outcome.rejectFields,
          changes: changesBetween(business, limit),
        },
      );
      await this.mail.queue(
        trx,
        users.filter(user => user.role === 'main'),
        membershipMail(kind, business, reason),
      );
    });
  }

  setLimit(actor, id, { version, subUserLimit }) {
    return this.#onVersion(id, version, async (trx, business) => {
      const changes = changesBetween(business, { subUserLimit });
      if (changes.length === 0) return;
      await this.businesses.change(
        trx,
        id,
        { subUserLimit },
        { kind: 'limit_changed', byUserId: actor.id, changes },
      );
    });
  }

  replaceEmail(actor, id, { version, email }) {
    return this.#onVersion(id, version, async (trx, business) => {
      const before = await this.users.find(trx, {
        businessId: id,
        role: 'main',
      });
      const changes = changesBetween(before, { email });
      if (changes.length === 0) return;

      const after = await this.users.change(
        trx,
        { id: before.id },
        { email, active: true },
      );
      await this.sessions.endAllOf(trx, after);
      await this.businesses.change(
        trx,
        id,
        {
          searchText: searchTextOf({
            ...business,
            contactName: before.name,
            email,
          }),
        },
        { kind: 'email_replaced', byUserId: actor.id, changes },
      );
      await this.mail.queue(trx, [before], emailRemovedMail(business));
      await this.mail.queue(trx, after, emailAddedMail(business));
    });
  }

  /** Runs `work` on the locked business if it is still as reviewed, and returns the fresh review. */
  async #onVersion(id, version, work) {
    await this.db.transaction(async trx => {
      const business = await this.businesses.lock(trx, id);
      if (business.version !== version) {
        const history = await this.businesses.historyOf(trx, id);
        throw new Refusal('stale', {
          meanwhile: history.filter(entry => entry.version > version),
        });
      }
      if (business.closedAt) throw new Refusal('move_not_allowed');
      await work(trx, business);
    });
    return this.review.read(id);
  }
}
