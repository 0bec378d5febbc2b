import { endpoints } from '@barbershop/core';
import { api, from } from './base';

/** What only staff book with. */
export const staffBookingApi = api.injectEndpoints({
  endpoints: (build) => ({
    findTime: from(build, endpoints.findTime).read('Bookings'),
    listSameDay: from(build, endpoints.listSameDay).read('Bookings'),
    delayBooking: from(build, endpoints.delayAppointment).write('Bookings'),
  }),
});
