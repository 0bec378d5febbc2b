import { DELETED_CLIENT, FORMER_BARBER, NO_NAME } from '@barbershop/core';
import { i18n } from '.';

/** The server writes these in English, whatever the reader's language. */
const STAND_INS = new Map<unknown, 'deletedClient' | 'formerBarber' | 'noName'>(
  [
    [DELETED_CLIENT, 'deletedClient'],
    [FORMER_BARBER, 'formerBarber'],
    [NO_NAME, 'noName'],
  ],
);

const NAME_FIELDS = ['clientName', 'staffName', 'actorName'];

/** Translates them throughout an answer that has just arrived, in place. */
export function showNames<Answer>(answer: Answer): Answer {
  if (typeof answer !== 'object' || answer === null) return answer;
  const record = answer as Record<string, unknown>;
  // A service or a plan may be called anything.
  for (const field of 'userId' in record ? ['name'] : NAME_FIELDS) {
    const wording = STAND_INS.get(record[field]);
    if (wording) record[field] = i18n.t(wording);
  }
  Object.values(record).forEach(showNames);
  return answer;
}
