import { DrizzleQueryError } from 'drizzle-orm';

const EXCLUSION_VIOLATION = '23P01';

/** SQL states for a lost connection, spent resources or a shutdown, and socket errors. */
const UNREACHABLE_CODE =
  /^(08|53|57P|25006$|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))/;

/** `pg` gives these no code. */
const UNREACHABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client has encountered a connection error)/;

/** The driver's own error, without Drizzle's wrapper, which quotes the parameters. */
export const driverErrorOf = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** The SQL state of a failed query, or the code of a system error. */
export function codeOf(error: unknown): string | undefined {
  const cause = driverErrorOf(error);
  return cause instanceof Error && 'code' in cause
    ? String(cause.code)
    : undefined;
}

export const isOverlap = (error: unknown) =>
  codeOf(error) === EXCLUSION_VIOLATION;

export function isUnreachable(error: unknown): boolean {
  const cause = driverErrorOf(error);
  return (
    storageFailureOf(cause) !== undefined ||
    UNREACHABLE_CODE.test(codeOf(cause) ?? '') ||
    (cause instanceof Error && UNREACHABLE_MESSAGE.test(cause.message))
  );
}

/** A read-only database, a full disk, a system error, or one that has no state of its own. */
const STORAGE_CODE = /^(25006|53100|58...|XX000)$/;

/** These messages name a file and what the system said, and never a user's text. */
const STORAGE_MESSAGE = /^could not [\w .]+ file "|read-only transaction$/;

/** Why the database cannot store data, or undefined for any other error. */
export function storageFailureOf(error: unknown): string | undefined {
  const cause = driverErrorOf(error);
  return cause instanceof Error &&
    STORAGE_CODE.test(codeOf(cause) ?? '') &&
    STORAGE_MESSAGE.test(cause.message)
    ? cause.message
    : undefined;
}
