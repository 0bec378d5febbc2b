import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A server on which tests may create and drop databases of their own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function queryPostgres(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database. */
export async function scratchPostgres(server = POSTGRES_URL) {
  if (!server) throw new Error('TEST_DATABASE_URL is not set');
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(server, `create database ${name}`);
  const url = Object.assign(new URL(server), { pathname: name }).href;
  return {
    url,
    query: (text: string) => queryPostgres(url, text),
    drop: () => queryPostgres(server, `drop database ${name} with (force)`),
  };
}
