import knex from 'knex';
import { memoise } from '../common/memoise.js';
import { StartupError } from '../common/startup.js';

const toSnake = memoise(name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);
const toCamel = memoise(name =>
  name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
);

/** A row whose one column is the JSON `record` stands for that record. */
function camelRow(row) {
  if (row?.constructor !== Object) return row;
  if (row.record) return row.record;
  const record = {};
  for (const column in row) record[toCamel(column)] = row[column];
  return record;
}

function camelResult(result) {
  if (Array.isArray(result)) return result.map(camelRow);
  if (Array.isArray(result?.rows)) result.rows = result.rows.map(camelRow);
  return camelRow(result);
}

export const ping = db => db.raw('select 1').timeout(5000);

/** Knex, with camelCase names in JavaScript for snake_case columns. */
export async function connect(
  { DATABASE_URL, DATABASE_POOL_SIZE = 5 },
  logger,
) {
  const warn = message => logger?.warn(message);
  const db = knex({
    client: 'pg',
    connection: {
      connectionString: DATABASE_URL,
      connectionTimeoutMillis: 10_000,
    },
    pool: { min: 0, max: DATABASE_POOL_SIZE },
    acquireConnectionTimeout: 30_000,
    // Otherwise an error's message would quote the query's values.
    compileSqlOnError: false,
    log: { warn, error: warn, deprecate: warn },
    wrapIdentifier: (name, wrap) => wrap(toSnake(name)),
    postProcessResponse: camelResult,
  });
  try {
    await ping(db);
    return db;
  } catch (cause) {
    await db.destroy();
    throw new StartupError(
      `The database at DATABASE_URL does not answer: ${cause.message || cause.code}`,
      { cause },
    );
  }
}
