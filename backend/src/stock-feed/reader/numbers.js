// Numbers stay strings of digits: no float ever holds a price.

export const DECIMAL_MARKS = [',', '.'];
/** The decimal mark of a file whose numbers show neither mark, or both. */
export const UNSETTLED = '?';

const notation = (thousands, decimal) =>
  new RegExp(
    `^(\\d+|[1-9]\\d{0,2}([${thousands} '’])\\d{3}(?:\\2\\d{3})*)(?:[${decimal}](\\d+))?$`,
  );

const NOTATIONS = { ',': notation('.', ','), '.': notation(',', '.') };
// -3, and as ledgers write it: 3- and (3).
const NEGATIVE = /^[-−] ?(.+)$|^(.+)-$|^\((.+)\)$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+?(\d\d?)$/i;

function readScientific([, first, rest = '', exponent], isNegative) {
  const places = Number(exponent);
  return {
    isNegative,
    whole: first + rest.slice(0, places).padEnd(places, '0'),
    fraction: rest.slice(places),
    // A spreadsheet shows 2349.90 as 2.35E+03, so only the digits that are written can be trusted.
    sureDecimals: rest.length - places,
  };
}

function readAs(mark, digits, isNegative) {
  const match = NOTATIONS[mark].exec(digits);
  if (!match) return undefined;
  const whole = match[2] ? match[1].replaceAll(match[2], '') : match[1];
  return { isNegative, whole, fraction: match[3] ?? '' };
}

/** Reads one file's numbers, and learns its decimal mark from those that can be read in only one way. */
export class NumberReader {
  #marksSeen = new Set();

  get decimalMark() {
    return this.#marksSeen.size === 1 ? [...this.#marksSeen][0] : UNSETTLED;
  }

  /** A number, or `{byMark}` with both readings of one like "1.355", or undefined. */
  read(text) {
    const negative = NEGATIVE.exec(text);
    const digits = negative ? negative.findLast(Boolean).trim() : text;
    const scientific = SCIENTIFIC.exec(digits);
    if (scientific) return readScientific(scientific, Boolean(negative));

    const withComma = readAs(',', digits, Boolean(negative));
    const withPoint = readAs('.', digits, Boolean(negative));

    if (withComma && withPoint) {
      return withComma.whole === withPoint.whole
        ? withComma
        : { byMark: { ',': withComma, '.': withPoint } };
    }
    if (withComma || withPoint) this.#marksSeen.add(withComma ? ',' : '.');
    return withComma ?? withPoint;
  }
}

/**
 * A number's size as a BigInt of its `decimals`th places, or undefined if it is finer than that.
 * A spreadsheet's float residue (19.989999999999998) does not count as finer.
 */
export function toUnits({ whole, fraction }, decimals) {
  const units = BigInt(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  const rest = fraction.slice(decimals);
  if (/^(0*$|0{4})/.test(rest)) return units;
  return rest.startsWith('9999') ? units + 1n : undefined;
}
