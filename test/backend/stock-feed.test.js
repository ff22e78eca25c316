import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readSample } from '../support/samples.js';
import { CLEAN_STOCK, feedingCentre } from '../support/stock-feed.js';
import { refused, serverForFile } from '../support/suite.js';

const server = await serverForFile();
const { db, given } = server;

const CLEAN = readSample('stock-clean.csv').toString();
const PROBLEMS = readSample('stock-problems.csv');
const [HEADER, ...ROWS] = CLEAN.trim().split('\n');
const NO_CHANGE = {
  added: 0,
  changed: 0,
  removed: 0,
  unauthorised: 0,
  unauthorisedBrands: [],
  problemCount: 0,
  problems: [],
};
const LONG_AGO = '2020-01-01T00:00:00.000Z';

const csv = (...rows) => [HEADER, ...rows].join('\n');
const assertReport = async (reply, report) =>
  assert.deepEqual(await reply, {
    status: 200,
    body: { ...NO_CHANGE, ...report },
  });

async function stockedCentre() {
  const centre = await feedingCentre(server);
  await assertReport(centre.replace(CLEAN), { rows: 7, added: 7 });
  return centre;
}

async function searchAt(centre) {
  const member = await given.member({ centres: [centre] });
  return async part =>
    (await member.get(`/search?centreId=${centre.id}&part=${part}`)).items;
}

describe('the stock feed', () => {
  it("replaces one centre's stock, and no other's", async () => {
    const [centre, other] = [await stockedCentre(), await stockedCentre()];
    const file = CLEAN.replace('2349.90', '2400.00').replace(
      'N90813202',
      'N90813203',
    );

    await assertReport(centre.replace(file, '?dryRun=true'), {
      rows: 7,
      added: 1,
      changed: 1,
      removed: 1,
    });
    assert.deepEqual(await centre.stock(), CLEAN_STOCK);

    await assertReport(centre.replace(file), {
      rows: 7,
      added: 1,
      changed: 1,
      removed: 1,
    });
    const search = await searchAt(centre);
    assert.equal((await search('1K0698151A'))[0].unitPrice, '2400.00');
    assert.equal((await search('N90813203')).length, 1);
    assert.deepEqual(await search('N90813202'), []);
    assert.deepEqual(await other.stock(), CLEAN_STOCK);
    assert.notEqual(
      (await centre.staff.get('/centre/settings')).stockUpdatedAt,
      null,
    );
  });

  it('sees no change in the same stock written another way', async () => {
    const centre = await stockedCentre();
    await assertReport(centre.replace(readSample('stock-turkish-excel.csv')), {
      rows: 7,
    });
  });

  it('merges without removing, and counts and hides unauthorised brands', async () => {
    const centre = await stockedCentre();
    await assertReport(
      centre.merge(
        csv(
          'N90813202,Volkswagen,Tapa,8.20,250',
          'WHT003857,SEAT,Sensör,900,2',
        ),
      ),
      {
        rows: 2,
        added: 1,
        changed: 1,
        unauthorised: 1,
        unauthorisedBrands: ['SEAT'],
      },
    );
    assert.deepEqual(await centre.stock(), [
      ...CLEAN_STOCK.slice(0, 6),
      'N90813202|volkswagen|Tapa|8.20|250',
      'WHT003857|seat|Sensör|900.00|2',
    ]);
    assert.deepEqual(await (await searchAt(centre))('WHT003857'), []);
  });

  it('refuses to remove more than half of the parts, unless that is allowed', async () => {
    const centre = await stockedCentre();
    const { problems } = await refused(
      centre.replace(csv(...ROWS.slice(4))),
      'stock_refused',
    );
    assert.match(
      problems[0].cause,
      /remove 4 of the centre's 7 parts.*allowShrink/,
    );

    await assertReport(centre.replace(csv(...ROWS.slice(3))), {
      rows: 4,
      removed: 3,
    });
    await assertReport(centre.replace(csv(...ROWS.slice(5))), {
      rows: 2,
      removed: 2,
    });
    await assertReport(centre.replace(csv(), '?allowShrink=true'), {
      rows: 0,
      removed: 2,
    });
  });

  it('changes nothing for a wrong key, type or option', async () => {
    const centre = await feedingCentre(server);
    for (const authorization of [
      '',
      'Bearer wrong',
      `Bearer ${centre.staff.accessToken}`,
    ]) {
      await refused(
        centre.replace(CLEAN, '', { authorization }),
        'wrong_feed_key',
      );
    }
    await refused(
      centre.replace(CLEAN, '', { 'content-type': 'multipart/form-data' }),
      'unreadable',
    );
    for (const query of [
      '?dryrun=true',
      '?dryRun=yes',
      '?dryRun',
      '?dryRun=&brand=Audi',
    ]) {
      await refused(centre.replace(CLEAN, query), 'invalid');
    }
    assert.deepEqual(await centre.stock(), []);
  });
});

