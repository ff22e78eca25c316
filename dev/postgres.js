import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '../backend/src/common/startup.js';
import { connect } from '../backend/src/database/connect.js';
import { migrate } from '../backend/src/database/migrations.js';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = ['28000', '28P01', '42501'];

function localUrl() {
  const host =
    SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.5432`)) ??
    'localhost';
  return `postgres:///otobanko_dev?${new URLSearchParams({ host, user: userInfo().username })}`;
}

/** DATABASE_URL, or the local server's socket as the system user. */
export const developmentUrl = () => process.env.DATABASE_URL || localUrl();

/** Another database on the same server. */
export const siblingUrl = name =>
  developmentUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

function explain(error) {
  const advice = NOT_PERMITTED.includes(error.code)
    ? `Run \`sudo -u postgres createuser --createdb ${userInfo().username}\``
    : 'Start it';
  return new StartupError(
    `Cannot use PostgreSQL (${error.message || error.code}). ${advice}, or set DATABASE_URL.`,
  );
}

async function administer(url, sqlFor) {
  const { database } = new pg.Client(url);
  const client = new pg.Client(siblingUrl('postgres'));
  try {
    await client.connect();
    await client.query(sqlFor(pg.escapeIdentifier(database)));
  } catch (error) {
    throw explain(error);
  } finally {
    await client.end();
  }
}

export const createDatabase = url =>
  administer(
    url,
    name => `create database ${name} template template0 encoding 'UTF8'`,
  );

/** Creates the database if it is missing, migrates it, and returns a Knex on it. */
export async function openDatabase(DATABASE_URL) {
  const db = await connect({ DATABASE_URL }).catch(async ({ cause }) => {
    if (cause.code !== NO_SUCH_DATABASE) throw explain(cause);
    await createDatabase(DATABASE_URL);
    return connect({ DATABASE_URL });
  });
  await migrate(db, { DATABASE_URL });
  return db;
}

export const dropDatabase = url =>
  administer(url, name => `drop database if exists ${name} with (force)`);
