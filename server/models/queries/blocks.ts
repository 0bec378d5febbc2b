import { sql } from 'drizzle-orm';
import { blocks } from '..';
import { inColumn } from './json-rows';

/** For `jsonList`: the blocks that one column, or all, meets in a stretch of time. */
export const BLOCKS_IN_RANGE = sql`${blocks}
  where ${blocks.salonId} = ${sql.placeholder('salonId')}
    and ${blocks.endAt} > ${sql.placeholder('start')}
    and ${blocks.startAt} < ${sql.placeholder('end')}
    and (${blocks.staffId} is null or ${inColumn(blocks.staffId)})`;
