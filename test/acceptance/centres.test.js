import { expect, test } from './fixtures.js';

test('A buyer is rejected, applies again, is approved and then revoked', async ({
  given,
  openPhone,
}) => {
  const centre = await given.centre({ name: 'Çukurova Oto' });
  const buyer = await openPhone(await given.member());
  await buyer.page.getByRole('searchbox').fill('cukurova');
  await expect(buyer.heading('Now apply to a centre')).toBeHidden();
  await buyer.tap('Apply');
  await expect(buyer.text('Pending')).toBeVisible();

  const staff = await openPhone(centre.staff);
  async function decide(action, reason) {
    await staff.tap(action);
    if (reason) await staff.field('Reason').fill(reason);
    await staff.expectAccessible();
    await staff.answer(action);
    await expect(staff.dialog).toBeHidden();
  }
  await staff.tab('Applications, 1').click();
  await decide('Reject', 'Vergi levhası eksik.');
  await expect(buyer.text('Vergi levhası eksik.')).toBeVisible();
  await buyer.expectAccessible();

  await buyer.tap('Apply again');
  await decide('Approve');
  await buyer.tap('Search here');
  await expect(buyer.page.getByLabel(/: Çukurova Oto$/)).toBeVisible();

  await staff.choice('Approved 1').click();
  await decide('Revoke approval', 'Vadesi geçmiş borç.');
  await buyer.tab('Centres').click();
  await expect(buyer.text('Vadesi geçmiş borç.')).toBeVisible();
  await expect(buyer.button('Apply again')).toBeEnabled();
});

test('A centre changes its shipping and payment mode', async ({
  given,
  openPhone,
}) => {
  const centre = await given.centre();
  const staff = await openPhone(centre.staff);
  await staff.tab('Settings').click();
  await expect(staff.text(/^Stock updated /)).toBeVisible();
  await staff.page.getByRole('switch', { name: 'Offer shipping' }).click();
  await expect(staff.text('Setting saved.')).toBeVisible();
  await staff.expectAccessible();
  await staff.choice(/^Card required/).click();
  await expect
    .poll(() => centre.staff.get('/centre/settings'))
    .toMatchObject({ offersShipping: false, paymentMode: 'required' });
});
