import { endpoints } from '@barbershop/core';
import { route } from '../http/route';
import { delayAppointment } from '../services/appointments/delay';
import { listToCall } from '../services/appointments/lists';
import { listSameDay } from '../services/appointments/same-day';
import {
  listDatedHours,
  setDatedHours,
} from '../services/calendar/dated-hours';
import { findTime } from '../services/calendar/find-time';

export const planningRoutes = [
  route(endpoints.findTime, ({ context, actor, query }) =>
    findTime(context, actor, query),
  ),
  route(endpoints.listSameDay, async ({ context, actor, params, query }) => ({
    items: await listSameDay(context, actor, params.itemId, query.date),
  })),
  route(
    endpoints.delayAppointment,
    async ({ context, caller, params: { appointmentId }, body }) => ({
      items: await delayAppointment(context, caller, appointmentId, body),
    }),
  ),
  route(endpoints.listToCall, ({ context, actor, query }) =>
    listToCall(context, actor, query.cursor),
  ),
  route(endpoints.listDatedHours, async ({ context, actor }) => ({
    items: await listDatedHours(context, actor),
  })),
  route(endpoints.setDatedHours, ({ context, actor, body }) =>
    setDatedHours(context, actor, body),
  ),
];
