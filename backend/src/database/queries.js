import { foldText } from '@otobanko/shared';

/** A hot query that each connection plans only once. Returns `(db, bindings) => rows`. */
export const statement = (name, sql) => async (db, bindings) =>
  (await db.raw(sql, bindings).options({ name })).rows;

const statementNames = new Map();

/** The same for a built query. Use it only where the best plan does not depend on the values. */
export function prepared(query) {
  const { sql } = query.toSQL();
  if (!statementNames.has(sql))
    statementNames.set(sql, `built-${statementNames.size}`);
  return query.options({ name: statementNames.get(sql) });
}

/** A LIKE pattern that finds `q` anywhere in text stored through `foldText`. */
export const containing = q => `%${foldText(q).replace(/[\\%_]/g, '\\$&')}%`;

/** For `.catch()`: turns the breach of one named constraint into `refusal()`. */
export const onBreach = (constraint, refusal) => error => {
  throw error.constraint === constraint ? refusal() : error;
};

export async function countOf(query) {
  const [{ count }] = await query.count();
  return Number(count);
}

/** `{status: rows}` for each of `statuses`, with 0 where there are none. */
export async function countByStatus(query, column, statuses) {
  const rows = await query
    .whereIn(column, statuses)
    .groupBy(column)
    .select({ status: column })
    .count();
  const countFor = status =>
    Number(rows.find(row => row.status === status)?.count ?? 0);
  return Object.fromEntries(statuses.map(status => [status, countFor(status)]));
}
