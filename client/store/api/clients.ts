import { endpoints } from '@barbershop/core';
import { api, from } from './base';

export const clientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listClients: from(build, endpoints.listClients).pages('Clients'),
    getClient: from(build, endpoints.getClient).read(
      'Clients',
      'Bookings',
      'Memberships',
    ),
    listClientAppointments: from(build, endpoints.listClientAppointments).pages(
      'Bookings',
    ),
    createClient: from(build, endpoints.createClient).write('Clients'),
    updateClient: from(build, endpoints.updateClient).write(
      'Clients',
      'Bookings',
    ),
    eraseClient: from(build, endpoints.eraseClient).write(
      'Clients',
      'Bookings',
    ),
    mergeClients: from(build, endpoints.mergeClients).write(
      'Clients',
      'Bookings',
      'Memberships',
    ),
    listDuplicates: from(build, endpoints.listDuplicates).pages('Clients'),
    dismissDuplicate: from(build, endpoints.dismissDuplicate).write('Clients'),
    exportClient: from(build, endpoints.exportClient).write(),
  }),
});
