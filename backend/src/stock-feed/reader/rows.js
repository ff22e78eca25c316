import { foldText } from '@otobanko/shared';
import { memoise } from '../../common/memoise.js';
import {
  Problem,
  readBrand,
  readCurrency,
  readDescription,
  readPartNumber,
  readPrice,
  readQuantity,
} from './cells.js';
import { DECIMAL_MARKS } from './numbers.js';
import { cite, tidy } from './text.js';

const TOTAL = /^(genel|ara|grand|sub)?(toplam|totals?)(tl|try|adet|kalem)*$/;
// The cells that an unquoted 2349,90 falls into, with a filled one after them.
const SPLIT_PRICE = /^\d+(\.\d{3})*\t\d\d?\t.*\S/;

const isProblem = value => value instanceof Problem;
const unlessProblem = value => (isProblem(value) ? undefined : value);

/** A bad row has a `cause`, and as much of its part's key as is sure. */
function toRow(line, values, decimalMark) {
  const { partNumber, brand, description, currency } = values;
  const unitPrice = values.unitPrice.byMark?.[decimalMark] ?? values.unitPrice;
  const quantity = values.quantity.byMark?.[decimalMark] ?? values.quantity;
  const problem = [
    partNumber,
    brand,
    description,
    currency,
    unitPrice,
    quantity,
  ].find(isProblem);
  return problem
    ? {
        line,
        decimalMark,
        partNumber: unlessProblem(partNumber),
        brandKey: unlessProblem(brand)?.key,
        cause: problem.cause,
      }
    : {
        line,
        decimalMark,
        partNumber,
        brandKey: brand.key,
        brand: brand.name,
        description,
        unitPrice,
        quantity,
      };
}

/** Turns the records under a header into rows of stock. */
export class RowReader {
  #header;
  #numbers;
  #readBrand;
  #readQuantity;
  #readCurrency = memoise(cell => readCurrency(tidy(cell)));

  constructor(header, numbers, { brand = '', centreBrands }) {
    this.#header = header;
    this.#numbers = numbers;
    this.#readQuantity = memoise(cell => readQuantity(tidy(cell), numbers));
    this.#readBrand = memoise(cell =>
      readBrand(tidy(cell) || brand, centreBrands),
    );
  }

  /** False for empty rows, totals, and the header repeated on each page of a report. */
  holdsStock({ cells }) {
    const { columns, cells: headings } = this.#header;
    if (/\d/.test(cells[columns.partNumber])) return true;
    const text = tidy(cells.join(''));
    return (
      Object.values(columns).some(index => tidy(cells[index])) &&
      text !== tidy(headings.join('')) &&
      !TOTAL.test(foldText(text).replace(/\P{L}/gu, ''))
    );
  }

  /**
   * Adds the record's row to `rows` or, if it holds a number like "1.355", a row for
   * each `decimalMark` that the file may turn out to have.
   */
  read({ line, cells }, rows) {
    const { columns } = this.#header;

    const values = {
      partNumber: readPartNumber(tidy(cells[columns.partNumber])),
      brand: this.#findShift(cells) ?? this.#readBrand(cells[columns.brand]),
      description: readDescription(tidy(cells[columns.description])),
      currency: this.#readCurrency(cells[columns.currency]),
      unitPrice: readPrice(tidy(cells[columns.price]), this.#numbers),
      quantity: this.#readQuantity(cells[columns.quantity]),
    };
    if (values.unitPrice.byMark || values.quantity.byMark) {
      rows.push(...DECIMAL_MARKS.map(mark => toRow(line, values, mark)));
    } else {
      rows.push(toRow(line, values));
    }
  }

  /** A separator inside an unquoted cell pushes the cells after it under the wrong headings. */
  #findShift(cells) {
    const { width, delimiter, columns } = this.#header;
    if (cells.length <= width) return undefined;

    const advice = 'Put quotes around a cell that holds the separator.';
    const extra = cells.slice(width).find(tidy);
    if (extra)
      return new Problem(
        `The row has a filled cell, ${cite(extra)}, beyond the header. ${advice}`,
      );

    const mayBeSplit =
      delimiter === ',' &&
      cells.length > this.#header.cells.length &&
      SPLIT_PRICE.test(cells.slice(columns.price).join('\t'));
    return mayBeSplit
      ? new Problem(
          `The row has more cells than the header, and its price may be split at a decimal comma. ${advice}`,
        )
      : undefined;
  }
}
