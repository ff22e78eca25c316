export const LIMITS = {
  name: 120,
  text: 500,
  partNumberMin: 4,
  partNumberMax: 40,
  quantity: 999,
  cartLinesPerCentre: 200,
  addresses: 200,
  subUsers: 999,
  codeDigits: 8,
};
