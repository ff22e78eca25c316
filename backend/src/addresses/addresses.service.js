import { Dependencies, Injectable } from '@nestjs/common';
import { LIMITS } from '@otobanko/shared';
import { BusinessesService } from '../businesses/businesses.service.js';
import { changesBetween, postalPart } from '../businesses/changes.js';
import { found, Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { AddressesRepository } from './addresses.repository.js';

const present = (address, business) => ({
  ...address,
  isBusinessAddress: address.id === business.defaultAddressId,
});

@Injectable()
@Dependencies(DATABASE, AddressesRepository, BusinessesService)
export class AddressesService {
  constructor(db, repository, businesses) {
    this.db = db;
    this.repository = repository;
    this.businesses = businesses;
  }

  async page({ businessId }, paging) {
    const business = await this.businesses.get(this.db, businessId);
    const page = await this.repository.page(this.db, businessId, paging);
    return {
      ...page,
      items: page.items.map(address => present(address, business)),
    };
  }

  /** The address as it stands, without its id: what an order keeps. */
  async snapshot(db, businessId, addressId) {
    const { id, createdAt, ...address } = found(
      await this.repository.find(db, businessId, addressId),
    );
    return address;
  }

  create({ businessId }, form) {
    return this.db.transaction(async trx => {
      const business = await this.businesses.lockInGoodStanding(
        trx,
        businessId,
      );
      if ((await this.repository.count(trx, businessId)) >= LIMITS.addresses)
        throw new Refusal('address_limit');
      return present(
        await this.repository.insert(trx, businessId, form),
        business,
      );
    });
  }

  edit(actor, id, form) {
    return this.db.transaction(async trx => {
      const business = await this.businesses.get(trx, actor.businessId);
      if (id === business.defaultAddressId)
        await this.#recordMove(trx, actor, id, form);
      return present(
        found(await this.repository.update(trx, business.id, id, form)),
        business,
      );
    });
  }

  async remove({ businessId }, id) {
    const business = await this.businesses.get(this.db, businessId);
    if (id === business.defaultAddressId) throw new Refusal('business_address');
    found(await this.repository.remove(this.db, { businessId, id }));
  }

  /** An application's address is the business address, under the business's name and phone. */
  async saveBusinessAddress(
    trx,
    { id, defaultAddressId, name, phone },
    postal,
  ) {
    const address = { ...postal, id: defaultAddressId, label: name, phone };
    const updated = await this.repository.update(
      trx,
      id,
      defaultAddressId,
      address,
    );
    if (!updated) await this.repository.insert(trx, id, address);
  }

  removeAllOf(trx, businessId) {
    return this.repository.remove(trx, { businessId });
  }

  /** The distributor reviewed the business address, so a change goes on the record. */
  async #recordMove(trx, actor, id, form) {
    if (actor.role !== 'main') throw new Refusal('forbidden');
    await this.businesses.lockDetails(trx, actor.businessId);

    const address = postalPart(form);
    const before = postalPart(await this.snapshot(trx, actor.businessId, id));
    const changes = changesBetween({ address: before }, { address });
    if (changes.length === 0) return;
    await this.businesses.changeDetails(
      trx,
      actor.businessId,
      { address },
      { kind: 'edited', byUserId: actor.id, changes },
    );
  }
}
