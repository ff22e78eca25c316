import { ApiError } from '../../mobile/src/api/ApiError.js';
import { membershipCalls } from './membership.js';
import { orderingCalls } from './ordering.js';
import { createRecords } from './records.js';
import { refusal } from './replies.js';

const FAILURES = {
  401: () => refusal('unauthenticated'),
  403: () => refusal('link_required'),
  409: () => refusal('stale'),
  timeout: () => ApiError.offline(),
};

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

const overTheWire = reply => JSON.parse(JSON.stringify(reply ?? null));

/**
 * The app's API on fixed records in memory. `failWith(401 | 403 | 409 | 'timeout')`
 * fails every call until `failWith(null)`. Changing a price in `records.stock`
 * makes the next submit the 409 that lists it.
 */
export function createFakeApi() {
  const records = createRecords();
  const session = { user: null };
  let failure = null;

  const resources = {
    ...membershipCalls(records, session),
    ...orderingCalls(records, session),
    service: {
      health: () => ({ status: 'ok' }),
      about: () => ({
        supportEmail: 'support@example.com',
        privacyUrl: 'https://example.com/privacy',
      }),
    },
  };

  const switchable =
    call =>
    async (...input) => {
      if (failure) throw FAILURES[failure]();
      return overTheWire(call(...input));
    };

  return {
    api: {
      // The fake remembers who signed in, so it asks for no tokens.
      connect() {},
      ...mapValues(resources, calls => mapValues(calls, switchable)),
    },
    records,
    failWith(kind) {
      failure = kind;
    },
  };
}
