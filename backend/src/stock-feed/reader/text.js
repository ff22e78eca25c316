const MAX_CITED = 60;

// Anything but Latin letters, digits and signs with single spaces between them.
const NEEDS_TIDYING = /[^ -~¡-ſ]|^ | $| {2}/;

/** A cell's text on one line, without padding or control characters. */
export const tidy = (cell = '') =>
  NEEDS_TIDYING.test(cell)
    ? cell
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
    : cell;

/** A cell as a message quotes it. */
export function cite(cell) {
  const text = tidy(cell);
  return `"${text.length > MAX_CITED ? `${text.slice(0, MAX_CITED)}…` : text}"`;
}
