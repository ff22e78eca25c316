import { BRAKE_PADS, cartItem } from '../../dev/scenario.js';
import { expect, test } from './fixtures.js';

async function placedOrder(given, quantity) {
  const centre = await given.centre();
  const member = await given.member({ centres: [centre] });
  const order = await given.order(member, centre, {
    items: [cartItem(centre, BRAKE_PADS, quantity)],
  });
  return { centre, member, order };
}

async function openOrder(phone, { number }) {
  await phone.tab('Orders').click();
  await phone.tap(new RegExp(number));
  await expect(phone.heading(number)).toBeVisible();
}

test('Check 11: Order progression', async ({ given, openPhone }) => {
  const { centre, member, order } = await placedOrder(given);
  const staff = await openPhone(centre.staff);
  for (const [filter, move] of [
    ['Submitted 1', 'Accept'],
    ['Accepted 1', 'Mark ready'],
    ['Ready 1', 'Complete'],
  ]) {
    await staff.choice(filter).click();
    await staff.tap(move);
    await staff.answer(move);
    await expect(staff.heading('No orders here')).toBeVisible();
  }

  const buyer = await openPhone(member);
  await openOrder(buyer, order);
  await expect(buyer.page.getByRole('listitem')).toHaveText([
    /^Accepted.+\d\d:\d\d$/,
    /^Ready for pickup.+\d\d:\d\d$/,
    /^Completed.+\d\d:\d\d$/,
  ]);
  await buyer.expectAccessible();
});

test('A paid order that is cancelled shows both sides the refund', async ({
  given,
  openPhone,
}) => {
  const { centre, member, order } = await placedOrder(given);
  const buyer = await openPhone(member);
  await openOrder(buyer, order);
  await buyer.tap('Retry payment');
  await expect(buyer.dialog).toContainText('Have you already paid the centre?');
  await buyer.expectAccessible();
  await buyer.answer('Already paid');

  await given.payment(member, order);
  await expect(buyer.text('Paid')).toBeVisible();
  await buyer.tap('Cancel order');
  await expect(buyer.dialog).toContainText('You paid ₺4.699,80.');
  await buyer.expectAccessible();
  await buyer.answer('Cancel order');
  await expect(buyer.text('Refund due from the centre')).toBeVisible();
  await buyer.tap('Back');
  await expect(buyer.button(/ORD-.+Cancelled/)).toBeVisible();
  await buyer.expectAccessible();

  const staff = await openPhone(centre.staff);
  await staff.page.getByRole('searchbox').fill(order.number.slice(-6));
  await expect(staff.text('Refund due from the centre')).toBeVisible();
});

test('A centre rejects an order that it cannot fill, and must say why', async ({
  given,
  openPhone,
}) => {
  const { centre, member, order } = await placedOrder(given, 20);
  const staff = await openPhone(centre.staff);
  await expect(
    staff.text('1 line asks for more than your stock'),
  ).toBeVisible();
  await staff.expectAccessible();
  await openOrder(staff, order);
  await expect(staff.text('Only 14 in stock')).toBeVisible();
  await expect(staff.text(member.business.taxId)).toBeVisible();
  await staff.expectAccessible();

  await staff.tap('Reject');
  await staff.answer('Reject');
  await expect(staff.dialog).toContainText('Fill this in.');
  await staff.expectAccessible();
  await staff.choice('Out of stock').click();
  await staff.answer('Reject');
  await expect(staff.text(`${order.number} rejected.`)).toBeVisible();

  const buyer = await openPhone(member);
  await openOrder(buyer, order);
  await expect(buyer.page.getByRole('listitem')).toHaveText([
    /^RejectedWe do not have these parts in stock\./,
  ]);
});

test('Accepting an order that was just cancelled says so', async ({
  given,
  openPhone,
}) => {
  const { centre, member, order } = await placedOrder(given);
  const staff = await openPhone(centre.staff);
  await staff.tap('Accept');
  await expect(staff.dialog).toContainText('This cannot be undone');
  await staff.expectAccessible();
  await member.post(`/orders/${order.id}/cancel`, {});
  await staff.answer('Accept');
  await expect(staff.text(/^The status has changed/)).toBeVisible();
  await expect(staff.dialog).toBeHidden();
  await expect(staff.heading('No orders here')).toBeVisible();
});

test('A centre cancels an order far down its list, which keeps its place', async ({
  given,
  openPhone,
}) => {
  const { centre, member } = await placedOrder(given);
  const orders = [];
  while (orders.length < 30) orders.push(await given.order(member, centre));
  const staff = await openPhone(centre.staff);
  await staff.button('Accept').first().hover();
  await expect(async () => {
    await staff.page.mouse.wheel(0, 10_000);
    expect(await staff.text(orders.at(-1).number).isVisible()).toBe(true);
  }).toPass();

  await staff.tap(new RegExp(orders.at(-1).number));
  await staff.tap('Cancel order');
  await staff.answer('Cancel order');
  await staff.tap('Back');
  await expect(staff.choice('Submitted 30')).toBeVisible();
  await expect(staff.text(orders.at(-2).number)).toBeInViewport();
});
