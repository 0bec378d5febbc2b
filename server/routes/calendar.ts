import { endpoints } from '@barbershop/core';
import { route } from '../http/route';
import { listBlocks } from '../services/blocks/list-blocks';
import {
  createBlock,
  deleteBlock,
  updateBlock,
} from '../services/blocks/save-block';
import { waitForRevision } from '../services/calendar/changes';
import { readCalendar } from '../services/calendar/read-calendar';
import { searchBookings } from '../services/calendar/search-bookings';
import { listOpenDays, listSlots } from '../services/calendar/slots';
import { readWorkload } from '../services/calendar/workload';

export const calendarRoutes = [
  route(endpoints.getCalendar, ({ context, actor, query }) =>
    readCalendar(context, actor, query),
  ),
  route(endpoints.searchBookings, ({ context, actor, query }) =>
    searchBookings(context, actor, query.q),
  ),
  route(endpoints.getWorkload, ({ context, actor }) =>
    readWorkload(context, actor),
  ),
  route(
    endpoints.waitForChanges,
    async ({ context, actor, query, signal }) => ({
      revision: await waitForRevision(
        context,
        actor.salonId,
        query.since,
        signal,
      ),
    }),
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
