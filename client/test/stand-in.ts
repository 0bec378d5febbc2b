import { createApi } from '../../server/test/api';

/** Monday, 10:00 in the salon. */
export const NOW = '2027-02-01T09:00:00.000Z';

/** This worker's stand-in. Each test makes its own people and salon in it. */
export const api = createApi(
  process.env.STAND_IN_URLS.split(',')[process.env.JEST_WORKER_ID - 1],
);
