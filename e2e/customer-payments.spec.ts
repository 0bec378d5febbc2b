import { grantMembership, succeeds } from '../server/test/fixtures';
import {
  DECLINED_CARD,
  GOOD_CARD,
  membershipsOf,
  openPaymentSheet,
  pay,
  readyToBuy,
} from './support/customer';
import { button, sheet, shown } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

let client;
let plan;

test.beforeEach(async ({ api, shop }) => {
  ({ client, plan } = await readyToBuy(api, shop));
});

test('tries three cards on one purchase, and sends their numbers only to the processor', async ({
  page,
  openAs,
  server,
}) => {
  const CARD = /4242 ?4242|4000 ?0000|4111 ?1111/;
  const sentTo = new Set();
  const logged = [];
  page.on('request', (request) => {
    if (CARD.test(request.url() + request.postData()))
      sentTo.add(new URL(request.url()).pathname);
  });
  page.on('console', (message) => logged.push(message.text()));

  await openAs(client);
  await openPaymentSheet(page);
  await expect(sheet(page)).toContainText('Payments are tests');
  await expectAccessible(page);
  await pay(page, '4111 1111 1111 1111');
  await expect(page.getByRole('alert')).toContainText('test cards only');
  await pay(page, DECLINED_CARD);
  await expect(page.getByRole('alert')).toContainText('declined');
  await pay(page, GOOD_CARD);
  await expect(shown(page, 'Your membership is active')).toBeVisible();
  await expectAccessible(page);

  expect(await membershipsOf(client)).toMatchObject([{ status: 'active' }]);
  expect([...sentTo]).toEqual(['/processor/confirm']);
  const stored = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage]),
  );
  expect([stored, server.output(), ...logged].join()).not.toMatch(CARD);
});

test('goes on with "Processing" after the app was closed, until the server confirms', async ({
  page,
  openAs,
}) => {
  await openAs(client);
  await openPaymentSheet(page);
  // The processor says yes, and its event has not reached the server yet.
  let payment;
  await page.route('**/processor/confirm', (route) => {
    payment = route.request().postDataJSON();
    return route.fulfill({ json: { status: 'succeeded' } });
  });
  await pay(page, GOOD_CARD);
  await expect(shown(page, 'Processing')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('paidMembershipId');

  await page.goto('/');
  await expect(shown(page, 'Processing')).toBeVisible();
  await expectAccessible(page);
  await page.request.post('/processor/confirm', { data: payment });
  await expect(shown(page, '5/5 visits left')).toBeVisible();
  await expect(shown(page, 'Processing')).toHaveCount(0);
});

test('charges nothing until a changed price has been shown', async ({
  shop,
  page,
  openAs,
}) => {
  await openAs(client);
  await openPaymentSheet(page);
  const path = `/salons/${shop.salon.id}/plans/${plan.id}`;
  await succeeds(shop.owner.api.patch(path, { priceMinor: 30000 }));
  await pay(page, GOOD_CARD);
  await expect(page.getByRole('alert')).toContainText(
    'The terms have just changed',
  );
  expect(await membershipsOf(client)).toEqual([]);
  await button(page, /^Pay PLN\s300/).click();
  await expect(shown(page, 'Your membership is active')).toBeVisible();
});

test('says so where the server has no card processor', async ({
  page,
  openAs,
}) => {
  await page.route('**/api/features', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { demo: false, cardPayments: false },
    }),
  );
  await openAs(client);
  await expect(shown(page, /^Card sales are not set up/)).toBeVisible();
  await expect(button(page, 'Buy membership')).toBeDisabled();
  await expect(button(page, 'Book')).toBeEnabled();
});

test('lists past memberships with their status and payment', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  const grant = (terms) =>
    grantMembership(shop, client.clientProfile.id, terms);
  await grant({ name: 'One week', validityDays: 7 });
  const { id } = await grant({ name: 'Returned' });
  await succeeds(
    shop.owner.api.post(`/memberships/${id}/refund`, { amountMinor: 10000 }),
  );
  await grant({ name: 'Running' });
  await api.setClock('2027-02-10T09:00:00.000Z');
  await openAs(client, '/memberships');
  await expect(button(page, /visits/)).toHaveText([
    /Running.*Active/,
    /Returned.*Refunded/,
    /One week.*Expired.*Ended 8 Feb/,
  ]);
  await expectAccessible(page);
  await button(page, /^Returned/).click();
  await expect(sheet(page)).toContainText(
    /250.00 at the desk.*100.00 refunded/,
  );
  await expectAccessible(page);
});
