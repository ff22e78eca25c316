// The rule for each kind of input. A schema's message is a code that the app translates.
import { z } from 'zod';
import { LIMITS } from './limits.js';
import { normalisePartNumber } from './parts.js';
import { normalisePhone } from './phones.js';
import { PROVINCES } from './provinces.js';
import { foldText } from './text.js';

export const FIELD_ERRORS = [
  'required',
  'invalid',
  'unknown_field',
  'name_too_long',
  'text_too_long',
  'part_too_short',
  'part_too_long',
  'invalid_email',
  'invalid_phone',
  'invalid_tax_id',
  'invalid_city',
  'invalid_postcode',
  'invalid_code',
  'invalid_quantity',
  'invalid_limit',
  'too_many_lines',
];

// Control characters other than white space, and halves of surrogate pairs.
const UNSTORABLE = /(?!\s)[\p{Cc}\p{Cs}]/u;
const PROVINCE_BY_KEY = new Map(PROVINCES.map(name => [foldText(name), name]));

const missingOrInvalid = ({ input }) =>
  (input ?? '') === '' ? 'required' : 'invalid';
const withoutSpaces = value => value.replace(/[\s\p{Cf}]/gu, '');

const typed = z
  .string({ error: missingOrInvalid })
  .refine(value => !UNSTORABLE.test(value), 'invalid')
  .normalize()
  .trim();

const oneLine = typed.overwrite(value => value.replace(/\s+/g, ' '));
const filled = oneLine.min(1, 'required');
const digits = (pattern, code) =>
  filled.overwrite(withoutSpaces).regex(pattern, code);
const wholeNumber = (min, max, code) =>
  z.int(code).min(min, code).max(max, code);

export const fields = {
  id: z.uuid({ error: missingOrInvalid }).toLowerCase(),
  oneOf: values => z.enum(values, { error: missingOrInvalid }),
  name: filled.max(LIMITS.name, 'name_too_long'),
  line: filled.max(LIMITS.text, 'text_too_long'),
  text: typed.max(LIMITS.text, 'text_too_long'),
  query: oneLine.max(LIMITS.name, 'name_too_long'),
  email: filled
    .overwrite(value =>
      value
        .replace(/\p{Cf}/gu, '')
        .replaceAll('İ', 'i')
        .toLowerCase(),
    )
    .max(254, 'invalid_email')
    .regex(z.regexes.email, 'invalid_email'),
  phone: filled
    .transform(value => normalisePhone(withoutSpaces(value)))
    .pipe(z.string('invalid_phone')),
  city: filled
    .transform(value => PROVINCE_BY_KEY.get(foldText(value)))
    .pipe(z.string('invalid_city')),
  taxId: digits(/^\d{10,11}$/, 'invalid_tax_id'),
  postcode: digits(/^\d{5}$/, 'invalid_postcode'),
  code: digits(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), 'invalid_code'),
  partNumber: typed
    .overwrite(normalisePartNumber)
    .min(LIMITS.partNumberMin, 'part_too_short')
    .max(LIMITS.partNumberMax, 'part_too_long'),
  price: filled.regex(/^(0|[1-9]\d{0,6})\.\d{2}$/, 'invalid'),
  quantity: wholeNumber(1, LIMITS.quantity, 'invalid_quantity'),
  subUserLimit: wholeNumber(0, LIMITS.subUsers, 'invalid_limit'),
  version: z.int32({ error: missingOrInvalid }).nonnegative('invalid'),
};

/** A schema's issues as `{ 'address.city': code }`: the first code of each field. */
export function fieldErrors(issues) {
  const entries = issues.flatMap(({ path, keys, message }) =>
    keys
      ? keys.map(key => [[...path, key].join('.'), 'unknown_field'])
      : [
          [
            path.join('.'),
            FIELD_ERRORS.includes(message) ? message : 'invalid',
          ],
        ],
  );
  return Object.fromEntries(entries.reverse());
}
