import { gunzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { useStandIn } from '../test/stand-in';
import { rawRequest } from '../test/raw-http';
import { createApp } from './app';
import { REQUESTS_PER_MINUTE } from './guards';
import { listen } from './listen';

const standIn = useStandIn();

async function serve(options, changes = {}) {
  const { url, close } = await listen({ host: '127.0.0.1', port: 0 }, (stop) =>
    createApp({ ...standIn.context, ...changes }, stop, {
      origins: [],
      ...options,
    }),
  );
  onTestFinished(close);
  return (path, headers = {}) => rawRequest(url + path, { headers });
}

// From the ranges that are kept for documentation; they are only ever header text.
const from = (address) => ({ 'x-forwarded-for': address });

it('sets security headers that also work without TLS', async () => {
  const get = await serve({ sentryDsn: 'https://key@sentry.example.com/7' });
  const { headers } = await get('/api/health');
  const policy = headers['content-security-policy'].split(';');
  expect(policy).toContain("script-src 'self'");
  expect(policy).toContain("connect-src 'self' https://sentry.example.com");
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers).not.toHaveProperty('x-powered-by');
});

it("lets only the listed origins read answers and the server's time", async () => {
  const get = await serve({ origins: ['https://app.example.com'] });
  const listed = await get('/api/me', { origin: 'https://app.example.com' });
  expect(listed.headers).toMatchObject({
    'access-control-allow-origin': 'https://app.example.com',
    'access-control-expose-headers': expect.stringContaining('x-server-time'),
  });
  const other = await get('/api/me', { origin: 'https://example.org' });
  expect(other.headers).not.toHaveProperty('access-control-allow-origin');
});

it('compresses answers for callers on the network', async () => {
  const get = await serve({ trustProxy: 1 });
  const gzip = { 'accept-encoding': 'gzip' };
  const near = await get('/api/openapi.json', gzip);
  const far = await get('/api/openapi.json', { ...gzip, ...from('192.0.2.1') });
  expect(gunzipSync(far.body).equals(near.body)).toBe(true);
});

describe('the flood limit', () => {
  // On a slow machine, the minute could otherwise end during a test.
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'] });
    return () => vi.useRealTimers();
  });

  const remaining = async (answer) =>
    Number((await answer).headers['ratelimit-remaining']);

  it('refuses one address past its limit, and still serves others and health', async () => {
    const get = await serve({}, { rateLimits: true });
    const flood = () => get('/api/features', from('192.0.2.1'));
    for (let sent = 0; sent < REQUESTS_PER_MINUTE; sent += 50) {
      const answers = await Promise.all(Array.from({ length: 50 }, flood));
      expect(answers.every(({ status }) => status === 200)).toBe(true);
    }
    const { status, headers, body } = await flood();
    expect([status, JSON.parse(body).error.code]).toEqual([
      429,
      'rate_limited',
    ]);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    expect((await get('/api/features', from('192.0.2.2'))).status).toBe(200);
    expect((await get('/api/health', from('192.0.2.1'))).status).toBe(200);
  });

  it('ignores a forwarded address from anyone but the proxy', async () => {
    const get = await serve({ trustProxy: '192.0.2.9' }, { rateLimits: true });
    const first = await remaining(get('/api/health', from('192.0.2.1')));
    const second = await remaining(get('/api/health', from('192.0.2.2')));
    expect(second).toBe(first - 1);
  });

  it('is off in the stand-in unless asked for', async () => {
    const { headers } = await standIn.api.get('/health');
    expect(headers.has('ratelimit-limit')).toBe(false);
  });
});
