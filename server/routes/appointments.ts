import { endpoints } from '@barbershop/core';
import { route } from '../http/route';
import { changeAppointment } from '../services/appointments/act';
import { actOnBatch } from '../services/appointments/batch';
import { createAppointment } from '../services/appointments/create';
import {
  listMyAppointments,
  listRequests,
  listUnsettled,
} from '../services/appointments/lists';
import { getAppointment } from '../services/appointments/read';
import { listStranded } from '../services/stranded/list-stranded';
import { resolveStranded } from '../services/stranded/resolve-stranded';

export const appointmentRoutes = [
  route(endpoints.createAppointment, ({ context, caller, body, requestKey }) =>
    createAppointment(context, caller, body, requestKey),
  ),
  route(endpoints.getAppointment, ({ context, caller, params }) =>
    getAppointment(context, caller, params.appointmentId),
  ),
  route(endpoints.changeAppointment, ({ context, caller, params, body }) =>
    changeAppointment(context, caller, params.appointmentId, body),
  ),
  route(endpoints.listMyAppointments, ({ context, caller, query }) =>
    listMyAppointments(context, caller, query),
  ),
  route(endpoints.listRequests, ({ context, place, query }) =>
    listRequests(context, place, query.cursor),
  ),
  route(endpoints.confirmRequests, async ({ context, place, body }) => {
    const { done, skipped } = await actOnBatch(context, place, 'confirm', body);
    return { confirmed: done, skipped };
  }),
  route(endpoints.listUnsettled, ({ context, place, query }) =>
    listUnsettled(context, place, query.cursor),
  ),
  route(endpoints.settleAppointments, async ({ context, place, body }) => {
    const { done, skipped } = await actOnBatch(
      context,
      place,
      body.action,
      body,
    );
    return { settled: done, skipped };
  }),
  route(endpoints.listStranded, async ({ context, place }) => ({
    items: await listStranded(context, place),
  })),
  route(endpoints.resolveStranded, async ({ context, place, body }) => ({
    items: await resolveStranded(context, place, body.changes),
  })),
];
