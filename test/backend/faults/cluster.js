// Two instances on one database, each with a pool of 5.
import { after } from 'node:test';
import pg from 'pg';
import { httpClient } from '../../../dev/http-client.js';
import { siblingUrl } from '../../../dev/postgres.js';
import { spawnServer } from '../../../dev/server-process.js';
import { until } from '../../../dev/until.js';
import { serverForFile } from '../../support/suite.js';

const [FIRST, SECOND] = ['first-instance', 'second-instance'];

// Registered first, so that it stops before its database is dropped.
after(() => instances[1]?.stop());

export const server = await serverForFile({
  PGAPPNAME: FIRST,
  DATABASE_POOL_SIZE: 5,
  ORDERS_PER_HOUR: 100_000,
});

const spawnSecond = () =>
  spawnServer({ ...server.settings, PORT: 0, PGAPPNAME: SECOND });

const instances = [server.server, await spawnSecond()];

/** A client for `person` on the first instance or, for odd numbers, the second if it runs. */
export const via = (number, person) =>
  httpClient(instances[number % instances.length].url, person?.accessToken);

/** These instances' connections to the test's own database, and no others. */
const connectionsOf = (...names) =>
  server
    .db('pgStatActivity')
    .whereRaw('datname = current_database()')
    .whereIn('applicationName', names);

/** Holds up order lines for a moment, until that catches the second instance writing an order. */
export const killSecondMidSubmit = () =>
  until(() =>
    server.db.transaction(async trx => {
      await trx.raw(
        'lock table order_lines in share mode; select pg_sleep(0.1)',
      );
      const caught = await connectionsOf(SECOND)
        .where({ waitEvent: 'relation' })
        .first('pid');
      if (caught) await instances.pop().stop('SIGKILL');
      return caught;
    }),
  );

export async function reviveSecond() {
  instances[1] ??= await spawnSecond();
}

export const cutConnections = () =>
  connectionsOf(FIRST, SECOND).select(
    server.db.raw('pg_terminate_backend(pid)'),
  );

export async function withoutDatabase(act) {
  const name = pg.escapeIdentifier(
    new pg.Client(server.settings.DATABASE_URL).database,
  );
  const owner = new pg.Client(siblingUrl('postgres'));
  await owner.connect();
  try {
    await owner.query(`alter database ${name} allow_connections false`);
    await cutConnections();
    await act();
  } finally {
    await owner.query(`alter database ${name} allow_connections true`);
    await owner.end();
  }
}
