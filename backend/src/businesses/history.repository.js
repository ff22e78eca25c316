import { Injectable } from '@nestjs/common';

@Injectable()
export class HistoryRepository {
  append(trx, { id, version }, { changes = [], ...entry }) {
    return trx('businessHistory').insert({
      ...entry,
      businessId: id,
      version,
      changes: JSON.stringify(changes),
    });
  }

  list(db, businessId) {
    return db('businessHistory as history')
      .join('users', 'users.id', 'byUserId')
      .where('history.businessId', businessId)
      .orderBy('version')
      .select(
        'history.id',
        'version',
        'kind',
        'at',
        'reason',
        'fields',
        'changes',
      )
      .select(
        db.raw(
          `json_build_object('name', users.name, 'role', users.role) as by`,
        ),
      );
  }

  scrub(trx, businessId) {
    return trx('businessHistory')
      .where({ businessId })
      .update({ reason: null, changes: '[]' });
  }
}
