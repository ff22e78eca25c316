import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startInbox } from '../../dev/inbox.js';
import { newEmail } from '../../dev/scenario.js';
import { flags, runToEnd } from '../support/programs.js';
import { readSample, SAMPLES } from '../support/samples.js';
import { CLEAN_STOCK, feedingCentre } from '../support/stock-feed.js';
import { refused, serverForFile } from '../support/suite.js';

const server = await serverForFile();
const { given, inbox } = server;

const OPS = [
  process.execPath,
  '--import',
  './dev/compile/register.js',
  'backend/src/ops/main.js',
];
const DETAILS = {
  name: 'Ege Otomotiv',
  city: 'izmir',
  address: '3. Sanayi Sitesi, Bornova',
  phone: '0232 555 01 10',
  brands: 'Volkswagen, Škoda,SKODA,',
};

const ops = (command, options, settings) =>
  runToEnd([...OPS, ...command.split(' '), ...flags(options)], {
    ...server.settings,
    INIT_CWD: SAMPLES,
    ...settings,
  });

async function printed(...call) {
  const { code, stdout, stderr } = await ops(...call);
  assert.equal(code, 0, stderr);
  return stdout;
}

const json = async (command, options) =>
  JSON.parse(await printed(`${command} --json`, options));

async function refusal(...call) {
  const { code, stdout, stderr } = await ops(...call);
  assert.deepEqual({ code, stdout }, { code: 1, stdout: '' });
  assert.doesNotMatch(stderr, /^ +at /m);
  return stderr.trim();
}

describe('operator commands', { concurrency: 2 }, () => {
  it('add, edit and list a centre', async () => {
    const { id } = await json('centre:add --shipping', DETAILS);
    const edited = await json('centre:edit --no-active', {
      centre: id,
      'payment-mode': 'required',
      'payment-page-url': 'https://ege.example/ode',
    });
    assert.deepEqual(edited, {
      ...DETAILS,
      id,
      city: 'İzmir',
      phone: '+902325550110',
      brands: ['Volkswagen', 'Škoda'],
      offersShipping: true,
      paymentMode: 'required',
      paymentPageUrl: 'https://ege.example/ode',
      active: false,
      stockUpdatedAt: null,
    });
    assert.match(
      await refusal('centre:edit --no-payment-page-url', { centre: id }),
      /without a payment page/,
    );
    assert.match(
      await printed('centre:list'),
      /Ege Otomotiv +İzmir +Volkswagen, Škoda +yes +required +no +never/,
    );
  });

  it('name each option that is missing or wrong', async () => {
    const { name, ...nameless } = DETAILS;
    const lines = await refusal('centre:add', {
      ...nameless,
      city: 'Bornova',
      'payment-page-url': 'http://ege.example',
    });
    assert.deepEqual(lines.split('\n'), [
      'The option --name is missing.',
      'The option --city must be one of the 81 provinces.',
      'The option --payment-page-url must be https unless it is on loopback.',
    ]);
    assert.match(
      await refusal('centre:rotate-keys', { centre: crypto.randomUUID() }),
      /^No centre has the id/,
    );
  });

  it('rotate keys, which ends the old ones', async () => {
    const centre = await feedingCentre(server);
    const { feedKey } = await json('centre:rotate-keys', { centre: centre.id });
    const file = readSample('stock-clean.csv');
    await refused(centre.replace(file), 'wrong_feed_key');
    assert.equal(
      (await centre.replace(file, '', { authorization: `Bearer ${feedKey}` }))
        .status,
      200,
    );
  });

  it('add, deactivate and list staff', async () => {
    const { id: centre } = await given.centre();
    const person = { name: 'Depo Sorumlusu', email: newEmail('staff') };
    const { id } = await json('staff:add', { ...person, centre });
    const staff = await given.signIn(person.email);
    assert.deepEqual([staff.user.id, staff.centre.id], [id, centre]);
    assert.equal(
      await refusal('admin:add', person),
      'This e-mail address already has an account.',
    );

    await printed('user:deactivate', { email: person.email.toUpperCase() });
    await refused(staff.send('GET', '/me'), 'unauthenticated');
    const { items } = await json('user:list', { centre });
    assert.deepEqual(
      items.map(({ name, active }) => [name, active]),
      [
        ['Parça Bankosu', true],
        ['Depo Sorumlusu', false],
      ],
    );
  });

  it('leave members to the app', async () => {
    const { email } = await given.applicant();
    assert.match(
      await refusal('user:deactivate', { email }),
      /belongs to a business/,
    );
  });

  it("load stock from the caller's directory", async () => {
    const { id: centre, stock } = await feedingCentre(server);
    assert.match(
      await refusal('stock:load stok.csv', { centre }),
      /samples.stok\.csv: no such file/,
    );
    const { rows, added } = await json('stock:load stock-windows-1254.txt', {
      centre,
      encoding: 'windows-1254',
    });
    assert.deepEqual([rows, added, await stock()], [8, 7, CLEAN_STOCK]);

    assert.match(
      await printed(
        'stock:load stock-problems.csv --dry-run --merge --skip-bad-rows',
        { centre },
      ),
      /^Dry run.*0 removed.*\n {2}Line 3: The row has no price\./s,
    );
  });

  it('print a refusal as one JSON object too', async () => {
    const { id: centre } = await given.centre();
    const { code, stdout, stderr } = await ops(
      'stock:load stock-problems.csv --json',
      { centre },
    );
    assert.deepEqual(
      [code, JSON.parse(stdout).problems.map(({ line }) => line)],
      [1, [3, 4, 5, 6, 7]],
    );
    assert.match(stderr, /nothing changed\.\n {2}Line 3: /);
  });

  it('send a test mail, or say why not', async () => {
    const to = newEmail('operator');
    await printed('mail:test', { to });
    assert.equal(
      inbox.mails.find(mail => mail.to === to).subject,
      'Otobanko test mail',
    );

    const stopped = await startInbox();
    await stopped.stop();
    assert.match(
      await refusal('mail:test', { to }, { SMTP_URL: stopped.url }),
      /SMTP_URL.*ECONNREFUSED/,
    );
  });

  it('give help without settings, and say first that prices include VAT', async () => {
    assert.match(
      await printed('stock:load --help', {}, { DATABASE_URL: '' }),
      /^Usage: .*\n\nPrices include VAT\./,
    );
  });
});
