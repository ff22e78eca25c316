import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readSample } from '../support/samples.js';
import { CLEAN_STOCK, feedingCentre } from '../support/stock-feed.js';
import { refused, serverForFile } from '../support/suite.js';

const server = await serverForFile();
const centre = await feedingCentre(server);

const CLEAN = readSample('stock-clean.csv').toString();
const HEADER = 'Parça No;Marka;Açıklama;Fiyat;Stok';
const PLUG = 'N90813202;Škoda;Tapa;8,20;250';
const inCharset = charset => ({
  'content-type': `text/csv; charset=${charset}`,
});

async function stockFrom(file, query, headers) {
  await server.db('stockItems').delete();
  const { body } = await centre.replace(file, query, headers);
  assert.deepEqual(body.problems, []);
  return centre.stock();
}

async function problemsIn(file, query, headers) {
  const { problems } = await refused(
    centre.merge(file, query, headers),
    'stock_refused',
  );
  return problems.map(({ line, cause }) => `${line}: ${cause}`).join('\n');
}

/** A file with one part for each of these cells, in the column at `index`. */
const fileWith = (index, cells) =>
  [
    HEADER,
    ...cells.map((cell, row) =>
      [`PART${100 + row}`, 'Škoda', 'Tapa', '8', '1']
        .with(index, cell)
        .join(';'),
    ),
  ].join('\n');

async function assertReads(index, readings) {
  const stock = await stockFrom(fileWith(index, Object.keys(readings)));
  assert.deepEqual(
    stock.map(item => item.split('|')[index]),
    Object.values(readings),
  );
}

async function assertRefuses(index, causes) {
  const problems = (
    await problemsIn(fileWith(index, Object.keys(causes)))
  ).split('\n');
  Object.values(causes).forEach((cause, row) =>
    assert.match(problems[row], new RegExp(`^${row + 2}: .*${cause}`)),
  );
}

describe('the clean file gives the same stock', () => {
  const FORMS = {
    'as it is': CLEAN,
    'from Turkish Excel': readSample('stock-turkish-excel.csv'),
    'with CR line ends': CLEAN.replaceAll('\n', '\r'),
    'with no last line end': CLEAN.trim(),
    'with accents as separate marks': CLEAN.normalize('NFD'),
    'with padded cells': CLEAN.replace(/,(?! )/g, '  , '),
    'under export details': `sep=,\nMarka,Hepsi,Para birimi,TL\n"Rapor\n\n${CLEAN}`,
    'with empty and total rows': `${CLEAN} \n,,,,\nGENEL TOPLAM:,,,218377.59 TL,1476\n,,Total,,1476`,
    'twice over, header and all': CLEAN + CLEAN,
    'with a separator after each row': CLEAN.replaceAll('\n', ',\n'),
    'with rows numbered beyond the last part': `Sıra,${CLEAN.replaceAll('\n', '\n1,')}`,
    'with a stray opening quote': CLEAN.replace('Hava', '"Hava'),
  };
  for (const [form, file] of Object.entries(FORMS)) {
    it(form, async () => assert.deepEqual(await stockFrom(file), CLEAN_STOCK));
  }

  it('in the encoding that is named, and is otherwise refused by naming the option', async () => {
    const windows = readSample('stock-windows-1254.txt');
    assert.deepEqual(
      await stockFrom(windows, '', inCharset('windows-1254')),
      CLEAN_STOCK,
    );
    assert.deepEqual(
      await stockFrom(
        Buffer.from(`\ufeff${CLEAN}`, 'utf16le'),
        '',
        inCharset('"UTF-16"'),
      ),
      CLEAN_STOCK,
    );
    assert.match(
      await problemsIn(windows),
      /not UTF-8.*charset=windows-1254.*--encoding windows-1254/,
    );
    assert.match(
      await problemsIn(windows, '', inCharset('turkish')),
      /encoding "turkish" is unknown/,
    );
  });
});

describe('the header', () => {
  it('is read by its surest names, and other columns are ignored', async () => {
    const file = `Stok Kodu;PARÇA_NO;Markası;Açıklama;Parça Adı;Alış Fiyatı;Fiyat (KDV Hariç);KDV Dahil Fiyat (TL);Min. Stok;Stok Miktarı
      S-0001;N90813202;Škoda;kampanya;Tapa;5,00;6,83;8,20;10;250`;
    assert.deepEqual(await stockFrom(file), ['N90813202|skoda|Tapa|8.20|250']);
  });

  it('needs no brand column if the option names the brand', async () => {
    const file = 'Part no\tName\tPrice\tQty\nN90813202\tTapa\t8.20\t250';
    assert.deepEqual(await stockFrom(file, '?brand=SKODA'), [
      'N90813202|skoda|Tapa|8.20|250',
    ]);
    assert.match(
      await problemsIn(file),
      /^1: .*no column for the brand.*brand option/,
    );
  });

  it('is refused by name for net prices, even with skipBadRows', async () => {
    for (const heading of [
      'KDV Hariç Fiyat',
      "Birim Fiyat (KDV'siz)",
      'NET FİYAT',
      'Fiyat + %20 KDV',
      'Fiyat (KDV dahil değil)',
      'Price excl. VAT',
      'KDV hariç',
    ]) {
      const problems = await problemsIn(
        `${HEADER.replace('Fiyat', heading)}\n${PLUG}`,
        '?skipBadRows=true',
      );
      assert.ok(
        problems.startsWith(
          `1: The price column "${heading}" is headed as net.`,
        ),
        problems,
      );
    }
    assert.match(
      await problemsIn(`Fiyatlarımıza KDV dahil değildir\n${HEADER}\n${PLUG}`),
      /^1: The title .* net/,
    );
  });

  it('is refused for foreign prices, two price columns, or if there is none', async () => {
    assert.match(
      await problemsIn(HEADER.replace('Fiyat', 'Fiyat (€)')),
      /"Fiyat \(€\)" is not in lira/,
    );
    assert.match(
      await problemsIn(`${HEADER};Liste Fiyatı`),
      /"Fiyat" and "Liste Fiyatı" mean the same/,
    );
    assert.match(await problemsIn(PLUG), /no header row/);
    assert.match(await problemsIn(''), /is empty/);
    assert.match(
      await problemsIn(`${HEADER}\n${'x'.repeat(200_000)}`),
      /^2: The line is too long/,
    );
  });
});

