import { Refusal } from '../common/refusal.js';

export const MAX_BYTES = 100 * 1024 * 1024;
export const MAX_ROWS = 1_000_000;

export const fileTooLarge = () =>
  new Refusal('too_large', {
    detail: 'A stock file may hold at most 100 MB and 1,000,000 rows.',
  });

/** A fault of the whole file, which skipping rows cannot mend. */
export const fileRefused = (cause, line = null) =>
  new Refusal('stock_refused', {
    problemCount: 1,
    problems: [{ line, cause }],
  });
