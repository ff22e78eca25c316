import { ApiError } from './ApiError';
import { send } from './send';

const signedOut = () => new ApiError({ status: 401, code: 'unauthenticated' });

export function createClient(baseUrl) {
  let caller;
  const renewals = new Map();

  const open = (method, path, options = {}) =>
    send(method, baseUrl + path, {
      ...options,
      headers: { ...options.headers, 'Accept-Language': caller.getLanguage() },
    });

  const sendAs = ({ accessToken }, method, path, options = {}) =>
    open(method, path, {
      ...options,
      headers: { ...options.headers, Authorization: `Bearer ${accessToken}` },
    });

  // A call that outlives its user must never go on as whoever signed in next.
  function tokensOf(userId) {
    const tokens = caller.getTokens();
    if (!tokens || tokens.userId !== userId) throw signedOut();
    return tokens;
  }

  async function renew({ userId, refreshToken }) {
    try {
      const fresh = await open('POST', '/auth/refresh', {
        body: { refreshToken },
      });
      caller.setTokens({ ...tokensOf(userId), ...fresh });
    } catch (error) {
      throw error.code === 'business_suspended' ? signedOut() : error;
    } finally {
      renewals.delete(userId);
    }
  }

  /** Calls that fail together wait for one refresh. */
  async function replace({ userId, accessToken }) {
    const current = tokensOf(userId);
    if (current.accessToken === accessToken && !renewals.has(userId)) {
      renewals.set(userId, renew(current));
    }
    await renewals.get(userId);
    return tokensOf(userId);
  }

  async function signed(...request) {
    const tokens = caller.getTokens();
    if (!tokens) throw signedOut();
    try {
      return await sendAs(tokens, ...request);
    } catch (error) {
      if (error.status !== 401) throw error;
      return sendAs(await replace(tokens), ...request);
    }
  }

  return {
    /** Says who is calling: `{getTokens, setTokens, getLanguage}`. */
    connect(nextCaller) {
      caller = nextCaller;
    },
    open,
    get: (path, query) => signed('GET', path, { query }),
    post: (path, body, headers) => signed('POST', path, { body, headers }),
    put: (path, body) => signed('PUT', path, { body }),
    patch: (path, body) => signed('PATCH', path, { body }),
    delete: path => signed('DELETE', path),
  };
}
