/** Turkish has two i's, and `textTransform` follows the phone, not the app. */
export const toCapitals = (text, language) =>
  (language === 'tr' ? text.replaceAll('i', 'İ') : text).toUpperCase();

/** "Garage · İstanbul", without the parts that are missing. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const formatAddress = ({ line, district, city, postcode }) =>
  `${line}, ${postcode} ${district}/${city}`;
