import { chunk } from 'es-toolkit/array';
import type { Context } from '../context';
import { changeSalon, type SalonChange } from './salon-change';

/** For a change of status, with its history and notices. */
export const BOOKINGS_PER_STEP = 25;

interface Steps {
  salonId: string;
  records: { id: string }[];
  perStep: number;
}

/** Changes many records a few at a time, so that other salons get the database in between. */
export async function changeInSteps(
  context: Context,
  { salonId, records, perStep }: Steps,
  work: (change: SalonChange, ids: string[]) => Promise<unknown>,
): Promise<void> {
  const allIds = records.map(({ id }) => id);
  for (const ids of chunk(allIds, perStep))
    await changeSalon(context, salonId, (change) => work(change, ids));
}
