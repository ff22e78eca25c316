import { Injectable } from '@nestjs/common';

const MOST_RELATED = 10;

/** The flags that one business raises on another, each with how `other` must match `own`. */
const MATCHES = Object.entries({
  shared_phone: 'other.phone = own.phone',
  shared_address: 'other.address_key = own.address_key',
  tax_id_seen_before:
    'other.tax_id = own.tax_id and other.closed_at is not null',
}).map(([flag, match]) => [
  flag,
  `businesses other where other.id <> own.id and ${match}`,
]);

const FLAGS_NOW = `own.tax_id_flags || array_remove(array[${MATCHES.map(
  ([flag, others]) =>
    `case when exists (select from ${others}) then '${flag}' end`,
)}], null)`;

const RELATED = MATCHES.map(
  ([
    flag,
    others,
  ]) => `(select '${flag}' as flag, other.id, other.name, other.status, other.closed_at
    from ${others} order by other.created_at desc limit ${MOST_RELATED})`,
).join(' union all ');

@Injectable()
export class FlagsRepository {
  /** One edit at a time, or two that arrive together would each miss the other. */
  lock(trx) {
    return trx.raw(`select pg_advisory_xact_lock(hashtext('business flags'))`);
  }

  /** What the business can share with others. */
  findTraits(trx, id) {
    return trx('businesses').first('phone', 'addressKey').where({ id });
  }

  /** Recomputes the flags of one business, and of all that have any of these traits. */
  refresh(trx, id, traits) {
    return trx.raw(
      `update businesses own set flags = ${FLAGS_NOW}
       where (id = :id or phone = any(:phones) or address_key = any(:addressKeys))
         and flags <> ${FLAGS_NOW}`,
      {
        id,
        phones: traits.map(trait => trait.phone),
        addressKeys: traits.map(trait => trait.addressKey),
      },
    );
  }

  async listRelated(db, id) {
    const { rows } = await db.raw(
      `select related.* from businesses own, lateral (${RELATED}) related where own.id = ?`,
      [id],
    );
    return rows;
  }
}
