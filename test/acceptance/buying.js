import { cartItem } from '../../dev/scenario.js';

export const OIL_FILTER = {
  partNumber: '04E115561H',
  brand: 'Volkswagen',
  description: 'Yağ filtresi',
  unitPrice: '412.50',
  quantity: 4,
};

/** A member of one centre, with two of each of the centre's parts in the cart. */
export async function memberWithCart(given, settings) {
  const centre = await given.centre(settings);
  const member = await given.member({ centres: [centre] });
  await given.cart(
    member,
    centre.stock.map(part => cartItem(centre, part)),
  );
  return { centre, member };
}

export const ordersOf = async member => (await member.get('/orders')).items;

export async function search(phone, typed) {
  await phone.field('Part number').fill(typed);
  await phone.tap('Search');
}

export async function openCheckout(phone, centre) {
  await phone.tab('Cart').click();
  await phone.tap(`Checkout: ${centre.name}`);
}

export async function submitUnpaid(phone) {
  await phone.choice(/Send without payment/).click();
  await phone.tap('Submit');
}

export const terminalButton = (phone, name) =>
  phone.page.frameLocator('iframe').getByRole('button', { name, exact: true });

export const orderHeading = phone => phone.heading(/^ORD-\d{4}-\d{6}$/);
