import { BRAKE_PADS, cartItem } from '../../dev/scenario.js';
import {
  memberWithCart,
  OIL_FILTER,
  openCheckout,
  orderHeading,
  ordersOf,
  submitUnpaid,
  terminalButton,
} from './buying.js';
import { expect, test } from './fixtures.js';

test('Check 7: Multi-centre cart', async ({ given, openPhone }) => {
  const centres = [
    await given.centre(),
    await given.centre({ name: 'Başkent Motorlu Araçlar' }),
  ];
  const member = await given.member({ centres });
  await given.cart(
    member,
    centres.map(centre => cartItem(centre)),
  );
  const buyer = await openPhone(member);

  await openCheckout(buyer, centres[0]);
  await submitUnpaid(buyer);
  await expect(orderHeading(buyer)).toBeVisible();
  await buyer.tap('Back');

  await expect(buyer.button(/^Checkout/)).toHaveAccessibleName(
    `Checkout: ${centres[1].name}`,
  );
  expect(await ordersOf(member)).toMatchObject([{ centreId: centres[0].id }]);
  await buyer.expectAccessible();
});

test('Check 8: Shipping unavailable', async ({ given, openPhone }) => {
  const { centre, member } = await memberWithCart(given, {
    offersShipping: false,
  });
  const buyer = await openPhone(member);
  await openCheckout(buyer, centre);

  await expect(buyer.choice(/Pickup/)).toBeChecked();
  await expect(buyer.choice(/Shipping/)).toHaveCount(0);
  await buyer.expectAccessible();
});

test('Check 9: Required payment', async ({ given, openPhone, server }) => {
  const { centre, member } = await memberWithCart(given, {
    paymentMode: 'required',
  });
  const buyer = await openPhone(member);
  await openCheckout(buyer, centre);
  await buyer.tap('Submit');
  await expect(terminalButton(buyer, 'Pay')).toBeVisible();
  await expect(buyer.text(new URL(centre.paymentPageUrl).host)).toBeVisible();
  await buyer.tap('Close');

  await expect(buyer.text('Unpaid')).toBeVisible();
  const [{ id: orderId }] = await ordersOf(member);
  await expect
    .poll(() => server.db('paymentAttempts').where({ orderId }).pluck('state'))
    .toEqual(['abandoned']);

  await buyer.tap('Retry payment');
  await terminalButton(buyer, 'Decline').click();
  await expect(buyer.text('Payment failed')).toBeVisible();

  await buyer.tap('Retry payment');
  await terminalButton(buyer, 'Pay, with a late callback').click();
  await expect(buyer.text('Payment pending')).toBeVisible();
  await expect(buyer.button('Retry payment')).toBeHidden();
  await expect(buyer.text('Paid')).toBeVisible();
});

test('Check 10: Price change', async ({ given, openPhone }) => {
  const { centre, member } = await memberWithCart(given);
  const buyer = await openPhone(member);
  await openCheckout(buyer, centre);
  await given.stock(centre, [{ ...BRAKE_PADS, unitPrice: '2500.00' }]);
  await submitUnpaid(buyer);
  await expect(buyer.dialog).toContainText('₺2.349,90₺2.500,00');
  await buyer.expectAccessible();

  await given.stock(centre, [{ ...BRAKE_PADS, unitPrice: '2000.00' }]);
  await buyer.answer('Confirm and submit');
  await expect(buyer.dialog).toContainText('₺2.500,00₺2.000,00');
  expect(await ordersOf(member)).toEqual([]);

  await buyer.answer('Confirm and submit');
  await expect(orderHeading(buyer)).toBeVisible();
  expect(await ordersOf(member)).toMatchObject([{ subtotal: '4000.00' }]);
});

test('A paid order with shipping and a separate invoice address', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await memberWithCart(given);
  const buyer = await openPhone(member);
  await openCheckout(buyer, centre);
  await buyer.choice('Shipping').click();
  await expect(buyer.button('Submit')).toBeDisabled();
  await buyer.choice(/Işık Oto Servis/).click();

  await buyer.page.getByRole('switch').click();
  await buyer.button('New address').last().click();
  const typed = [
    'Muhasebe',
    'Liman Cad. 9',
    'Konak',
    '35170',
    '0232 555 01 61',
  ];
  for (const [index, text] of typed.entries())
    await buyer.dialog.getByRole('textbox').nth(index).fill(text);
  await buyer.page.getByLabel(/^City:/).click();
  await buyer.field('Type to filter').fill('izm');
  await buyer.page.getByLabel('İzmir', { exact: true }).click();
  await buyer.answer('Save address');
  await expect(buyer.dialog).toBeHidden();

  await buyer.tap('Submit');
  await terminalButton(buyer, 'Pay').click();
  await expect(buyer.text('Paid')).toBeVisible();
  const [{ id }] = await ordersOf(member);
  expect(await centre.staff.get(`/orders/${id}`)).toMatchObject({
    paymentStatus: 'paid',
    shippingAddress: member.form.address,
    invoiceAddress: { label: 'Muhasebe', city: 'İzmir' },
  });
});

test('A vanished part and withdrawn shipping each leave a way on', async ({
  given,
  openPhone,
  server,
}) => {
  const { centre, member } = await memberWithCart(given, {
    stock: [BRAKE_PADS, OIL_FILTER],
  });
  const buyer = await openPhone(member);
  await openCheckout(buyer, centre);
  await buyer.choice('Shipping').click();
  await buyer.choice(/Işık Oto Servis/).click();

  await centre.staff.patch('/centre/settings', { offersShipping: false });
  await server
    .db('stockItems')
    .where({ centreId: centre.id, partNumber: OIL_FILTER.partNumber })
    .delete();
  await submitUnpaid(buyer);

  await buyer.tap('Remove from cart');
  await expect(buyer.text('Choose a delivery.')).toBeVisible();
  await buyer.choice(/Pickup/).click();
  await buyer.tap('Submit');
  await expect(orderHeading(buyer)).toBeVisible();
  expect(await ordersOf(member)).toMatchObject([
    { delivery: 'pickup', lineCount: 1 },
  ]);
});
