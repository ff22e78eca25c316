import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { HOST, listen } from '../ports.js';
import { isGenuine, sendCallback } from './contract.js';
import { paymentPage, refusalPage } from './pages.js';

const LATE_MS = 6000;
const RETRY_MS = 2000;
const TRIES = 30;

/** Every centre's payment page, at `<url>/<centreId>`. `secretOf(centreId)` gives its payment secret. */
export async function startCardTerminal({ port, secretOf }) {
  const chargedOrders = new Set();

  async function report(secret, payment, result, tries = TRIES) {
    if (
      !server.listening ||
      tries === 0 ||
      (await sendCallback(secret, payment, result))
    )
      return;
    setTimeout(report, RETRY_MS, secret, payment, result, tries - 1).unref();
  }

  async function charge(secret, payment, choice) {
    const result = choice === 'decline' ? 'failure' : 'success';
    if (result === 'success') chargedOrders.add(payment.orderId);
    if (choice === 'pay_late')
      setTimeout(report, LATE_MS, secret, payment, result).unref();
    else await report(secret, payment, result);
    return `${payment.returnUrl}?${new URLSearchParams({ orderId: payment.orderId, result })}`;
  }

  const server = createServer(async (request, response) => {
    const show = (status, html) =>
      response.writeHead(status, { 'content-type': 'text/html' }).end(html);
    const { pathname, searchParams } = new URL(request.url, url);
    const payment = Object.fromEntries(searchParams);
    const secret = await secretOf(pathname.slice(1));
    const choice = new URLSearchParams(await text(request)).get('choice');

    if (!secret || !isGenuine(secret, payment))
      return show(
        403,
        refusalPage('This payment link is not genuine, or has expired.'),
      );
    if (chargedOrders.has(payment.orderId))
      return show(409, refusalPage('This order has already been charged.'));
    if (!choice) return show(200, paymentPage(payment));
    return response
      .writeHead(303, { location: await charge(secret, payment, choice) })
      .end();
  });
  const url = `http://${HOST}:${await listen(server, port)}`;

  return { url, stop: () => server.close().closeAllConnections() };
}
