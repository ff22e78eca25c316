import { memberWithCart } from './buying.js';
import { expect, test } from './fixtures.js';

test('A wrong address or code gets a clear message, and the right code signs in', async ({
  given,
  openPhone,
}) => {
  const { member } = await memberWithCart(given);
  const phone = await openPhone();
  await phone.field('E-mail').fill('info@example');
  await phone.tap('Send code');
  await expect(phone.text(/^Enter an e-mail address/)).toBeVisible();
  await phone.expectAccessible();

  await phone.field('E-mail').fill(` ${member.email.toLocaleUpperCase('tr')} `);
  await phone.tap('Send code');
  await phone.field('8-digit code').fill('0000 0000');
  await expect(phone.text('The code is wrong or has expired.')).toBeVisible();
  await phone.expectAccessible();

  await phone.enterCode(member.email);
  await expect(phone.heading('Find a part')).toBeVisible();
});

test('Signing out leaves the language on the phone, and nothing of the user', async ({
  given,
  openPhone,
}) => {
  const { member } = await memberWithCart(given);
  const phone = await openPhone(member);
  await phone.tab('Account').click();
  await phone.choice('Türkçe').click();
  await phone.tap('Çıkış yap');
  await phone.answer('Çıkış yap');
  await expect(phone.button('Kod gönder')).toBeVisible();

  await phone.page.reload();
  await expect(phone.button('Kod gönder')).toBeVisible();
  expect(
    await phone.page.evaluate(() => JSON.stringify(sessionStorage)),
  ).not.toContain(member.user.id);
});
