// The steps of docs/deploying.md, in order, on the production build.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startInbox } from '../../dev/inbox.js';
import { createDatabase, dropDatabase } from '../../dev/postgres.js';
import { cartItem, scenario } from '../../dev/scenario.js';
import { newDatabaseUrl } from '../../dev/scratch-stack.js';
import { spawnServer } from '../../dev/server-process.js';
import { LOCAL_SETTINGS } from '../../dev/settings.js';
import { until } from '../../dev/until.js';
import { flags, runToEnd } from '../support/programs.js';
import { readSample } from '../support/samples.js';
import { beginUpload } from '../support/stock-feed.js';

const inbox = await startInbox();
const settings = {
  ...LOCAL_SETTINGS,
  DATABASE_URL: newDatabaseUrl(),
  SMTP_URL: inbox.url,
  PUBLIC_URL: 'https://otobanko.distributor.example',
  TRUST_PROXY: 1,
  PORT: 0,
};

const npmRun = (args, overrides) =>
  runToEnd(['npm', 'run', '--silent', ...args], { ...settings, ...overrides });

async function succeed(...args) {
  const { code, stdout, stderr } = await npmRun(args);
  assert.equal(code, 0, stderr);
  return stdout;
}

const ops = async (command, options) =>
  JSON.parse(await succeed('ops', '--', command, '--json', ...flags(options)));

describe('from an empty database to a first order', () => {
  let server;
  let centreId;
  let beginFeed;

  before(() =>
    Promise.all([createDatabase(settings.DATABASE_URL), succeed('build')]),
  );

  after(async () => {
    await server?.stop();
    await Promise.all([inbox.stop(), dropDatabase(settings.DATABASE_URL)]);
  });

  it('the server refuses to start without its settings', async () => {
    const { code, stderr } = await npmRun(['start'], {
      SMTP_URL: '',
      APP_SECRET: 'short',
    });
    assert.equal(code, 1);
    assert.equal(
      stderr,
      'The setting SMTP_URL is missing.\nThe setting APP_SECRET must have 32 characters or more.\n',
    );
  });

  it('the server and the commands refuse a database with pending migrations', async () => {
    for (const args of [['start'], ['ops', 'centre:list']]) {
      const { code, stderr } = await npmRun(args);
      assert.equal(code, 1);
      assert.match(stderr, /^The database has pending migrations/);
    }
  });

  it('the operator migrates, starts the server, and adds a centre and the first people', async () => {
    assert.match(await succeed('migrate'), /up to date/);
    server = await spawnServer(settings, { from: 'build' });

    const { id, feedKey } = await ops('centre:add', {
      name: 'Başkent Otomotiv',
      city: 'Ankara',
      address: 'Şaşmaz Oto Sanayi, Etimesgut',
      phone: '0312 555 01 10',
      brands: 'Volkswagen,Škoda',
    });
    await ops('admin:add', {
      name: 'Üyelik Masası',
      email: 'uyelik@distributor.example',
    });
    await ops('staff:add', {
      centre: id,
      name: 'Parça Bankosu',
      email: 'parca@servis.example',
    });

    centreId = id;
    const headers = {
      authorization: `Bearer ${feedKey}`,
      'content-type': 'text/csv',
    };
    beginFeed = () =>
      beginUpload(server.url, headers, readSample('stock-turkish-excel.csv'));
  });

  it('the centre sends its stock', async () => {
    const upload = await beginFeed();
    assert.equal((await upload.finish()).body.added, 7);
  });

  it('a garage applies, is approved by both, and orders', async () => {
    const given = scenario({ url: server.url, inbox });
    const admin = await given.signIn('uyelik@distributor.example');
    const staff = await given.signIn('parca@servis.example');
    const garage = await given.applicant();

    const { id, version } = garage.business;
    await admin.post(`/admin/businesses/${id}/decision`, {
      action: 'approve',
      version,
    });
    await given.link(garage, { id: centreId, staff });
    const {
      items: [part],
    } = await garage.get(`/search?centreId=${centreId}&part=1k0-698 151a`);
    const { number } = await given.order(garage, staff.centre, {
      items: [cartItem(staff.centre, part, 2)],
    });

    const {
      items: [order],
    } = await staff.get('/orders');
    assert.deepEqual(
      [order.number, order.status, order.subtotal],
      [number, 'submitted', '4699.80'],
    );
    await until(() =>
      inbox.mails.some(
        ({ to, subject }) => to === staff.email && subject.includes(number),
      ),
    );
  });

  it('on SIGTERM the server takes no new calls, finishes the open one, and exits cleanly', async () => {
    const upload = await beginFeed();
    const exitCode = server.stop('SIGTERM');
    await until(() =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => !ok,
        () => true,
      ),
    );

    assert.equal((await upload.finish()).body.rows, 7);
    assert.equal(await exitCode, 0);
  });
});
