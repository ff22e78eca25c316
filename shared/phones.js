import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A typed number as E.164, or null. One without a country code is Turkish. */
export function normalisePhone(typed) {
  const phone = parsePhoneNumberFromString(typed, 'TR');
  return phone?.isValid() ? phone.number : null;
}

/** "+902125550142" reads "0212 555 01 42". */
export function formatPhone(e164) {
  const phone = parsePhoneNumberFromString(e164);
  return phone.country === 'TR'
    ? phone.formatNational().replace(/[()]/g, '')
    : phone.formatInternational();
}
