const MAX_CITED = 60;

// Anything but Latin letters, digits and signs with single spaces between them.
const NEEDS_TIDYING = /[^ -~¡-ſ₺]| {2}/;

/** A cell's text on one line, without padding or control characters. */
export function tidy(cell = '') {
  const text = cell.trim();
  return NEEDS_TIDYING.test(text)
    ? text
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
    : text;
}

/** A cell as a message quotes it. */
export function cite(cell) {
  const text = tidy(cell);
  return `"${text.length > MAX_CITED ? `${text.slice(0, MAX_CITED)}…` : text}"`;
}
