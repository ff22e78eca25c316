import { Injectable } from '@nestjs/common';

@Injectable()
export class CodesRepository {
  insert(db, challenge, minutes) {
    return db('challenges').insert({
      ...challenge,
      expiresAt: db.raw('now() + make_interval(mins => ?)', minutes),
    });
  }

  /** Compares and counts in one statement, so parallel guesses cannot outrun the limit. */
  async tryCode(db, { id, purpose, codeHash }, tries) {
    const [outcome] = await db('challenges')
      .where({ id, purpose })
      .where('expiresAt', '>', db.fn.now())
      .where('misses', '<', tries)
      .update({ misses: db.raw('misses + (code_hash <> ?)::int', [codeHash]) })
      .returning(['email', db.raw('code_hash = ? as matches', [codeHash])]);
    return outcome;
  }

  remove(db, id) {
    return db('challenges').where({ id }).delete();
  }

  removeExpired(db) {
    return db('challenges').where('expiresAt', '<', db.fn.now()).delete();
  }
}
