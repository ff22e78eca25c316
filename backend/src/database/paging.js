// Lists page by key, not by offset, so a deep page costs what the first one does.
import { fields } from '@otobanko/shared';
import { z } from 'zod';
import { prepared } from './queries.js';

/** What a list can be sorted by. The row's id breaks ties. */
export const SORT_KEYS = {
  time: z.iso.datetime().regex(/^[12]/),
  text: z.string().regex(/^\P{C}+$/u),
};

const encodeCursor = key =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The query string of a list: its filters, `cursor` and `limit`. */
export const listQuery = (filters = {}, sortKey = SORT_KEYS.time) =>
  z
    .object(filters)
    .partial()
    .extend({
      cursor: z
        .string()
        .transform(decodeCursor)
        .pipe(z.tuple([sortKey, fields.id]))
        .optional(),
      limit: z.coerce.number().int().min(1).max(200).default(20),
    });

/** One page of `query`, sorted by `table.column`. Rows must hold that column and `id`. */
export async function pageOf(
  query,
  { cursor, limit },
  sortedBy,
  { direction = 'asc', prepare = false } = {},
) {
  const [table, column] = sortedBy.split('.');
  const key = [sortedBy, `${table}.id`];
  if (cursor)
    query.whereRaw(`(??, ??) ${direction === 'asc' ? '>' : '<'} (?, ?)`, [
      ...key,
      ...cursor,
    ]);

  query
    .orderBy(key[0], direction)
    .orderBy(key[1], direction)
    .limit(limit + 1);
  const rows = await (prepare ? prepared(query) : query);
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return {
    items,
    nextCursor:
      rows.length > limit ? encodeCursor([last[column], last.id]) : null,
  };
}
