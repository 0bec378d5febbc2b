import { pino, type DestinationStream, type LevelWithSilent } from 'pino';
import { codeOf, driverErrorOf, storageFailureOf } from './database/failures';

const stackFramesOf = ({ stack = '', message }: Error) =>
  stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());

/**
 * Leaves the message out: the database quotes values in it, and a mail server
 * quotes addresses.
 */
function describeError(error: unknown) {
  const cause = driverErrorOf(error);
  if (!(cause instanceof Error && error instanceof Error))
    return { type: typeof cause };
  return {
    type: cause.constructor.name,
    code: codeOf(cause),
    reason: storageFailureOf(cause),
    constraint: 'constraint' in cause ? cause.constraint : undefined,
    stack: stackFramesOf(error),
  };
}

/** Log an error as `{ err }`, with a fixed message beside it. */
export const createLog = (
  level: LevelWithSilent,
  destination: DestinationStream = process.stderr,
) =>
  pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, error: describeError },
    },
    destination,
  );
