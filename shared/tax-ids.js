import { validate as validateTckn } from 'stdnum/lib/cjs/tr/tckimlik.js';
import { validate as validateVkn } from 'stdnum/lib/cjs/tr/vkn.js';

/** Companies have 10 digits (VKN); people, sole traders too, have 11 (TCKN). */
export const isPersonalTaxId = taxId => taxId.length === 11;

export const hasValidCheckDigit = taxId =>
  (isPersonalTaxId(taxId) ? validateTckn : validateVkn)(taxId).isValid;
