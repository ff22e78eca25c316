const MOST_REMEMBERED = 1000;

/** For a conversion that meets the same few texts again and again. */
export function memoise(convert) {
  const known = new Map();
  return text => {
    if (known.size > MOST_REMEMBERED) known.clear();
    return known.get(text) ?? known.set(text, convert(text)).get(text);
  };
}
