import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as shared from '@otobanko/shared';
import * as en from '../../mobile/src/i18n/en';
import * as tr from '../../mobile/src/i18n/tr';

const SOURCE = path.resolve(__dirname, '../../mobile/src');

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );

/** Each key with the values that its text takes. */
const outlineOf = language =>
  Object.fromEntries(
    flatten(language).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+/g)),
    ]),
  );

const keys = flatten(en).map(([key]) => key.replace(/_(one|other)$/, ''));

// Any quoted "section.name" counts as a use. In a template, `${…}` stands for one name.
const KEY = new RegExp(
  `(?<=['"\`])(${Object.keys(en).join('|')})\\.([\\w.]|\\$\\{.*?\\})+(?=['"\`])`,
  'g',
);
const uses = readdirSync(SOURCE, { recursive: true })
  .filter(file => file.endsWith('.js') && !file.startsWith('i18n'))
  .flatMap(
    file => readFileSync(path.join(SOURCE, file), 'utf8').match(KEY) ?? [],
  )
  .map(use => use.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.'))
  .map(pattern => new RegExp(`^${pattern}($|\\.)`));

test('Turkish and English have the same keys, which take the same values', () => {
  expect(outlineOf(tr)).toEqual(outlineOf(en));
});

test('every key that the app uses has a text', () => {
  expect(uses.filter(use => !keys.some(key => use.test(key)))).toEqual([]);
});

test('every text is used', () => {
  expect(keys.filter(key => !uses.some(use => use.test(key)))).toEqual([]);
});

test.each([
  ['refusals', [...Object.keys(shared.REFUSALS), 'offline']],
  ['fieldErrors', shared.FIELD_ERRORS],
  ['labels.businessType', shared.BUSINESS_TYPES],
  ['labels.delivery', shared.DELIVERIES],
  ['labels.flag', shared.FLAGS],
  ['labels.history', shared.HISTORY_KINDS],
  ['labels.paymentMode', shared.PAYMENT_MODES],
  ['labels.paymentStatus', shared.PAYMENT_STATUSES],
])('%s has one text for each code', (group, codes) => {
  expect(keys.filter(key => key.startsWith(`${group}.`)).sort()).toEqual(
    codes.map(code => `${group}.${code}`).sort(),
  );
});

test('every status has a label', () => {
  const statuses = [
    ...shared.BUSINESS_STATUSES,
    ...shared.LINK_STATUSES,
    ...shared.ORDER_STATUSES,
  ];

  expect(Object.keys(en.labels.status)).toEqual(
    expect.arrayContaining(statuses),
  );
});
