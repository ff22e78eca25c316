import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { readLines } from '../../backend/src/stock-feed/reader/lines.js';
import { RecordReader } from '../../backend/src/stock-feed/reader/records.js';
import { forAll } from '../support/properties.js';

const delimiters = fc.constantFrom(',', ';', '\t');
const textOf = characters =>
  fc.string({ unit: fc.constantFrom(...characters) });

const read = (texts, delimiter) =>
  new RecordReader({ delimiter, rowWidth: 3 }).read(
    texts.map((text, line) => ({ line, text })),
    { isLast: true },
  );

describe('the record reader', () => {
  it('gives back any properly quoted cells', () => {
    const row = fc.array(textOf('aş ",;\t\0'), { minLength: 3, maxLength: 3 });
    forAll(fc.array(row), delimiters, (rows, delimiter) => {
      const texts = rows.map(cells =>
        cells.map(cell => `"${cell.replaceAll('"', '""')}"`).join(delimiter),
      );
      assert.deepEqual(
        read(texts, delimiter).map(({ cells }) => cells),
        rows,
      );
    });
  });

  it('keeps every price with its own part, wherever quotes stray in descriptions', () => {
    forAll(fc.array(textOf('a "')), delimiters, (descriptions, delimiter) => {
      const texts = descriptions.map((description, line) =>
        [`part${line}`, description, `price${line}`].join(delimiter),
      );
      assert.deepEqual(
        read(texts, delimiter).map(({ line, cells: [part, , price] }) => [
          line,
          part,
          price,
        ]),
        descriptions.map((_, line) => [line, `part${line}`, `price${line}`]),
      );
    });
  });
});

describe('the line reader', () => {
  it('counts the same lines wherever the bytes are split', async () => {
    const bytes = Buffer.from('\ufeffYağ\r\n\r\n₺8\rŠkoda\nön');
    for (let at = 0; at <= bytes.length; at++) {
      const found = [];
      for await (const lines of readLines([
        bytes.subarray(0, at),
        bytes.subarray(at),
      ]))
        found.push(...lines);
      assert.deepEqual(
        found.map(({ line, text }) => `${line} ${text}`),
        ['1 Yağ', '3 ₺8', '4 Škoda', '5 ön'],
      );
    }
  });
});
