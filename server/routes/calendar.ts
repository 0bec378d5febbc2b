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
import { listOpenDays, listSlots } from '../services/calendar/slots';
import { readWorkload } from '../services/calendar/workload';

export const calendarRoutes = [
  route(endpoints.getCalendar, ({ context, place, query }) =>
    readCalendar(context, place, query),
  ),
  route(endpoints.getWorkload, ({ context, place }) =>
    readWorkload(context, place),
  ),
  route(
    endpoints.waitForChanges,
    async ({ context, place, query, signal }) => ({
      revision: await waitForRevision(
        context,
        place.salonId,
        query.since,
        signal,
      ),
    }),
  ),
  route(endpoints.listSlots, async ({ context, place, query }) => ({
    items: await listSlots(context, place, query),
  })),
  route(endpoints.listOpenDays, async ({ context, place, query }) => ({
    items: await listOpenDays(context, place, query),
  })),
  route(endpoints.listBlocks, ({ context, place, query }) =>
    listBlocks(context, place, query.cursor),
  ),
  route(endpoints.createBlock, ({ context, place, body, requestKey }) =>
    createBlock(context, place, body, requestKey),
  ),
  route(endpoints.updateBlock, ({ context, place, params, body }) =>
    updateBlock(context, place, params.itemId, body),
  ),
  route(endpoints.deleteBlock, ({ context, place, params }) =>
    deleteBlock(context, place, params.itemId),
  ),
];
