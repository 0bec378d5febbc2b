import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { rawRequest } from '../test/raw-http';
import { useStandIn } from '../test/stand-in';

const PAGE = '<div id="root"></div>';
const SCRIPT = `/js/index-${'0a'.repeat(16)}.js`;

// Under a hidden folder, as an install by npx or a version manager is.
const web = mkdtempSync(join(tmpdir(), '.barbershop-web-'));
mkdirSync(join(web, 'js'));
for (const [name, text] of [
  ['index.html', PAGE],
  [SCRIPT, 'start()'],
]) {
  writeFileSync(join(web, name), text);
  writeFileSync(join(web, `${name}.br`), brotliCompressSync(text));
  writeFileSync(join(web, `${name}.gz`), gzipSync(text));
}
afterAll(() => rmSync(web, { recursive: true }));

const standIn = useStandIn({ web });
const get = (path, headers = {}) =>
  rawRequest(standIn.api.baseUrl + path, { headers });

it.each(['/', '/clients/7?tab=notes', '/js', '/reset/a@example.com'])(
  'serves the page for %s, never from a cache',
  async (path) => {
    const { headers, body } = await get(path, { accept: 'text/html' });
    expect(String(body)).toBe(PAGE);
    expect(headers['cache-control']).toBe('no-cache');
  },
);

it.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])('serves a hashed file for good, given %s', async (accepted, encoding) => {
  const { headers } = await get(SCRIPT, { 'accept-encoding': accepted });
  expect(headers['content-encoding']).toBe(encoding);
  expect(headers['content-type']).toContain('javascript');
  expect(headers['cache-control']).toContain('immutable');
});

it.each(['/js/gone.js', '/api/nope', '/processor/nope', '/..%2fpackage.json'])(
  'answers 404, and not the page, for %s',
  async (path) => {
    expect((await get(path)).status).toBe(404);
  },
);
