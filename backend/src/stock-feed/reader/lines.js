import { fileRefused, fileTooLarge, MAX_ROWS } from '../stock-feed.refusals.js';
import { cite } from './text.js';

const MAX_LINE_LENGTH = 20_000;
// Leaves room for empty lines, and for line breaks inside cells.
const MAX_LINES = 3 * MAX_ROWS;
// A CR that ends a chunk may be half of a CRLF, so it waits for the next one.
const LINE_END = /\r\n|\n|\r(?!$)/;

const DECODING_FAULTS = {
  ERR_ENCODING_NOT_SUPPORTED: encoding =>
    `The encoding ${cite(encoding)} is unknown.`,
  ERR_ENCODING_INVALID_ENCODED_DATA: encoding =>
    `The file is not ${encoding} text.`,
};

async function* decode(bytes, encoding = 'UTF-8') {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for await (const chunk of bytes)
      yield decoder.decode(chunk, { stream: true });
    yield `${decoder.decode()}\n`;
  } catch (error) {
    if (!DECODING_FAULTS[error.code]) throw error;
    throw fileRefused(
      `${DECODING_FAULTS[error.code](encoding)} Save the file as "CSV UTF-8", or name its encoding: for Turkish Windows, charset=windows-1254 in Content-Type, or --encoding windows-1254.`,
    );
  }
}

/** Yields the lines that are not blank as `{line, text}`, in one array for each chunk of bytes. */
export async function* readLines(bytes, encoding) {
  let line = 0;
  let unfinished = '';
  for await (const chunk of decode(bytes, encoding)) {
    const texts = (unfinished + chunk).split(LINE_END);
    const overlong = texts.findIndex(text => text.length > MAX_LINE_LENGTH);
    if (overlong >= 0)
      throw fileRefused(
        'The line is too long to be a row of stock.',
        line + overlong + 1,
      );
    if (line > MAX_LINES) throw fileTooLarge();

    unfinished = texts.pop();
    yield texts
      .map(text => ({ line: ++line, text }))
      .filter(({ text }) => text.trim());
  }
}
