import { endpoints } from '@barbershop/core';
import { api, from } from './base';

/** What staff and clients both book with. */
export const bookingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSlots: from(build, endpoints.listSlots).read('Bookings'),
    listOpenDays: from(build, endpoints.listOpenDays).read('Bookings'),
    createAppointment: from(build, endpoints.createAppointment).write(
      'Bookings',
      'Memberships',
    ),
  }),
});
