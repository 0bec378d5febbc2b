import {
  addClient,
  addPlan,
  book,
  grantMembership,
  succeeds,
} from '../server/test/fixtures';
import {
  TUESDAY_AT_TEN,
  act,
  appointmentsOf,
  member,
  membershipsOf,
} from './support/customer';
import { button, sheet, shown } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

const planCard = (page) => button(page, /^Five visits/);

test('checks a plan, saves it, and deletes it while it has no sales', async ({
  shop,
  page,
  openAs,
}) => {
  await openAs(shop.owner, '/salon/plans');
  await button(page, 'Add plan').click();
  await page.getByLabel('Name').fill('Five visits');
  await page.getByLabel('Visits').fill('51');
  await page.getByLabel('Valid for (days)').fill('6');
  await page.getByLabel('Price').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose at least one service',
    'Enter 1 to 50 visits',
    'Enter 7 to 365 days',
    'The price must be greater than 0',
  ]);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Combo' }).click();
  await page.getByLabel('Visits').fill('5');
  await page.getByLabel('Valid for (days)').fill('30');
  await page.getByLabel('Price').fill('249,50');
  await button(page, 'Save').click();
  await expect(planCard(page)).toContainText(
    /249.50.*5 visits · 30 days.*Combo.*0 sold/,
  );
  await expectAccessible(page);

  await planCard(page).click();
  await button(page, 'Delete plan').click();
  await button(sheet(page, 'Delete this plan?'), 'Delete plan').click();
  await expect(shown(page, 'No plans yet')).toBeVisible();
});

test('only deactivates a plan that has sales', async ({
  shop,
  page,
  openAs,
}) => {
  await grantMembership(shop, (await addClient(shop)).id);
  await openAs(shop.owner, '/salon/plans');
  await planCard(page).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await expect(button(page, 'Delete plan')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(planCard(page)).toContainText(/1 sold.*Inactive/);
});

test('edits a price with a comma in Polish', async ({ shop, page, openAs }) => {
  await addPlan(shop);
  await succeeds(shop.owner.api.patch('/me', { locale: 'pl' }));
  await openAs(shop.owner, '/salon/plans');
  await planCard(page).click();
  await expect(page.getByLabel('Cena')).toHaveValue('250,00');
});

test('lets a barber read plans and memberships, and change neither', async ({
  shop,
  page,
  openAs,
}) => {
  const { id } = await addClient(shop);
  await grantMembership(shop, id);
  await openAs(shop.a.account, '/salon/plans');
  await expect(shown(page, '1 sold')).toBeVisible();
  await expect(button(page, /plan|Five visits/)).toHaveCount(0);
  await page.goto(`/clients/${id}`);
  await expect(shown(page, '5/5 visits left')).toBeVisible();
  await expect(button(page, /Refund|Sell/)).toHaveCount(0);
});

test('takes payouts from not started, through pending, to active', async ({
  shop,
  page,
  openAs,
}) => {
  await openAs(shop.owner, '/salon/payouts');
  await expect(shown(page, 'Not started')).toBeVisible();
  await expect(shown(page, 'Payments are tests')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Connect payouts').click();
  await button(page, 'Close').click();
  await expect(shown(page, /^Pending$/)).toBeVisible();
  await button(page, 'Continue set-up').click();
  await button(page.frameLocator('iframe'), 'Finish onboarding').click();
  await expect(shown(page, /^Active$/)).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
});

test('sells a plan at the desk to a client with no account, with no payouts', async ({
  shop,
  page,
  openAs,
}) => {
  await addPlan(shop);
  await addPlan(shop, { name: 'Retired', active: false });
  const { id } = await addClient(shop);
  await openAs(shop.owner, `/clients/${id}`);
  await button(page, 'Sell at the desk').click();
  await expect(page.getByRole('radio')).toHaveText([/Five visits/]);
  await page.getByRole('radio').click();
  await expectAccessible(page);
  await button(page, /^Record PLN\s250.00 as paid/).click();
  await expect(shown(page, '5/5 visits left')).toBeVisible();
  await expectAccessible(page);
});

test('proposes the unused share, refunds another amount, and cancels future bookings', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  const { client, membershipId } = await member(api, shop);
  const late = await book(client, shop, '2027-02-01T15:00:00.000Z', {
    membershipId,
  });
  await act(client, late, 'cancel');
  await book(client, shop, TUESDAY_AT_TEN, { membershipId });
  await openAs(shop.owner, `/clients/${client.clientProfile.id}`);
  await button(page, 'Refund Five visits').click();
  const amount = page.getByLabel('Amount to refund');
  await expect(amount).toHaveValue('200.00');
  await expect(sheet(page)).toContainText('Its future bookings are cancelled.');
  await expectAccessible(page);

  await amount.fill('250.01');
  await button(page, 'Refund membership').click();
  await expect(
    page.getByText('A refund cannot be more than the price paid'),
  ).toBeVisible();
  await amount.fill('220');
  await button(page, 'Refund membership').click();
  await button(page, 'Show past memberships (1)').click();
  await expect(shown(page, /^Refunded$/)).toBeVisible();
  expect(await membershipsOf(client)).toMatchObject([
    { payment: { refundedMinor: 22000 } },
  ]);
  expect(await appointmentsOf(client)).toMatchObject([
    { status: 'cancelled' },
    { status: 'cancelled' },
  ]);
});

test('refunds the active memberships of a closed salon, one by one', async ({
  shop,
  page,
  openAs,
}) => {
  for (const name of ['Ada', 'Bolek'])
    await grantMembership(shop, (await addClient(shop, { name })).id);
  await succeeds(shop.owner.api.post(`/salons/${shop.salon.id}/close`));
  await openAs(shop.owner, '/settings');
  await button(page, /^Delete account/).click();
  await button(page, 'Refund Five visits, Ada').click();
  await page.getByLabel('Amount to refund').fill('0');
  await button(page, 'Refund membership').click();
  await expect(button(page, 'Refund Five visits, Ada')).toHaveCount(0);
  await expect(button(page, 'Refund Five visits, Bolek')).toBeVisible();
});
