import { and, eq, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';
import { escapeRegExp } from 'es-toolkit/string';
import { appointments, blocks, clientProfiles } from '../../models';
import type { SalonChange } from '../salon-change';

type Person = Record<
  'names' | 'phones' | 'emails',
  (string | null | undefined)[]
>;

const REMOVED = '[…]';

/** The last digits of a phone, which are the same however its start is written. */
const SUBSCRIBER_DIGITS = 9;

// Spelt out, since the database's own idea of case depends on its locale.
const inAnyCase = (text: string) =>
  [...text]
    .map((character) => {
      const forms = [character.toLowerCase(), character.toUpperCase()];
      return `(?:${forms.map(escapeRegExp).join('|')})`;
    })
    .join('');

const withAnySpacing = (phone: string) =>
  [...phone.slice(1).slice(-SUBSCRIBER_DIGITS)].join('[ ().-]*');

const LETTER = 'A-Za-z0-9\u00c0-\u024f';

function patternOf(person: Person, isTelling: (name: string) => boolean) {
  const names = compact(person.names).filter(isTelling);
  const words = [...names, ...compact(person.emails)].map(
    (text) => `(?<![${LETTER}])${inAnyCase(text)}(?![${LETTER}])`,
  );
  return [...words, ...compact(person.phones).map(withAnySpacing)].join('|');
}

const isMoreThanInitials = (name: string) => name.length > 2;

/** A one-word name could be a word that another client's notes need, such as "Allergic". */
const isFullName = (name: string) => name.includes(' ');

const FREE_TEXTS = [
  [blocks, 'note', blocks.note, isMoreThanInitials],
  [appointments, 'cancelReason', appointments.cancelReason, isMoreThanInitials],
  [clientProfiles, 'notes', clientProfiles.notes, isFullName],
] as const;

/** Takes a person's details out of the free text that was written about other things. */
export async function removeMentions(
  { tx, salon }: SalonChange,
  person: Person,
): Promise<void> {
  for (const [table, key, text, isTelling] of FREE_TEXTS) {
    const pattern = patternOf(person, isTelling);
    if (!pattern) continue;
    await tx
      .update(table)
      .set({ [key]: sql`regexp_replace(${text}, ${pattern}, ${REMOVED}, 'g')` })
      .where(and(eq(table.salonId, salon.id), sql`${text} ~ ${pattern}`));
  }
}
