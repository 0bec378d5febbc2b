import {
  LIMITS,
  MENTION_KINDS,
  type Api,
  type BodyOf,
  type Mention,
  type Page,
  type ParamsOf,
} from '@barbershop/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context, Db } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import { blocks, mentions } from '../../models';
import { ofSalon } from '../../models/queries/of-salon';
import { forgetReasonInMessages } from '../notifications/forget';
import { decodeCursor, pageOf } from '../paging';
import { changeSalon } from '../salon-change';
import { forgetResultsQuoting } from '../writes/forget';
import { FREE_TEXTS } from './free-texts';

type MentionRef = ParamsOf<Api['dismissMention']>;

/** Read from the record itself, so that the list keeps no copy. */
function ofRecord<Value>(part: 'text' | 'name' | 'at') {
  const cases = MENTION_KINDS.map((kind) => {
    const { table, [part]: value } = FREE_TEXTS[kind];
    return (
      value &&
      sql`when ${kind} then (select ${value} from ${table} where id = mentions.record_id)`
    );
  });
  return sql<Value>`case mentions.kind ${sql.join(cases, sql` `)} end`;
}

export async function listMentions(
  db: Db,
  salonId: string,
  cursor?: string,
): Promise<Page<Mention>> {
  const { id, kind, recordId, position } = mentions;
  const after = decodeCursor(cursor, z.tuple([z.int()]));
  const rows = await db
    .select({
      id,
      kind,
      recordId,
      position,
      text: ofRecord<string>('text'),
      name: ofRecord<string | null>('name'),
      at: ofRecord('at').mapWith(blocks.startAt),
    })
    .from(mentions)
    .where(
      and(
        eq(mentions.salonId, salonId),
        after && gt(position, after[0]),
        // The record may have been deleted or cleared since.
        sql`${ofRecord('text')} <> ''`,
      ),
    )
    .orderBy(position)
    .limit(LIMITS.pageSize + 1);
  const page = pageOf(rows, LIMITS.pageSize, (row) => [row.position]);
  return { ...page, items: page.items.map(({ position, ...item }) => item) };
}

const takeOffList = async (tx: Db, { salonId, mentionId }: MentionRef) =>
  found(
    await tx
      .delete(mentions)
      .where(ofSalon(mentions, salonId, mentionId))
      .returning({
        kind: mentions.kind,
        recordId: mentions.recordId,
        present: ofRecord<string | null>('text'),
      }),
  );

export const dismissMention = (context: Context, ref: MentionRef) =>
  changeSalon(context, ref.salonId, async ({ tx }) => {
    await takeOffList(tx, ref);
  });

export const rewordMention = (
  context: Context,
  ref: MentionRef,
  { seenText, text }: BodyOf<Api['rewordMention']>,
) =>
  changeSalon(context, ref.salonId, async ({ tx }) => {
    const { kind, recordId, present } = await takeOffList(tx, ref);
    const { table, reworded, maxLength } = FREE_TEXTS[kind];
    if (!present) throw new Refusal('not_found');
    if (present !== seenText)
      throw new Refusal('stale', { current: { text: present } });
    if ([...text].length > maxLength) throw invalidField('text', 'text_length');
    await tx.update(table).set(reworded(text)).where(eq(table.id, recordId));
    await forgetResultsQuoting(tx, ref.salonId, present);
    if (kind === 'cancel_reason') await forgetReasonInMessages(tx, recordId);
  });
