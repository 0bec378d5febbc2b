import {
  book,
  grantMembership,
  joinAsClient,
  succeeds,
} from '../server/test/fixtures';
import {
  TUESDAY_AT_TEN,
  act,
  openListening,
  readyToBuy,
} from './support/customer';
import { button, openTab, shown } from './support/locators';
import { expect, test } from './support/test';

test('Home follows a cancellation and a desk sale with updates off, and marks the bell', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  const booking = await book(client, shop, TUESDAY_AT_TEN);
  await succeeds(
    client.api.patch('/me', { notifications: { bookingUpdates: false } }),
  );
  await openListening(page, () => openAs(client));
  await expect(shown(page, 'Pending')).toBeVisible();
  await expect(button(page, 'Notifications')).toBeVisible();

  await act(shop.owner, booking, 'cancel', { reason: 'Ill' });
  await expect(shown(page, 'Pending')).toHaveCount(0);
  await grantMembership(shop, client.clientProfile.id);
  await expect(shown(page, 'Five visits')).toBeVisible();

  await button(page, 'Notifications, some unread').click();
  await expect(button(page, /cancelled.*New/i)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('an abandoned purchase is not listed among the memberships', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const { client, plan } = await readyToBuy(api, shop);
  await succeeds(
    client.api.post('/memberships', {
      salonId: shop.salon.id,
      planId: plan.id,
    }),
  );
  await grantMembership(shop, client.clientProfile.id, { name: 'Paid pass' });
  await openAs(client);
  await openTab(page, 'Memberships');
  await expect(shown(page, 'Paid pass')).toBeVisible();
  await expect(shown(page, 'Five visits')).toHaveCount(0);
});
