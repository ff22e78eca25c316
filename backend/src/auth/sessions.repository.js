import { Injectable } from '@nestjs/common';
import { statement } from '../database/queries.js';

const selectActor = statement(
  'select-actor',
  `select users.id, users.role, users.email, users.language, users.business_id, users.service_centre_id,
     businesses.status as business_status,
     array(select centre_id from trading_links where business_id = users.business_id) as centre_ids
   from session_tokens
   join sessions on sessions.id = session_tokens.session_id
   join users on users.id = sessions.user_id and users.active
   left join businesses on businesses.id = users.business_id
   where access_hash = ? and access_expires_at > now()`,
);

const after = (db, interval) => db.raw('now() + ?::interval', interval);

@Injectable()
export class SessionsRepository {
  async findActor(db, accessHash) {
    const [actor] = await selectActor(db, [accessHash]);
    return actor;
  }

  async insert(db, userId) {
    const [{ id }] = await db('sessions').insert({ userId }, ['id']);
    return id;
  }

  insertTokens(db, { accessLife, refreshLife, ...tokens }) {
    return db('sessionTokens').insert({
      ...tokens,
      accessExpiresAt: after(db, accessLife),
      refreshExpiresAt: after(db, refreshLife),
    });
  }

  lockByRefreshToken(trx, refreshHash) {
    return trx('sessionTokens')
      .join('sessions', 'sessions.id', 'sessionId')
      .join('users', 'users.id', 'userId')
      .where({ refreshHash, active: true })
      .where('refreshExpiresAt', '>', trx.fn.now())
      .first('sessionId', 'generation', 'role')
      .forUpdate('sessions');
  }

  retireTokens(trx, { sessionId, generation }, grace) {
    return trx('sessionTokens')
      .where({ sessionId })
      .where('generation', '<=', generation)
      .where('refreshExpiresAt', '>', after(trx, grace))
      .update({ refreshExpiresAt: after(trx, grace) });
  }

  removeByRefreshToken(db, refreshHash) {
    return db('sessions')
      .whereIn(
        'id',
        db('sessionTokens').select('sessionId').where({ refreshHash }),
      )
      .delete();
  }

  removeOfUsers(db, userIds) {
    return db('sessions').whereIn('userId', userIds).delete();
  }

  async removeExpired(db) {
    await db('sessionTokens')
      .whereRaw('greatest(access_expires_at, refresh_expires_at) < now()')
      .delete();
    await db('sessions')
      .whereNotExists(db('sessionTokens').whereRaw('session_id = sessions.id'))
      .delete();
  }
}
