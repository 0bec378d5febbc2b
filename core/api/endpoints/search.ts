import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import * as field from '../fields';
import { listedAppointment } from '../views';

export const searchEndpoints = {
  searchBookings: {
    method: 'GET',
    path: '/salons/:salonId/calendar/search',
    summary: 'Lists the next bookings of the clients who match, soonest first',
    access: 'workCalendar',
    query: z.object({ q: field.searchText }),
    response: z.object({
      items: z.array(listedAppointment),
      hasMore: z.boolean(),
    }),
  },
} as const satisfies Endpoints;
