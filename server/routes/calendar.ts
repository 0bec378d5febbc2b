import { endpoints } from '@barbershop/core';
import { route } from '../http/route';
import { readSalon } from '../models/queries/read-salon';
import { listFlagged } from '../services/appointments/lists';
import { listBlocks } from '../services/blocks/list-blocks';
import {
  createBlock,
  deleteBlock,
  updateBlock,
} from '../services/blocks/save-block';
import { readCalendar } from '../services/calendar/read-calendar';
import { searchBookings } from '../services/calendar/search-bookings';
import { listOpenDays, listSlots } from '../services/calendar/slots';
import { readWorkload } from '../services/calendar/workload';
import { waitForChanges } from '../services/live/changes';

export const calendarRoutes = [
  route(endpoints.getCalendar, ({ context, actor, query }) =>
    readCalendar(context, actor, query),
  ),
  route(endpoints.searchBookings, ({ context, actor, query }) =>
    searchBookings(context, actor, query.q),
  ),
  route(endpoints.getWorkload, ({ context, actor }) =>
    readWorkload(context.db, actor, context.clock.now()),
  ),
  route(endpoints.listFlagged, ({ context, actor, query }) =>
    listFlagged(context, actor, query.cursor),
  ),
  route(
    endpoints.waitForChanges,
    async ({ context, caller, params, query, signal }) => {
      if (query.since !== undefined)
        return waitForChanges(context, caller, { ...params, ...query }, signal);
      const { revision } = await readSalon(context.db, params.salonId);
      return { revision };
    },
  ),
  route(endpoints.listSlots, async ({ context, actor, query }) => ({
    items: await listSlots(context, actor, query),
  })),
  route(endpoints.listOpenDays, async ({ context, actor, query }) => ({
    items: await listOpenDays(context, actor, query),
  })),
  route(endpoints.listBlocks, ({ context, actor, query }) =>
    listBlocks(context, actor, query.cursor),
  ),
  route(endpoints.createBlock, ({ context, actor, body }) =>
    createBlock(context, actor, body),
  ),
  route(endpoints.updateBlock, ({ context, actor, params, body }) =>
    updateBlock(context, actor, params.itemId, body),
  ),
  route(endpoints.deleteBlock, ({ context, actor, params }) =>
    deleteBlock(context, actor, params.itemId),
  ),
];
