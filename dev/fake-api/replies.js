import { REFUSALS } from '@otobanko/shared';
import { ApiError } from '../../mobile/src/api/ApiError.js';

export function refusal(code, data) {
  const [status, detail] = REFUSALS[code];
  return new ApiError({ status, code, detail, ...data });
}

export const now = () => new Date().toISOString();

export const byId = (rows, id) => rows.find(row => row.id === id);

export const update = (rows, id, change) =>
  Object.assign(byId(rows, id), change);

export function insert(rows, values) {
  const row = { id: crypto.randomUUID(), ...values };
  rows.push(row);
  return row;
}

export const listOf = (rows, { status } = {}) => ({
  items: rows.filter(row => !status || row.status === status),
  nextCursor: null,
});

export const countsOf = (rows, statuses) =>
  Object.fromEntries(
    statuses.map(status => [status, listOf(rows, { status }).items.length]),
  );
