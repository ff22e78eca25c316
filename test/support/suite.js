import assert from 'node:assert/strict';
import { after } from 'node:test';
import { REFUSALS } from '@otobanko/shared';
import { startServer } from './server.js';

/** A server for this test file. */
export async function serverForFile(settings) {
  const server = await startServer(settings);
  after(() => server.stop());
  return server;
}

/** Asserts that a `send` was refused with this code and these fields, and returns the problem. */
export async function refused(reply, code, data = {}) {
  const { status, body } = await reply;
  assert.deepEqual([status, body.code], [REFUSALS[code][0], code]);
  assertHas(body, data);
  return body;
}

export const inParallel = (count, run) =>
  Promise.all(Array.from({ length: count }, (_, index) => run(index)));

/** How many replies had each outcome: a refusal's code, or `ok`. */
export function outcomes(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = status < 300 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Asserts that a `send` succeeded, and returns its body. */
export async function granted(reply) {
  const { status, body } = await reply;
  assert.ok(status < 400, JSON.stringify(body));
  return body;
}

/** Asserts the fields that `expected` names, and ignores the rest. */
export function assertHas(record, expected) {
  const named = Object.keys(expected).map(field => [field, record[field]]);
  assert.deepEqual(Object.fromEntries(named), expected);
}

export function assertMentions(text, ...parts) {
  assert.deepEqual(
    parts.filter(part => !text.includes(part)),
    [],
    text,
  );
}

export function assertOmits(text, ...parts) {
  assert.deepEqual(
    parts.filter(part => text.includes(part)),
    [],
  );
}

export const pluck = (records, field) => records.map(record => record[field]);
