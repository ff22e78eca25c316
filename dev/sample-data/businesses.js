import { ACCOUNTS } from './accounts.js';

const business = (
  name,
  type,
  email,
  phone,
  [line, district, city, postcode],
  rest,
) => ({
  name,
  type,
  email,
  phone,
  taxOffice: district,
  contactName: type === 'garage' ? 'Servis Müdürü' : 'Satın Alma Sorumlusu',
  address: { line, district, city, postcode },
  ...rest,
});

export const BUSINESSES = {
  isik: business(
    'Işık Oto Servis',
    'garage',
    ACCOUNTS.main.email,
    '0212 555 01 42',
    [
      'Dolapdere Sanayi Sitesi 7. Ada No: 12',
      'Başakşehir',
      'İstanbul',
      '34490',
    ],
    { taxId: '4540536920', taxOffice: 'İkitelli' },
  ),
  anadolu: business(
    'Anadolu Parça Dağıtım A.Ş.',
    'wholesaler',
    'siparis@anadoluparca.example',
    '0332 555 01 51',
    ['Zafer Sanayi Sitesi No: 61', 'Selçuklu', 'Konya', '42100'],
  ),
  marmara: business(
    'Marmara Lojistik Filo',
    'fleet',
    'filo@marmaralojistik.example',
    '0262 555 01 52',
    ['Liman Cad. No: 9', 'Gebze', 'Kocaeli', '41400'],
  ),
  demir: business(
    'Demir Kaporta',
    'garage',
    'info@demirkaporta.example',
    '0216 555 01 53',
    ['Bostancı Oto Sanayi No: 44', 'Ataşehir', 'İstanbul', '34752'],
  ),
  yildiz: business(
    'Yıldız Oto Elektrik',
    'garage',
    ACCOUNTS.rejected.email,
    '0242 555 01 54',
    ['Akdeniz Sanayi Sitesi 5012. Sk. 3', 'Kepez', 'Antalya', '07220'],
  ),
  resubmitted: business(
    'Demir Oto Mekanik Ltd. Şti.',
    'garage',
    'servis@demirmekanik.example',
    '0216 555 01 00',
    ['Kadosan Oto Sanayi C Blok 18', 'Ümraniye', 'İstanbul', '34775'],
  ),
};

export const WAITING = [
  business(
    'Ege Yedek Parça A.Ş.',
    'wholesaler',
    ACCOUNTS.pending.email,
    '0232 555 01 61',
    ['1. Sanayi Sitesi 2822. Sk. 40', 'Konak', 'İzmir', '35170'],
  ),
  business(
    'Çınar Otomotiv',
    'parts_shop',
    'info@cinarotomotiv.example',
    '0224 555 01 62',
    ['Küçük Sanayi Sitesi 23. Blok 5', 'Nilüfer', 'Bursa', '16120'],
    { taxId: '1234567890' },
  ),
  business(
    'Karadeniz Rot Balans',
    'other',
    'info@karadenizrot.example',
    '0462 555 01 63',
    ['Değirmendere Sanayi Sitesi No: 7', 'Ortahisar', 'Trabzon', '61100'],
    { taxId: '28461937501' },
  ),
  business(
    'Toros Filo Kiralama',
    'fleet',
    'filo@torosfilo.example',
    '0322 555 01 64',
    ['Havalimanı Cad. No: 118', 'Seyhan', 'Adana', '01100'],
  ),
  business(
    'Pusula Sigorta',
    'insurer',
    'hasar@pusulasigorta.example',
    '0312 555 01 65',
    ['Eskişehir Yolu No: 266', 'Çankaya', 'Ankara', '06510'],
  ),
];
