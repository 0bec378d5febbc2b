import type { Context } from '../../context';
import { readSalon } from '../../models/queries/read-salon';
import { salonTopic } from '../salon-change';
import { waitFor } from '../wait-for';

/** Any other revision counts, a lower one too: a restored backup goes back. */
export async function waitForRevision(
  context: Context,
  salonId: string,
  since: number | undefined,
  signal: AbortSignal,
): Promise<number> {
  let revision = 0;
  await waitFor(context, salonTopic(salonId), signal, async () => {
    ({ revision } = await readSalon(context.db, salonId));
    return revision === since ? undefined : revision;
  });
  return revision;
}
