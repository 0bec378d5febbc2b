import {
  errorMessage,
  type ErrorCode,
  type FieldProblem,
  type Overtime,
  type PlaceRecord,
} from '@barbershop/core';

interface RefusalDetails {
  fields?: Record<string, FieldProblem>;
  alternatives?: PlaceRecord[];
  overtime?: Overtime;
  appointmentId?: string;
  current?: Record<string, unknown>;
}

/** A request that the rules turn down. The HTTP layer words it for the caller. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(errorMessage(code, 'en'));
  }
}

export class RateLimited extends Refusal {
  constructor(readonly secondsLeft: number) {
    super('rate_limited');
  }
}

export const tableTooLarge = () =>
  new Refusal('too_large', { fields: { text: 'table_large' } });

export const invalidField = (path: string, problem: FieldProblem) =>
  new Refusal('invalid', { fields: { [path]: problem } });

/** The one row that a look-up should give; another salon's record gives none. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
