import { BRAKE_PADS, cartItem } from '../../dev/scenario.js';
import {
  memberWithCart,
  OIL_FILTER,
  openCheckout,
  orderHeading,
  ordersOf,
  search,
  submitUnpaid,
  terminalButton,
} from './buying.js';
import { expect, test } from './fixtures.js';

/** The server takes the order, and its reply never reaches the phone, which then restarts. */
async function submitAndLoseReply(buyer, centre) {
  await openCheckout(buyer, centre);
  await buyer.page.route(
    '**/api/orders',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await submitUnpaid(buyer);
  await expect(buyer.text('Your order is not confirmed')).toBeVisible();
  await buyer.page.reload();
}

/** Holds the next order back while the buyer leaves Checkout for Search. */
async function submitAndLeave(buyer, centre) {
  await openCheckout(buyer, centre);
  const held = [];
  await buyer.page.route('**/api/orders', route => held.push(route));
  await buyer.tap('Submit');
  await expect.poll(() => held).toHaveLength(1);
  await buyer.tap('Back');
  await buyer.tab('Search').click();
  await held[0].continue();
}

test('Check 12: Offline', async ({ given, openPhone }) => {
  const centre = await given.centre();
  const member = await given.member({ centres: [centre] });
  const { number } = await given.order(member, centre);
  await given.cart(member, [cartItem(centre)]);
  const buyer = await openPhone(member);
  await buyer.tab('Orders').click();
  await expect(buyer.text(number)).toBeVisible();
  await buyer.tab('Search').click();

  await buyer.page.context().setOffline(true);
  await expect(buyer.field('Part number')).toBeDisabled();
  await buyer.tab('Orders').click();
  await expect(buyer.button(new RegExp(number))).toBeVisible();
  await expect(buyer.page.getByRole('alert')).toContainText('Offline');
  await buyer.expectAccessible();
  await openCheckout(buyer, centre);
  await expect(buyer.button('Submit')).toBeDisabled();

  await buyer.page.context().setOffline(false);
  await expect(buyer.button('Submit')).toBeEnabled();
  expect(await ordersOf(member)).toHaveLength(1);
});

test('A cold start without the server shows the cart and orders, and recovers by itself', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await memberWithCart(given);
  const { number } = await given.order(member, centre);
  await given.cart(member, [cartItem(centre)]);
  const buyer = await openPhone(member);
  const stored = () =>
    buyer.page.evaluate(() => JSON.stringify(sessionStorage));
  for (const saved of [number, 'priceSeen'])
    await expect.poll(stored).toContain(saved);

  await buyer.page.route('**/api/**', route => route.abort());
  await buyer.page.reload();
  await buyer.tab('Orders').click();
  await expect(buyer.text(number)).toBeVisible();
  await buyer.tab('Cart').click();
  await expect(buyer.button('One more')).toBeDisabled();

  await buyer.page.unroute('**/api/**');
  await expect(buyer.button('One more')).toBeEnabled();
});

test('After a lost reply and a restart, submitting again shows the one order', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await memberWithCart(given);
  const buyer = await openPhone(member);
  await submitAndLoseReply(buyer, centre);

  await buyer.tap('Submit again');
  const orders = await ordersOf(member);
  await expect(orderHeading(buyer)).toHaveText(orders[0].number);
  expect(await ordersOf(member)).toHaveLength(1);
});

test('A different order after a lost reply is told of the first, and keeps its lines', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await memberWithCart(given);
  await given.stock(centre, [OIL_FILTER]);
  const buyer = await openPhone(member);
  await submitAndLoseReply(buyer, centre);

  await buyer.tab('Search').click();
  await search(buyer, OIL_FILTER.partNumber);
  await buyer.tap('Add to cart');
  await openCheckout(buyer, centre);
  await buyer.tap('Submit');

  await expect(buyer.dialog).toContainText('Your earlier order went through');
  expect(await ordersOf(member)).toHaveLength(1);
  expect(await member.get('/cart')).toMatchObject({
    items: [{ partNumber: OIL_FILTER.partNumber }],
  });
});

test('A buyer who leaves a slow submit is told how it ended, and stays where they are', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await memberWithCart(given);
  const buyer = await openPhone(member);
  await given.stock(centre, [{ ...BRAKE_PADS, unitPrice: '2500.00' }]);
  await submitAndLeave(buyer, centre);
  await expect(
    buyer.text('Nothing was ordered. Prices have changed.'),
  ).toBeVisible();

  await given.stock(centre, [BRAKE_PADS]);
  await submitAndLeave(buyer, centre);
  await expect(
    buyer.text(/is with the centre, and not paid yet/),
  ).toBeVisible();
  await expect(buyer.heading('Find a part')).toBeVisible();
  await buyer.tap('View order');
  await expect(orderHeading(buyer)).toBeVisible();
});

test('A payment whose result is cut off is not asked for again', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await memberWithCart(given);
  const buyer = await openPhone(member);
  await openCheckout(buyer, centre);
  const started = buyer.page.waitForResponse('**/payments');
  await buyer.tap('Submit');
  const { returnUrl } = await (await started).json();
  const [{ id }] = await ordersOf(member);

  // The page says that the card was charged, and the centre's callback is still to come.
  await buyer.page.route('**/close', route => route.abort());
  await terminalButton(buyer, 'Pay').evaluate(
    (button, address) => location.assign(address),
    `${returnUrl}?orderId=${id}&result=success`,
  );
  await expect(buyer.heading('The result is not confirmed yet')).toBeVisible();
  await buyer.expectAccessible();
  await buyer.tap('Close');
  await expect(orderHeading(buyer)).toBeVisible();

  await buyer.page.unroute('**/close');
  await expect(buyer.text('Payment pending')).toBeVisible();
  await expect(buyer.button('Retry payment')).toBeHidden();
});

test('An expired session keeps its cart from the next user, and for its own', async ({
  given,
  openPhone,
  server,
}) => {
  const { centre, member } = await memberWithCart(given);
  const phone = await openPhone(member);
  await phone.tab('Cart').click();
  await expect(phone.field('Quantity')).toHaveValue('2');

  // The session ends just as an edit is on its way.
  await phone.page.route('**/api/cart', async route => {
    if (route.request().method() === 'PUT')
      await server.db('sessions').where({ userId: member.user.id }).delete();
    await route.continue();
  });
  await phone.tap('One more');
  await expect(phone.button('Send code')).toBeVisible();
  await phone.page.unroute('**/api/cart');

  await phone.signIn((await given.member({ centres: [centre] })).email);
  await phone.tab('Cart').click();
  await expect(phone.heading('Your cart is empty')).toBeVisible();
  await phone.tab('Account').click();
  await phone.tap('Sign out');
  await phone.answer('Sign out');

  await phone.signIn(member.email);
  await phone.tab('Cart').click();
  await expect(phone.field('Quantity')).toHaveValue('3');
});
