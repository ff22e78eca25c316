import { Dependencies, Injectable } from '@nestjs/common';
import { BusinessesService } from '../businesses/businesses.service.js';
import { CentresService } from '../centres/centres.service.js';
import { Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { UsersService } from '../users/users.service.js';
import { CodesService } from './codes.service.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
@Dependencies(
  DATABASE,
  CodesService,
  SessionsService,
  UsersService,
  BusinessesService,
  CentresService,
)
export class AuthService {
  constructor(db, codes, sessions, users, businesses, centres) {
    this.db = db;
    this.codes = codes;
    this.sessions = sessions;
    this.users = users;
    this.businesses = businesses;
    this.centres = centres;
  }

  async login(answer, language) {
    const email = await this.codes.check(answer, 'sign_in');
    return this.db.transaction(async trx => {
      await this.codes.useUp(trx, answer.challengeId);
      return this.signIn(trx, email, language);
    });
  }

  /** Opens a session for a confirmed address. */
  async signIn(trx, email, language) {
    // The business is locked before its user, as in every other command.
    const { businessId } = (await this.users.findActive(trx, { email })) ?? {};
    if (businessId) await this.businesses.holdInGoodStanding(trx, businessId);

    const [user] = await this.users.change(
      trx,
      { email, active: true },
      { lastSignInAt: new Date(), language },
    );
    if (!user) throw new Refusal('wrong_code');
    return {
      ...(await this.sessions.open(trx, user)),
      ...(await this.#profileOf(trx, user)),
    };
  }

  async profile({ id }) {
    const user = await this.users.findActive(this.db, { id });
    if (!user) throw new Refusal('unauthenticated');
    return this.#profileOf(this.db, user);
  }

  async #profileOf(db, user) {
    const { businessId, serviceCentreId } = user;
    return {
      user,
      business: businessId && (await this.businesses.get(db, businessId)),
      centre: serviceCentreId && (await this.centres.get(db, serviceCentreId)),
      approvedCentres: businessId
        ? await this.centres.tradingWith(db, businessId)
        : [],
    };
  }
}
