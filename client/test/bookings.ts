export * from '../../server/test/bookings';
