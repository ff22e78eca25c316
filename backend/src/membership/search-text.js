import { foldText } from '@otobanko/shared';

/** What the queue's search looks in. A phone stands both as 90212… and as 0212…. */
export const searchTextOf = ({ name, taxId, contactName, email, phone }) =>
  foldText(
    [name, taxId, contactName, email, phone, phone?.replace('+90', '0')].join(
      ' ',
    ),
  );

/** Numbers are typed in groups, so "0 (212) 555" also looks for "0212555". */
export function searchTermsOf(q) {
  const digits =
    /^[\d\s()+.-]+$/.test(q) && q.replace(/\D/g, '').replace(/^0090/, '90');
  return digits ? [...new Set([q, digits])] : [q];
}
