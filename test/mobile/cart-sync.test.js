import fc from 'fast-check';
import { createFakeApi } from '../../dev/fake-api';
import { ApiError } from '../../mobile/src/api/ApiError';
import { createCartStore } from '../../mobile/src/cart/cartStore';
import { createScopedStorage } from '../../mobile/src/storage/scopedStorage';
import { createMemoryStorage } from './support/memory-storage';

const piecesIn = lines => lines.reduce((sum, line) => sum + line.quantity, 0);

function ignoreOffline(error) {
  if (error.code !== 'offline') throw error;
}

function createPhone(api) {
  const phone = { connection: 'good' };
  const storage = createScopedStorage(createMemoryStorage(), 'garage');
  const overConnection = call => async body => {
    if (phone.connection === 'losesRequests') throw ApiError.offline();
    return call(body).finally(() => {
      if (phone.connection === 'losesReplies') throw ApiError.offline();
    });
  };
  const cart = {
    get: overConnection(api.cart.get),
    save: overConnection(api.cart.save),
  };
  phone.restart = () => {
    phone.cart = createCartStore({
      api: { cart },
      storage,
      onError: ignoreOffline,
    });
  };
  phone.restart();
  return phone;
}

/** Plays the steps on one user's phones, then lets both catch up. */
async function play(steps) {
  const { api, records } = createFakeApi();
  const {
    stock,
    centres: [centre],
  } = records;
  stock.push({ ...stock[0], partNumber: '5Q0615301F' });
  await api.auth.login({ challengeId: 'garage@example.com' });
  const phones = [createPhone(api), createPhone(api)];
  let added = 0;

  const actions = {
    add({ cart }, { part, pieces }) {
      cart.add(centre, stock[part], pieces);
      added += pieces;
      return cart.flush();
    },
    async order({ cart }) {
      await cart.refresh();
      const { items } = cart.get().shown;
      if (items.length === 0) return;
      const lines = items.map(({ id, quantity, priceSeen }) => ({
        cartItemId: id,
        quantity,
        priceSeen,
      }));
      await api.orders.create({ centreId: centre.id, lines });
      cart.takeOut(items.map(item => item.id));
    },
    refresh: ({ cart }) => cart.refresh(),
    restart: async phone => phone.restart(),
  };

  for (const step of steps) {
    const phone = Object.assign(phones[step.phone], {
      connection: step.connection,
    });
    await actions[step.action](phone, step).catch(ignoreOffline);
  }
  for (const phone of [...phones, ...phones]) {
    phone.connection = 'good';
    await phone.cart.refresh();
  }

  const { items } = records.cart;
  return {
    added,
    kept: piecesIn([...items, ...records.orders.flatMap(order => order.lines)]),
    items,
    shown: phones.map(phone => phone.cart.get().shown.items),
  };
}

function forAnySteps({ phones }, check) {
  const step = fc.record({
    phone: fc.nat(phones - 1),
    connection: fc.constantFrom('good', 'losesRequests', 'losesReplies'),
    action: fc.constantFrom('add', 'add', 'order', 'refresh', 'restart'),
    part: fc.nat(1),
    pieces: fc.integer({ min: 1, max: 9 }),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 20, size: 'max' }),
      async steps => check(await play(steps)),
    ),
    { seed: 698151, numRuns: 300 },
  );
}

test('one phone neither loses nor doubles a piece', () =>
  forAnySteps({ phones: 1 }, ({ added, kept }) => {
    expect(kept).toBe(added);
  }));

test('two phones end with the server’s cart, one line a part', () =>
  forAnySteps({ phones: 2 }, ({ items, shown }) => {
    expect(shown).toEqual([items, items]);
    expect(new Set(items.map(item => item.partNumber)).size).toBe(items.length);
  }));

// Quantities are absolute, so where both phones edit one line the later edit wins.
test('two phones never double a piece or bring an ordered one back', () =>
  forAnySteps({ phones: 2 }, ({ added, kept }) => {
    expect(kept).toBeLessThanOrEqual(added);
  }));

test.each([
  [
    'added the same part',
    [
      [0, 'add'],
      [1, 'add'],
    ],
  ],
  [
    'ordered the line',
    [
      [0, 'add'],
      [1, 'order'],
      [0, 'add'],
    ],
  ],
])(
  'a stale phone keeps its new pieces after the other %s',
  async (name, actions) => {
    const step = (phone, action) => ({
      phone,
      action,
      connection: 'good',
      part: 0,
      pieces: 2,
    });
    const { added, kept } = await play(
      actions.map(([phone, action]) => step(phone, action)),
    );

    expect(kept).toBe(added);
  },
);
