import { LIMITS, type ClientProfile, type Page } from '@barbershop/core';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import { clientProfiles } from '../../models';
import { pageOf } from '../paging';
import { holds, isIndexed, pastCursor, wordsOf } from '../search';
import { toClientProfile } from './client-record';

const { id, searchName, searchText, email, erasedAt } = clientProfiles;

const LOOKS_LIKE_PHONE = /^[+().-]*\d[\d+().-]*$/;

/** The ways in which what was typed can occur in an E.164 number. */
function digitRuns(typed: string): string[] {
  const digits = typed.replace(/\D/g, '');
  if (/^00[1-9]/.test(digits)) return [digits, `+${digits.slice(2)}`];
  // A whole national number starts with a 0 in many countries.
  if (/^0[1-9]\d{7}/.test(digits)) return [digits.slice(1)];
  return [digits];
}

const has = (text: string) => holds(searchText, text);

const hasWord = (word: string) =>
  /[@.]/.test(word) ? or(has(word), holds(email, word)) : has(word);

function matching(words: string[]) {
  if (words.length === 0) return undefined;
  const typed = words.join('');
  const matches = LOOKS_LIKE_PHONE.test(typed)
    ? or(...digitRuns(typed).map(has))
    : and(...words.map(hasWord));
  return and(isNull(erasedAt), matches);
}

export async function searchClients(
  db: Db,
  salonId: string,
  { q = '', cursor }: { q?: string; cursor?: string },
): Promise<Page<ClientProfile>> {
  const words = wordsOf(q);
  // An expression keeps the planner from walking the whole salon in name order
  // when the trigram index can go straight to the matches.
  const order = words.some(isIndexed) ? sql`${searchName} || ''` : searchName;
  const rows = await db
    .select()
    .from(clientProfiles)
    .where(
      and(
        eq(clientProfiles.salonId, salonId),
        pastCursor(searchName, id, cursor),
        matching(words),
      ),
    )
    .orderBy(order, id)
    .limit(LIMITS.pageSize + 1);
  const page = pageOf(rows, LIMITS.pageSize, (row) => [row.searchName, row.id]);
  return { ...page, items: page.items.map(toClientProfile) };
}
