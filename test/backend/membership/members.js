import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { newEmail } from '../../../dev/scenario.js';
import { move, search } from '../../support/requests.js';
import { assertHas, granted, pluck, refused } from '../../support/suite.js';
import { admin, api, centre, given, mailsAfter } from '../../support/world.js';

const reason = 'Belgeler doğrulanamadı';

describe('Suspension', () => {
  it('ends every session, and tells whoever has a right code why', async () => {
    const member = await given.member({ centres: [centre] });
    const sub = await given.subUser(member);
    await given.decision(member, 'suspend', { reason });
    for (const { send, email, refreshToken } of [member, sub]) {
      await refused(send('GET', '/me'), 'unauthenticated');
      await refused(
        api.send('POST', '/auth/refresh', { refreshToken }),
        'unauthenticated',
      );
      const answer = await given.code(email);
      await refused(
        api.send('POST', '/auth/login', { ...answer, code: '00000000' }),
        'wrong_code',
      );
      await refused(
        api.send('POST', '/auth/login', answer),
        'business_suspended',
        { reason },
      );
    }

    await given.decision(member, 'reactivate');
    await refused(search(sub, centre), 'unauthenticated');
    await granted(search(await given.signIn(sub.email), centre));
  });

  it('lets centres finish open orders, marked', async () => {
    const member = await given.member({ centres: [centre] });
    const order = await given.order(member, centre);
    await given.decision(member, 'suspend', { reason });
    for (const next of ['accepted', 'ready', 'completed']) {
      const { status, business } = await granted(
        move(centre.staff, order, next),
      );
      assert.deepEqual([status, business.suspended], [next, true]);
    }
  });
});

describe('Releasing a tax ID', () => {
  it('shuts the impostor out for good, and the real firm inherits nothing', async () => {
    const impostor = await given.member({ centres: [centre] });
    await given.subUser(impostor);
    await given.order(impostor, centre);
    await given.decision(impostor, 'suspend', { reason });
    const { id, version, users, links } = await given.decision(
      impostor,
      'release',
    );
    assert.deepEqual(
      [pluck(users, 'active'), pluck(links, 'status')],
      [[false, false], ['revoked']],
    );
    await refused(
      admin.send('PATCH', `/admin/businesses/${id}`, {
        version,
        subUserLimit: 5,
      }),
      'move_not_allowed',
    );
    await refused(
      admin.send('PUT', `/admin/businesses/${id}/email`, {
        version,
        email: newEmail('main'),
      }),
      'move_not_allowed',
    );

    const firm = await given.member({ taxId: impostor.form.taxId });
    assert.deepEqual(firm.approvedCentres, []);
    assertHas(await firm.get('/orders'), { items: [] });
    assertHas(await firm.get('/subusers'), { items: [] });
    assert.deepEqual(
      pluck((await firm.get('/applications/mine')).history, 'kind'),
      ['submitted', 'approved'],
    );
  });
});

describe("Replacing a main user's e-mail", () => {
  const replace = ({ business: { id, version } }, email) =>
    admin.send('PUT', `/admin/businesses/${id}/email`, { version, email });

  it('tells the old address, and ends its sessions and codes', async () => {
    const member = await given.member();
    const oldAnswer = await given.code(member.email);
    const email = newEmail('main');
    const mails = await mailsAfter(member, () =>
      granted(replace(member, email)),
    );
    assert.deepEqual(pluck(mails, 'subject'), [
      'Your sign-in address was replaced',
    ]);
    await refused(member.send('GET', '/me'), 'unauthenticated');
    await refused(api.send('POST', '/auth/login', oldAnswer), 'wrong_code');
    assert.equal((await given.signIn(email)).user.id, member.user.id);
    assert.deepEqual(
      pluck((await admin.get(`/admin/businesses?q=${email}`)).items, 'id'),
      [member.business.id],
    );
  });

  it("refuses another user's address, and changes nothing", async () => {
    const member = await given.member();
    await refused(replace(member, centre.staff.email), 'email_taken');
    assertHas(await member.get('/me'), {
      user: member.user,
      business: member.business,
    });
  });
});
