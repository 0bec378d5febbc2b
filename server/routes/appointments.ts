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
  route(endpoints.createAppointment, ({ context, caller, body }) =>
    createAppointment(context, caller, body),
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
  route(endpoints.listRequests, ({ context, actor, query }) =>
    listRequests(context, actor, query.cursor),
  ),
  route(endpoints.confirmRequests, async ({ context, actor, body }) => {
    const { done, skipped } = await actOnBatch(context, actor, 'confirm', body);
    return { confirmed: done, skipped };
  }),
  route(endpoints.listUnsettled, ({ context, actor, query }) =>
    listUnsettled(context, actor, query.cursor),
  ),
  route(endpoints.settleAppointments, async ({ context, actor, body }) => {
    const { done, skipped } = await actOnBatch(
      context,
      actor,
      body.action,
      body,
    );
    return { settled: done, skipped };
  }),
  route(endpoints.cancelAppointments, async ({ context, actor, body }) => {
    const { done, skipped } = await actOnBatch(context, actor, 'cancel', body);
    return { cancelled: done, skipped };
  }),
  route(endpoints.listStranded, async ({ context, actor }) => ({
    items: await listStranded(context, actor),
  })),
  route(endpoints.resolveStranded, async ({ context, actor, body }) => ({
    items: await resolveStranded(context, actor, body.changes),
  })),
];
