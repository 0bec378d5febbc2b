import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { liveSettings, locationOf, readSettings } from './settings';

const read = (given = {}) =>
  readSettings(liveSettings, { SMTP_URL: 'smtp://localhost', ...given });

it('stays on loopback and trusts nobody unless told otherwise', () => {
  expect(read({ PORT: '', TRUST_PROXY: ' ' })).toEqual({
    SMTP_URL: 'smtp://localhost',
    HOST: '127.0.0.1',
    OWNERS: [],
    PORT: 3000,
    DATA_DIR: resolve('data'),
    CORS_ORIGINS: [],
  });
});

it.each([
  ['SMTP_URL', 'https://user:hunter2@example.com'],
  ['DATABASE_URL', 'mysql://user:hunter2@example.com'],
  ['PORT', '70000'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['DATA_DIR', 'node_modules/barbershop-booking/data'],
  ['LOG_LEVEL', 'loud'],
  ['CORS_ORIGINS', '*'],
  ['SENTRY_DSN', 'key'],
])('names %s when it is %s, and does not show it', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  expect(() => read({ [name]: value })).not.toThrow(value);
});

it('takes a count of proxies, or their addresses', () => {
  expect(read({ TRUST_PROXY: '1' }).TRUST_PROXY).toBe(1);
  const addresses = 'loopback, 10.0.0.0/8';
  expect(read({ TRUST_PROXY: addresses }).TRUST_PROXY).toBe(addresses);
});

it("keeps trial mode's data apart from live mode's", () => {
  expect(locationOf('trial', read())).not.toBe(locationOf('live', read()));
  const settings = read({ DATABASE_URL: 'postgres://localhost/salon' });
  expect(locationOf('live', settings)).toBe(settings.DATABASE_URL);
  expect(locationOf('trial', settings)).toBe(resolve('data/trial'));
});

it.each([
  ['OWNERS', '', []],
  ['OWNERS', 'Anyone', 'anyone'],
  [
    'OWNERS',
    'Ola@example.com; jan@example.com,',
    ['ola@example.com', 'jan@example.com'],
  ],
  ['PUBLIC_URL', 'https://Book.example.com/', 'https://book.example.com'],
])('reads %s=%s', (name, typed, value) => {
  expect(read({ [name]: typed })[name]).toEqual(value);
});

it.each([
  ['OWNERS', 'everyone'],
  ['PUBLIC_URL', 'book.example.com'],
  ['PUBLIC_URL', 'https://example.com/book'],
])('refuses %s=%s by name', (name, typed) => {
  expect(() => read({ [name]: typed })).toThrow(`${name} must be`);
});
