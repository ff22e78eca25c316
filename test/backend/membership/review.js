import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { cancel, pagesOf } from '../../support/requests.js';
import {
  assertHas,
  assertMentions,
  assertOmits,
  granted,
  inParallel,
  pluck,
} from '../../support/suite.js';
import { admin, given, mailsTo, reviewOf } from '../../support/world.js';

const reason = 'Eksik bilgi';
const idsOf = (...owners) => owners.map(owner => owner.business.id);
const listed = async query =>
  pluck(
    (await admin.get(`/admin/businesses?${new URLSearchParams(query)}`)).items,
    'id',
  );

describe('The review queue', () => {
  it('finds a business by any part of its name, tax ID, e-mail or phone', async () => {
    const wanted = await given.applicant({
      name: 'IŞIK İNŞAAT',
      type: 'insurer',
      phone: '0232 555 01 99',
    });
    await given.applicant({ name: 'Güven Sigorta', type: 'insurer' });
    const { taxId } = wanted.form;
    const phones = ['0232 555 01 99', '+90 232 555 0199', '(232) 555-01'];
    for (const q of [
      'isik',
      'inş',
      'Işık İnşaat',
      taxId,
      taxId.replace(/.../g, '$& '),
      wanted.email.toUpperCase(),
      ...phones,
    ])
      assert.deepEqual(await listed({ type: 'insurer', q }), idsOf(wanted), q);
    for (const q of ['%', 'i_ik', '\\', "' or 1=1 --"])
      assert.deepEqual(await listed({ type: 'insurer', q }), [], q);
  });

  it('runs oldest first, page by page, with a resubmission at the back', async () => {
    const waiting = [];
    while (waiting.length < 5)
      waiting.push(await given.applicant({ name: 'Sıra Oto' }));
    const [a, b, c, d, e] = idsOf(...waiting);
    const pages = () =>
      pagesOf(admin, '/admin/businesses?status=pending&q=sira+oto&limit=2');
    assert.deepEqual(await pages(), [[a, b], [c, d], [e]]);

    await given.decision(waiting[0], 'reject', { reason });
    assert.deepEqual(await pages(), [
      [b, c],
      [d, e],
    ]);
    await waiting[0].put('/applications/mine', waiting[0].form);
    assert.deepEqual(await pages(), [[b, c], [d, e], [a]]);
  });

  it('filters and counts, and shows closed records only to a search', async () => {
    const before = await admin.get('/admin/counts');
    const q = 'Süzgeç Oto';
    const flagged = await given.applicant({
      name: q,
      taxId: '4540536922',
      type: 'wholesaler',
    });
    const [resubmitted, rejected, withdrawn] = await inParallel(3, () =>
      given.applicant({ name: q }),
    );
    const [approved, suspended] = await inParallel(2, () =>
      given.member({ name: q }),
    );
    await given.decision(suspended, 'suspend', { reason });
    await given.decision(rejected, 'reject', { reason });
    await given.decision(resubmitted, 'reject', { reason });
    await resubmitted.put('/applications/mine', resubmitted.form);
    await withdrawn.delete('/me');

    for (const [status, owner] of Object.entries({
      approved,
      rejected,
      suspended,
    }))
      assert.deepEqual(await listed({ q, status }), idsOf(owner));
    assert.deepEqual(await listed({ q, flagged: true }), idsOf(flagged));
    assert.deepEqual(await listed({ q, type: 'wholesaler' }), idsOf(flagged));
    assert.deepEqual(
      await listed({ q, resubmitted: true }),
      idsOf(resubmitted),
    );
    assert.ok((await listed({ q })).includes(withdrawn.business.id));
    assertOmits(
      (await pagesOf(admin, '/admin/businesses?status=pending')).flat(),
      withdrawn.business.id,
    );

    const after = Object.entries(await admin.get('/admin/counts'));
    assert.deepEqual(
      Object.fromEntries(
        after.map(([name, count]) => [name, count - before[name]]),
      ),
      {
        pending: 2,
        flagged: 1,
        resubmitted: 1,
        rejected: 1,
        approved: 1,
        suspended: 1,
      },
    );
  });

  it('counts right through parallel edits and decisions in opposite directions', async () => {
    const owners = await inParallel(12, () => given.applicant());
    const before = await admin.get('/admin/counts');
    await inParallel(12, async number => {
      const owner = owners[number];
      const edit = changes =>
        owner.put('/applications/mine', { ...owner.form, ...changes });
      for (let round = 0; round < 3; round++) {
        if (number % 2) await edit({ phone: '0224 555 01 10' });
        await given.decision(owner, 'reject', { reason });
        await given.decision(owner, 'reopen');
        await edit();
      }
    });
    assert.deepEqual(await admin.get('/admin/counts'), before);
  });
});

describe('A review', () => {
  it('shows whom a suspension would affect', async () => {
    const centre = await given.centre();
    const member = await given.member({ centres: [centre] });
    await given.order(await given.subUser(member), centre);
    await granted(cancel(member, await given.order(member, centre)));
    const { users, links, openOrders } = await reviewOf(member);
    assert.deepEqual(
      [pluck(users, 'role'), pluck(links, 'centreName'), openOrders],
      [['main', 'sub'], [centre.name], 1],
    );
  });

  it("keeps notes, flags and reviewers' names out of every reply and mail to a member or centre", async () => {
    const centre = await given.centre();
    const member = await given.applicant({ taxId: '11111111111' });
    const { id, version } = member.business;
    const note = await admin.post(`/admin/businesses/${id}/notes`, {
      text: 'Gizli: tüketici olabilir',
    });
    assertHas(await reviewOf(member), { notes: [note], version });

    await given.decision(member, 'reject', { reason });
    const seen = [
      member,
      await member.get('/applications/mine'),
      await member.put('/applications/mine', member.form),
    ];
    await given.decision(member, 'approve', { subUserLimit: 1 });
    seen.push(
      await given.link(member, centre),
      await given.signIn(member.email),
    );
    const sub = await given.subUser(member);
    const order = await given.order(sub, centre);
    const common = ['/me', '/orders', `/orders/${order.id}`];
    for (const path of [
      ...common,
      '/applications/mine',
      '/centres',
      '/subusers',
      '/addresses',
      '/cart',
    ])
      seen.push(await member.get(path));
    await given.decision(member, 'suspend', { reason });
    for (const path of [...common, '/centre/links'])
      seen.push(await centre.staff.get(path));
    await given.decision(member, 'release');
    for (const { email } of [member, sub, centre.staff])
      seen.push(await mailsTo(email));

    const secrets = [
      note.text,
      admin.user.name,
      '"flags"',
      '"notes"',
      'check_digit',
      'placeholder_tax_id',
      'personal_tax_id',
    ];
    assertMentions(JSON.stringify(await reviewOf(member)), ...secrets);
    assertOmits(
      JSON.stringify([seen, sub, order]),
      ...secrets,
      'flagged',
      admin.user.id,
      admin.email,
    );
  });
});
