// A number is read as strings of digits, and then as whole kuruş or pieces: never as a fraction.

/** The decimal mark of a file whose numbers show neither mark, or both. */
export const UNSETTLED = '?';
export const DECIMAL_MARKS = [',', '.', UNSETTLED];

const DECIMAL_MARK_BESIDE = { '.': ',', ',': '.' };

const PLAIN = /^(\d+)(?:([.,])(\d+))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;

const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+?(\d\d?)$/i;
// -3, and as ledgers write it: 3- and (3).
const NEGATIVE = /^[-−] ?([^-−(]+)$|^([^-−(]+)-$|^\(([^-−(]+)\)$/;

function readScientific([, first, rest = '', exponent]) {
  const places = Number(exponent);
  return {
    whole: first + rest.slice(0, places).padEnd(places, '0'),
    fraction: rest.slice(places),
    // A spreadsheet shows 2349.90 as 2.35E+03, so only the digits that are written can be trusted.
    sureDecimals: rest.length - places,
  };
}

/** Reads one file's numbers, and learns its decimal mark from those that can be read in only one way. */
export class NumberReader {
  #marksSeen = new Set();

  get decimalMark() {
    return this.#marksSeen.size === 1 ? [...this.#marksSeen][0] : UNSETTLED;
  }

  /** `{whole, fraction, isNegative}`, or `{byMark}` with both readings of a number like "1.355", or undefined. */
  read(text) {
    const plain = PLAIN.exec(text);
    if (plain) return this.#readPlain(plain);
    const grouped = GROUPED.exec(text);
    if (grouped) return this.#readGrouped(grouped);
    const scientific = SCIENTIFIC.exec(text);
    if (scientific) return readScientific(scientific);

    const negative = NEGATIVE.exec(text);
    const size = negative ? this.read(negative.findLast(Boolean)) : undefined;
    return size && { ...size, isNegative: true };
  }

  #readPlain([text, whole, mark, fraction = '']) {
    if (AMBIGUOUS.test(text)) {
      return {
        byMark: {
          [mark]: { whole, fraction },
          [DECIMAL_MARK_BESIDE[mark]]: {
            whole: whole + fraction,
            fraction: '',
          },
        },
      };
    }
    if (mark) this.#marksSeen.add(mark);
    return { whole, fraction };
  }

  #readGrouped([
    ,
    groups,
    separator,
    mark = DECIMAL_MARK_BESIDE[separator],
    fraction = '',
  ]) {
    if (mark) this.#marksSeen.add(mark);
    return { whole: groups.replaceAll(separator, ''), fraction };
  }
}

/**
 * A number's size as a whole count of its `decimals`th places, or undefined if it is finer than that.
 * A spreadsheet's float residue (19.989999999999998) does not count as finer.
 */
export function toUnits({ whole, fraction }, decimals) {
  const units = Number(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  const rest = fraction.slice(decimals);
  if (!rest || /^(0+$|0{4})/.test(rest)) return units;
  return rest.startsWith('9999') ? units + 1 : undefined;
}
