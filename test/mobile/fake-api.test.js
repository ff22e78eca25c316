import { createFakeApi } from '../../dev/fake-api';
import { createApi } from '../../mobile/src/api';

const callsOf = api =>
  Object.entries(api)
    .flatMap(([resource, calls]) => [
      resource,
      ...Object.keys(calls).map(call => `${resource}.${call}`),
    ])
    .sort();

test('the fake API has exactly the real client’s calls', () => {
  const real = createApi({ baseUrl: 'https://api.example.com' });

  expect(callsOf(createFakeApi().api)).toEqual(callsOf(real));
});
