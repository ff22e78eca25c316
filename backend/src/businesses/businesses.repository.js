import { Injectable } from '@nestjs/common';

/** What a business's own users may see. Flags are not among it. */
const BUSINESS = [
  'id',
  'name',
  'taxId',
  'taxOffice',
  'type',
  'phone',
  'status',
  'rejectReason',
  'rejectFields',
  'suspendReason',
  'subUserLimit',
  'defaultAddressId',
  'version',
  'createdAt',
  'submittedAt',
  'closedAt',
];

@Injectable()
export class BusinessesRepository {
  find(db, id) {
    return db('businesses').first(BUSINESS).where({ id });
  }

  hold(trx, id) {
    return this.find(trx, id).forShare();
  }

  lock(trx, id) {
    return this.find(trx, id).forNoKeyUpdate();
  }

  async insert(trx, business) {
    const [inserted] = await trx('businesses').insert(business, BUSINESS);
    return inserted;
  }

  async update(trx, id, changes) {
    const [updated] = await trx('businesses')
      .where({ id })
      .update({ ...changes, version: trx.raw('version + 1') }, BUSINESS);
    return updated;
  }
}
