import { beforeEach } from 'vitest';
import { openSalon, succeeds } from './fixtures';
import { useStandIn } from './stand-in';

/** A new stand-in and salon for each test. Read `shop`'s fields inside a test. */
export function useShop(options = {}, open = openSalon) {
  const standIn = useStandIn(options);
  const shop = {};
  beforeEach(async () => {
    Object.assign(shop, await open(standIn.api));
  });
  return {
    standIn,
    shop,
    path: (rest) => `/salons/${shop.salon.id}/${rest}`,
    asOwner: (url) => succeeds(shop.owner.api.get(url)),
  };
}
