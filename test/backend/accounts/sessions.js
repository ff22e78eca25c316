import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { httpClient } from '../../../dev/http-client.js';
import { granted, inParallel, refused } from '../../support/suite.js';
import { api, db, elapse, given, server } from '../../support/world.js';

const me = ({ accessToken }) =>
  httpClient(server.url, accessToken).send('GET', '/me');
const refresh = ({ refreshToken }) =>
  api.send('POST', '/auth/refresh', { refreshToken });
const sessionsOf = ({ user }) =>
  db('sessions').select('id').where({ userId: user.id });
const idle = (person, interval) =>
  elapse(
    interval,
    db('sessionTokens').whereIn('sessionId', sessionsOf(person)),
    'accessExpiresAt',
    'refreshExpiresAt',
  );

describe('A session', () => {
  it('gives access for 15 minutes, and again after a refresh', async () => {
    const person = await given.applicant();
    await idle(person, '14 minutes');
    await granted(me(person));
    await idle(person, '1 minute');
    await refused(me(person), 'unauthenticated');
    await granted(me(await granted(refresh(person))));
  });

  for (const [role, almost, life] of [
    ['applicant', '29 days 22 hours', '30 days 1 hour'],
    ['admin', '11 hours 59 minutes', '12 hours'],
  ]) {
    it(`of an ${role} outlasts ${almost} idle, but not ${life}`, async () => {
      const person = await given[role]();
      await idle(person, almost);
      const second = await granted(refresh(person));
      await idle(person, almost);
      const third = await granted(refresh(second));
      await idle(person, life);
      await refused(refresh(third), 'unauthenticated');
    });
  }

  it('survives a lost reply: the replaced token works for 60 seconds', async () => {
    const person = await given.applicant();
    await granted(refresh(person));
    await idle(person, '40 seconds');
    const received = await granted(refresh(person));
    await idle(person, '20 seconds');
    await refused(refresh(person), 'unauthenticated');
    await granted(refresh(received));
  });

  it('survives parallel refreshes, whichever reply the phone keeps', async () => {
    const person = await given.applicant();
    const replies = await inParallel(5, () => granted(refresh(person)));
    await idle(person, '1 day');
    await granted(me(await granted(refresh(replies[2]))));
  });

  it('keeps its two tokens apart', async () => {
    const { accessToken, refreshToken } = await given.applicant();
    await refused(me({ accessToken: refreshToken }), 'unauthenticated');
    await refused(refresh({ refreshToken: accessToken }), 'unauthenticated');
  });

  it('ends at sign-out, on that phone only', async () => {
    const phone = await given.applicant();
    const otherPhone = await given.signIn(phone.email);
    const { refreshToken } = await granted(refresh(phone));
    await api.post('/auth/logout', { refreshToken });
    await refused(me(phone), 'unauthenticated');
    await refused(refresh(phone), 'unauthenticated');
    await refused(refresh({ refreshToken }), 'unauthenticated');
    await granted(me(otherPhone));
  });

  it('is cleaned up once expired, as codes are', async () => {
    const [gone, resting] = await inParallel(2, () => given.applicant());
    const { challengeId: id } = await given.code(gone.email);
    await elapse('10 minutes', db('challenges').where({ id }), 'expiresAt');
    await idle(gone, '31 days');
    await idle(resting, '29 days');
    await server.sweep();
    assert.deepEqual(await sessionsOf(gone), []);
    assert.deepEqual(await db('challenges').where({ id }), []);
    await granted(refresh(resting));
  });
});
