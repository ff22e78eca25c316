import { newEmail } from '../../dev/scenario.js';
import { expect, test } from './fixtures.js';

test('Check 6: Sub-user limit', async ({ given, openPhone }) => {
  const member = await given.member({ subUserLimit: 1 });
  await given.subUser(member);
  const phone = await openPhone(member);
  async function invite() {
    await phone.tap('Invite a sub-user');
    await phone.field('Name').fill('Depo Sorumlusu');
    await phone.field('E-mail').fill(newEmail('sub'));
    await phone.answer('Send invite');
  }
  await phone.tab('Account').click();
  await phone.tap(/^Sub-users/);
  await expect(phone.heading('1 of 1 used')).toBeVisible();
  await invite();
  await expect(phone.dialog).toContainText(
    'The sub-user limit of 1 has been reached.',
  );
  await phone.expectAccessible();
  await phone.answer('Cancel');

  await phone.tap('Deactivate');
  await phone.expectAccessible();
  await phone.answer('Deactivate');
  await expect(phone.heading('0 of 1 used')).toBeVisible();
  await invite();
  await expect(phone.text('Invited')).toBeVisible();
  await phone.tap('Reactivate');
  await expect(phone.text(/^The sub-user limit of 1/)).toBeVisible();
  await phone.expectAccessible();
});

test('A sub-user has its own orders, and no centres or sub-users', async ({
  given,
  openPhone,
}) => {
  const centre = await given.centre();
  const member = await given.member({ centres: [centre] });
  const subUser = await given.subUser(member);
  await given.order(member, centre);
  const own = await given.order(subUser, centre);

  const sub = await openPhone(subUser);
  await sub.tab('Orders').click();
  await expect(sub.text(/^ORD-/)).toHaveText([own.number]);
  await expect(sub.tab('Centres')).toBeHidden();
  await sub.tab('Account').click();
  await expect(sub.button(/^Addresses/)).toBeVisible();
  await expect(sub.button(/^Sub-users/)).toBeHidden();
  await sub.expectAccessible();
  await sub.tap(/^Addresses/);
  await expect(sub.text('Business address')).toBeVisible();
  await expect(sub.button(/^(Edit|Delete) /)).toBeHidden();

  const main = await openPhone(member);
  await main.tab('Orders').click();
  await expect(main.text(/^ORD-/)).toHaveCount(2);
  await expect(main.text('Placed by Atölye Şefi')).toBeVisible();
});

test('An address is added, edited and deleted', async ({
  given,
  openPhone,
}) => {
  const phone = await openPhone(await given.member());
  await phone.tab('Account').click();
  await phone.tap(/^Addresses/);
  await phone.tap('New address');
  await phone.field('Address name').fill('Depo');
  await phone.page.getByLabel(/^City:/).click();
  await phone.page.getByLabel('Adana', { exact: true }).click();
  await phone.field('District').fill('Seyhan');
  await phone.field('Street address').fill('Sanayi Cd. 4');
  await phone.field('Postcode').fill('01100');
  await phone.field('Phone').fill('0322 555 01 44');
  await phone.expectAccessible();
  await phone.answer('Save address');
  await expect(phone.text('Sanayi Cd. 4, 01100 Seyhan/Adana')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Edit Depo');
  await phone.field('District').fill('Yüreğir');
  await phone.answer('Save address');
  await expect(phone.text(/Yüreğir\/Adana$/)).toBeVisible();

  await phone.tap('Delete Depo');
  await phone.expectAccessible();
  await phone.answer('Delete address');
  await expect(phone.text(/Adana$/)).toBeHidden();
});

test('An account can be deleted once no order is open', async ({
  given,
  openPhone,
}) => {
  const centre = await given.centre();
  const member = await given.member({ centres: [centre] });
  const order = await given.order(member, centre);
  const phone = await openPhone(member);
  await phone.tab('Account').click();
  await phone.tap('Delete account');
  await phone.expectAccessible();
  await phone.answer('Delete account');
  await expect(phone.text(/while an order is open\.$/)).toBeVisible();

  await member.post(`/orders/${order.id}/cancel`, {});
  await phone.answer('Delete account');
  await expect(phone.heading('Sign in')).toBeVisible();

  const staff = await openPhone(centre.staff);
  await staff.choice('Cancelled').click();
  await staff.tap(new RegExp(order.number));
  await expect(staff.text('Placed by a deleted user')).toBeVisible();
});
