import { expect, test } from './fixtures.js';
import { confirm } from './membership-steps.js';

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
  await staff.tab('Applications, 1').click();
  await staff.button('Reject').waitFor();
  await staff.expectAccessible();
  await confirm(staff, 'Reject', { Reason: 'Vergi levhası eksik.' });
  await expect(buyer.text('Vergi levhası eksik.')).toBeVisible();
  await buyer.expectAccessible();

  await buyer.tap('Apply again');
  await confirm(staff, 'Approve');
  await buyer.tap('Search here');
  await expect(buyer.page.getByLabel(/: Çukurova Oto$/)).toBeVisible();

  await staff.choice('Approved 1').click();
  await confirm(staff, 'Revoke approval', { Reason: 'Vadesi geçmiş borç.' });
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
