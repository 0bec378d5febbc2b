import { endpoints } from '@barbershop/core';
import { api, from } from './base';

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchBookings: from(build, endpoints.searchBookings).read('Bookings'),
  }),
});
