import { Injectable } from '@nestjs/common';
import { pageOf } from '../database/paging.js';
import { containing } from '../database/queries.js';
import { searchTermsOf } from './search-text.js';

const summaries = db =>
  db('businesses')
    .select(
      'id',
      'name',
      'taxId',
      'taxOffice',
      'type',
      'status',
      'subUserLimit',
      'version',
      'flags',
      'resubmitted',
      'createdAt',
      'submittedAt',
      'closedAt',
    )
    .select({
      city: db('addresses')
        .select('city')
        .whereRaw('addresses.id = default_address_id'),
    });

/** What only administrators read. */
@Injectable()
export class ReviewRepository {
  page(db, { q, cursor, limit, ...filters }) {
    const query = summaries(db).where(filters);
    if (q)
      query.whereRaw('search_text like any(?)', [
        searchTermsOf(q).map(containing),
      ]);
    else query.whereNull('closedAt');
    return pageOf(query, { cursor, limit }, 'businesses.submittedAt');
  }

  count(db) {
    return db('reviewCounts').first();
  }

  findSummary(db, id) {
    return summaries(db).first('privacyReadAt').where({ id });
  }

  listNotes(db, businessId) {
    return db('reviewNotes as notes')
      .join('users', 'users.id', 'byUserId')
      .where('notes.businessId', businessId)
      .orderBy('at')
      .select(
        'notes.id',
        'text',
        'at',
        db.raw(`json_build_object('name', users.name) as by`),
      );
  }

  async insertNote(trx, note) {
    const [{ id }] = await trx('reviewNotes').insert(note, ['id']);
    return this.listNotes(trx, note.businessId).where('notes.id', id).first();
  }

  removeNotes(trx, businessId) {
    return trx('reviewNotes').where({ businessId }).delete();
  }
}
