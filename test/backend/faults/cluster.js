// Two instances on one database, each with a pool of 5.
import { after } from 'node:test';
import pg from 'pg';
import { httpClient } from '../../../dev/http-client.js';
import { siblingUrl } from '../../../dev/postgres.js';
import { spawnServer } from '../../../dev/server-process.js';
import { serverForFile } from '../../support/suite.js';

const PGAPPNAME = 'otobanko-under-test';

// Registered first, so that it stops before its database is dropped.
after(() => instances[1]?.stop());

export const server = await serverForFile({
  PGAPPNAME,
  DATABASE_POOL_SIZE: 5,
  ORDERS_PER_HOUR: 100_000,
});

const spawnSecond = () => spawnServer({ ...server.settings, PORT: 0 });

const instances = [server.server, await spawnSecond()];

/** A client for `person` on the first instance or, for odd numbers, the second if it runs. */
export const via = (number, person) =>
  httpClient(instances[number % instances.length].url, person?.accessToken);

export const killSecond = () => instances.pop().stop('SIGKILL');

export async function reviveSecond() {
  instances[1] ??= await spawnSecond();
}

/** Ends the instances' connections to their own database, and no others. */
export const cutConnections = () =>
  server.db.raw(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = ?`,
    [PGAPPNAME],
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
