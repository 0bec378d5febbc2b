import type { Column } from './columns';

export const requestsIn = ({ bookings }: Column) =>
  bookings.filter(({ record }) => record.status === 'pending');
