// What centres' systems call each column, in Turkish and English.
import { foldText } from '@otobanko/shared';

const NUMBER = '(no|nr|num|numara|numarasi|number|kod|kodu|code)';
const oneOf = (...names) => new RegExp(`^(${names.join('|')})$`);

/** For each column, its surest names first: "Parça No" wins over "Stok Kodu". */
const NAMES = {
  partNumber: [
    oneOf(`((yedek)?parca|part)${NUMBER}`),
    oneOf(`(oem?|orijinal)(parca|part)?${NUMBER}?`),
    oneOf(`(stok|urun|malzeme|stock|item|product|material|article)${NUMBER}`),
    oneOf(`(referans|reference|ref)${NUMBER}?`, 'kod|code|sku|pn|part|parca'),
  ],
  brand: [
    oneOf('(parca|urun)?marka(si|adi)?', 'brand(name)?'),
    oneOf('aracmarka(si)?', 'uretici|make|manufacturer'),
  ],
  description: [
    oneOf(
      '(parca|stok|urun|malzeme)(adi|ismi|tanimi)',
      '(part|item|product)name',
    ),
    oneOf(
      '(parca|stok|urun|malzeme)?aciklama(si)?',
      '(part|item|product)?desc(ription)?',
    ),
    oneOf('tanimi?|adi?|isim|name'),
  ],
  price: [
    oneOf(
      '(birim|satis|liste|perakende|parca|urun)*fiyati?',
      '(unit|sales?|selling|list|retail)*price',
    ),
  ],
  quantity: [
    oneOf(
      '(kullanilabilir|satilabilir)(stok|miktar)',
      'available(stock|quantity|qty)',
      '(quantity|qty)available',
    ),
    oneOf(
      '(mevcut|eldeki)?stok(miktari?|adedi|adeti?)?',
      '(in)?stock(quantity|qty|level|pcs)?',
      '(quantity|qty|stock)?onhand',
      '(mevcut|eldeki)?miktari?(adet)?',
      '(quantity|qty)(instock|pcs)?',
    ),
    oneOf('adet|mevcut|bakiye|kalan|available'),
  ],
  currency: [
    oneOf(
      '(fiyat|satis)?(parabirimi?|paracinsi|pb|dovizi?(cinsi|turu|tipi|kodu|birimi)?|dvz)',
      '(price)?(currency(code)?|curr?|ccy)',
    ),
  ],
};

const WITHOUT_VAT =
  /(kdv|vergi(ler)?)(haric|siz|dahildegil)|(ex|excl|excluding|exclusiveof|without|before|plus)(vat|tax|kdv)|(vat|tax)(excl(uded|usive)?|notincluded)/;

/** What a heading may say beside "price". Each is cut out in turn, so "dahil değil" is not "dahil". */
const PRICE_NOTES = {
  isNet: new RegExp(`${WITHOUT_VAT.source}|net`),
  isGross:
    /(kdv|vergi(ler)?)(dahil|li(?!ste))|(inc|incl|including|inclusiveof|with)(vat|tax)|(vat|tax)incl(uded|usive)?|gross/,
  isForeign: /euro?|avro|usd|dolar|dollar|gbp|chf|doviz(li)?|[€$£]/,
  isLira: /tl|try|₺/,
};

const keyOf = text =>
  foldText(text)
    .replaceAll('+', 'plus')
    .replace(/%\s?\d+|\d+\s?%|[^a-z\d\p{Sc}]/gu, '');

function splitPriceNotes(key) {
  const notes = {};
  for (const [note, pattern] of Object.entries(PRICE_NOTES)) {
    notes[note] = pattern.test(key);
    key = key.replace(pattern, '');
  }
  // "KDV Hariç" alone heads a price too.
  return { name: key || (notes.isNet || notes.isGross ? 'price' : ''), notes };
}

export const saysWithoutVat = text => WITHOUT_VAT.test(keyOf(text));

/** The `{column, rank}` that a heading names, with a price's notes. The lowest rank is the surest. */
export function readHeading(heading) {
  const key = keyOf(heading);
  const { name, notes } = splitPriceNotes(key);
  for (const [column, names] of Object.entries(NAMES)) {
    const rank = names.findIndex(pattern =>
      pattern.test(column === 'price' ? name : key),
    );
    if (rank < 0) continue;
    return column === 'price'
      ? { column, rank: rankOfPrice(notes), ...notes }
      : { column, rank };
  }
  return undefined;
}

/** Beside a net price, a bare "Fiyat" may be net too: only one that says "KDV dahil" wins over it. */
function rankOfPrice({ isNet, isGross, isForeign }) {
  if (isForeign) return 3;
  if (isNet) return 1;
  return isGross ? 0 : 2;
}
