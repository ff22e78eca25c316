import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  assertHas,
  assertMentions,
  granted,
  inParallel,
  outcomes,
  pluck,
  refused,
} from '../../support/suite.js';
import {
  admin,
  centre,
  db,
  given,
  mailsAfter,
  mailsTo,
  reviewOf,
} from '../../support/world.js';

const reason = 'Belgeler doğrulanamadı';
const ACTIONS = [
  'approve',
  'reject',
  'reopen',
  'suspend',
  'reactivate',
  'release',
];

// How a business gets to each standing, and where each allowed action takes it from there.
const STANDINGS = {
  pending: { after: [], moves: { approve: 'approved', reject: 'rejected' } },
  approved: { after: ['approve'], moves: { suspend: 'suspended' } },
  rejected: {
    after: ['reject'],
    moves: { reopen: 'pending', release: 'closed' },
  },
  suspended: {
    after: ['approve', 'suspend'],
    moves: { reactivate: 'approved', release: 'closed' },
  },
  'rejected and closed': { after: ['reject', 'release'], moves: {} },
  'suspended and closed': {
    after: ['approve', 'suspend', 'release'],
    moves: {},
  },
};

const decide = ({ id, version }, action, details = { reason }) =>
  admin.send('POST', `/admin/businesses/${id}/decision`, {
    action,
    version,
    ...details,
  });

async function ownerAfter(actions) {
  const owner = await given.applicant();
  for (const action of actions)
    owner.business = await granted(decide(owner.business, action));
  return owner;
}

describe('A membership decision', () => {
  for (const [standing, { after, moves }] of Object.entries(STANDINGS)) {
    for (const [action, outcome] of Object.entries(moves)) {
      it(`to ${action} makes a ${standing} business ${outcome}, with one history entry and one mail`, async () => {
        const owner = await ownerAfter(after);
        const mails = await mailsAfter(owner, () =>
          granted(decide(owner.business, action)),
        );
        const { status, closedAt, version, history } = await reviewOf(owner);
        assert.equal(closedAt ? 'closed' : status, outcome);
        assert.equal(version, owner.business.version + 1);
        assert.equal(history.length, after.length + 2);
        assertHas(history.at(-1), {
          reason,
          by: { name: admin.user.name, role: 'admin' },
        });
        assert.equal(mails.length, 1);
        assertMentions(mails[0].text, reason);
      });
    }

    it(`of any other kind, or by any other role, leaves a ${standing} business alone`, async () => {
      const owner = await ownerAfter(after);
      const before = await reviewOf(owner);
      assert.deepEqual(before.actions, Object.keys(moves));
      const member = await given.member();
      const others = [
        member,
        await given.subUser(member),
        await given.applicant(),
        centre.staff,
      ];
      const isShutOut = before.closedAt || before.status === 'suspended';
      for (const action of ACTIONS) {
        const decideAs = caller =>
          caller.send('POST', `/admin/businesses/${before.id}/decision`, {
            action,
            version: before.version,
            reason,
          });
        if (!moves[action]) await refused(decideAs(admin), 'move_not_allowed');
        await refused(
          decideAs(owner),
          isShutOut ? 'unauthenticated' : 'forbidden',
        );
        for (const caller of others)
          await refused(decideAs(caller), 'forbidden');
      }
      assert.deepEqual(await reviewOf(owner), before);
    });
  }

  it('needs a reason to reject or suspend', async () => {
    const needsReason = { errors: { reason: 'required' } };
    await refused(
      decide((await given.applicant()).business, 'reject', {}),
      'invalid',
      needsReason,
    );
    await refused(
      decide((await given.member()).business, 'suspend', { reason: ' \n' }),
      'invalid',
      needsReason,
    );
  });

  it('approves and sets the sub-user limit in one step', async () => {
    const applicant = await given.applicant();
    await granted(decide(applicant.business, 'approve', { subUserLimit: 4 }));
    assertHas((await applicant.get('/me')).business, {
      status: 'approved',
      subUserLimit: 4,
    });
  });

  it('is made once, with one mail, when approve races reject', async () => {
    await inParallel(10, async () => {
      const applicant = await given.applicant();
      const replies = await Promise.all(
        ['approve', 'reject'].map(action => decide(applicant.business, action)),
      );
      assert.deepEqual(outcomes(replies), { ok: 1, stale: 1 });
      const { status, history } = await reviewOf(applicant);
      assert.deepEqual(pluck(history, 'kind'), ['submitted', status]);
      const verdicts = (await mailsTo(applicant.email)).flatMap(
        mail => mail.subject.match(/approved|rejected/g) ?? [],
      );
      assert.deepEqual(verdicts, [status]);
    });
  });

  it('is refused if the application was edited meanwhile, and says so', async () => {
    const applicant = await given.applicant();
    await applicant.put('/applications/mine', {
      ...applicant.form,
      name: 'Başka Ünvan',
    });
    const { meanwhile } = await refused(
      decide(applicant.business, 'approve'),
      'stale',
    );
    assert.deepEqual(pluck(meanwhile, 'kind'), ['edited']);
    const { id, version } = applicant.business;
    await refused(
      admin.send('PATCH', `/admin/businesses/${id}`, {
        version,
        subUserLimit: 9,
      }),
      'stale',
    );
    assertHas(await reviewOf(applicant), {
      status: 'pending',
      subUserLimit: 0,
    });
  });

  it('stays in a history that nobody can rewrite', async () => {
    const { business } = await ownerAfter(['reject']);
    const history = () =>
      db('businessHistory').where({ businessId: business.id });
    await assert.rejects(history().update({ reason: 'Başka' }), /append-only/);
    await assert.rejects(history().delete(), /append-only/);
  });
});
