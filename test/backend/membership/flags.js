import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertHas, inParallel } from '../../support/suite.js';
import { given, reviewOf } from '../../support/world.js';

const flagsOf = async owner => (await reviewOf(owner)).flags;
const relatedTo = async owner =>
  (await reviewOf(owner)).related.map(({ flag, id }) => [flag, id]);

describe('Flags', () => {
  for (const [taxId, flags] of [
    ['4540536920', []],
    ['4540536921', ['check_digit']],
    ['1234567890', ['placeholder_tax_id']],
    ['17291716060', ['personal_tax_id']],
    ['17291716061', ['check_digit', 'personal_tax_id']],
    ['11111111110', ['placeholder_tax_id', 'personal_tax_id']],
  ]) {
    it(`on the tax ID ${taxId} are [${flags}], and decide nothing`, async () => {
      const applicant = await given.applicant({ taxId });
      assertHas(await reviewOf(applicant), {
        flags,
        status: 'pending',
        actions: ['approve', 'reject'],
      });
    });
  }

  it('link businesses that share a phone, even if they apply together, until one changes it', async () => {
    const [first, second] = await inParallel(2, () =>
      given.applicant({ phone: '0216 555 01 77' }),
    );
    assert.deepEqual(
      [await flagsOf(first), await flagsOf(second)],
      [['shared_phone'], ['shared_phone']],
    );
    assert.deepEqual(await relatedTo(first), [
      ['shared_phone', second.business.id],
    ]);

    await second.put('/applications/mine', {
      ...second.form,
      phone: '0216 555 01 78',
    });
    assert.deepEqual([await flagsOf(first), await flagsOf(second)], [[], []]);
  });

  it('link businesses that share an address, however it is spelt, until one withdraws', async () => {
    const at = line =>
      given.applicant({
        address: {
          line,
          district: 'Nilüfer',
          city: 'Bursa',
          postcode: '16120',
        },
      });
    const [first, second, neighbour] = [
      await at('Çınar Cad. No: 5'),
      await at('CINAR CADDESI 5'),
      await at('Çınar Cad. No: 55'),
    ];
    assert.deepEqual(await relatedTo(first), [
      ['shared_address', second.business.id],
    ]);
    assert.deepEqual(
      [await flagsOf(first), await flagsOf(neighbour)],
      [['shared_address'], []],
    );

    await second.delete('/me');
    assert.deepEqual(await flagsOf(first), []);
  });

  it('point to a closed record with the same tax ID', async () => {
    const earlier = await given.applicant();
    await given.decision(earlier, 'reject', { reason: 'Eksik bilgi' });
    await given.decision(earlier, 'release');
    const later = await given.applicant({ taxId: earlier.form.taxId });
    assert.deepEqual(await flagsOf(later), ['tax_id_seen_before']);
    assert.deepEqual(await relatedTo(later), [
      ['tax_id_seen_before', earlier.business.id],
    ]);
  });
});
