import {
  DAY,
  endpoints,
  type AppointmentDetail,
  type Queue,
} from '@barbershop/core';
import { api, from } from './base';

/** Changes are laid over such a query. Its tag is only for when they cannot be. */
const followed = <Query>(id: string, query: Query): Query => ({
  ...query,
  providesTags: [{ type: 'Bookings', id }],
});

/** Live changes keep these queries current, so only a copy restored from the device is read again. */
export const FOLLOWED = {
  refetchOnMountOrArgChange: (365 * DAY) / 1000,
  refetchOnReconnect: false,
};

export const QUEUE_LISTS = {
  requests: 'listRequests',
  unsettled: 'listUnsettled',
  stranded: 'listFlagged',
  toCall: 'listToCall',
} as const satisfies Record<Queue, string>;

export const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCalendar: followed(
      'calendar',
      from(build, endpoints.getCalendar).read(),
    ),
    getWorkload: followed(
      'workload',
      from(build, endpoints.getWorkload).read(),
    ),
    getBooking: {
      ...from(build, endpoints.getAppointment).read<AppointmentDetail>(),
      providesTags: (
        _detail: unknown,
        _error: unknown,
        request: { appointmentId: string },
      ) => [{ type: 'Bookings', id: request.appointmentId }],
    },
    changeBooking: from(
      build,
      endpoints.changeAppointment,
    ).write<AppointmentDetail>('Bookings'),
    listRequests: followed(
      'requests',
      from(build, endpoints.listRequests).pages(),
    ),
    confirmRequests: from(build, endpoints.confirmRequests).write('Bookings'),
    listUnsettled: followed(
      'unsettled',
      from(build, endpoints.listUnsettled).pages(),
    ),
    settleBookings: from(build, endpoints.settleAppointments).write('Bookings'),
    listFlagged: followed(
      'flagged',
      from(build, endpoints.listFlagged).pages(),
    ),
    listToCall: followed('toCall', from(build, endpoints.listToCall).pages()),
    listStranded: from(build, endpoints.listStranded).read('Bookings'),
    resolveStranded: from(build, endpoints.resolveStranded).write('Bookings'),
    cancelBookings: from(build, endpoints.cancelAppointments).write('Bookings'),
    createBlock: from(build, endpoints.createBlock).write('Bookings'),
    updateBlock: from(build, endpoints.updateBlock).write('Bookings'),
    deleteBlock: from(build, endpoints.deleteBlock).write('Bookings'),
  }),
});
