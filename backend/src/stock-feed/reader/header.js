import { fileRefused } from '../stock-feed.refusals.js';
import { readHeading, saysWithoutVat } from './headings.js';
import { RecordReader } from './records.js';
import { cite } from './text.js';

const DELIMITERS = [';', '\t', ','];
// Fewer could be a title, such as "Marka: Škoda; Para birimi: TL".
const MIN_KNOWN_COLUMNS = 3;
const MAX_TITLE_LINES = 50;

const REQUIRED = {
  partNumber: 'part number ("Parça No" or "Part number")',
  brand: 'brand ("Marka" or "Brand", unless the brand option gives it)',
  description: 'description ("Açıklama" or "Description")',
  price: 'price ("Fiyat" or "Price")',
  quantity: 'quantity ("Stok" or "Quantity")',
};

export const noHeader = () =>
  fileRefused(
    `The file has no header row. It needs these columns, separated by commas, semicolons or tabs: ${Object.values(REQUIRED).join(', ')}.`,
  );

function splitHeader(line) {
  for (const delimiter of DELIMITERS) {
    const [{ cells }] = new RecordReader({ delimiter }).read([line], {
      isLast: true,
    });
    const headings = cells
      .map((text, index) => ({ text, index, ...readHeading(text) }))
      .filter(({ column }) => column);
    if (new Set(headings.map(({ column }) => column)).size >= MIN_KNOWN_COLUMNS)
      return { delimiter, cells, headings };
  }
  return undefined;
}

function choose(column, headings, line) {
  const [best, next] = headings
    .filter(heading => heading.column === column)
    .sort((a, b) => a.rank - b.rank);
  if (next && next.rank === best.rank) {
    throw fileRefused(
      `The columns ${cite(best.text)} and ${cite(next.text)} mean the same. Remove or rename the one that should not be read.`,
      line,
    );
  }
  return best;
}

function assertGrossLira(price, line, titles) {
  const column = `The price column ${cite(price.text)}`;
  if (price.isForeign) throw fileRefused(`${column} is not in lira.`, line);
  if (price.isNet)
    throw fileRefused(
      `${column} is headed as net. Prices must include VAT ("KDV Dahil Fiyat").`,
      line,
    );

  const title =
    !price.isGross && titles.find(({ text }) => saysWithoutVat(text));
  if (title)
    throw fileRefused(
      `The title ${cite(title.text)} says that prices are net. They must include VAT.`,
      title.line,
    );
}

/** The table's layout, if its header is among the file's first `lines`. */
export function findHeader(lines, { brand }) {
  const position = lines.slice(0, MAX_TITLE_LINES).findIndex(splitHeader);
  if (position < 0 && lines.length >= MAX_TITLE_LINES) throw noHeader();
  if (position < 0) return undefined;

  const { line } = lines[position];
  const { delimiter, cells, headings } = splitHeader(lines[position]);
  const columns = Object.fromEntries(
    headings.map(({ column }) => [
      column,
      choose(column, headings, line).index,
    ]),
  );

  const missing = Object.keys(REQUIRED).filter(
    column => !(column in columns) && !(column === 'brand' && brand),
  );
  if (missing.length > 0)
    throw fileRefused(
      `The header has no column for the ${missing.map(column => REQUIRED[column]).join(' or the ')}.`,
      line,
    );
  assertGrossLira(
    choose('price', headings, line),
    line,
    lines.slice(0, position),
  );

  return {
    line,
    cells,
    delimiter,
    columns,
    width: cells.findLastIndex(cell => cell.trim()) + 1,
    rowWidth: Math.max(columns.partNumber, columns.price, columns.quantity) + 1,
  };
}
