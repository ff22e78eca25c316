import { fileRefused, fileTooLarge, MAX_ROWS } from '../stock-feed.refusals.js';
import { findHeader, noHeader } from './header.js';
import { readLines } from './lines.js';
import { NumberReader } from './numbers.js';
import { RecordReader } from './records.js';
import { RowReader } from './rows.js';

/** One pass over a stock file, in constant memory: bytes → lines → records → rows. */
export class StockFile {
  #lines;
  #options;
  #numbers = new NumberReader();
  rowCount = 0;

  /** `options` are `{encoding, brand, centreBrands}`. */
  constructor(bytes, options) {
    this.#lines = readLines(bytes, options.encoding);
    this.#options = options;
  }

  /** Final only once every row is read. */
  get decimalMark() {
    return this.#numbers.decimalMark;
  }

  /** Yields arrays of rows, as `RowReader` makes them. */
  async *rows() {
    const { header, linesBelow } = await this.#readHeader();
    const recordReader = new RecordReader(header);
    const rowReader = new RowReader(header, this.#numbers, this.#options);

    const read = (lines, options) => {
      const stock = recordReader
        .read(lines, options)
        .filter(record => rowReader.holdsStock(record));
      this.rowCount += stock.length;
      if (this.rowCount > MAX_ROWS) throw fileTooLarge();

      const rows = [];
      for (const record of stock) rowReader.read(record, rows);
      return rows;
    };

    yield read(linesBelow);
    for await (const lines of this.#lines) yield read(lines);
    yield read([], { isLast: true });
  }

  async #readHeader() {
    let top = [];
    let header;
    while (!header) {
      const { value: lines, done } = await this.#lines.next();
      if (done)
        throw top.length > 0 ? noHeader() : fileRefused('The file is empty.');
      top = top.concat(lines);
      header = findHeader(top, this.#options);
    }
    return { header, linesBelow: top.filter(({ line }) => line > header.line) };
  }
}
