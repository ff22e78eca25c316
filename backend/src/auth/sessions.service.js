import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal } from '../common/refusal.js';
import { newToken, sha256 } from '../common/secrets.js';
import { DATABASE } from '../database/database.module.js';
import { JobsService } from '../jobs/jobs.service.js';
import { UsersService } from '../users/users.service.js';
import { SessionsRepository } from './sessions.repository.js';

const ACCESS_LIFE = '15 minutes';
const REFRESH_LIFE = '30 days';
const ADMIN_REFRESH_LIFE = '12 hours';
// A replaced refresh token lasts this long, so that a lost reply signs nobody out.
const REFRESH_GRACE = '60 seconds';

@Injectable()
@Dependencies(DATABASE, SessionsRepository, UsersService, JobsService)
export class SessionsService {
  constructor(db, repository, users, jobs) {
    this.db = db;
    this.repository = repository;
    this.users = users;
    jobs.everyMinute(() => repository.removeExpired(db));
  }

  /** Reads the caller afresh: no approval is ever cached. */
  async authenticate(accessToken, language) {
    const actor =
      accessToken &&
      (await this.repository.findActor(this.db, sha256(accessToken)));
    if (!actor || actor.businessStatus === 'suspended')
      throw new Refusal('unauthenticated');
    if (!language || language === actor.language) return actor;

    await this.users.change(this.db, { id: actor.id }, { language });
    return { ...actor, language };
  }

  async open(trx, { id, role }) {
    const sessionId = await this.repository.insert(trx, id);
    return this.#issueTokens(trx, { sessionId, generation: 0, role });
  }

  refresh(refreshToken) {
    return this.db.transaction(async trx => {
      const session = await this.repository.lockByRefreshToken(
        trx,
        sha256(refreshToken),
      );
      if (!session) throw new Refusal('unauthenticated');
      await this.repository.retireTokens(trx, session, REFRESH_GRACE);
      return this.#issueTokens(trx, session);
    });
  }

  async end(refreshToken) {
    await this.repository.removeByRefreshToken(this.db, sha256(refreshToken));
  }

  endAllOf(trx, users) {
    return this.repository.removeOfUsers(
      trx,
      users.map(user => user.id),
    );
  }

  /** Deactivates the users that `where` picks, ends their sessions, and returns them. */
  async deactivate(trx, where, changes) {
    const users = await this.users.change(trx, where, {
      ...changes,
      active: false,
    });
    await this.endAllOf(trx, users);
    return users;
  }

  async #issueTokens(trx, { sessionId, generation, role }) {
    const accessToken = newToken();
    const refreshToken = newToken();
    await this.repository.insertTokens(trx, {
      sessionId,
      generation: generation + 1,
      accessHash: sha256(accessToken),
      accessLife: ACCESS_LIFE,
      refreshHash: sha256(refreshToken),
      refreshLife: role === 'admin' ? ADMIN_REFRESH_LIFE : REFRESH_LIFE,
    });
    return { accessToken, refreshToken };
  }
}