describe('a file with problems', () => {
  const problems = [
    { line: 3, cause: 'The row has no price.' },
    { line: 4, cause: 'The row has no part number.' },
    { line: 5, cause: 'The currency "EUR" is not lira.' },
    { line: 6, cause: 'The same part is on line 2 with another price.' },
    {
      line: 7,
      cause:
        'The part number "1,14279E+10" was mangled by a spreadsheet. Format the column as text, and export it again.',
    },
  ];

  it('changes nothing, and each problem is named by line and cause', async () => {
    const centre = await stockedCentre();
    await refused(centre.replace(PROBLEMS), 'stock_refused', {
      problemCount: 5,
      problems,
    });
    assert.deepEqual(await centre.stock(), CLEAN_STOCK);
  });

  it('loads only its good rows with skipBadRows', async () => {
    const centre = await feedingCentre(server);
    await assertReport(centre.replace(PROBLEMS, '?skipBadRows=true'), {
      rows: 7,
      added: 1,
      problemCount: 5,
      problems,
    });
    assert.deepEqual(await centre.stock(), CLEAN_STOCK.slice(-1));
  });

  it('leaves the parts that its bad rows name as they were', async () => {
    const centre = await stockedCentre();
    await assertReport(centre.replace(PROBLEMS, '?skipBadRows=true'), {
      rows: 7,
      removed: 3,
      problemCount: 5,
      problems,
    });
    assert.deepEqual(await centre.stock(), [
      CLEAN_STOCK[2],
      ...CLEAN_STOCK.slice(4),
    ]);
  });

  it('has its first hundred listed, and all counted', async () => {
    const centre = await feedingCentre(server);
    const report = await refused(
      centre.merge(csv(...Array(250).fill('N90813202,Škoda,Tapa,,1'))),
      'stock_refused',
      { problemCount: 250 },
    );
    assert.deepEqual(
      [report.problems.length, report.problems.at(-1).line],
      [100, 101],
    );
  });
});

describe('the age that search shows', () => {
  /** Whether the brake pads and the plug look fresh after `load`, in a stock from long ago. */
  async function freshAfter(load) {
    const centre = await stockedCentre();
    await db('stockItems')
      .where({ centreId: centre.id })
      .update({ updatedAt: LONG_AGO });
    await db('centres')
      .where({ id: centre.id })
      .update({ stockConfirmedAt: LONG_AGO });
    assert.equal((await load(centre)).status, 200);

    const search = await searchAt(centre);
    const isFresh = async part =>
      (await search(part))[0].updatedAt !== LONG_AGO;
    return {
      pads: await isFresh('1K0698151A'),
      plug: await isFresh('N90813202'),
    };
  }

  it('starts again for every part of a replacement, changed or not', async () => {
    assert.deepEqual(await freshAfter(centre => centre.replace(CLEAN)), {
      pads: true,
      plug: true,
    });
  });

  it('starts again only for the parts that a merge names', async () => {
    assert.deepEqual(await freshAfter(centre => centre.merge(csv(ROWS[0]))), {
      pads: true,
      plug: false,
    });
  });

  it('stays for a part whose row was skipped', async () => {
    const file = CLEAN.replace('8.20', '');
    assert.deepEqual(
      await freshAfter(centre => centre.replace(file, '?skipBadRows=true')),
      { pads: true, plug: false },
    );
  });

  it('stays after a dry run', async () => {
    assert.deepEqual(
      await freshAfter(centre => centre.replace(CLEAN, '?dryRun=true')),
      { pads: false, plug: false },
    );
  });
});
