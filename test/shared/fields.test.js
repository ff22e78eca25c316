import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  applicationForm,
  emailForm,
  fieldErrors,
  fields,
  formatPhone,
  hasValidCheckDigit,
  PROVINCES,
  withReason,
} from '@otobanko/shared';
import { readSample } from '../support/samples.js';

const faultOf = (field, typed) =>
  fields[field].safeParse(typed).error?.issues[0].message;
const errorsOf = (form, values) =>
  fieldErrors(form.safeParse(values).error?.issues ?? []);

describe('typed values', () => {
  for (const [field, pairs] of Object.entries(
    JSON.parse(readSample('typed-values.json')),
  )) {
    it(`${field} is stored in one form, or refused`, () => {
      assert.deepEqual(
        pairs.map(([typed]) => [
          typed,
          fields[field].safeParse(typed).data ?? null,
        ]),
        pairs,
      );
    });
  }

  it('a city is one of the 81 provinces, however it is typed', () => {
    assert.equal(new Set(PROVINCES).size, 81);
    assert.deepEqual(
      PROVINCES.map(city => fields.city.parse(city.toUpperCase())),
      PROVINCES,
    );
    assert.equal(fields.city.parse(' sanliurfa'), 'Şanlıurfa');
    assert.equal(faultOf('city', 'Kadıköy'), 'invalid_city');
  });

  it('a name becomes one line, and a note keeps its lines', () => {
    assert.equal(fields.name.parse(' Işık\r\n  Oto '), 'Işık Oto');
    assert.equal(fields.text.parse(' Acil\nArayın '), 'Acil\nArayın');
  });

  it('each limit holds exactly', () => {
    const limits = [
      ['name', 'a'.repeat(120), 'a'.repeat(121), 'name_too_long'],
      ['text', 'a'.repeat(500), 'a'.repeat(501), 'text_too_long'],
      ['partNumber', '1-K 06', '1-K 0', 'part_too_short'],
      ['partNumber', '1 '.repeat(40), '1'.repeat(41), 'part_too_long'],
      ['quantity', 1, 0, 'invalid_quantity'],
      ['quantity', 999, 1000, 'invalid_quantity'],
      ['postcode', '06370', '6370', 'invalid_postcode'],
      ['price', '9999999.99', '10000000.00', 'invalid'],
    ];
    for (const [field, allowed, refused, fault] of limits) {
      assert.deepEqual(
        [faultOf(field, allowed), faultOf(field, refused)],
        [undefined, fault],
        field,
      );
    }
  });

  it('text that the database cannot store is refused', () => {
    assert.deepEqual(
      ['a\0b', 'a\ud83d'].map(typed => faultOf('text', typed)),
      ['invalid', 'invalid'],
    );
  });
});

describe('forms', () => {
  it('name the first fault of each field, nested and unknown ones too', () => {
    const application = {
      name: ' ',
      taxId: '123',
      taxOffice: 'Ostim',
      type: 'consumer',
      phone: '0532 555 01 42',
      address: {
        line: '1234. Cadde 5',
        district: 'Yenimahalle',
        city: 'Ostim',
        postcode: '06370',
      },
      status: 'approved',
    };
    assert.deepEqual(errorsOf(applicationForm, application), {
      name: 'required',
      taxId: 'invalid_tax_id',
      type: 'invalid',
      contactName: 'required',
      'address.city': 'invalid_city',
      status: 'unknown_field',
    });
  });

  it('ask for a reason only where one is needed', () => {
    const values = { email: 'info@example.com', reason: ' ' };
    assert.deepEqual(
      errorsOf(
        withReason(emailForm, () => true),
        values,
      ),
      { reason: 'required' },
    );
    assert.deepEqual(
      errorsOf(
        withReason(emailForm, () => false),
        values,
      ),
      {},
    );
  });
});

describe('tax IDs and phones', () => {
  it('check digits follow VKN for ten digits and TCKN for eleven', () => {
    assert.deepEqual(
      ['4540536920', '4540536921', '10000000146', '10000000147'].map(
        hasValidCheckDigit,
      ),
      [true, false, true, false],
    );
  });

  it('phones are shown as they are dialled', () => {
    assert.deepEqual(['+902125550142', '+12025550142'].map(formatPhone), [
      '0212 555 01 42',
      '+1 202 555 0142',
    ]);
  });
});
