import { parse } from 'csv-parse/sync';

const MAX_LINES_IN_RECORD = 30;
const OPEN_CELL = /^ *"(?:[^"]|"")*$/;

const hasQuote = text => text.includes('"');
const quote = text => `"${text.replaceAll('"', '""')}"`;

/** Matches each cell that starts with a quote, in one of four groups. */
function quotedCells(delimiter) {
  const end = ` *(?=${delimiter}|$)`;
  const wellFormed = `("(?:[^"]|"")*")${end}`; // "Jant 17"" gri"
  const unescaped = `"((?:(?!${delimiter} *").)*?)"${end}`; // "Jant 17" gri"
  const unclosed = `"((?:[^"${delimiter}]|"")*)${end}`; // "Jant gri
  const plain = `("[^${delimiter}]*)`; // "DSG" yağı
  return new RegExp(
    `(?<=^|${delimiter}) *(?:${wellFormed}|${unescaped}|${unclosed}|${plain})`,
    'g',
  );
}

/**
 * Turns lines into records of cells. Quotes are mended before csv-parse sees them,
 * since to it a stray quote opens a cell that swallows the rows below.
 */
export class RecordReader {
  #delimiter;
  #rowWidth;
  #quotedCells;
  /** The lines since a quote that is still open. */
  #held = [];
  #finished = [];

  /** A line with `rowWidth` cells could be a row by itself. */
  constructor({ delimiter, rowWidth }) {
    this.#delimiter = delimiter;
    this.#rowWidth = rowWidth;
    this.#quotedCells = quotedCells(delimiter);
  }

  /** The `{line, cells}` of each record that these lines finish. */
  read(lines, { isLast = false } = {}) {
    for (const line of lines) this.#take(line);
    while (isLast && this.#held.length > 0) this.#dropStrayQuote();

    const records = this.#finished.splice(0);
    const quoted = parse(
      records
        .map(({ text }) => text)
        .filter(hasQuote)
        .join('\n'),
      {
        delimiter: this.#delimiter,
        recordDelimiter: '\n',
        relaxColumnCount: true,
        relaxQuotes: true,
      },
    ).values();
    // Most lines have no quote, and splitting is several times faster than parsing.
    return records.map(({ line, text }) => ({
      line,
      cells: hasQuote(text) ? quoted.next().value : text.split(this.#delimiter),
    }));
  }

  #take({ line, text }) {
    if (this.#held.length === 0 && !hasQuote(text)) {
      this.#finished.push({ line, text });
      return;
    }

    const held = this.#held;
    held.push({ line, text });
    const { mended, isOpen, isWellFormed } = this.#mend(
      held.map(({ text }) => text).join(' '),
    );
    const spansLines = held.length > 1;
    if (spansLines && (this.#holdsSeveralRows() || !(isOpen || isWellFormed))) {
      this.#dropStrayQuote();
    } else if (!isOpen) {
      this.#finished.push({ line: held[0].line, text: mended });
      this.#held = [];
    }
  }

  #holdsSeveralRows() {
    const couldBeRow = ({ text }) =>
      text.split(this.#delimiter).length >= this.#rowWidth;
    return (
      this.#held.length > MAX_LINES_IN_RECORD ||
      this.#held.filter(couldBeRow).length > 1
    );
  }

  #dropStrayQuote() {
    const [{ line, text }, ...below] = this.#held.splice(0);
    this.#finished.push({ line, text: this.#mend(text).mended });
    for (const next of below) this.#take(next);
  }

  #mend(text) {
    let isOpen = false;
    let isWellFormed = true;
    const mended = text.replace(
      this.#quotedCells,
      (_, wellFormed, unescaped, unclosed, plain, offset) => {
        if (wellFormed) return wellFormed;
        isOpen ||= isWellFormed && OPEN_CELL.test(text.slice(offset));
        isWellFormed = false;
        return quote(unescaped ?? unclosed ?? plain);
      },
    );
    return { mended, isOpen, isWellFormed };
  }
}
