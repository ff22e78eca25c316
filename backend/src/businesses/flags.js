// Flags tell a reviewer where to look. They never decide anything.
import {
  foldText,
  hasValidCheckDigit,
  isPersonalTaxId,
} from '@otobanko/shared';

// One digit throughout, or a run up or down, with any check digits after it.
const PLACEHOLDER = /^(?:(\d)\1{8}|0?12345678|98765432|100000001)/;

// "Atatürk Cad. No: 5" and "ATATURK CADDESI 5" are one address.
const ADDRESS_FILLERS =
  /\b(mahallesi|mahalle|mah|mh|caddesi|cadde|cad|cd|sokagi|sokak|sok|sk|bulvari|bulvar|bulv|blv|no)\b/g;

export function taxIdFlagsOf(taxId) {
  return [
    !hasValidCheckDigit(taxId) && 'check_digit',
    PLACEHOLDER.test(taxId) && 'placeholder_tax_id',
    isPersonalTaxId(taxId) && 'personal_tax_id',
  ].filter(Boolean);
}

export const addressKeyOf = ({ line, district, city }) =>
  foldText(`${line} ${district} ${city}`)
    .replace(ADDRESS_FILLERS, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
