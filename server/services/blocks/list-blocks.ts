import { LIMITS, field, type Block, type Page } from '@barbershop/core';
import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { blocks } from '../../models';
import { ownColumn, type StaffPlace } from '../access';
import { decodeCursor, pageOf } from '../paging';
import { publicBlockFields } from './queries';

export async function listBlocks(
  { db }: Context,
  place: StaffPlace,
  cursor: string | undefined,
): Promise<Page<Block>> {
  const column = ownColumn(place);
  const key = decodeCursor(cursor, z.tuple([field.instant, field.id]));
  const rows = await db
    .select()
    .from(blocks)
    .where(
      and(
        eq(blocks.salonId, place.salonId),
        column
          ? or(eq(blocks.staffId, column), isNull(blocks.staffId))
          : undefined,
        key && sql`(${blocks.endAt}, ${blocks.id}) < (${key[0]}, ${key[1]})`,
      ),
    )
    .orderBy(desc(blocks.endAt), desc(blocks.id))
    .limit(LIMITS.pageSize + 1);
  return pageOf(rows.map(publicBlockFields), LIMITS.pageSize, (block) => [
    block.endAt,
    block.id,
  ]);
}
