import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { spawnServer } from '../../dev/server-process.js';
import { until } from '../../dev/until.js';
import { beginUpload, feedingCentre } from '../support/stock-feed.js';
import {
  inParallel,
  outcomes,
  refused,
  serverForFile,
} from '../support/suite.js';

const server = await serverForFile({ DATABASE_POOL_SIZE: 2 });
const { url, db, given } = server;

const HEADER = 'Parça No;Marka;Açıklama;Fiyat;Stok\n';
const partsNamed = (name, count) =>
  HEADER +
  Array.from(
    { length: count },
    (_, row) => `${name}${1000 + row};Škoda;Pul;8;1\n`,
  ).join('');

async function isWaitingForLock() {
  const { rows } = await db.raw(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

describe('uploads of stock', () => {
  it('change nothing when they are cut off', async () => {
    const centre = await feedingCentre(server);
    for (const length of [{}, { 'content-length': 1_000_000 }]) {
      const upload = await beginUpload(
        url,
        { ...centre.headers, ...length },
        partsNamed('CUT', 5000),
      );
      await centre.staff.get('/me');
      upload.cutOff();
    }
    const { body } = await centre.merge(partsNamed('NEXT', 1));
    assert.equal(body.added, 1);
    assert.deepEqual(await centre.stock(), ['NEXT1000|skoda|Pul|8.00|1']);
    assert.deepEqual(
      server.logs.filter(line => line.includes('request failed')),
      [],
    );
  });

  it('change nothing when their last bytes do not decode', async () => {
    const centre = await feedingCentre(server);
    await refused(
      centre.replace(
        Buffer.from(`${partsNamed('A', 10_000)}Š`).subarray(0, -1),
      ),
      'stock_refused',
    );
    assert.deepEqual(await centre.stock(), []);
  });

  it('change nothing when the database connection is lost, and the next one works', async () => {
    const centre = await feedingCentre(server);
    const load = centre.replace(partsNamed('A', 500_000));
    await until(async () => {
      const { rows } = await db.raw(
        'select pg_terminate_backend(pid) from pg_stat_progress_copy where datname = current_database() and tuples_processed > 0',
      );
      return rows.length > 0;
    });
    assert.ok((await load).status >= 500);
    await centre.merge(partsNamed('NEXT', 1));
    assert.deepEqual(await centre.stock(), ['NEXT1000|skoda|Pul|8.00|1']);
  });

  it('hold nobody up while they are slow, and a centre has at most four', async () => {
    const [slow, other] = await inParallel(2, () => feedingCentre(server));
    const uploads = await inParallel(5, () =>
      beginUpload(url, slow.headers, partsNamed('A', 1)),
    );
    await refused(
      Promise.race(uploads.map(({ reply }) => reply)),
      'too_many_requests',
    );

    assert.equal((await other.replace(partsNamed('B', 1))).body.added, 1);
    assert.deepEqual(
      outcomes(await Promise.all(uploads.map(upload => upload.finish()))),
      { ok: 4, too_many_requests: 1 },
    );
  });

  it('leave searches and orders working on the old stock until they commit', async () => {
    const centre = await feedingCentre(server, { stock: undefined });
    const member = await given.member({ centres: [centre] });
    const search = async part =>
      (await member.get(`/search?centreId=${centre.id}&part=${part}`)).items;
    const file = `${partsNamed('0A', 100)}1K0698151A;Volkswagen;Balata;2400;3`;

    // Parts are written in order, so this stops the load at its last row.
    const obstacle = await db.transaction();
    await obstacle('stockItems').where({ centreId: centre.id }).forUpdate();
    const loads = inParallel(3, () => centre.replace(file));
    try {
      await until(isWaitingForLock);
      assert.deepEqual(await search('0A1000'), []);
      assert.equal(
        (await given.order(member, centre)).lines[0].unitPrice,
        '2349.90',
      );
    } finally {
      await obstacle.commit();
    }
    assert.deepEqual(outcomes(await loads), { ok: 3 });
    assert.equal((await search('0A1000')).length, 1);
  });

  it('never mix when two instances load one centre', async t => {
    const second = await spawnServer({ ...server.settings, PORT: 0 });
    t.after(() => second.stop());
    const centre = await feedingCentre(server);

    const uploads = [
      await beginUpload(url, centre.headers, partsNamed('A', 20_000)),
      await beginUpload(second.url, centre.headers, partsNamed('B', 20_000)),
    ];
    // The later one must see the earlier one's parts, and so meet the guard against shrinking.
    assert.deepEqual(
      outcomes(await Promise.all(uploads.map(upload => upload.finish()))),
      { ok: 1, stock_refused: 1 },
    );
    assert.equal((await centre.stock()).length, 20_000);
  });
});

describe('the limits of a stock file', () => {
  it('refuse a declared size above 100 MB before the file is sent', async () => {
    const centre = await feedingCentre(server);
    const upload = await beginUpload(
      url,
      { ...centre.headers, 'content-length': 100 * 2 ** 20 + 1 },
      HEADER,
    );
    await refused(upload.reply, 'too_large');
    upload.cutOff();
  });

  it('refuse an undeclared size as soon as it passes 100 MB', async () => {
    const centre = await feedingCentre(server);
    const upload = await beginUpload(
      url,
      centre.headers,
      Buffer.alloc(101 * 2 ** 20, HEADER),
    );
    await refused(upload.reply, 'too_large');
    upload.cutOff();
  });

  it('refuse more than 1,000,000 rows', async () => {
    const centre = await feedingCentre(server);
    await refused(
      centre.replace(HEADER + '1000;VW;;8;1\n'.repeat(1_000_001)),
      'too_large',
    );
    assert.deepEqual(await centre.stock(), []);
  });
});
