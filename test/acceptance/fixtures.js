import { test as base, expect } from 'playwright/test';
import { freePort, HOST } from '../../dev/ports.js';
import { serveBuild } from '../../dev/preview/serve.js';
import { startServer } from '../support/server.js';
import { phoneOf } from './phone.js';

// The browser logs every refused request, and has no native animations.
const NOT_OURS = /^(Failed to load resource|Animated: `useNativeDriver`)/;

const isComplaint = message =>
  ['error', 'warning'].includes(message.type()) &&
  !NOT_OURS.test(message.text());

export { expect };

export const test = base.extend({
  /** The real server and the app. A worker's tests share its database. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, use) => {
      const port = await freePort();
      const server = await startServer({
        PUBLIC_URL: `http://${HOST}:${port}/api`,
      });
      const app = await serveBuild({
        port,
        apiUrl: server.url,
        outDir: process.env.APP_BUILD,
      });
      await use({ ...server, appUrl: `${app.url}/?bare` });
      await app.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  given: ({ server }, use) => use(server.given),

  /** Opens the app on a new phone, and signs `person` in if there is one. */
  async openPhone({ browser, server }, use) {
    const contexts = [];
    const complaints = [];
    await use(async person => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => complaints.push(error.message));
      page.on('console', message => {
        if (isComplaint(message)) complaints.push(message.text());
      });
      await page.goto(server.appUrl);
      const phone = phoneOf(page, server.given);
      if (person) await phone.signIn(person.email);
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(complaints).toEqual([]);
  },
});
