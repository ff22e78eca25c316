import { Dependencies, Injectable } from '@nestjs/common';
import { found, Refusal } from '../common/refusal.js';
import { BusinessesRepository } from './businesses.repository.js';
import { addressKeyOf, taxIdFlagsOf } from './flags.js';
import { FlagsRepository } from './flags.repository.js';
import { HistoryRepository } from './history.repository.js';

const withFlagInputs = ({ address, ...details }) => ({
  ...details,
  addressKey: address && addressKeyOf(address),
  ...(details.taxId && { taxIdFlags: taxIdFlagsOf(details.taxId) }),
});

function inGoodStanding(business) {
  if (business.closedAt) throw new Refusal('unauthenticated');
  if (business.status === 'suspended') {
    throw new Refusal('business_suspended', { reason: business.suspendReason });
  }
  return business;
}

/**
 * The business record. Every change raises its version and appends a history
 * entry: `{kind, byUserId, reason?, fields?, changes?}`.
 */
@Injectable()
@Dependencies(BusinessesRepository, HistoryRepository, FlagsRepository)
export class BusinessesService {
  constructor(repository, history, flags) {
    this.repository = repository;
    this.history = history;
    this.flags = flags;
  }

  async get(db, id) {
    return found(await this.repository.find(db, id));
  }

  historyOf(db, id) {
    return this.history.list(db, id);
  }

  relatedTo(db, id) {
    return this.flags.listRelated(db, id);
  }

  /** Refuses a suspended or closed business, and keeps it from becoming one until `trx` ends. */
  async holdInGoodStanding(trx, id) {
    return inGoodStanding(await this.repository.hold(trx, id));
  }

  /** The same, but one transaction at a time: for limits that count rows. */
  async lockInGoodStanding(trx, id) {
    return inGoodStanding(await this.lock(trx, id));
  }

  /** Comes before `change`. */
  async lock(trx, id) {
    return found(await this.repository.lock(trx, id));
  }

  /** Comes before `changeDetails`, which writes other businesses' flags too. */
  async lockDetails(trx, id) {
    await this.flags.lock(trx);
    return this.lockInGoodStanding(trx, id);
  }

  async create(trx, details, entry) {
    await this.flags.lock(trx);
    const row = withFlagInputs(details);
    const business = await this.repository.insert(trx, row);
    await this.history.append(trx, business, entry);
    await this.flags.refresh(trx, business.id, [row]);
    return business;
  }

  async change(trx, id, changes, entry) {
    const business = await this.repository.update(trx, id, changes);
    await this.history.append(trx, business, entry);
    return business;
  }

  async changeDetails(trx, id, details, entry) {
    const before = await this.flags.findTraits(trx, id);
    const business = await this.change(trx, id, withFlagInputs(details), entry);
    await this.flags.refresh(trx, id, [
      before,
      await this.flags.findTraits(trx, id),
    ]);
    return business;
  }

  scrubHistory(trx, id) {
    return this.history.scrub(trx, id);
  }
}
