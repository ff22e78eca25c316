import { Injectable } from '@nestjs/common';
import { pageOf } from '../database/paging.js';
import { countOf } from '../database/queries.js';

const ADDRESS = [
  'id',
  'label',
  'line',
  'district',
  'city',
  'postcode',
  'phone',
  'createdAt',
];

@Injectable()
export class AddressesRepository {
  page(db, businessId, paging) {
    return pageOf(
      db('addresses').select(ADDRESS).where({ businessId }),
      paging,
      'addresses.createdAt',
    );
  }

  count(db, businessId) {
    return countOf(db('addresses').where({ businessId }));
  }

  find(db, businessId, id) {
    return db('addresses').first(ADDRESS).where({ businessId, id });
  }

  async insert(db, businessId, address) {
    const [inserted] = await db('addresses').insert(
      { ...address, businessId },
      ADDRESS,
    );
    return inserted;
  }

  async update(db, businessId, id, changes) {
    const [updated] = await db('addresses')
      .where({ businessId, id })
      .update(changes, ADDRESS);
    return updated;
  }

  remove(db, where) {
    return db('addresses').where(where).delete();
  }
}
