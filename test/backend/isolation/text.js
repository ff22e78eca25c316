import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { until } from '../../../dev/until.js';
import { cancel } from '../../support/requests.js';
import {
  assertHas,
  assertMentions,
  assertOmits,
  granted,
  pluck,
  refused,
} from '../../support/suite.js';
import {
  admin,
  api,
  given,
  mailsTo,
  newMarket,
  server,
} from '../../support/world.js';

const MARKUP = `<b>Usta</b> & "Oğlu" '); drop table orders; -- ? :id $1 \\ 🔧`;
const FORGERY = '\r\nBcc: spy@firma.example\r\n.\r\n{"level":60}';

/** The server's log line for this reply. Earlier lines have arrived by then. */
const logLineOf = async ({ headers }) =>
  JSON.parse(
    await until(() =>
      server.logs.findLast(line => line.includes(headers.get('x-request-id'))),
    ),
  );

describe('Markup and line breaks', () => {
  it('stay text in replies and mails', async () => {
    const centre = await given.centre();
    const text = MARKUP + FORGERY;
    const buyer = await given.member({ centres: [centre], name: text });
    const sub = await given.subUser(buyer, { name: text });
    const order = await given.order(sub, centre, { note: text });
    const { note, events, business } = await granted(
      cancel(centre.staff, order, text),
    );
    assert.deepEqual(
      [note, events[0].reason, business.name],
      [text, text, text.replaceAll('\r\n', ' ')],
    );

    const mails = (
      await Promise.all(
        [buyer, sub, centre.staff].map(({ email }) => mailsTo(email)),
      )
    ).flat();
    const quoting = mails.filter(mail => mail.text.includes(MARKUP));
    assert.equal(quoting.length, 6);
    for (const { html, headers, text: body } of quoting) {
      assert.equal(html, undefined);
      assertOmits(pluck(headers, 'key'), 'bcc');
      assertMentions(body, '{"level":60}');
    }
  });

  it('stay out of the return page and its redirect', async () => {
    const path = `/payments/return?${new URLSearchParams({ orderId: MARKUP, result: FORGERY })}`;
    assert.equal(await api.get(path), await api.get('/payments/return'));
    const { status, headers, body } = await api.send('POST', path);
    assert.deepEqual(
      [status, headers.get('location'), headers.get('bcc')],
      [303, server.url + path, null],
    );
    assertOmits(body, '<b>');
  });

  it('forge no log line', async () => {
    const path = `/orders/${encodeURIComponent(FORGERY)}`;
    assertHas(await logLineOf(await api.send('GET', path)), {
      level: 30,
      path,
      status: 401,
    });
  });
});

describe('The log', () => {
  it('names the request and its user, and holds no token, key, code, tax ID or address', async () => {
    const { buyer, centre } = await newMarket();
    const {
      email,
      accessToken,
      refreshToken,
      form: { taxId },
    } = buyer;
    await given.payment(buyer, await given.order(buyer, centre));
    const application = await given.application({ taxId });
    await refused(
      api.send('POST', '/applications', application),
      'duplicate_tax_id',
    );
    await refused(
      api.send('POST', '/applications', `{"taxId":"${taxId}",`),
      'unreadable',
    );
    const renewed = await api.post('/auth/refresh', { refreshToken });

    const line = await logLineOf(
      await admin.send('GET', `/admin/businesses?q=${taxId}`),
    );
    assertHas(line, {
      method: 'GET',
      path: '/admin/businesses',
      status: 200,
      userId: admin.user.id,
    });
    assertOmits(
      server.logs.join('\n'),
      taxId,
      email,
      application.code,
      accessToken,
      refreshToken,
      ...Object.values(renewed),
      centre.paymentSecret,
    );
  });
});
