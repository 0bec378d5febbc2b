import { describe } from 'vitest';
import { POSTGRES_URL } from './postgres';

export * from './launch';
export { scratchPostgres } from './postgres';

export const describeWithPostgres = describe.skipIf(!POSTGRES_URL);
