/** A client for tests and benchmarks, on plain `fetch`. Paths are under `/api`. */
interface Options {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export function createApi(baseUrl: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    { headers, signal }: Options = {},
  ) {
    const response = await fetch(`${baseUrl}/api${path}`, {
      method,
      signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      body: text ? JSON.parse(text) : undefined,
      headers: response.headers,
    };
  }

  async function control(method: string, path: string, input?: unknown) {
    const { status, body } = await send(method, `/_test${path}`, input);
    if (status !== 200) throw new Error(`/_test${path} answered ${status}`);
    return body;
  }

  return {
    baseUrl,
    send,
    get: (path: string, options?: Options) =>
      send('GET', path, undefined, options),
    post: (path: string, body?: unknown, options?: Options) =>
      send('POST', path, body, options),
    patch: (path: string, body?: unknown, options?: Options) =>
      send('PATCH', path, body, options),
    delete: (path: string, options?: Options) =>
      send('DELETE', path, undefined, options),
    as: (other: string) => createApi(baseUrl, other),
    setClock: (now: string | null) => control('POST', '/clock', { now }),
    runJobs: () => control('POST', '/jobs'),
    fault: (mode: string) => control('POST', '/fault', { mode }),
    /** The messages, oldest first. */
    mail: async (to: string) =>
      (await control('GET', `/mail?${new URLSearchParams({ to })}`)).items,
    /** The pushes, oldest first. */
    pushes: async (userId: string) =>
      (await control('GET', `/push?userId=${userId}`)).items,
  };
}
