import { LIMITS, field, type ListedClient, type Page } from '@barbershop/core';
import { and, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { maxBy, partition } from 'es-toolkit/array';
import type { Db } from '../../context';
import { appointments, clientProfiles } from '../../models';
import { NOT_ERASED } from '../../models/queries/clients';
import { prepared } from '../../models/queries/prepared';
import { decodeCursor, pageOf } from '../paging';
import { containsText, holding, isIndexed, sortKey, wordsOf } from '../search';

const { id, salonId, searchName, searchText, email } = clientProfiles;
const { placeholder } = sql;

const START = ['', '00000000-0000-0000-0000-000000000000'];

const LOOKS_LIKE_PHONE = /^[+().-]*\d[\d+().-]*$/;

/** The ways in which what was typed can occur in an E.164 number. */
function digitRuns(typed: string): string[] {
  const digits = typed.replace(/\D/g, '');
  if (/^00[1-9]/.test(digits)) return [digits, `+${digits.slice(2)}`];
  // A whole national number starts with a 0 in many countries.
  if (/^0[1-9]\d{7}/.test(digits)) return [digits.slice(1)];
  return [digits];
}

/** A whole address keeps its apostrophes and accents, as the stored one does. */
function searchedWords(typed: string) {
  const address = typed.includes('@') && field.email.safeParse(typed).data;
  return address ? [address] : wordsOf(typed);
}

/** Only such a word is looked for in the mail domain too. */
const isMailLike = (word: string) => /[@.]/.test(word);

/** Every word must occur. Where there is a lead, the trigram indexes find it first. */
function termsOf(words: string[]) {
  const typed = words.join('');
  if (LOOKS_LIKE_PHONE.test(typed)) {
    const [lead = '', otherLead] = digitRuns(typed);
    return { plain: otherLead ? [] : [lead], mailLike: [], lead, otherLead };
  }
  const [mailLike, plain] = partition(words, isMailLike);
  const lead = maxBy(words, (word) => word.length) ?? '';
  return {
    plain,
    mailLike,
    lead,
    mailLead: isMailLike(lead) ? lead : undefined,
  };
}

/** The same search as a condition, for a query that joins the clients. */
export function matchesSearch(ofSalonId: string, text: string) {
  const { plain, mailLike, lead, otherLead } = termsOf(searchedWords(text));
  return and(
    eq(salonId, ofSalonId),
    ...plain.map((word) => containsText(searchText, word)),
    ...mailLike.map((word) =>
      or(containsText(searchText, word), containsText(email, word)),
    ),
    otherLead
      ? or(containsText(searchText, lead), containsText(searchText, otherLead))
      : undefined,
  );
}

const latestBookingAt = sql`case when phone is null and email is null then
  (select max(start_at) from appointments where client_profile_id = client_profiles.id and status <> 'cancelled')
  end`.mapWith(appointments.startAt);

const clientsQuery = (name: string, where: SQL | undefined, order: SQL) =>
  prepared((db) =>
    db
      .select({ ...getTableColumns(clientProfiles), latestBookingAt })
      .from(clientProfiles)
      .where(
        and(
          eq(salonId, placeholder('salonId')),
          sql`(${searchName}, ${id}) > (${placeholder('name')}, ${placeholder('id')})`,
          NOT_ERASED,
          sql`${searchText} like all(${placeholder('plain')}::text[])`,
          sql`(${placeholder('mailLike')}::text[] is null
            or concat(${searchText}, ' ', ${email}) like all(${placeholder('mailLike')}::text[]))`,
          where,
        ),
      )
      .orderBy(order, id)
      .limit(LIMITS.pageSize + 1)
      .prepare(name),
  );

const inNameOrder = clientsQuery('clients', undefined, sql`${searchName}`);

// Ordering by an expression keeps the planner from walking the whole salon.
const byLead = clientsQuery(
  'clients_by_lead',
  sql`(${searchText} like ${placeholder('lead')} or ${searchText} like ${placeholder('otherLead')}
    or ${email} like ${placeholder('mailLead')})`,
  sql`${searchName} || ''`,
);

export async function searchClients(
  db: Db,
  salonId: string,
  { q = '', cursor }: { q?: string; cursor?: string },
): Promise<Page<ListedClient>> {
  const words = searchedWords(q);
  const { plain, mailLike, lead, otherLead, mailLead } = termsOf(words);
  const [name, id] = decodeCursor(cursor, sortKey) ?? START;
  const rows = await (isIndexed(lead) ? byLead : inNameOrder)(db).execute({
    salonId,
    name,
    id,
    plain: plain.map(holding),
    mailLike: mailLike.length > 0 ? mailLike.map(holding) : null,
    lead: holding(lead),
    otherLead: otherLead ? holding(otherLead) : null,
    mailLead: mailLead ? holding(mailLead) : null,
  });
  return pageOf(rows, LIMITS.pageSize, (row) => [row.searchName, row.id]);
}
