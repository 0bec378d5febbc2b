import { grantMembership, succeeds } from '../server/test/fixtures';
import { pickSoonest } from './support/booking';
import { DESK } from './support/browser';
import {
  at,
  card,
  longPress,
  slotPoint,
  storedDay,
  walkIn,
} from './support/calendar';
import { button, sheet } from './support/locators';
import { expect, test } from './support/test';

const search = (page) => sheet(page).getByLabel('Client', { exact: true });

async function addClient(page, name) {
  await search(page).fill(name);
  await button(page, `Add “${name}”`).click();
}

test('a regular takes a long press and three taps, with their usual service and membership', async ({
  page,
  shop,
  openAs,
}) => {
  const earlier = await walkIn(shop, 'Łukasz Żółć', at('09:00'), {
    serviceId: shop.combo.id,
  });
  await succeeds(
    shop.owner.api.patch(`/appointments/${earlier.id}`, { action: 'complete' }),
  );
  const membership = await grantMembership(shop, earlier.clientProfileId);
  await openAs(shop.owner);

  await longPress(page, 'B', '11:15');
  await search(page).tap();
  await page.keyboard.type('lukasz');
  await button(sheet(page), 'Łukasz Żółć').tap();
  await expect(
    page.getByRole('radio', { name: 'Five visits · 5 left' }),
  ).toBeChecked();
  await button(page, 'Book 11:15–12:15 with B').tap();

  await expect(card(page, 'Łukasz Żółć')).toHaveCount(2);
  expect((await storedDay(shop)).appointments[1]).toMatchObject({
    status: 'confirmed',
    staffId: shop.b.id,
    serviceId: shop.combo.id,
    membershipId: membership.id,
  });
});

test('a search puts names that start with it first, and says when more match', async ({
  page,
  shop,
  openAs,
}) => {
  for (const name of [
    ...[...'ABCDE'].map((first) => `${first} Jankowski`),
    'Z Kowalski',
  ])
    await succeeds(
      shop.owner.api.post(`/salons/${shop.salon.id}/clients`, { name }),
    );
  await openAs(shop.owner);
  await longPress(page, 'A', '11:00');
  await search(page).fill('kow');
  await expect(sheet(page)).toContainText('More clients match');
  await expect(button(page, /kowski|Kowalski/).first()).toHaveAccessibleName(
    'Z Kowalski',
  );
});

test('a service that does not fit says so, and offers times at which it does', async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Next Up', at('11:30'));
  await openAs(shop.a.account);
  await longPress(page, 'A', '11:00');
  await addClient(page, 'Big Job');
  await page.getByRole('checkbox', { name: 'Combo · 60 · no room' }).click();
  await expect(sheet(page)).toContainText('only 30 min are free');
  await expect(button(page, 'Book 11:00–12:00 with A')).toBeDisabled();
  await button(page, '10:30 · A').click();
  await button(page, 'Book 10:30–11:30 with A').click();
  await expect(card(page, 'Big Job')).toHaveAccessibleName(
    /Combo, 10:30–11:30/,
  );
});

test('a time taken meanwhile is refused, and what was typed stays', async ({
  page,
  shop,
  openAs,
}) => {
  await page.route('**/changes*', () => {});
  await openAs(shop.a.account);
  await longPress(page, 'A', '11:00');
  await addClient(page, 'Patient Person');
  await page.getByLabel('Phone (optional)').fill('500 000 003');
  await walkIn(shop, 'Quicker', at('11:00'));

  await button(page, 'Book 11:00–11:30 with A').click();
  await expect(sheet(page)).toContainText('That time was just taken');
  await expect(card(page, 'Quicker')).toBeAttached();
  await expect(page.getByLabel('Phone (optional)')).toHaveValue('500 000 003');
  await button(page, '11:30 · A').click();
  await button(page, 'Book 11:30–12:00 with A').click();
  await expect(card(page, 'Patient Person')).toBeVisible();
  expect(
    (
      await succeeds(
        shop.owner.api.get(`/salons/${shop.salon.id}/clients?q=patient`),
      )
    ).items,
  ).toHaveLength(1);
});

test('a bad phone is flagged on its field, and closing asks before it drops the typing', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner);
  await longPress(page, 'A', '11:00');
  await addClient(page, 'Typo');
  await page.getByLabel('Phone (optional)').fill('abc');
  await button(page, 'Book 11:00–11:30 with A').click();
  await expect(sheet(page)).toContainText('Enter a phone number');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Typo');
});

test('the + button finds the next free time, and enters a walk-in after the fact', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await api.setClock(at('12:07'));
  await openAs(shop.b.account);
  await button(page, 'New booking').click();
  await pickSoonest(page);
  await expect(button(page, 'Book 12:00–12:30 with B')).toBeVisible();
  await button(page, 'All times').click();
  await page.getByRole('radio', { name: '09:15' }).click();
  await addClient(page, 'Early Bird');
  await button(page, 'Book 09:15–09:45 with B').click();
  await expect(card(page, 'Early Bird')).toBeInViewport();
});

test('a booking whose answer is lost is made once', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner);
  await longPress(page, 'A', '11:00');
  await addClient(page, 'Only Once');
  await page.route(
    '**/api/appointments',
    (route) => route.fetch().then(() => route.abort('timedout')),
    { times: 1 },
  );
  await button(page, 'Book 11:00–11:30 with A').click();
  await expect(card(page, 'Only Once')).toBeAttached();
  await expect(sheet(page)).toHaveCount(0);
  expect((await storedDay(shop)).appointments).toHaveLength(1);
});

test.describe('with a mouse', () => {
  test.use(DESK);

  test('a click on a free slot starts a booking, and a double click on Book makes one', async ({
    page,
    shop,
    openAs,
  }) => {
    await openAs(shop.owner);
    const { x, y } = await slotPoint(page, 'B', '12:45');
    await page.mouse.click(x, y);
    await addClient(page, 'Eager');
    await button(page, 'Book 12:45–13:15 with B').evaluate((book) => [
      book.click(),
      book.click(),
    ]);
    await expect(card(page, 'Eager')).toBeVisible();
    expect((await storedDay(shop)).appointments).toHaveLength(1);
  });
});
