import { ApiError } from './ApiError';

const TIMEOUT_MS = 15_000;
const GATEWAY_FAILURES = [502, 503, 504];

function queryString(query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length ? `?${pairs.join('&')}` : '';
}

async function readReply(response) {
  const { ok, status, headers } = response;
  if (ok) return status === 204 ? null : response.json();
  if (headers.get('Content-Type')?.includes('application/problem+json')) {
    throw new ApiError(await response.json());
  }
  throw GATEWAY_FAILURES.includes(status)
    ? ApiError.offline()
    : new ApiError({ status, code: 'server_error' });
}

/** One HTTP exchange. Empty query values and switches that are off are left out. */
export async function send(method, address, { query, body, headers }) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(address + queryString(query), {
      method,
      headers: {
        ...headers,
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return await readReply(response);
  } catch (error) {
    throw error instanceof ApiError ? error : ApiError.offline();
  } finally {
    clearTimeout(timer);
  }
}
