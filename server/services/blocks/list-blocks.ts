import { LIMITS, ownColumn, type Block, type Page } from '@barbershop/core';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { blocks } from '../../models';
import type { StaffActor } from '../access';
import { pageOf, pastTime } from '../paging';

export async function listBlocks(
  { db }: Context,
  actor: StaffActor,
  cursor: string | undefined,
): Promise<Page<Block>> {
  const column = ownColumn(actor);
  const rows = await db
    .select()
    .from(blocks)
    .where(
      and(
        eq(blocks.salonId, actor.salonId),
        column
          ? or(eq(blocks.staffId, column), isNull(blocks.staffId))
          : undefined,
        pastTime([blocks.endAt, blocks.id], '<', cursor),
      ),
    )
    .orderBy(desc(blocks.endAt), desc(blocks.id))
    .limit(LIMITS.pageSize + 1);
  return pageOf(rows, LIMITS.pageSize, (block) => [block.endAt, block.id]);
}
