// The rule for each cell. Each reader returns the value to store, or a Problem.
import {
  foldText,
  fromKurus,
  LIMITS,
  MAX_UNIT_PRICE,
  normalisePartNumber,
  toKurus,
} from '@otobanko/shared';
import { toUnits, UNSETTLED } from './numbers.js';
import { cite } from './text.js';

const DECIMALS = { price: 2, quantity: 0 };
const MAX_KURUS = Number(toKurus(MAX_UNIT_PRICE));
const MAX_QUANTITY = 999_999_999;

const LIRA =
  /^(?:(?:try|trl|ytl|t\.?l|₺|(?:turk |turkish )?lira(?:si)?|949)[ .()/-]*)*$/;
const PRICE = /^(?:₺|TL|TRY)? ?(.*?) ?(?:₺|TL\.?|TRY)?$/i;
const FOREIGN_SIGN = /[€$£¥]|eur|avro|usd|dolar|gbp|chf/i;
const PIECES = / ?(?:adet|adt?|pcs?|pieces?|ea|units?)\.?$/i;

// ="0012" and '0012 keep a spreadsheet from dropping the zeros.
const TEXT_GUARDS = /^=?["']|["']$/g;
// 1,14279E+10, 11427953129.0, 11,427,953,129 and #N/A. Real numbers look like 5E0807221 and 1109.E5.
const MANGLED =
  /^(?:\d(?:[.,]\d+E\+?|E\+)\d{1,2}|\d{5,}[.,]00?|[\d.]+(?:,[\d.]+)+|#\D+0?!?)$/i;

const ALREADY_NORMAL = /^[A-Z\d]+$/;
const PART_NUMBER = /^[\p{sc=Latin}\d][\p{sc=Latin}\d/\\+_*#&=:,()]*$/u;

const IS_AMBIGUOUS =
  "is ambiguous: the file's other numbers do not settle whether it has thousands or decimals. Write it without a thousands separator";

/** Why a row cannot be loaded. Returned, not thrown: a file may hold a million. */
export class Problem {
  constructor(cause) {
    this.cause = cause;
  }
}

const missing = name => new Problem(`The row has no ${name}.`);
const wrong = (name, text, fault) =>
  new Problem(`The ${name} ${cite(text)} ${fault}.`);
const tooLong = (name, text, limit) =>
  wrong(name, text, `is longer than ${limit} characters`);

function cleanPartNumber(text) {
  const bare = text.replace(TEXT_GUARDS, '');
  if (MANGLED.test(bare)) {
    return wrong(
      'part number',
      text,
      'was mangled by a spreadsheet. Format the column as text, and export it again',
    );
  }
  const partNumber = normalisePartNumber(bare);
  if (!partNumber) return missing('part number');
  return PART_NUMBER.test(partNumber)
    ? partNumber
    : wrong('part number', text, 'holds characters that no part number has');
}

export function readPartNumber(text) {
  // Nearly every number only has spaces to lose, and cleaning is the dearest step of a row.
  const unspaced = text.replaceAll(' ', '');
  const partNumber = ALREADY_NORMAL.test(unspaced)
    ? unspaced
    : cleanPartNumber(text);
  if (partNumber instanceof Problem) return partNumber;
  if (partNumber.length < LIMITS.partNumberMin) {
    return wrong(
      'part number',
      text,
      `is shorter than the ${LIMITS.partNumberMin} characters that a search needs`,
    );
  }
  return partNumber.length > LIMITS.partNumberMax
    ? tooLong('part number', text, LIMITS.partNumberMax)
    : partNumber;
}

const lettersOf = text => foldText(text).replace(/[^\p{L}\d]/gu, '');

/** In the centre's own spelling where it has one, so that "MERCEDES BENZ" is not hidden from buyers. */
export function readBrand(text, brands) {
  if (text.length > LIMITS.name) return tooLong('brand', text, LIMITS.name);
  const letters = lettersOf(text);
  if (!letters) return missing('brand');
  const name = brands.find(brand => lettersOf(brand) === letters) ?? text;
  return { name, key: foldText(name) };
}

export const readDescription = text =>
  text.length > LIMITS.text ? tooLong('description', text, LIMITS.text) : text;

export const readCurrency = text =>
  LIRA.test(foldText(text)) ? text : wrong('currency', text, 'is not lira');

/** `check`s a number in whole kuruş or pieces. One like "1.355" gives `{byMark}`, with a result for each mark. */
function readNumber(name, text, number, check) {
  if (!text) return missing(name);
  if (!number) return wrong(name, text, 'is not a number');
  if (number.sureDecimals < DECIMALS[name])
    return wrong(
      name,
      text,
      'may have been rounded by a spreadsheet. Write it in full',
    );
  if (!number.byMark) return check(toUnits(number, DECIMALS[name]), text);

  const byMark = { [UNSETTLED]: wrong(name, text, IS_AMBIGUOUS) };
  for (const [mark, reading] of Object.entries(number.byMark))
    byMark[mark] = readNumber(name, text, reading, check);
  return { byMark };
}

function checkPrice(kurus, text) {
  if (kurus === undefined)
    return wrong('price', text, 'has more than two decimals');
  if (kurus <= 0) return wrong('price', text, 'is not above zero');
  return kurus > MAX_KURUS
    ? wrong('price', text, `is above ${MAX_UNIT_PRICE}`)
    : fromKurus(kurus);
}

function checkQuantity(pieces, text) {
  if (pieces === undefined)
    return wrong('quantity', text, 'is not a whole number');
  return pieces > MAX_QUANTITY
    ? wrong('quantity', text, 'is too large')
    : pieces;
}

export function readPrice(text, numbers) {
  const number = numbers.read(PRICE.exec(text)[1]);
  if (!number && FOREIGN_SIGN.test(text))
    return wrong('price', text, 'is not in lira');
  if (number?.isNegative || text.startsWith('-₺')) return checkPrice(0, text);
  return readNumber('price', text, number, checkPrice);
}

export function readQuantity(text, numbers) {
  const number = numbers.read(text.replace(PIECES, ''));
  return number?.isNegative
    ? 0
    : readNumber('quantity', text, number, checkQuantity);
}
