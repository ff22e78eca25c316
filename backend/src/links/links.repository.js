import { Injectable } from '@nestjs/common';
import { LINK_STATUSES } from '@otobanko/shared';
import { pageOf } from '../database/paging.js';
import { countByStatus } from '../database/queries.js';

/** All that a centre learns of a business that applied to it. */
const APPLICANT = `json_build_object(
  'name', businesses.name, 'taxId', tax_id, 'taxOffice', tax_office, 'type', type, 'city', city,
  'contactName', users.name, 'phone', businesses.phone, 'email', email,
  'suspended', businesses.status = 'suspended') as business`;

const ofCentre = (db, centreId) =>
  db('links').where({ centreId, businessClosed: false });

const withApplicants = (db, centreId) =>
  ofCentre(db, centreId)
    .join('businesses', 'businesses.id', 'links.businessId')
    .join('addresses', 'addresses.id', 'defaultAddressId')
    .joinRaw(
      `join users on users.business_id = businesses.id and users.role = 'main'`,
    )
    .select('links.*', db.raw(APPLICANT));

@Injectable()
export class LinksRepository {
  listOfBusiness(db, businessId) {
    return db('links')
      .join('centres', 'centres.id', 'centreId')
      .where({ businessId })
      .orderBy('appliedAt')
      .select('links.*', { centreName: 'centres.name' });
  }

  pageOfCentre(db, centreId, { status, ...paging }) {
    const query = withApplicants(db, centreId);
    if (status) query.where('links.status', status);
    return pageOf(query, paging, 'links.appliedAt');
  }

  countOfCentre(db, centreId) {
    return countByStatus(ofCentre(db, centreId), 'links.status', LINK_STATUSES);
  }

  lock(trx, centreId, id) {
    return withApplicants(trx, centreId)
      .where('links.id', id)
      .first()
      .forUpdate('links');
  }

  async open(trx, businessId, centreId) {
    const [link] = await trx('links')
      .insert({ businessId, centreId }, '*')
      .onConflict(['businessId', 'centreId'])
      .merge(['status', 'reason', 'appliedAt', 'decidedAt']);
    return link;
  }

  async decide(trx, id, decision) {
    const [link] = await trx('links')
      .where({ id })
      .update({ ...decision, decidedAt: trx.fn.now() }, '*');
    return link;
  }

  revokeAllOf(trx, businessId) {
    return trx('links').where({ businessId }).update({
      status: 'revoked',
      reason: null,
      businessClosed: true,
      decidedAt: trx.fn.now(),
    });
  }
}
