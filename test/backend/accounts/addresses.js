import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DEPOT, pagesOf } from '../../support/requests.js';
import { assertHas, pluck, refused } from '../../support/suite.js';
import { given, reviewOf } from '../../support/world.js';

describe('Addresses', () => {
  it("start with the application's, which is the business address", async () => {
    const member = await given.member();
    const depot = await member.post('/addresses', DEPOT);
    const { defaultAddressId } = member.business;
    const { items } = await member.get('/addresses');
    assertHas(items[0], {
      ...member.form.address,
      id: defaultAddressId,
      isBusinessAddress: true,
    });
    assert.deepEqual(await pagesOf(member, '/addresses?limit=1'), [
      [defaultAddressId],
      [depot.id],
    ]);
  });

  it('are saved, edited and deleted by any user of the business', async () => {
    const member = await given.member();
    const sub = await given.subUser(member);
    const saved = await sub.post('/addresses', {
      ...DEPOT,
      city: 'ANKARA',
      phone: '0 (312) 555 01 42',
    });
    assertHas(saved, { ...DEPOT, isBusinessAddress: false });

    await member.put(`/addresses/${saved.id}`, { ...DEPOT, label: 'Şube' });
    assert.equal((await sub.get('/addresses')).items[1].label, 'Şube');
    await sub.delete(`/addresses/${saved.id}`);
    assert.equal((await member.get('/addresses')).items.length, 1);
  });

  it('name each field that is wrong', async () => {
    const member = await given.member();
    const address = {
      ...DEPOT,
      label: ' ',
      city: 'Berlin',
      postcode: '6374',
      phone: '0532 555',
    };
    await refused(member.send('POST', '/addresses', address), 'invalid', {
      errors: {
        label: 'required',
        city: 'invalid_city',
        postcode: 'invalid_postcode',
        phone: 'invalid_phone',
      },
    });
  });

  it('let only the main user edit the business address, and nobody delete it', async () => {
    const member = await given.member();
    const sub = await given.subUser(member);
    const path = `/addresses/${member.business.defaultAddressId}`;
    await refused(sub.send('PUT', path, DEPOT), 'forbidden');
    await refused(sub.send('PUT', path.toUpperCase(), DEPOT), 'forbidden');
    await refused(sub.send('DELETE', path), 'business_address');
    await refused(member.send('DELETE', path), 'business_address');

    assertHas(await member.put(path, DEPOT), {
      ...DEPOT,
      isBusinessAddress: true,
    });
    const review = await reviewOf(member);
    assertHas(review, {
      status: 'approved',
      city: 'Ankara',
      version: member.business.version + 1,
    });
    assert.deepEqual(pluck(review.changes, 'field'), ['address']);
  });
});
