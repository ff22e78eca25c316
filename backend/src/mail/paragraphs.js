/** The paragraph that quotes a decision's reason, or nothing where there is none. */
export const quoted = reason => ({
  tr: reason && `Gerekçe: ${reason}`,
  en: reason && `Reason: ${reason}`,
});

export const noted = note => ({
  tr: note && `Not: ${note}`,
  en: note && `Note: ${note}`,
});
