/**
 * Calls the API as one user. `send` returns `{status, body, headers}` whatever the status;
 * `get`, `post` and the rest return the body, and throw on a refusal.
 */
export function httpClient(baseUrl, token) {
  async function send(method, path, body, headers) {
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: typeof body === 'object' ? JSON.stringify(body) : body,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  const expectingSuccess =
    method =>
    async (path, ...rest) => {
      const { status, body } = await send(method, path, ...rest);
      if (status >= 300)
        throw new Error(`${method} ${path}: ${JSON.stringify(body)}`);
      return body;
    };

  return {
    send,
    get: expectingSuccess('GET'),
    post: expectingSuccess('POST'),
    put: expectingSuccess('PUT'),
    patch: expectingSuccess('PATCH'),
    delete: expectingSuccess('DELETE'),
  };
}
