import { endpoints, type AppointmentDetail } from '@barbershop/core';
import type { AppDispatch, RootState } from '../index';
import { api, from } from './base';

export const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCalendar: from(build, endpoints.getCalendar).read('Bookings'),
    getWorkload: from(build, endpoints.getWorkload).read('Bookings'),
    getBooking: from(build, endpoints.getAppointment).read<AppointmentDetail>(
      'Bookings',
    ),
    changeBooking: from(
      build,
      endpoints.changeAppointment,
    ).write<AppointmentDetail>('Bookings'),
    listRequests: from(build, endpoints.listRequests).pages('Bookings'),
    confirmRequests: from(build, endpoints.confirmRequests).write('Bookings'),
    listUnsettled: from(build, endpoints.listUnsettled).pages('Bookings'),
    settleBookings: from(build, endpoints.settleAppointments).write('Bookings'),
    listStranded: from(build, endpoints.listStranded).read('Bookings'),
    resolveStranded: from(build, endpoints.resolveStranded).write('Bookings'),
    createBlock: from(build, endpoints.createBlock).write('Bookings'),
    updateBlock: from(build, endpoints.updateBlock).write('Bookings'),
    deleteBlock: from(build, endpoints.deleteBlock).write('Bookings'),
  }),
});

/** Shows a change at once, ahead of the reload that follows it. */
export const showChangedBooking =
  (detail: AppointmentDetail) =>
  (dispatch: AppDispatch, getState: () => RootState) => {
    const {
      client,
      membership,
      history,
      undoableUntil,
      staffName,
      ...booking
    } = detail;
    const { selectCachedArgsForQuery, updateQueryData } = calendarApi.util;
    dispatch(
      updateQueryData('getBooking', { appointmentId: detail.id }, () => detail),
    );
    for (const request of selectCachedArgsForQuery(getState(), 'getCalendar')) {
      dispatch(
        updateQueryData('getCalendar', request, ({ appointments }) => {
          const index = appointments.findIndex(({ id }) => id === booking.id);
          if (index >= 0) appointments[index] = booking;
        }),
      );
    }
  };
