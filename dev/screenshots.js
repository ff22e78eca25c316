// `npm run screenshots`: the README's picture, from the real app on the sample data.
import { chromium } from 'playwright';
import { runProgram } from '../backend/src/common/startup.js';
import { chromiumOptions } from './chromium.js';
import { freePort, HOST } from './ports.js';
import { startPreview } from './preview/serve.js';
import { ACCOUNTS } from './sample-data/accounts.js';
import { loadSampleData } from './sample-data/index.js';
import { startScratchStack } from './scratch-stack.js';

const PICTURE = 'docs/screens.png';
const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Istanbul',
};

const tap = (page, name) => page.getByRole('button', { name }).first().click();

/** Each scene yields whenever its screen is worth a picture. */
const SCENES = {
  async *main(page) {
    await page.getByLabel('Centre: ').click();
    await page.getByLabel('Kuzey Otomotiv Maslak', { exact: true }).click();
    await page.getByLabel('Part number').fill('1k0-698 151a');
    await tap(page, 'Search');
    await page.getByLabel('Quantity').fill('2');
    yield;
    for (const name of ['Add to cart', 'View cart', 'Checkout'])
      await tap(page, name);
    yield;
  },
  async *kuzey(page) {
    await page.getByText('ORD-').first().waitFor();
    yield;
  },
  async *admin(page) {
    await tap(page, 'Demir Oto Mekanik');
    await page.getByText('Sarıgazi').first().waitFor();
    yield;
  },
};

async function signIn(page, given, email) {
  await page.getByLabel('E-mail').fill(email);
  await tap(page, 'Send code');
  await page.getByLabel('8-digit code').waitFor();
  await page.getByLabel('8-digit code').fill(given.lastCode(email));
}

async function pictureAtRest(page) {
  await page.mouse.click(PHONE.viewport.width - 1, 0);
  await page.waitForTimeout(1000);
  const picture = await page.screenshot();
  return `<img style="border-radius: 24px" src="data:image/png;base64,${picture.toString('base64')}">`;
}

await runProgram(async () => {
  const browser = await chromium.launch(chromiumOptions());
  const port = await freePort();
  const stack = await startScratchStack({
    PUBLIC_URL: `http://${HOST}:${port}/api`,
  });
  const preview = await startPreview({
    port,
    apiUrl: stack.url,
    inbox: stack.inbox,
    accounts: [],
  });
  try {
    await loadSampleData(stack);
    const pictures = [];
    for (const [account, scene] of Object.entries(SCENES)) {
      const page = await browser.newPage(PHONE);
      await page.goto(`${preview.url}/?bare`);
      await signIn(page, stack.given, ACCOUNTS[account].email);
      const steps = scene(page);
      while (!(await steps.next()).done)
        pictures.push(await pictureAtRest(page));
    }

    const sheet = await browser.newPage();
    await sheet.setContent(
      `<main style="display: inline-flex; gap: 20px; padding: 20px; background: gainsboro">${pictures.join('')}</main>`,
    );
    await sheet.locator('main').screenshot({ path: PICTURE });
    console.log(`Wrote ${PICTURE}`);
  } finally {
    await Promise.all([browser.close(), preview.stop(), stack.stop()]);
  }
});
