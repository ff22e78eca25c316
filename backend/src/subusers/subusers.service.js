import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.js';
import { BusinessesService } from '../businesses/businesses.service.js';
import { found, Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { LimitsService } from '../limits/limits.service.js';
import { MailService } from '../mail/mail.service.js';
import { UsersService } from '../users/users.service.js';
import { inviteMail } from './subusers.mails.js';

const subUsersOf = businessId => ({ businessId, role: 'sub' });

@Injectable()
@Dependencies(
  DATABASE,
  BusinessesService,
  UsersService,
  SessionsService,
  LimitsService,
  MailService,
)
export class SubusersService {
  constructor(db, businesses, users, sessions, limits, mail) {
    this.db = db;
    this.businesses = businesses;
    this.users = users;
    this.sessions = sessions;
    this.limits = limits;
    this.mail = mail;
  }

  async page({ businessId }, paging) {
    const [page, used, business] = await Promise.all([
      this.users.page(this.db, subUsersOf(businessId), paging),
      this.#seatsUsed(this.db, businessId),
      this.businesses.get(this.db, businessId),
    ]);
    return { ...page, used, limit: business.subUserLimit };
  }

  async invite({ businessId, language }, person) {
    await this.limits.spend('INVITES_PER_DAY', businessId);
    return this.db.transaction(async trx => {
      const business = await this.businesses.lockInGoodStanding(
        trx,
        businessId,
      );
      await this.#assertFreeSeat(trx, business);
      const user = await this.users.create(trx, {
        ...person,
        ...subUsersOf(businessId),
        language,
      });
      await this.mail.queue(trx, [user], inviteMail(business, user));
      return user;
    });
  }

  reactivate({ businessId }, id) {
    return this.db.transaction(async trx => {
      const business = await this.businesses.lockInGoodStanding(
        trx,
        businessId,
      );
      const { active } = found(
        await this.users.find(trx, { ...subUsersOf(businessId), id }),
      );
      if (!active) await this.#assertFreeSeat(trx, business);
      const [user] = await this.users.change(trx, { id }, { active: true });
      return user;
    });
  }

  deactivate({ businessId }, id) {
    return this.db.transaction(async trx => {
      const [user] = await this.sessions.deactivate(trx, {
        ...subUsersOf(businessId),
        id,
      });
      return found(user);
    });
  }

  async #seatsUsed(db, businessId) {
    const seated = await this.users.list(db, {
      ...subUsersOf(businessId),
      active: true,
    });
    return seated.length;
  }

  async #assertFreeSeat(trx, { id, subUserLimit }) {
    if ((await this.#seatsUsed(trx, id)) >= subUserLimit)
      throw new Refusal('sub_user_limit', { limit: subUserLimit });
  }
}
