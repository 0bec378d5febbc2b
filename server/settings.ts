import { join, resolve, sep } from 'node:path';
import { field } from '@barbershop/core';
import { z } from 'zod';
import { isPostgresUrl } from './adapters/database';
import { SetupError } from './setup-error';

const url = (protocol: RegExp, error: string) => z.url({ protocol, error });

const OWNERS_HINT = 'must be a list of e-mail addresses, or "anyone"';
const PUBLIC_URL_HINT =
  'must be where people open the app, like https://book.example.com, with no path';
const PORT_HINT = 'must be a number from 0 to 65535';

export const port = z.coerce
  .number(PORT_HINT)
  .int(PORT_HINT)
  .min(0, PORT_HINT)
  .max(65_535, PORT_HINT);

const list = z.string().transform((text) => text.split(/\s*,\s*/));

const proxyAddresses = list.pipe(
  z.array(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback'])]),
  ),
);

const proxies = z
  .string()
  .refine(
    (text) => /^\d$/.test(text) || proxyAddresses.safeParse(text).success,
    'must be a count of proxies, or a list of addresses, subnets and "loopback"',
  )
  .transform((text) => (text.length === 1 ? Number(text) : text));

const origin = url(
  /^https?$/,
  'must be a list of origins, like https://app.example.com',
).transform((text) => new URL(text).origin);

const owners = z
  .string()
  .toLowerCase()
  .transform((text, { issues }) => {
    if (text === 'anyone') return text;
    const { data } = z.array(field.email).safeParse(text.match(/[^\s,;]+/g));
    if (!data)
      issues.push({ code: 'custom', message: OWNERS_HINT, input: text });
    return data ?? [];
  });

export const linkSettings = z.object({
  PUBLIC_URL: url(/^https?$/, PUBLIC_URL_HINT)
    .transform((text) => new URL(text))
    .refine(({ pathname }) => pathname === '/', PUBLIC_URL_HINT)
    .transform(({ origin }) => origin)
    .optional(),
});

export const storageSettings = z.object({
  DATA_DIR: z
    .string()
    .prefault('data')
    .transform((folder) => resolve(folder))
    .refine(
      (folder) => !folder.split(sep).includes('node_modules'),
      'must be outside node_modules, which an install deletes',
    ),
  DATABASE_URL: z
    .string()
    .refine(
      isPostgresUrl,
      'must look like postgres://user:password@host/database',
    )
    .optional(),
});

export const trialSettings = storageSettings.pick({ DATA_DIR: true }).extend({
  ...linkSettings.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .optional(),
  SENTRY_DSN: url(/^https?$/, "must be the project's DSN").optional(),
  TRUST_PROXY: proxies.optional(),
});

export const liveSettings = trialSettings.extend({
  ...storageSettings.shape,
  SMTP_URL: url(
    /^smtps?$/,
    'must be set to the mail server, like smtps://user:password@mail.example.com',
  ),
  // Checked by the mail adapter, since mail trouble must not stop the start.
  MAIL_FROM: z.string().optional(),
  OWNERS: owners.default([]),
  CORS_ORIGINS: list.pipe(z.array(origin)).default([]),
});

/** Names each bad setting, and never shows its value, which may hold a password. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  source: Record<string, string | undefined> = process.env,
): z.output<Schema> {
  const given = Object.entries(source)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${String(path[0])} ${message}.`,
  );
  throw new SetupError([...new Set(problems)].join('\n'));
}

/** Trial mode has a folder of its own, and never touches a live database. */
export const locationOf = (
  mode: 'trial' | 'live',
  { DATA_DIR, DATABASE_URL }: z.output<typeof storageSettings>,
) => (mode === 'live' && DATABASE_URL) || join(DATA_DIR, mode);
