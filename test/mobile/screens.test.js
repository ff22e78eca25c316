import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../dev/fake-api';
import { openApp, openTab, pass, signIn, tap, type } from './support/phone';

let fake;

beforeEach(() => {
  fake = createFakeApi();
});

const expectText = text =>
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

async function search(part = '1k0-698 151a') {
  await type('Part number', part);
  await tap('Search');
}

async function openFilledCart() {
  await openApp(fake.api, 'garage');
  await search();
  await tap('Add to cart');
  await openTab('Cart');
}

async function submit() {
  await tap(/^Checkout/);
  await tap(/^Submit/);
}

describe('signing in', () => {
  test.each([
    ['garage', ['Search', 'Cart', 'Orders', 'Centres', 'Account']],
    ['foreman', ['Search', 'Cart', 'Orders', 'Account']],
    ['staff', ['Orders', 'Applications', 'Settings']],
    ['admin', ['Queue, 1', 'Members', 'Account']],
  ])('gives %s the tabs of their role', async (userId, tabs) => {
    await openApp(fake.api, userId);

    expect(
      screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
    ).toEqual(tabs);
  });

  test.each(['pending', 'rejected'])(
    'shows a %s applicant only their status',
    async status => {
      fake.records.businesses[1].status = status;
      await openApp(fake.api, 'applicant');

      expectText(new RegExp(`Application ${status}`, 'i'));
      expect(screen.queryAllByRole('tab')).toHaveLength(0);
    },
  );

  test('takes a member without a centre to the directory', async () => {
    fake.records.links.pop();
    await openApp(fake.api, 'garage');

    expectText('Choose who to buy from');
  });
});

describe('ordering', () => {
  test('finds a part as it is typed, and says when there is none', async () => {
    await openApp(fake.api, 'garage');
    await search();
    expectText('₺2.349,90');

    await search('5Q0 000');
    expectText('No result at this centre.');

    await search('1-K.0');
    expectText('Enter at least 4 characters of the part number.');
  });

  test('adds up the cart and saves it', async () => {
    await openFilledCart();
    await tap(/^One more/);

    expectText('₺4.699,80');
    expect(fake.records.cart.items).toMatchObject([{ quantity: 2 }]);
  });

  test('staff take an order to completed', async () => {
    await openFilledCart();
    await submit();
    screen.unmount();

    await openApp(fake.api, 'staff');
    await tap(/ORD-2027-000001/);
    for (const move of ['Accept', 'Mark ready', 'Complete']) {
      await tap(move);
      await tap(move);
    }

    expectText('Completed');
    expect(fake.records.orders[0].events.map(event => event.to)).toEqual([
      'accepted',
      'ready',
      'completed',
    ]);
  });
});

describe('when the server says no', () => {
  test('401 leads to sign-in, and keeps a cart edit that was not saved', async () => {
    await openFilledCart();
    fake.failWith(401);
    await tap(/^One more/);
    expectText(/Your session has ended/);

    fake.failWith(null);
    await signIn('garage');
    await openTab('Cart');
    expectText('₺4.699,80');
  });

  test('403 shows its reason, and no banner', async () => {
    await openApp(fake.api, 'garage');
    fake.failWith(403);
    await search();

    expectText('This centre has not approved your business.');
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });

  test('409 on a move says that the order changed', async () => {
    await openFilledCart();
    await submit();
    await tap('Cancel order');
    fake.failWith(409);
    await tap('Cancel order');

    expectText(/This changed while you were looking at it/);
  });

  test('409 on submit asks before it orders at the new price', async () => {
    await openFilledCart();
    fake.records.stock[0].unitPrice = '2500.00';
    await submit();
    expectText('Prices have changed');
    expect(fake.records.orders).toEqual([]);

    await tap('Confirm and submit');
    expect(fake.records.orders).toMatchObject([
      { lines: [{ unitPrice: '2500.00' }] },
    ]);
  });

  test('a timeout shows the banner, which clears by itself', async () => {
    await openApp(fake.api, 'garage');
    fake.failWith('timeout');
    await search();
    expectText('Offline');
    expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();

    fake.failWith(null);
    await pass(5000);
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });
});
