import { MENTION_KINDS } from '@barbershop/core';
import { foldForSearch } from '@barbershop/core/search';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { chunk, compact, uniq } from 'es-toolkit/array';
import { mentions } from '../../models';
import type { SalonChange } from '../salon-change';
import { wordsOf } from '../search';
import { FREE_TEXTS } from './free-texts';

type Person = Record<
  'names' | 'phones' | 'emails',
  (string | null | undefined)[]
>;

/** The last digits of a phone, which are the same however its start is written. */
const SUBSCRIBER_DIGITS = 7;
const ROWS_AT_ONCE = 1000;

const withDigitsJoined = (text: string) =>
  text.replace(/(?<=\d)[ ().-]+(?=\d)/g, '');

/** For each way to name the person, the words that must all occur, as in a search. */
const waysToName = ({ names, emails, phones }: Person) =>
  [
    ...uniq(compact([...names, ...emails])).map(wordsOf),
    ...uniq(compact(phones)).map((phone) => [phone.slice(-SUBSCRIBER_DIGITS)]),
  ].filter((words) => words.length > 0);

/** A `like` pattern for what `plain_letters` leaves of a text. It finds every mention, and may find more. */
const roughly = (word: string) => `%${word.replace(/[^a-z0-9]+/g, '%')}%`;

/** Lists for the owner the texts in other people's records that may name the person. It changes none. */
export async function findMentions(
  { tx, salon }: SalonChange,
  person: Person,
): Promise<void> {
  const ways = waysToName(person);
  if (ways.length === 0) return;

  function namesPerson(text: string) {
    const folded = foldForSearch(text);
    const searched = `${folded} ${withDigitsJoined(folded)}`;
    return ways.some((words) => words.every((word) => searched.includes(word)));
  }

  for (const kind of MENTION_KINDS) {
    const { table, text, salonId } = FREE_TEXTS[kind];
    const mayHold = (word: string) =>
      sql`plain_letters(${text}) like ${roughly(word)}`;
    const candidates = await tx
      .select({ id: sql<string>`${table.id}`, text: sql<string>`${text}` })
      .from(table)
      .where(
        and(
          eq(sql`${salonId}`, salon.id),
          isNotNull(text),
          or(...ways.map((words) => and(...words.map(mayHold)))),
        ),
      );
    const rows = candidates
      .filter((candidate) => namesPerson(candidate.text))
      .map(({ id }) => ({ salonId: salon.id, kind, recordId: id }));
    for (const some of chunk(rows, ROWS_AT_ONCE))
      await tx.insert(mentions).values(some).onConflictDoNothing();
  }
}
