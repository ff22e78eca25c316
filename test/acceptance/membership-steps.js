import { applicationForm, newEmail } from '../../dev/scenario.js';
import { expect } from './fixtures.js';

export const newForm = overrides =>
  applicationForm({ email: newEmail('main'), ...overrides });

export const expectText = (phone, text) =>
  expect(phone.text(text).first()).toBeVisible();

export async function fill(phone, values) {
  for (const [label, value] of Object.entries(values))
    await phone.field(label).fill(value);
}

/** Opens a dialog, types `values`, and confirms with its button of the same name. */
export async function confirm(phone, name, values = {}) {
  await phone.tap(name);
  await fill(phone, values);
  await phone.expectAccessible();
  await phone.answer(name);
  await expect(phone.dialog).toBeHidden();
}

export async function searchList({ page }, text) {
  const reply = page.waitForResponse(/[?&]q=/);
  await page.getByRole('searchbox').fill(text);
  await reply;
}

export const openRow = (phone, text) => phone.tap(new RegExp(text));

export async function openReview(phone, taxId) {
  await searchList(phone, taxId);
  await openRow(phone, taxId);
}

/** Goes from the welcome screen to the form's last step. */
export async function fillApplication(phone, form, onStep) {
  async function finishStep(values) {
    await fill(phone, values);
    await onStep?.();
    await phone.tap('Continue');
  }

  await phone.tap('Apply for membership');
  await phone.choice('Garage').click();
  await finishStep({
    'Business name': form.name,
    'Tax ID': form.taxId,
    'Tax office': form.taxOffice,
  });
  await finishStep({
    'Contact name': form.contactName,
    Phone: form.phone,
    'E-mail': form.email,
  });
  await phone.page.getByLabel(/^City:/).click();
  await phone.page.getByLabel(form.address.city, { exact: true }).click();
  await finishStep({
    District: form.address.district,
    'Street address': form.address.line,
    Postcode: form.address.postcode,
  });
}

export async function sendApplication(phone, email) {
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Send application');
  await phone.enterCode(email);
}
