// One server for all the topics that a test file imports. Each topic also runs on its own.
import assert from 'node:assert/strict';
import { afterEach } from 'node:test';
import { serverForFile } from './suite.js';

export const server = await serverForFile({
  SEARCHES_PER_MINUTE: 10_000,
  ORDERS_PER_HOUR: 10_000,
});
export const { api, db, given, mailsTo } = server;

let linesChecked = 0;
afterEach(function assertNoErrorWasLogged() {
  const lines = server.logs.slice(linesChecked);
  linesChecked += lines.length;
  assert.deepEqual(
    lines.filter(line => JSON.parse(line).err),
    [],
  );
});

export const admin = await given.admin();

/** Ships, takes card payment or none, and has BRAKE_PADS. A test that changes a centre makes its own. */
export const centre = await given.centre();

/** The mails that `person` gets because of `act`. */
export async function mailsAfter({ email }, act) {
  const { length } = await mailsTo(email);
  await act();
  return (await mailsTo(email)).slice(length);
}

/** Lets `interval` pass for these rows, by moving their time `columns` back. */
export const elapse = (interval, rows, ...columns) =>
  rows.update(
    Object.fromEntries(
      columns.map(column => [
        column,
        db.raw('?? - ?::interval', [column, interval]),
      ]),
    ),
  );

/** Every row that the server keeps, as text. */
export async function everythingStored() {
  await server.mailDelivered();
  const tables = await db('pgTables')
    .select('tablename')
    .where({ schemaname: 'public' });
  const rows = await db.unionAll(
    tables.map(({ tablename }) =>
      db({ stored: tablename }).select(db.raw('stored::text as text')),
    ),
  );
  return rows.map(row => row.text).join('\n');
}

export const reviewOf = ({ business }) =>
  admin.get(`/admin/businesses/${business.id}`);

/** A new centre, and a buyer that it has approved. */
export async function newMarket(details) {
  const seller = await given.centre(details);
  const buyer = await given.member({ centres: [seller] });
  return { centre: seller, staff: seller.staff, buyer };
}
