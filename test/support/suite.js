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
  for (const [field, value] of Object.entries(data))
    assert.deepEqual(body[field], value);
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
