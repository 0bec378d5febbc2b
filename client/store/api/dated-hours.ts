import { endpoints } from '@barbershop/core';
import { api, from } from './base';

export const datedHoursApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDatedHours: from(build, endpoints.listDatedHours).read('Bookings'),
    setDatedHours: from(build, endpoints.setDatedHours).write('Bookings'),
  }),
});
