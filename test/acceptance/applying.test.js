import { expect, test } from './fixtures.js';
import {
  confirm,
  expectText,
  fill,
  fillApplication,
  newForm,
  openReview,
  searchList,
  sendApplication,
} from './membership-steps.js';

test('Check 1: Membership approval', async ({ given, openPhone }) => {
  const form = newForm();
  const applicant = await openPhone();
  await fillApplication(applicant, form, applicant.expectAccessible);
  await applicant.tap('Send application');
  await expectText(applicant, 'Tick this box to send your application.');
  await applicant.expectAccessible();
  await sendApplication(applicant, form.email);
  await expectText(applicant, 'APPLICATION PENDING');
  await applicant.expectAccessible();

  const admin = await openPhone(await given.admin());
  await openReview(admin, form.taxId);
  await expectText(admin, 'No flags on this application');
  await confirm(admin, 'Approve');

  await applicant.page.reload();
  await expectText(applicant, 'Choose who to buy from');
});

test('Check 2: No approved centre', async ({ given, openPhone }) => {
  const buyer = await openPhone(await given.member());
  await buyer.tab('Search').click();
  await expectText(buyer, 'No centre has approved you yet');
  await expect(buyer.page.getByLabel('Part number')).toBeDisabled();
  await buyer.expectAccessible();

  await buyer.tap('Open the centre directory');
  await expect(buyer.heading('Choose who to buy from')).toBeVisible();
});

test('Check 3: Centre link approval', async ({ given, openPhone }) => {
  const centre = await given.centre({ name: 'Trakya Otomotiv Çorlu' });
  const buyer = await openPhone(await given.member());
  await searchList(buyer, centre.name);
  await buyer.tap('Apply');
  await expectText(buyer, 'Pending');

  const staff = await openPhone(centre.staff);
  await staff.tab('Applications').click();
  await confirm(staff, 'Approve');

  await buyer.tab('Search').click();
  await expect(buyer.page.getByLabel(`Centre: ${centre.name}`)).toBeVisible();
});

test('The draft survives a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Apply for membership');
  await phone.choice('Fleet').click();
  await fill(phone, {
    'Business name': 'Toros Filo',
    'Tax ID': '454053692',
    'Tax office': 'Seyhan',
  });
  await expectText(phone, 'A tax ID has 10 or 11 digits.');
  await fill(phone, { 'Tax ID': '454 053 6921' });
  await expectText(phone, 'This tax ID may be mistyped');
  await phone.tap('Continue');
  await fill(phone, { Phone: '0532 555' });

  await phone.page.reload();
  await phone.tap('Apply for membership');
  await expect(phone.field('Phone')).toHaveValue('0532 555');
  await phone.tap('Back');
  await expect(phone.field('Tax ID')).toHaveValue('454 053 6921');
  await expect(phone.choice('Fleet')).toBeChecked();

  await confirm(phone, 'Discard');
  await phone.tap('Apply for membership');
  await expect(phone.field('Tax ID')).toBeEmpty();
});

test('An applicant corrects the e-mail, is led to sign in, edits, and withdraws', async ({
  given,
  openPhone,
}) => {
  const { email } = await given.applicant();
  const phone = await openPhone();
  await fillApplication(phone, newForm());
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Send application');
  await phone.tap('Use another e-mail');
  await fill(phone, { 'E-mail': email.toUpperCase() });
  await phone.tap('Continue');
  await phone.tap('Send application');
  await phone.enterCode(email);
  await expectText(phone, 'This e-mail address already has an account.');
  await phone.tap('Sign in');
  await phone.tap('Send code');
  await phone.enterCode(email);

  await phone.tap('Edit application');
  await fill(phone, { Phone: '0 (212) 555 01 42' });
  await phone.tap('Back');
  await phone.expectAccessible();
  await phone.answer('Keep editing');
  await phone.tap('Save changes');
  await expectText(phone, 'Application edited');
  await expectText(phone, '0212 555 01 42');

  await confirm(phone, 'Withdraw application');
  await expectText(phone, 'Not a member yet?');
});
