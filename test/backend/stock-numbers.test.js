import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fromKurus, MAX_UNIT_PRICE, toKurus } from '@otobanko/shared';
import fc from 'fast-check';
import {
  NumberReader,
  toUnits,
  UNSETTLED,
} from '../../backend/src/stock-feed/reader/numbers.js';
import { tidy } from '../../backend/src/stock-feed/reader/text.js';
import { forAll } from '../support/properties.js';

const kurus = fc.integer({ min: 1, max: Number(toKurus(MAX_UNIT_PRICE)) });
const format = fc
  .tuple(
    fc.constantFrom('tr', 'en', 'fr', 'de-CH'),
    fc.boolean(),
    fc.integer({ min: 0, max: 4 }),
  )
  .map(
    ([locale, useGrouping, minimumFractionDigits]) =>
      new Intl.NumberFormat(locale, { useGrouping, minimumFractionDigits })
        .format,
  );

/** Each text of one file in kuruş, or undefined where it is refused. */
function readAll(texts) {
  const numbers = new NumberReader();
  return texts
    .map(text => numbers.read(tidy(text)))
    .map(number =>
      number?.byMark ? number.byMark[numbers.decimalMark] : number,
    )
    .map(number => number && toUnits(number, 2));
}

describe('the number reader', () => {
  it('never misreads: a number is exact, or is left open only if it looks like 1.355', () => {
    const wholeLira = fc
      .integer({ min: 1, max: 999_999 })
      .map(lira => lira * 100);
    forAll(fc.oneof(kurus, wholeLira), format, (amount, write) => {
      const text = write(fromKurus(amount));
      assert.deepEqual(readAll([text]), [
        /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) ? undefined : amount,
      ]);
    });
  });

  it('reads every number once any other, before or after it, shows the decimal mark', () => {
    forAll(fc.array(kurus), fc.array(kurus), format, (before, after, write) => {
      const amounts = [...before, 234990, ...after];
      assert.deepEqual(readAll(amounts.map(fromKurus).map(write)), amounts);
    });
  });

  it('settles nothing in a file that uses both marks', () => {
    const numbers = new NumberReader();
    for (const text of ['12,50', '12.50']) numbers.read(text);
    assert.equal(numbers.decimalMark, UNSETTLED);
  });

  it("drops a spreadsheet's float residue", () => {
    forAll(kurus, fc.constantFrom(1, 1.2, 1.18, 0.1), (amount, factor) => {
      const computed = (Number(fromKurus(amount)) / factor) * factor;
      assert.deepEqual(readAll([computed.toPrecision(17)]), [amount]);
    });
  });

  it('rounds away no real fraction of a kuruş', () => {
    forAll(kurus, fc.integer({ min: 1, max: 999 }), (amount, more) =>
      assert.deepEqual(readAll(['0.50', `${fromKurus(amount)}${more}`]), [
        50,
        undefined,
      ]),
    );
  });

  it('takes nothing else for a number', () => {
    const others = [
      '',
      '-',
      '1.2.3',
      '1,23,456',
      '1.234,567.8',
      '12 34',
      '07.01.2027',
      '12.Oca',
      '0x10',
      'NaN',
      '>10',
      '3-5',
    ];
    assert.deepEqual(
      readAll(others),
      others.map(() => undefined),
    );
  });
});
