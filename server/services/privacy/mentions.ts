import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { compact, uniq } from 'es-toolkit/array';
import { escapeRegExp } from 'es-toolkit/string';
import { appointments, blocks, clientProfiles } from '../../models';
import { SEPARATORS, squeezed } from '../../models/columns';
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

const subscriberDigits = (phone: string) =>
  phone.slice(1).slice(-SUBSCRIBER_DIGITS);

const withAnySpacing = (digits: string) => [...digits].join(`[${SEPARATORS}]*`);

const LETTER = 'A-Za-z0-9\u00c0-\u024f';

const asWholeWords = (text: string) =>
  `(?<![${LETTER}])${inAnyCase(text)}(?![${LETTER}])`;

/** A `like` pattern for `squeezed` text. It finds every mention, and may find more. */
const roughly = (text: string) =>
  `%${[...text]
    .filter((character) => !SEPARATORS.includes(character))
    .join('')
    .replace(/[^a-z0-9]+/gi, '%')
    .toLowerCase()}%`;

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
  const emails = compact(person.emails);
  const phones = compact(person.phones).map(subscriberDigits);
  for (const [table, key, text, isTelling] of FREE_TEXTS) {
    const words = [...compact(person.names).filter(isTelling), ...emails];
    if (words.length + phones.length === 0) continue;
    const pattern = [
      ...words.map(asWholeWords),
      ...phones.map(withAnySpacing),
    ].join('|');
    const candidates = uniq([...words, ...phones]).map(
      (detail) => sql`${squeezed(toSnakeCase(key))} like ${roughly(detail)}`,
    );
    await tx
      .update(table)
      .set({ [key]: sql`regexp_replace(${text}, ${pattern}, ${REMOVED}, 'g')` })
      .where(
        and(
          eq(table.salonId, salon.id),
          isNotNull(text),
          or(...candidates),
          sql`${text} ~ ${pattern}`,
        ),
      );
  }
}
