import {
  endpoints,
  type PublicSalon,
  type OwnAppointment,
  type Page,
} from '@barbershop/core';
import { api, from } from './base';

export const customerApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchSalons: from(build, endpoints.listSalons).pages<Page<PublicSalon>>(),
    // A regular takes over the record that the salon already has.
    joinSalon: from(build, endpoints.joinSalon).write(
      'Salon',
      'Bookings',
      'Memberships',
    ),
    listMyAppointments: from(build, endpoints.listMyAppointments).pages(
      'Bookings',
    ),
    // Never kept, so that it is not older than the lists' copy.
    getMyAppointment: {
      ...from(build, endpoints.getAppointment).read<OwnAppointment>('Bookings'),
      keepUnusedDataFor: 0,
    },
    changeMyAppointment: from(
      build,
      endpoints.changeAppointment,
    ).write<OwnAppointment>('Bookings', 'Memberships'),
  }),
});
