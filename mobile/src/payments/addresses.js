// React Native's URL misreads hosts, so these two read addresses by pattern.

/** The host that really serves `address`, whatever stands before an "@". */
export const hostOf = address =>
  /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\]*)/i.exec(address)?.[1];

/** What the return address claims. The centre's callback, not this, makes an order paid. */
export const resultOf = address =>
  /[?&]result=(success|failure)(?:[&#]|$)/.exec(address)?.[1] ?? 'none';
