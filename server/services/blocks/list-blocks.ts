import { LIMITS, type Block, type Page } from '@barbershop/core';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { blocks } from '../../models';
import { ownColumn, type StaffPlace } from '../access';
import { pageOf, pastTime } from '../paging';
import { publicBlockFields } from './queries';

export async function listBlocks(
  { db }: Context,
  place: StaffPlace,
  cursor: string | undefined,
): Promise<Page<Block>> {
  const column = ownColumn(place);
  const rows = await db
    .select()
    .from(blocks)
    .where(
      and(
        eq(blocks.salonId, place.salonId),
        column
          ? or(eq(blocks.staffId, column), isNull(blocks.staffId))
          : undefined,
        pastTime([blocks.endAt, blocks.id], '<', cursor),
      ),
    )
    .orderBy(desc(blocks.endAt), desc(blocks.id))
    .limit(LIMITS.pageSize + 1);
  return pageOf(rows.map(publicBlockFields), LIMITS.pageSize, (block) => [
    block.endAt,
    block.id,
  ]);
}