describe('cells', () => {
  it('part numbers', async () => {
    await assertReads(0, {
      '="0000094900"': '0000094900',
      "'0012345": '0012345',
      '1109.E5': '1109E5',
      '5E0807221': '5E0807221',
      'a 000/9\\1': 'A000/9\\1',
    });
    await assertRefuses(0, {
      '1.14279E+10': 'mangled',
      '1.1427953129E10': 'mangled',
      '11427953129.0': 'mangled',
      '11,427,953,129': 'mangled',
      '#YOK': 'mangled',
      '<b>1K06</b>': 'characters',
      '1-K 0': 'shorter',
      ['A'.repeat(41)]: 'longer',
      ' - ': 'no part number',
    });
  });

  it('brands', async () => {
    await assertReads(1, {
      SKODA: 'skoda',
      ' volkswagen. ': 'volkswagen',
      'Volks-Wagen': 'volkswagen',
    });
    await assertRefuses(1, { '': 'no brand' });
  });

  it('descriptions', async () => {
    await assertReads(2, {
      '"Hortum': 'Hortum',
      'Jant 17"': 'Jant 17"',
      '"DSG" yağı': '"DSG" yağı',
      '"Boru 3/4" uzun"': 'Boru 3/4" uzun',
      '"Jant 17""\r\n\r\ngri; mat"': 'Jant 17" gri; mat',
      'Sol\\N\tsağ\0': 'Sol\\N sağ',
      '': '',
    });
    await assertRefuses(2, {
      ['a'.repeat(501)]: 'longer than 500',
      'Conta; 12': 'filled cell, "1", beyond the header',
    });
  });

  it('prices', async () => {
    await assertReads(3, {
      '1.355,90': '1355.90',
      '1,355.90': '1355.90',
      '1\u00a0355,9 TL': '1355.90',
      '₺1355': '1355.00',
      '19.989999999999998': '19.99',
      '1.35590E+03': '1355.90',
      '9.999.999,99': '9999999.99',
    });
    await assertRefuses(3, {
      '': 'no price',
      '0,00': 'not above zero',
      '-₺5': 'not above zero',
      '18,40 €': 'not in lira',
      Sorunuz: 'not a number',
      '2348,904': 'more than two decimals',
      '2,35E+03': 'rounded',
      '10.000.000': 'above',
    });
  });

  it('quantities', async () => {
    await assertReads(4, {
      '14,00': '14',
      '14 Adet': '14',
      '-3': '0',
      '3-': '0',
      '(3)': '0',
    });
    await assertRefuses(4, {
      '': 'no quantity',
      Var: 'not a number',
      '2,5': 'not a whole number',
      '8 690 000 000 000': 'too large',
    });
  });

  it('"1.355" is settled by other numbers, even far below it, or refused by name', async () => {
    const [first] = await stockFrom(
      fileWith(3, ['1.355', ...Array(5000).fill('8'), '8,20']),
    );
    assert.equal(first, 'PART100|skoda|Tapa|1355.00|1');
    assert.match(
      await problemsIn(fileWith(3, ['1.355', '8'])),
      /^2: The price "1.355" is ambiguous/,
    );
    assert.match(
      await problemsIn(fileWith(3, ['8,20', '1.355', '8.20'])),
      /^3: The price "1.355" is ambiguous/,
    );
    assert.match(
      await problemsIn(fileWith(3, ['1.355', '8.20'])),
      /^2: The price "1.355" has more than two decimals/,
    );
  });

  it('an unquoted decimal comma between commas is not read as two cells', async () => {
    assert.match(
      await problemsIn(`${HEADER};Not\n${PLUG};`.replaceAll(';', ',')),
      /^2: .*split at a decimal comma/,
    );
  });

  it('lines are counted as an editor counts them', async () => {
    const file = [
      'Stok',
      '',
      HEADER,
      'N90813202;Škoda;"Karter',
      'tapası";8,20;1',
      '',
      'N90813203;Škoda;Pul;;1',
    ].join('\r\n');
    assert.equal(await problemsIn(file), '7: The row has no price.');
  });
});
