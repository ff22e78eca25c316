import { BRAKE_PADS } from '../../dev/scenario.js';
import {
  memberWithCart,
  OIL_FILTER,
  openCheckout,
  orderHeading,
  search,
} from './buying.js';
import { expect, test } from './fixtures.js';

test('Check 4: Part number search', async ({ given, openPhone }) => {
  const buyer = await openPhone(
    await given.member({ centres: [await given.centre()] }),
  );
  await search(buyer, '1k0-698 151a');

  await expect(buyer.heading('1K0698151A')).toBeVisible();
  for (const shown of ['₺2.349,90', '14', 'In stock'])
    await expect(buyer.text(shown)).toBeVisible();
  await expect(buyer.field('Part number')).toHaveValue('1k0-698 151a');
  await buyer.expectAccessible();
});

test('Check 5: Brand restriction', async ({ given, openPhone }) => {
  const centre = await given.centre({
    brands: ['Volkswagen'],
    stock: [BRAKE_PADS, { ...OIL_FILTER, brand: 'Škoda' }],
  });
  const buyer = await openPhone(await given.member({ centres: [centre] }));
  await search(buyer, OIL_FILTER.partNumber);

  await expect(buyer.heading('No result at this centre.')).toBeVisible();
  await buyer.expectAccessible();
});

test('A typed number becomes an order in five taps, with one search and one submit', async ({
  given,
  openPhone,
}) => {
  const centre = await given.centre({ paymentMode: 'none' });
  const buyer = await openPhone(await given.member({ centres: [centre] }));
  await buyer.field('Part number').fill('1k0-698 151a');
  const calls = [];
  buyer.page.on('request', request =>
    calls.push(`${request.method()} ${new URL(request.url()).pathname}`),
  );

  for (const name of [
    'Search',
    'Add to cart',
    'View cart',
    /^Checkout/,
    'Submit',
  ])
    await buyer.tap(name);

  await expect(orderHeading(buyer)).toBeVisible();
  expect(calls.filter(call => /search|^P/.test(call))).toEqual([
    'GET /api/search',
    'PUT /api/cart',
    'POST /api/orders',
  ]);
});

test('A double tap adds one piece, and removes one line', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await memberWithCart(given);
  await given.stock(centre, [BRAKE_PADS, OIL_FILTER]);
  const buyer = await openPhone(member);
  await search(buyer, OIL_FILTER.partNumber);
  await buyer.button('Add to cart').dblclick();
  await expect(buyer.field('Part number')).toBeEmpty();

  await buyer.tab('Cart').click();
  await buyer.button(`Remove ${BRAKE_PADS.partNumber}`).dblclick();
  await expect(buyer.field('Quantity')).toHaveValue('1');
});

test('Wrong input gets a clear message, and the cart is kept', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await memberWithCart(given);
  const buyer = await openPhone(member);
  await search(buyer, '1-K 0');
  await expect(
    buyer.text('Enter at least 4 characters of the part number.'),
  ).toBeVisible();

  await buyer.tab('Cart').click();
  for (const typed of ['0', '1000']) {
    await buyer.field('Quantity').clear();
    await buyer.field('Quantity').pressSequentially(typed, { delay: 50 });
    await expect(buyer.text('Enter a quantity from 1 to 999.')).toBeVisible();
  }

  await openCheckout(buyer, centre);
  await buyer.field('Note').fill('x'.repeat(501));
  await expect(buyer.text('Use at most 500 characters.')).toBeVisible();
  await expect(buyer.button('Submit')).toBeDisabled();
  await buyer.tap('Back');
  await openCheckout(buyer, centre);
  await expect(buyer.field('Note')).toHaveValue('x'.repeat(501));
  await expect
    .poll(() => member.get('/cart'))
    .toMatchObject({ items: [{ quantity: 2 }] });
});
