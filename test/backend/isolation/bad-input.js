import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { httpClient } from '../../../dev/http-client.js';
import { granted, refused } from '../../support/suite.js';
import { admin, api, given, server } from '../../support/world.js';
import { call, ownerFor, requestFor, ROUTES } from './routes.js';

const UUID = '7b1c0c0e-58a1-4c1e-9d5e-0a4f6f1f2b3c';
const cursorOf = key => Buffer.from(JSON.stringify(key)).toString('base64url');

const BAD_IDS = ["1'--", '%00', '%E0%A4%A', 'x'.repeat(300)];
const BAD_VALUES = [
  'a\0b',
  '\ud800',
  'x'.repeat(501),
  -1,
  1e21,
  { $gt: '' },
  [null],
];
const BAD_QUERY_VALUES = {
  limit: ['0', '201', '1.5', 'ten'],
  cursor: [
    '!',
    cursorOf({}),
    cursorOf(['\0', UUID]),
    cursorOf([1, UUID]),
    cursorOf(['2026-01-01T00:00:00.000Z', 'id']),
  ],
};
const BAD_BODIES = [
  ['{"name":', 400],
  ['null', 400],
  ['[]', 422],
  ['['.repeat(100_000) + ']'.repeat(100_000), 422],
  [JSON.stringify({ note: 'x'.repeat(256 * 1024) }), 413],
];

/** `value` with one thing wrong in it, for each thing that can be. */
function spoilt(value) {
  if (Array.isArray(value))
    return [Array(50_000).fill({}), ...spoilt(value[0]).map(item => [item])];
  if (typeof value !== 'object') return [];
  return [
    { ...value, role: 'admin' },
    { ...value, status: 'approved' },
    ...Object.entries(value).flatMap(([field, good]) =>
      [...BAD_VALUES, ...spoilt(good)].map(bad => ({ ...value, [field]: bad })),
    ),
  ];
}

/** Each way to spoil a valid request, as `[changes, the statuses that may answer it]`. */
function* mistakesIn(request, parameters) {
  for (const { name, in: place } of parameters) {
    if (place === 'path')
      for (const id of BAD_IDS) yield [{ [name]: id }, 400, 401, 404, 422];
    if (place === 'header')
      yield [{ headers: { [name]: 'x'.repeat(3000) } }, 422];
    if (place !== 'query') continue;
    const others = Object.entries(request.query ?? {}).filter(
      ([other]) => other !== name,
    );
    for (const value of [
      'abcd\0',
      'x'.repeat(501),
      ...(BAD_QUERY_VALUES[name] ?? []),
    ])
      yield [{ query: [...others, [name, value]] }, 422];
    yield [{ query: [...others, [name, '1'], [name, '2']] }, 422];
  }
  if (typeof request.body !== 'object') return;
  for (const [body, status] of BAD_BODIES) yield [{ body }, status];
  for (const body of spoilt(request.body)) yield [{ body }, 422];
  yield [{ headers: { 'content-encoding': 'gzip' } }, 400];
  yield [
    { headers: { 'content-type': 'application/json; charset=ebcdic' } },
    400,
  ];
}

describe('Bad input', () => {
  let paths;
  before(async () => ({ paths } = await api.get('/openapi.json')));

  for (const [route, [allowed]] of Object.entries(ROUTES)) {
    it(`to ${route} gets a short 4xx problem, and spoils nothing`, async () => {
      const owner = await ownerFor(route);
      const callers = {
        ...owner,
        admin,
        feed: httpClient(server.url, owner.centre.feedKey),
      };
      const caller =
        callers[allowed.find(role => callers[role])] ??
        (await given.applicant());
      const request = await requestFor(route, owner);
      const [method, path] = route.split(' ');

      for (const [changes, ...statuses] of mistakesIn(
        request,
        paths[path][method.toLowerCase()].parameters,
      )) {
        const { status, headers } = await call(caller, route, {
          ...request,
          ...changes,
        });
        const what = `${status} for ${JSON.stringify(changes).slice(0, 400)}`;
        assert.ok(statuses.includes(status), what);
        assert.match(
          headers.get('content-type'),
          /^application\/problem\+json/,
        );
        assert.ok(headers.get('content-length') < 10_000, `A long ${what}`);
      }
      await granted(call(caller, route, request));
    });
  }

  it('to no route at all is a problem like any other, with its request id', async () => {
    const reply = await api.send('GET', '/catalogue');
    await refused(reply, 'not_found', {
      status: 404,
      detail: 'Not found.',
      requestId: reply.headers.get('x-request-id'),
    });
  });
});
