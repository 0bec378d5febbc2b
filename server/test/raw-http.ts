import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Sends just what it is given, and undoes no compression, unlike `fetch`. */
export async function rawRequest(url, { body, ...options } = {}) {
  const [response] = await once(request(url, options).end(body), 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await buffer(response),
  };
}
