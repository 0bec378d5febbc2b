import { endpoints, type JoinedSalon, type Page } from '@barbershop/core';
import { api, from } from './base';

export const salonsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMySalons: from(build, endpoints.listSalons).read<Page<JoinedSalon>>(
      'Salon',
    ),
    createSalon: from(build, endpoints.createSalon).write('Salon'),
    updateSalon: from(build, endpoints.updateSalon).write('Salon', 'Bookings'),
    closeSalon: from(build, endpoints.closeSalon).write('Salon'),
    getInvite: from(build, endpoints.getInvite).read(),
    listServices: from(build, endpoints.listServices).read('Salon'),
    createService: from(build, endpoints.createService).write(
      'Salon',
      'Bookings',
    ),
    updateService: from(build, endpoints.updateService).write(
      'Salon',
      'Bookings',
    ),
    listStaff: from(build, endpoints.listStaff).read('Salon'),
    createStaff: from(build, endpoints.createStaff).write('Salon', 'Bookings'),
    updateStaff: from(build, endpoints.updateStaff).write('Salon', 'Bookings'),
  }),
});

/** Lists a new or joined salon ahead of the reload. */
export const addToMySalons = (salon: JoinedSalon) =>
  salonsApi.util.updateQueryData('listMySalons', undefined, ({ items }) => {
    if (!items.some(({ id }) => id === salon.id)) items.push(salon);
  });
