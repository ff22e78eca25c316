import { cartItem } from '../scenario.js';

const REASONS = {
  rejected: 'Parça üretimden kalktı; muadili için bizi arayın.',
  shipped: 'Kargo takip no: 4471 0025 318',
};

/** Oldest first. Between them they show every order status and payment outcome. */
export async function placeOrders(
  given,
  { kuzey, baskent, korfez },
  { isik, workshop, anadolu },
) {
  const depot = await isik.post('/addresses', {
    label: 'Kaporta atölyesi',
    line: 'Bağcılar Güngören Sanayi Sitesi 4. Blok No: 21',
    district: 'Başakşehir',
    city: 'İstanbul',
    postcode: '34490',
    phone: '0212 555 01 43',
  });
  const shipping = { delivery: 'shipping', shippingAddressId: depot.id };
  const orders = [
    {
      buyer: isik,
      centre: kuzey,
      card: 'pay',
      moves: ['accepted', 'shipped', 'completed'],
      ...shipping,
    },
    {
      buyer: anadolu,
      centre: korfez,
      moves: ['accepted', 'ready', 'completed'],
    },
    { buyer: isik, centre: kuzey, moves: ['rejected'] },
    { buyer: workshop, centre: kuzey, card: 'pay', moves: ['cancelled'] },
    { buyer: isik, centre: kuzey, moves: ['accepted', 'shipped'], ...shipping },
    { buyer: isik, centre: baskent, card: 'pay', moves: ['accepted', 'ready'] },
    {
      buyer: workshop,
      centre: kuzey,
      moves: ['accepted'],
      note: 'İş emri 2214, öğleden sonra alınacak.',
    },
    { buyer: anadolu, centre: korfez },
    { buyer: isik, centre: baskent, card: 'decline' },
    { buyer: anadolu, centre: kuzey, card: 'pay' },
    { buyer: isik, centre: kuzey, note: 'Araç liftte, acil.' },
  ];

  for (const [
    index,
    { buyer, centre, card, moves = [], ...options },
  ] of orders.entries()) {
    const parts = centre.stock.slice(
      4 + index * 3,
      5 + index * 3 + (index % 4),
    );
    const order = await given.order(buyer, centre, {
      items: parts.map((part, line) =>
        cartItem(centre, part, 1 + ((index + line) % 3)),
      ),
      paymentChoice: card ? 'pay_now' : 'later',
      ...options,
    });
    if (card) await given.payment(buyer, order, card);
    for (const to of moves)
      await centre.staff.post(`/orders/${order.id}/status`, {
        to,
        reason: REASONS[to],
      });
  }
}
