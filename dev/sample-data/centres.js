import { fromKurus } from '@otobanko/shared';
import { BRAKE_PADS } from '../scenario.js';
import { ACCOUNTS } from './accounts.js';

// [the number's middle, description, a usual price in lira]
const PART_KINDS = [
  ['615301', 'Fren diski, ön', 3150],
  ['698451', 'Fren balatası takımı, arka', 1780],
  ['819653', 'Polen filtresi', 808],
  ['905612', 'Buji', 395],
  ['109119', 'Triger kayışı', 2140],
  ['121600', 'Devirdaim pompası', 6480],
  ['413031', 'Amortisör, ön', 5260],
  ['407151', 'Salıncak, ön sol', 4390],
  ['955425', 'Silecek süpürgesi', 720],
  ['941005', 'Far, sol', 18900],
  ['807221', 'Ön tampon', 14250],
  ['141015', 'Debriyaj seti', 12700],
  ['127177', 'Yakıt filtresi', 1130],
  ['905110', 'Ateşleme bobini', 1960],
  ['857507', 'Dış dikiz aynası, sol', 7340],
  ['121251', 'Radyatör', 8120],
  ['411315', 'Viraj demiri rotu', 940],
  ['498621', 'Teker rulmanı', 4710],
];

const MODEL_CODES = {
  Volkswagen: ['5Q0', '3G0', '2G0', '5NA'],
  Audi: ['8V0', '8W0', '4K0'],
  Škoda: ['5E0', '3V0', '6V0'],
  SEAT: ['5F0', '6F0', '575'],
};

const part = (partNumber, brand, description, unitPrice, quantity) => ({
  partNumber,
  brand,
  description,
  unitPrice,
  quantity,
});

/** Prices and stock vary from model to model, the same way on every run. */
const rangeOf = brand =>
  MODEL_CODES[brand].flatMap((code, model) =>
    PART_KINDS.map(([middle, description, lira], kind) =>
      part(
        `${code}${middle}${'FABC'[model]}`,
        brand,
        description,
        fromKurus(lira * (100 + 15 * model)),
        (kind * 7 + model * 5 + 9) % 23,
      ),
    ),
  );

const centre = (details, ...knownParts) => ({
  ...details,
  stock: [...knownParts, ...details.brands.flatMap(rangeOf)],
});

const AIR_FILTER = part('5Q0129620B', 'Škoda', 'Hava filtresi', '689.00', 9);
const OIL_FILTER = part(
  '04E115561H',
  'Volkswagen',
  'Yağ filtresi',
  '412.50',
  4,
);
const SKODA_OIL_FILTER = {
  ...OIL_FILTER,
  brand: 'Škoda',
  unitPrice: '398.00',
  quantity: 120,
};

export const CENTRES = {
  kuzey: centre(
    {
      name: 'Kuzey Otomotiv Maslak',
      brands: ['Volkswagen', 'Audi'],
      staffEmail: ACCOUNTS.kuzey.email,
    },
    BRAKE_PADS,
    OIL_FILTER,
    part('N90813202', 'Volkswagen', 'Karter tapası', '8.20', 250),
    // In stock, but of a brand that this centre may not sell.
    AIR_FILTER,
  ),
  baskent: centre(
    {
      name: 'Başkent Motorlu Araçlar',
      city: 'Ankara',
      address: 'Şaşmaz Blv. 14, Etimesgut',
      phone: '+903125550120',
      brands: ['Škoda', 'SEAT'],
      offersShipping: false,
      paymentMode: 'required',
      staffEmail: ACCOUNTS.baskent.email,
    },
    { ...BRAKE_PADS, brand: 'Škoda', unitPrice: '2289.00', quantity: 3 },
    SKODA_OIL_FILTER,
    AIR_FILTER,
  ),
  korfez: centre(
    {
      name: 'Körfez Oto Bornova',
      city: 'İzmir',
      address: '3. Sanayi Sitesi 402. Sk. 8, Bornova',
      phone: '+902325550130',
      brands: ['Volkswagen', 'Škoda'],
      paymentMode: 'none',
      paymentPageUrl: null,
      staffEmail: ACCOUNTS.korfez.email,
    },
    { ...BRAKE_PADS, unitPrice: '2410.00', quantity: 0 },
    OIL_FILTER,
    SKODA_OIL_FILTER,
    AIR_FILTER,
  ),
};
