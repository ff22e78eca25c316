import { Injectable } from '@nestjs/common';
import { statement } from '../database/queries.js';

const selectCart = statement(
  'select-cart',
  `select version, id, centre_id, part_number, brand, quantity, price_seen
   from carts left join cart_items using (user_id) where user_id = ? order by position`,
);

const lockCart = statement(
  'lock-cart',
  'select from carts where user_id = ? for no key update',
);

const raiseVersion = statement(
  'raise-cart-version',
  `insert into carts (user_id, version) values (?, 1)
   on conflict (user_id) do update set version = carts.version + 1 returning version`,
);

const replaceItems = statement(
  'replace-cart-items',
  `with kept as (
     select * from json_to_recordset(:items) as item (id uuid, position int, "centreId" uuid,
       "partNumber" text, brand text, quantity int, "priceSeen" numeric)
     where not exists (select from order_lines where cart_item_id = item.id and cart_user_id = :userId)
   ), removed as (
     delete from cart_items where user_id = :userId and id not in (select id from kept)
   ), saved as (
     insert into cart_items (user_id, id, position, centre_id, part_number, brand, quantity, price_seen)
     select :userId, * from kept
     on conflict (user_id, id) do update
     set (position, centre_id, part_number, brand, quantity, price_seen) = (excluded.position,
       excluded.centre_id, excluded.part_number, excluded.brand, excluded.quantity, excluded.price_seen)
     where cart_items is distinct from excluded
   )
   select id from kept`,
);

const removeItems = statement(
  'remove-cart-items',
  `with removed as (delete from cart_items where user_id = :userId and id = any(:ids))
   update carts set version = version + 1 where user_id = :userId`,
);

@Injectable()
export class CartRepository {
  async find(db, userId) {
    const rows = await selectCart(db, [userId]);
    return {
      version: rows[0]?.version ?? 0,
      items: rows.filter(row => row.id).map(({ version, ...item }) => item),
    };
  }

  lock(trx, userId) {
    return lockCart(trx, [userId]);
  }

  /** Also locks the cart. */
  async raiseVersion(trx, userId) {
    const [{ version }] = await raiseVersion(trx, [userId]);
    return version;
  }

  /** Returns the items that were kept: all but those already ordered. */
  async replaceItems(trx, userId, items) {
    const numbered = items.map((item, position) => ({ ...item, position }));
    const rows = await replaceItems(trx, {
      userId,
      items: JSON.stringify(numbered),
    });
    const kept = new Set(rows.map(row => row.id));
    return items.filter(item => kept.has(item.id));
  }

  removeItems(trx, userId, ids) {
    return removeItems(trx, { userId, ids });
  }

  remove(trx, userIds) {
    return trx('carts').whereIn('userId', userIds).delete();
  }
}
