import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { newEmail } from '../../../dev/scenario.js';
import {
  assertHas,
  assertMentions,
  granted,
  inParallel,
  outcomes,
  pluck,
  refused,
} from '../../support/suite.js';
import { admin, api, given, mailsTo } from '../../support/world.js';

const invite = (member, email = newEmail('sub')) =>
  member.send('POST', '/subusers', { name: 'Usta', email });
const setActive = (member, { id }, active) =>
  member.send('PATCH', `/subusers/${id}`, { active });

describe('Sub-users', () => {
  it('take a seat as soon as they are invited, and get a mail', async () => {
    const member = await given.member({ subUserLimit: 1 });
    assertHas(await member.get('/subusers'), { items: [], used: 0, limit: 1 });
    const user = await granted(invite(member));
    assertHas(user, {
      role: 'sub',
      active: true,
      businessId: member.business.id,
      lastSignInAt: null,
    });
    assertHas(await member.get('/subusers'), {
      items: [user],
      used: 1,
      limit: 1,
    });
    const [mail] = await mailsTo(user.email);
    assertMentions(mail.text, member.business.name);

    const latecomer = newEmail('sub');
    await refused(invite(member, latecomer), 'sub_user_limit', { limit: 1 });
    assert.deepEqual(await mailsTo(latecomer), []);
  });

  it('have no seat until the distributor sets a limit', async () => {
    const member = await given.applicant();
    await given.decision(member, 'approve');
    await refused(invite(member), 'sub_user_limit', { limit: 0 });
  });

  it('number one after ten parallel invites at limit 1', async () => {
    const member = await given.member({ subUserLimit: 1 });
    assert.deepEqual(outcomes(await inParallel(10, () => invite(member))), {
      ok: 1,
      sub_user_limit: 9,
    });
    assert.equal((await member.get('/subusers')).items.length, 1);
  });

  it('lose their sessions for good when deactivated', async () => {
    const member = await given.member();
    const sub = await given.subUser(member);
    await granted(setActive(member, sub.user, false));
    await granted(setActive(member, sub.user, true));
    await refused(sub.send('GET', '/me'), 'unauthenticated');
    await refused(
      api.send('POST', '/auth/refresh', { refreshToken: sub.refreshToken }),
      'unauthenticated',
    );
    assert.equal((await given.signIn(sub.email)).user.id, sub.user.id);
  });

  it('free a seat when deactivated, and need one to come back', async () => {
    const member = await given.member({ subUserLimit: 1 });
    const first = await granted(invite(member));
    await granted(setActive(member, first, false));
    const second = await granted(invite(member));
    await refused(setActive(member, first, true), 'sub_user_limit');
    await granted(setActive(member, second, true));

    await granted(setActive(member, second, false));
    const rivals = [
      setActive(member, first, true),
      setActive(member, second, true),
      invite(member),
    ];
    assert.deepEqual(outcomes(await Promise.all(rivals)), {
      ok: 1,
      sub_user_limit: 2,
    });
  });

  it('all stay when the limit is lowered', async () => {
    const member = await given.member({ subUserLimit: 3 });
    await inParallel(3, () => granted(invite(member)));
    const { id, version } = member.business;
    await admin.patch(`/admin/businesses/${id}`, { version, subUserLimit: 1 });
    assertHas(await member.get('/subusers'), { used: 3, limit: 1 });
  });

  it("cannot take an active user's address", async () => {
    const member = await given.member();
    await refused(invite(member, admin.email.toUpperCase()), 'email_taken');
    assertHas(await member.get('/subusers'), { used: 0 });
  });

  it('may apply for their own business before first signing in, which cancels the invite', async () => {
    const member = await given.member();
    const invited = await granted(invite(member));
    assert.equal(
      (await given.applicant({ email: invited.email })).user.role,
      'main',
    );
    assert.deepEqual(pluck((await member.get('/subusers')).items, 'active'), [
      false,
    ]);
    await refused(setActive(member, invited, true), 'email_taken');
  });

  it('may not apply once they have signed in', async () => {
    const sub = await given.subUser(await given.member());
    await refused(
      api.send(
        'POST',
        '/applications',
        await given.application({ email: sub.email }),
      ),
      'email_taken',
    );
    await granted(sub.send('GET', '/me'));
  });
});
