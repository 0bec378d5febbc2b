import { succeeds } from '../../server/test/fixtures';
import { TODAY, at } from './calendar';
import { sheet } from './locators';

export const queueRows = (page) => sheet(page).getByTestId('queue row');

/** Blocks a barber's whole working day. */
export const callInSick = (shop, barber, date = TODAY) =>
  succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/blocks`, {
      staffId: barber.id,
      startAt: at('09:00', date),
      endAt: at('18:00', date),
    }),
  );
