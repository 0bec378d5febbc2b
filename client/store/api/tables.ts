import { endpoints } from '@barbershop/core';
import { api, from } from './base';

export const tablesApi = api.injectEndpoints({
  endpoints: (build) => ({
    previewImport: from(build, endpoints.importTable).write(),
    importTable: from(build, endpoints.importTable).write(
      'Clients',
      'Bookings',
      'Memberships',
    ),
    getImportProgress: {
      ...from(build, endpoints.getImportProgress).read(),
      keepUnusedDataFor: 0,
    },
    exportTable: from(build, endpoints.exportTable).write(),
  }),
});
