import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { newEmail, newTaxId } from '../../../dev/scenario.js';
import {
  assertHas,
  granted,
  inParallel,
  outcomes,
  pluck,
  refused,
} from '../../support/suite.js';
import {
  admin,
  api,
  given,
  mailsTo,
  reviewOf,
  server,
} from '../../support/world.js';

const DUPLICATE = {
  detail: 'This business already has an account.',
  supportEmail: server.settings.SUPPORT_EMAIL,
};

const apply = application => api.send('POST', '/applications', application);
const edit = (applicant, changes) =>
  applicant.send('PUT', '/applications/mine', {
    ...applicant.form,
    ...changes,
  });

describe('An application', () => {
  it('starts pending, signs its main user in, and is acknowledged by mail', async () => {
    const applicant = await given.applicant();
    assertHas(applicant.user, {
      role: 'main',
      name: applicant.form.contactName,
    });
    const application = await applicant.get('/applications/mine');
    assertHas(application, {
      ...applicant.form,
      email: applicant.email,
      status: 'pending',
      subUserLimit: 0,
    });
    assert.deepEqual(pluck(application.history, 'kind'), ['submitted']);
    assert.ok((await reviewOf(applicant)).privacyReadAt);
    assert.deepEqual(pluck(await mailsTo(applicant.email), 'subject'), [
      'Your membership application was received',
    ]);
  });

  it('is stored clean, however it was typed', async () => {
    const applicant = await given.applicant({
      name: '  Yıldız   Oto ',
      taxId: '001 234 5678',
      phone: '0 (212) 555 01 42',
      address: {
        line: 'Sanayi Sitesi 4',
        district: 'Merkez',
        city: 'IGDIR',
        postcode: '76 000',
      },
    });
    assertHas(await applicant.get('/applications/mine'), {
      name: 'Yıldız Oto',
      taxId: '0012345678',
      phone: '+902125550142',
      address: {
        line: 'Sanayi Sitesi 4',
        district: 'Merkez',
        city: 'Iğdır',
        postcode: '76000',
      },
    });
  });

  it('names each wrong field, and keeps its code through any refusal', async () => {
    const { taxId } = (await given.applicant()).form;
    const application = await given.application();
    const wrong = {
      name: '',
      taxId: '454053692',
      type: 'consumer',
      address: { ...application.address, city: 'Paris' },
    };
    await refused(apply({ ...application, ...wrong }), 'invalid', {
      errors: {
        name: 'required',
        taxId: 'invalid_tax_id',
        type: 'invalid',
        'address.city': 'invalid_city',
      },
    });
    await inParallel(6, () =>
      refused(apply({ ...application, taxId }), 'duplicate_tax_id'),
    );
    assert.equal((await apply(application)).status, 201);
  });

  it('holds no tax ID and reveals no duplicate until its e-mail is confirmed', async () => {
    const taken = (await given.applicant()).form.taxId;
    const application = await given.application();
    for (const taxId of [taken, application.taxId]) {
      await refused(
        apply({ ...application, taxId, code: '00000000' }),
        'wrong_code',
      );
      await refused(
        apply({ ...application, taxId, email: newEmail('other') }),
        'wrong_code',
      );
    }
    await granted(apply(await given.application({ taxId: application.taxId })));
  });

  it('is refused while a business in any status holds the tax ID', async () => {
    const holder = await given.applicant();
    const application = await given.application({ taxId: holder.form.taxId });
    for (const action of ['reject', 'reopen', 'approve', 'suspend']) {
      await given.decision(holder, action, { reason: 'İnceleme' });
      await refused(apply(application), 'duplicate_tax_id', DUPLICATE);
    }
    await refused(
      edit(await given.applicant(), { taxId: holder.form.taxId }),
      'duplicate_tax_id',
      DUPLICATE,
    );
  });

  it('makes one business out of ten parallel ones for a tax ID', async () => {
    const taxId = newTaxId();
    const applications = await inParallel(10, () =>
      given.application({ taxId }),
    );
    const replies = await Promise.all(applications.map(apply));
    assert.deepEqual(outcomes(replies), { ok: 1, duplicate_tax_id: 9 });
    assert.equal(
      replies.filter(({ body }) => body.detail === DUPLICATE.detail).length,
      9,
    );
    assert.equal(
      (await admin.get(`/admin/businesses?q=${taxId}`)).items.length,
      1,
    );
    const mails = await Promise.all(
      applications.map(({ email }) => mailsTo(email)),
    );
    assert.equal(mails.flat().length, 1);
  });

  it('makes one business for an e-mail address', async () => {
    const email = newEmail('main');
    const applications = [
      await given.application({ email }),
      await given.application({ email }),
    ];
    assert.deepEqual(outcomes(await Promise.all(applications.map(apply))), {
      ok: 1,
      email_taken: 1,
    });
  });

  it('can be edited while pending, and keeps its place in the queue', async () => {
    const applicant = await given.applicant();
    const { version, submittedAt } = await applicant.get('/applications/mine');
    assertHas(await granted(edit(applicant)), { version });

    const changes = {
      taxId: newTaxId(),
      contactName: 'Satın Alma',
      address: { ...applicant.form.address, city: 'Bursa' },
    };
    const edited = await granted(edit(applicant, changes));
    assertHas(edited, {
      ...changes,
      status: 'pending',
      version: version + 1,
      submittedAt,
    });
    assert.deepEqual(pluck(edited.history, 'kind'), ['submitted', 'edited']);
  });

  it('is rejected, corrected and approved as one record', async () => {
    const applicant = await given.applicant();
    const reason = 'Vergi dairesi yanlış';
    await given.decision(applicant, 'reject', {
      reason,
      fields: ['taxOffice'],
    });
    const returning = await given.signIn(applicant.email);
    assertHas(await returning.get('/applications/mine'), {
      status: 'rejected',
      rejectReason: reason,
      rejectFields: ['taxOffice'],
    });

    const corrected = await granted(
      edit(applicant, { taxOffice: 'Beşiktaş', type: 'fleet' }),
    );
    assertHas(corrected, {
      id: applicant.business.id,
      status: 'pending',
      rejectReason: null,
      rejectFields: [],
    });
    await granted(edit(applicant, { taxOffice: 'Kadıköy' }));
    assertHas(await reviewOf(applicant), {
      resubmitted: true,
      changes: [
        { field: 'taxOffice', from: applicant.form.taxOffice, to: 'Kadıköy' },
      ],
    });

    const approved = await given.decision(applicant, 'approve');
    assert.deepEqual(pluck(approved.history, 'kind'), [
      'submitted',
      'rejected',
      'resubmitted',
      'edited',
      'approved',
    ]);
    assertHas(approved.history[1], { reason, fields: ['taxOffice'] });
    await refused(edit(applicant), 'move_not_allowed');
  });
});
