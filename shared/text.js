export const LANGUAGES = ['tr', 'en'];

/** Text as it is compared and searched: "IŞIK  İnşaat" becomes "isik insaat". */
export const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/\s+/g, ' ')
    .trim();
