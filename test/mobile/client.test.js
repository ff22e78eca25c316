import { createClient } from '../../mobile/src/api/client';

const OLD = { userId: 'buyer', accessToken: 'old', refreshToken: 'first' };
const FRESH = { accessToken: 'fresh', refreshToken: 'second' };

const problem = (status, code, data) =>
  Response.json(
    { status, code, ...data },
    { status, headers: { 'Content-Type': 'application/problem+json' } },
  );
const page = status => new Response('<html></html>', { status });
const noConnection = () =>
  Promise.reject(new TypeError('Network request failed'));

const fetch = jest.spyOn(globalThis, 'fetch');
let client;
let tokens;

/** The server takes only the fresh token, and answers a refresh as given. */
const expireToken = refresh =>
  fetch.mockImplementation(async (address, { headers }) => {
    if (address.endsWith('/auth/refresh')) return refresh();
    return headers.Authorization === 'Bearer fresh'
      ? Response.json('reply')
      : problem(401, 'unauthenticated');
  });

beforeEach(() => {
  fetch.mockImplementation(noConnection);
  tokens = OLD;
  client = createClient('https://api.example.com');
  client.connect({
    getTokens: () => tokens,
    setTokens: next => (tokens = next),
    getLanguage: () => 'tr',
  });
});

test('sends the token, the language and an encoded query', async () => {
  fetch.mockResolvedValue(Response.json({}));
  await client.get('/search', { part: 'A&B 1', brand: undefined });

  const [address, { headers }] = fetch.mock.lastCall;
  expect(address).toBe('https://api.example.com/search?part=A%26B%201');
  expect(headers).toEqual({
    Authorization: 'Bearer old',
    'Accept-Language': 'tr',
  });
});

test('gives up after 15 seconds, and never sends again', async () => {
  fetch.mockImplementation(
    (address, { signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
  const onFailure = jest.fn();
  client.post('/orders', {}).catch(onFailure);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure.mock.lastCall[0].code).toBe('offline');
  await jest.runAllTimersAsync();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a refusal',
    () => problem(403, 'sub_user_limit', { limit: 1 }),
    { code: 'sub_user_limit', limit: 1 },
  ],
  ['no connection', noConnection, { code: 'offline' }],
  ['a gateway without its server', () => page(502), { code: 'offline' }],
  ['a Wi-Fi sign-in page', () => page(200), { code: 'offline' }],
  ['a bare 500', () => page(500), { code: 'server_error' }],
])('names the cause of %s', async (name, reply, error) => {
  fetch.mockImplementation(reply);

  await expect(client.get('/me')).rejects.toMatchObject(error);
});

test('calls that expire together share one refresh', async () => {
  const refresh = jest.fn(() => Response.json(FRESH));
  expireToken(refresh);
  const replies = await Promise.all(
    ['/me', '/cart', '/orders'].map(path => client.get(path)),
  );

  expect(replies).toEqual(['reply', 'reply', 'reply']);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(tokens).toEqual({ ...OLD, ...FRESH });
});

test.each([
  [401, 'unauthenticated'],
  [403, 'business_suspended'],
])('a refresh refused with %i signs out', async (status, code) => {
  expireToken(() => problem(status, code));

  await expect(client.get('/me')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test.each([
  ['offline', noConnection],
  ['server_error', () => problem(500, 'server_error')],
  ['too_many_requests', () => problem(429, 'too_many_requests')],
])('a refresh that fails with %s keeps the session', async (code, reply) => {
  expireToken(reply);
  await expect(client.get('/me')).rejects.toMatchObject({ code });

  expireToken(() => Response.json(FRESH));
  await expect(client.get('/me')).resolves.toBe('reply');
});

test('a refresh that outlives its user leaves the next one alone', async () => {
  const next = { ...OLD, userId: 'colleague' };
  expireToken(() => {
    tokens = next;
    return Response.json(FRESH);
  });

  await expect(client.get('/cart')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(tokens).toBe(next);
});
