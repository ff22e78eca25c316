import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  availabilityOf,
  findBrand,
  foldText,
  normalisePartNumber,
} from '@otobanko/shared';
import fc from 'fast-check';
import { forAll } from '../support/properties.js';

const character = fc.constantFrom(...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ/');
const separators = fc.string({
  unit: fc.constantFrom(
    ...' .-\t\n\u00a0\u00ad\u200b\u200e\u2011\u2013\u2212\ufeff',
  ),
  maxLength: 2,
});
const spelling = fc.constantFrom(
  letter => letter,
  letter => letter.toLowerCase(),
  letter => letter.toLocaleLowerCase('tr'),
  letter => letter.toLowerCase().toLocaleUpperCase('tr'),
  letter => String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
);

describe('part numbers', () => {
  it('are the same in any case, keyboard, width and spacing', () => {
    forAll(
      fc.array(fc.tuple(character, spelling, separators), {
        minLength: 4,
        maxLength: 40,
      }),
      keys => {
        const typed = keys
          .map(([letter, spell, after]) => spell(letter) + after)
          .join('');
        assert.equal(
          normalisePartNumber(typed),
          keys.map(([letter]) => letter).join(''),
        );
      },
    );
  });

  it('do not change when normalised again', () => {
    forAll(
      fc.string({
        unit: fc.oneof(character, separators, fc.constantFrom(...'ıiİşŞğçöüß')),
      }),
      typed => {
        const stored = normalisePartNumber(typed);
        assert.equal(normalisePartNumber(stored), stored);
      },
    );
  });
});

describe('brands', () => {
  it("match in any case and accent, and give the centre's spelling", () => {
    const brands = ['Škoda', 'Citroën', 'MINI'];
    assert.deepEqual(
      [' SKODA', 'CİTROEN', 'mını', 'Seat'].map(brand =>
        findBrand(brands, brand),
      ),
      ['Škoda', 'Citroën', 'MINI', undefined],
    );
  });

  it('fold as all searched text does', () => {
    assert.equal(foldText(' IŞIK\u00a0 İnşaat\u200b '), 'isik insaat');
  });
});

describe('availability', () => {
  it('is low from one to five', () => {
    assert.deepEqual([0, 1, 5, 6].map(availabilityOf), [
      'out_of_stock',
      'low_stock',
      'low_stock',
      'in_stock',
    ]);
  });
});
