import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { cartItem, newEmail, orderRequest } from '../../../dev/scenario.js';
import { until } from '../../../dev/until.js';
import { cancel, DEPOT, move, submit } from '../../support/requests.js';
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
import {
  admin,
  centre,
  db,
  everythingStored,
  given,
  reviewOf,
  server,
} from '../../support/world.js';

describe('Deleting an account', () => {
  it('withdraws an application, and frees its tax ID and e-mail', async () => {
    const applicant = await given.applicant();
    await applicant.delete('/me');
    await refused(applicant.send('GET', '/me'), 'unauthenticated');
    assertHas(await reviewOf(applicant), {
      actions: [],
      contactName: null,
      email: null,
      address: null,
    });

    const again = await given.applicant({
      ...applicant.form,
      email: applicant.email,
    });
    assert.notEqual(again.business.id, applicant.business.id);
  });

  it('leaves no personal detail anywhere, history and notes included', async () => {
    const taxId = '17291716060';
    const applicant = await given.applicant({
      contactName: 'İlk Yetkili',
      taxId,
    });
    const { form, business } = applicant;
    await given.decision(applicant, 'reject', {
      reason: 'İlk Yetkili imza yetkilisi değil',
    });
    await admin.post(`/admin/businesses/${business.id}/notes`, {
      text: `${form.phone} arandı`,
    });
    await applicant.put('/applications/mine', {
      ...form,
      contactName: 'Son Yetkili',
    });
    const { version } = await given.decision(applicant, 'approve', {
      subUserLimit: 1,
    });
    await given.link(applicant, centre, 'reject', 'Son Yetkili aranamadı');
    await applicant.post('/addresses', { ...DEPOT, line: 'Ev Sokağı 3' });
    const sub = await given.subUser(applicant, { name: 'Eski Kalfa' });
    await applicant.patch(`/subusers/${sub.user.id}`, { active: false });
    const email = newEmail('main');
    await admin.put(`/admin/businesses/${business.id}/email`, {
      version,
      email,
    });

    const names = ['İlk Yetkili', 'Son Yetkili', 'Eski Kalfa'];
    const details = [
      ...names,
      taxId,
      form.phone.slice(3),
      `${form.address.line}"`,
      'Ev Sokağı 3',
      applicant.email,
      email,
      sub.email,
    ];
    assertMentions(await everythingStored(), ...details);
    await (await given.signIn(email)).delete('/me');
    assertOmits(await everythingStored(), ...details, 'son yetkili');
  });

  it('is refused to a main user while an order is open', async () => {
    const member = await given.member({ centres: [centre] });
    const order = await given.order(await given.subUser(member), centre);
    for (const next of ['accepted', 'ready', 'completed']) {
      await refused(member.send('DELETE', '/me'), 'orders_open');
      await granted(move(centre.staff, order, next));
    }
    await granted(member.send('DELETE', '/me'));
  });

  it("closes a main user's business, and leaves its orders with the centre", async () => {
    const member = await given.member({ centres: [centre] });
    const sub = await given.subUser(member);
    const order = await given.order(member, centre);
    await granted(cancel(member, order));
    await member.delete('/me');

    await refused(sub.send('GET', '/me'), 'unauthenticated');
    const review = await reviewOf(member);
    assert.ok(review.closedAt);
    assert.deepEqual(pluck(review.links, 'status'), ['revoked']);
    const kept = await centre.staff.get(`/orders/${order.id}`);
    assertHas(kept, {
      subtotal: order.subtotal,
      invoiceAddress: order.invoiceAddress,
      placedByName: null,
    });
    assertHas(kept.business, {
      name: member.form.name,
      taxId: member.form.taxId,
      phone: null,
    });
  });

  it('and placing an order never both succeed', async () => {
    await inParallel(5, async () => {
      const member = await given.member({ centres: [centre] });
      const { items } = await given.cart(member, [cartItem(centre)]);
      const rivals = [
        submit(member, orderRequest(centre, items)),
        member.send('DELETE', '/me'),
      ];
      assertHas(outcomes(await Promise.all(rivals)), {
        ok: 1,
        server_error: undefined,
      });
    });
  });

  it("frees a sub-user's seat, and leaves their orders with the business", async () => {
    const member = await given.member({ centres: [centre] });
    const sub = await given.subUser(member, { name: 'Ayrılan Usta' });
    const order = await given.order(sub, centre);
    await sub.delete('/me');

    assertHas(await member.get('/subusers'), { items: [], used: 0 });
    assertHas(await member.get(`/orders/${order.id}`), {
      status: 'submitted',
      placedByUserId: sub.user.id,
    });
    assertOmits(await everythingStored(), sub.email, 'Ayrılan Usta');
  });

  it('leaves no undeliverable mail in the queue', async () => {
    await db.raw(
      `select graphile_worker.add_job('send_mail', '{"to": ""}', max_attempts => 1)`,
    );
    await until(() =>
      db('graphile_worker.jobs').whereNotNull('lastError').first('id'),
    );
    await server.sweep();
    assert.deepEqual(
      await db('graphile_worker.jobs').where({ taskIdentifier: 'send_mail' }),
      [],
    );
  });

  it("keeps an administrator's decisions, without the name", async () => {
    const [leaver, applicant] = [await given.admin(), await given.applicant()];
    const { id, version } = applicant.business;
    await leaver.post(`/admin/businesses/${id}/decision`, {
      action: 'approve',
      version,
    });
    await leaver.delete('/me');
    assertHas((await reviewOf(applicant)).history.at(-1), {
      kind: 'approved',
      by: { name: null, role: 'admin' },
    });
  });
});
