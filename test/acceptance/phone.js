import axe from 'axe-core';
import { expect } from 'playwright/test';

/** The app in `page`, as its user meets it. A string names a thing exactly. */
export function phoneOf(page, given) {
  const byRole = role => name => page.getByRole(role, { name, exact: true });
  const phone = {
    page,
    dialog: page.getByRole('dialog'),
    button: byRole('button'),
    heading: byRole('heading'),
    choice: byRole('radio'),
    field: byRole('textbox'),
    tab: name => page.getByRole('tab', { name }),
    text: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: name => phone.button(name).click(),

    /** Taps a button of the open dialog. */
    answer: name =>
      phone.dialog.getByRole('button', { name, exact: true }).click(),

    async enterCode(email) {
      await phone.field('8-digit code').waitFor();
      await phone.field('8-digit code').fill(given.lastCode(email));
    },

    async signIn(email) {
      await phone.field('E-mail').fill(email);
      await phone.tap('Send code');
      await phone.enterCode(email);
    },

    /** Tries again while a dialog or toast is still fading in. */
    async expectAccessible() {
      await page.evaluate(axe.source);
      await expect.poll(() => page.evaluate(seriousFindings)).toEqual([]);
    },
  };
  return phone;
}

async function seriousFindings() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
