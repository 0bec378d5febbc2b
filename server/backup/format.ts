/**
 * A backup is gzipped JSON lines: a header, batches of rows, and the sequences.
 * It holds no SQL and no database files, so it loads into either database and
 * into later versions of both.
 */
import { z } from 'zod';

export const FORMAT = 'barbershop-backup';

export const header = z.object({
  format: z.literal(FORMAT),
  schemaVersion: z.int().positive(),
});

export const entry = z.union([
  z.object({ table: z.string(), rows: z.array(z.unknown()) }),
  z.object({ sequences: z.record(z.string(), z.int()) }),
]);
