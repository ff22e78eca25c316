import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { pagesOf, search } from '../../support/requests.js';
import {
  assertHas,
  assertMentions,
  assertOmits,
  granted,
  inParallel,
  outcomes,
  pluck,
  refused,
} from '../../support/suite.js';
import { centre, given, mailsAfter, mailsTo } from '../../support/world.js';

const reason = 'Cari hesap açılamadı';

// How a link gets to each status, and where each allowed action takes it from there.
const STATUSES = {
  pending: { after: [], moves: { approve: 'approved', reject: 'rejected' } },
  approved: { after: ['approve'], moves: { revoke: 'revoked' } },
  rejected: { after: ['reject'], moves: {} },
  revoked: { after: ['approve', 'revoke'], moves: {} },
};

const applyTo = (member, { id: centreId }) =>
  member.post('/links', { centreId });
const decide = ({ id }, action, details = { reason }) =>
  centre.staff.send('POST', `/centre/links/${id}/decision`, {
    action,
    ...details,
  });

async function linkAfter(actions) {
  const member = await given.member();
  const link = await applyTo(member, centre);
  for (const action of actions) await granted(decide(link, action));
  return { member, link };
}

describe('The centre directory', () => {
  it("lists active centres with the caller's own link, and none of their secrets", async () => {
    const inVan = details =>
      given.centre({ city: 'Van', brands: ['Škoda'], ...details });
    const [first, second] = [
      await inVan({ name: 'Çelik Oto' }),
      await inVan({ name: 'Doğu Oto' }),
    ];
    const inactive = await inVan({ active: false });
    await given.member({ centres: [second] });
    const member = await given.member();
    await given.link(member, first, 'reject', reason);

    const { items } = await member.get('/centres?q=SKODA');
    assertHas(items[0], {
      name: 'Çelik Oto',
      city: 'Van',
      brands: ['Škoda'],
      offersShipping: true,
      paymentMode: 'optional',
    });
    assertHas(items[0].link, { status: 'rejected', reason });
    assert.equal(items[1].link, null);
    assertOmits(
      JSON.stringify(items),
      'Secret',
      'feedKey',
      first.paymentPageUrl,
    );
    assert.deepEqual(await pagesOf(member, '/centres?q=van&limit=1'), [
      [first.id],
      [second.id],
    ]);
    await refused(
      member.send('POST', '/links', { centreId: inactive.id }),
      'not_found',
    );
  });
});

describe('A link', () => {
  for (const [status, { after, moves }] of Object.entries(STATUSES)) {
    for (const [action, outcome] of Object.entries(moves)) {
      it(`goes from ${status} to ${outcome}, and the main user is told`, async () => {
        const { member, link } = await linkAfter(after);
        const mails = await mailsAfter(member, async () =>
          assertHas(await granted(decide(link, action)), {
            status: outcome,
            reason,
          }),
        );
        assert.equal(mails.length, 1);
        assertMentions(mails[0].text, centre.name, outcome, reason);
      });
    }

    it(`that is ${status} takes no other decision, and ${status === 'approved' ? 'allows' : 'refuses'} search`, async () => {
      const { member, link } = await linkAfter(after);
      for (const action of ['approve', 'reject', 'revoke'].filter(
        name => !moves[name],
      ))
        await refused(decide(link, action), 'move_not_allowed');
      const { approvedCentres } = await member.get('/me');
      assert.deepEqual(
        [
          pluck(approvedCentres, 'id'),
          outcomes([await search(member, centre)]),
        ],
        status === 'approved'
          ? [[centre.id], { ok: 1 }]
          : [[], { link_required: 1 }],
      );
    });

    const onApplying = status === 'approved' ? 'approved' : 'pending';
    it(`that is ${status} is ${onApplying} after applying again`, async () => {
      const { member, link } = await linkAfter(after);
      assertHas(await applyTo(member, centre), {
        id: link.id,
        status: onApplying,
        ...(onApplying === 'pending' && { reason: null, decidedAt: null }),
      });
    });
  }

  it('is made once, with one mail to staff, however often Apply is tapped', async () => {
    const [other, member] = [await given.centre(), await given.member()];
    const links = await inParallel(5, () => applyTo(member, other));
    assert.equal(new Set(pluck(links, 'id')).size, 1);
    assert.deepEqual(pluck(await mailsTo(other.staff.email), 'subject'), [
      `New buyer application: ${member.business.name}`,
    ]);
  });

  it('needs a reason to be rejected or revoked', async () => {
    const { link } = await linkAfter([]);
    for (const action of ['reject', 'revoke'])
      await refused(decide(link, action, {}), 'invalid', {
        errors: { reason: 'required' },
      });
  });

  it('takes one of two racing decisions', async () => {
    const { link } = await linkAfter([]);
    assert.deepEqual(
      outcomes(
        await Promise.all([decide(link, 'approve'), decide(link, 'reject')]),
      ),
      { ok: 1, move_not_allowed: 1 },
    );
  });

  it('shows staff the tax details and contact of those who applied to them, and no others', async () => {
    const other = await given.centre();
    await given.member({ centres: [other] });
    await linkAfter([]);
    const member = await given.member();
    await applyTo(member, other);

    const { items, counts } = await other.staff.get(
      '/centre/links?status=pending',
    );
    const { address, ...details } = member.form;
    assert.deepEqual(pluck(items, 'business'), [
      { ...details, city: address.city, email: member.email, suspended: false },
    ]);
    assert.deepEqual(counts, {
      pending: 1,
      approved: 1,
      rejected: 0,
      revoked: 0,
    });
  });
});
