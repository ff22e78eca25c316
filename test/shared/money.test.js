import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  fields,
  formatMoney,
  fromKurus,
  lineTotal,
  MAX_UNIT_PRICE,
  sumMoney,
  toKurus,
} from '@otobanko/shared';
import fc from 'fast-check';
import { forAll } from '../support/properties.js';

const kurus = fc.bigInt(0n, toKurus(MAX_UNIT_PRICE));
const price = kurus.map(fromKurus);

describe('money', () => {
  it('turns into kuruş and back without loss', () => {
    forAll(kurus, amount =>
      assert.equal(toKurus(fields.price.parse(fromKurus(amount))), amount),
    );
  });

  it('multiplies as it adds', () => {
    forAll(price, fc.integer({ min: 1, max: 999 }), (unitPrice, quantity) =>
      assert.equal(
        lineTotal(unitPrice, quantity),
        sumMoney(Array(quantity).fill(unitPrice)),
      ),
    );
  });

  it('is exact where floats are not, and for the largest order', () => {
    assert.equal(sumMoney([]), '0.00');
    assert.equal(sumMoney(['0.10', '0.20']), '0.30');
    assert.equal(lineTotal('19.99', 7), '139.93');
    assert.equal(
      sumMoney(Array(200).fill(lineTotal(MAX_UNIT_PRICE, 999))),
      '1997999998002.00',
    );
  });

  it('is written as in Turkey', () => {
    const turkish = new Intl.NumberFormat('tr', {
      style: 'currency',
      currency: 'TRY',
    });
    forAll(price, amount =>
      assert.equal(formatMoney(amount), turkish.format(amount)),
    );
  });
});
