/** `name+tag@` is the same mailbox as `name@`, for blocks and for every limit. */
import { domainToASCII } from 'node:url';
import { sql, type SQLWrapper } from 'drizzle-orm';

const TAG = /[+][^@]*/;

export const mailboxOf = (email: string) =>
  email.replace(TAG, '').replace(/[^@]+$/, (domain) => domainToASCII(domain));

export const mailboxIn = (email: SQLWrapper | string) =>
  sql<string>`regexp_replace(${email}, ${sql.raw(`'${TAG.source}'`)}, '')`;
