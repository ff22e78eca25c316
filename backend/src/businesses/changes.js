import { isDeepStrictEqual } from 'node:util';

export const postalPart = ({ line, district, city, postcode }) => ({
  line,
  district,
  city,
  postcode,
});

/** `[{field, from, to}]` for each field of `after` that differs from `before`. */
export const changesBetween = (before, after) =>
  Object.keys(after)
    .filter(field => !isDeepStrictEqual(before[field], after[field]))
    .map(field => ({ field, from: before[field], to: after[field] }));
