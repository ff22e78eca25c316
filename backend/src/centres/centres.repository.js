import { Injectable } from '@nestjs/common';
import { pageOf } from '../database/paging.js';
import { containing } from '../database/queries.js';

const CENTRE = [
  'id',
  'name',
  'city',
  'address',
  'phone',
  'brands',
  'offersShipping',
  'paymentMode',
  'active',
];
/** What the centre's own staff and the operator see. */
const RECORD = [...CENTRE, 'paymentPageUrl', 'stockUpdatedAt'];

@Injectable()
export class CentresRepository {
  findMany(db, ids) {
    return db('centres')
      .select(CENTRE)
      .whereIn('id', ids)
      .orderBy('searchText');
  }

  tradingWith(db, businessId) {
    return this.findMany(
      db,
      db('tradingLinks').select('centreId').where({ businessId }),
    );
  }

  async pageActive(db, { q, ...paging }) {
    const query = db('centres')
      .select(...CENTRE, 'searchText')
      .where({ active: true });
    if (q) query.whereLike('searchText', containing(q));
    const { items, nextCursor } = await pageOf(
      query,
      paging,
      'centres.searchText',
    );
    return {
      items: items.map(({ searchText, ...centre }) => centre),
      nextCursor,
    };
  }

  listRecords(db) {
    return db('centres').select(RECORD).orderBy('searchText');
  }

  findRecord(db, where) {
    return db('centres').first(RECORD).where(where);
  }

  findTerminal(db, id) {
    return db('centres')
      .first('paymentPageUrl', 'sealedPaymentSecret')
      .where({ id });
  }

  async insert(db, centre) {
    const [inserted] = await db('centres').insert(centre, RECORD);
    return inserted;
  }

  stampStock(db, id, confirmsAll) {
    const now = db.fn.now();
    return this.update(db, id, {
      stockUpdatedAt: now,
      ...(confirmsAll && { stockConfirmedAt: now }),
    });
  }

  async update(db, id, changes) {
    const [updated] = await db('centres')
      .where({ id })
      .update({ id, ...changes }, RECORD);
    return updated;
  }
}
