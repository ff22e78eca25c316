import { Injectable } from '@nestjs/common';
import { OPEN_ORDER_STATUSES } from '@otobanko/shared';
import { pageOf } from '../database/paging.js';
import {
  containing,
  countByStatus,
  prepared,
  statement,
} from '../database/queries.js';

const WHOLE_NUMBER = /^ORD-\d{4}-\d{6,}$/i;

// An order arrives as one JSON value, which Node reads far faster than twenty columns.
const SUMMARY = `
  'id', orders.id, 'number', number, 'businessId', orders.business_id, 'centreId', centre_id,
  'placedByUserId', placed_by_user_id, 'placedByName', users.name, 'delivery', delivery,
  'subtotal', subtotal::text, 'lineCount', line_count, 'status', orders.status,
  'paymentChoice', payment_choice, 'paymentStatus', payment_status,
  'paymentWasRequired', payment_was_required, 'timesPaid', times_paid,
  'createdAt', to_char(orders.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'business', json_build_object('name', businesses.name, 'taxId', tax_id, 'taxOffice', tax_office,
    'phone', businesses.phone, 'suspended', businesses.status = 'suspended'),
  'centre', json_build_object('name', centres.name, 'city', city, 'address', address,
    'phone', centres.phone, 'paymentMode', payment_mode)`;

const DETAIL = `${SUMMARY},
  'note', note, 'shippingAddress', shipping_address, 'invoiceAddress', invoice_address`;

const PARTIES = `
  join businesses on businesses.id = orders.business_id
  join centres on centres.id = orders.centre_id
  join users on users.id = orders.placed_by_user_id`;

const selectLines = statement(
  'select-order-lines',
  `select order_id, cart_item_id, part_number, brand, description, quantity, unit_price, line_total
   from order_lines where order_id = any(?) order by order_id, position`,
);

const insertLines = statement(
  'insert-order-lines',
  `insert into order_lines (order_id, cart_user_id, cart_item_id, part_number, brand, description,
     quantity, unit_price, line_total, position)
   select ?, ?, * from rows from (json_to_recordset(?) as ("cartItemId" uuid, "partNumber" text,
     brand text, description text, quantity int, "unitPrice" numeric, "lineTotal" numeric)) with ordinality`,
);

const selectNextNumber = statement(
  'select-next-order-number',
  'select next_order_number(?) as number',
);

const selectEvents = statement(
  'select-status-events',
  'select "from", "to", by_user_id, reason, at from status_events where order_id = ? order by id',
);

/** `scope` names the owner: `{businessId}`, with `placedByUserId` for a sub-user, or `{centreId}`. */
const within = (db, scope) =>
  db('orders').where(
    Object.fromEntries(
      Object.entries(scope).map(([column, value]) => [
        `orders.${column}`,
        value,
      ]),
    ),
  );

const records = (db, scope, fields) =>
  within(db, scope)
    .joinRaw(PARTIES)
    .select(db.raw(`json_build_object(${fields}) as record`));

const detail = (db, scope, id) => records(db, { ...scope, id }, DETAIL).first();

@Injectable()
export class OrdersRepository {
  page(db, scope, { status, q, sort, ...paging }) {
    const query = records(db, status ? { ...scope, status } : scope, SUMMARY);
    // Most of a whole number's trigrams are in every order, so its own index is far quicker.
    if (WHOLE_NUMBER.test(q)) query.where({ number: q.toUpperCase() });
    else if (q) query.whereLike('orders.searchText', containing(q));
    return pageOf(query, paging, 'orders.createdAt', {
      direction: sort === 'oldest' ? 'asc' : 'desc',
      prepare: !q,
    });
  }

  countOpen(db, scope) {
    return countByStatus(within(db, scope), 'status', OPEN_ORDER_STATUSES);
  }

  async exists(db, scope) {
    return Boolean(await within(db, scope).first('id'));
  }

  find(db, scope, id) {
    return prepared(detail(db, scope, id));
  }

  lock(trx, scope, id) {
    return prepared(detail(trx, scope, id).forNoKeyUpdate('orders'));
  }

  findByKey(db, placedByUserId, idempotencyKey) {
    return db('orders')
      .first('id', 'number', 'requestHash')
      .where({ placedByUserId, idempotencyKey });
  }

  listLines(db, orderIds) {
    return selectLines(db, [orderIds]);
  }

  listEvents(db, orderId) {
    return selectEvents(db, [orderId]);
  }

  async nextNumber(trx, createdAt) {
    const [{ number }] = await selectNextNumber(trx, [createdAt]);
    return number;
  }

  async insert(trx, order, lines) {
    const [{ id }] = await trx('orders').insert(order, ['id']);
    await insertLines(trx, [id, order.placedByUserId, JSON.stringify(lines)]);
    return id;
  }

  update(trx, id, changes) {
    return trx('orders').where({ id }).update(changes);
  }

  insertEvent(trx, event) {
    return trx('statusEvents').insert(event);
  }
}
