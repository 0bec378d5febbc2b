import {
  everyDay,
  grantMembership,
  joinAsClient,
  openSalon,
  succeeds,
} from '../server/test/fixtures';
import {
  TOMORROW,
  addBarbers,
  at,
  card,
  change,
  column,
  gridScroller,
  pinch,
  request,
  slotPoint,
  timeLine,
  title,
  walkIn,
} from './support/calendar';
import {
  button,
  input,
  radio,
  sheet,
  tapsCountAgain,
} from './support/locators';
import { expect, test } from './support/test';

const openLongHours = (api) =>
  openSalon(api, { openingHours: everyDay('08:00', '22:00') });
const hourLabel = (page, clock) =>
  gridScroller(page).locator('[inert]').getByText(clock, { exact: true });
const hourHeight = async (page) =>
  Math.round((await timeLine(page, '12:00')).hourHeight);
const day = (page, name) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });
const gap = (page, when, barber) =>
  button(page, `Free ${when} with ${barber}. Add a booking`);

test('a phone shows five barbers and seven hours, and says who lies to the side', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  await addBarbers(shop, [...'CDE']);
  await request(shop, client, at('12:00'));
  await openAs(shop.owner);
  await expect(
    page.getByRole('button', { name: /request waiting/ }),
  ).toBeVisible();
  const fifth = await column(page, 'E').boundingBox();
  expect(fifth.x + fifth.width).toBeCloseTo(390, 0);
  const { height } = await gridScroller(page).boundingBox();
  expect(height / (await hourHeight(page))).toBeGreaterThanOrEqual(7);

  const [, last] = await addBarbers(shop, [...'FG']);
  await request(shop, client, at('13:00'), { staffId: last.id });
  await expect(page.getByText('E', { exact: true })).toBeInViewport({
    ratio: 1,
  });
  await button(page, '2 barbers to the right, 1 request').click();
  await expect(button(page, '2 barbers to the left, 1 request')).toBeVisible();
  await expect(
    column(page, 'G').getByRole('button', { name: /Pending/ }),
  ).toBeInViewport({ ratio: 0.9 });
});

test('requested, booked, blocked and free time differ in greyscale', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await request(shop, await joinAsClient(api, shop.salon), at('12:00'));
  await walkIn(shop, 'First', at('11:00'));
  await walkIn(shop, 'Second', at('11:30'));
  await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/blocks`, {
      staffId: shop.a.id,
      startAt: at('13:00'),
      endAt: at('14:00'),
      note: 'Lunch',
    }),
  );
  await openAs(shop.owner);
  const greyOf = (name) =>
    card(page, name).evaluate((element) => {
      const [red, green, blue] =
        getComputedStyle(element).backgroundColor.match(/\d+/g);
      return 0.299 * red + 0.587 * green + 0.114 * blue;
    });
  expect(255 - (await greyOf('First'))).toBeGreaterThan(30);
  expect(
    (await greyOf('First')) - (await greyOf('Celina Client')),
  ).toBeGreaterThan(20);
  await expect(card(page, 'Lunch').locator('div').first()).toHaveCSS(
    'background-image',
    /repeating-linear-gradient/,
  );
  const [first, second] = [
    await card(page, 'First').boundingBox(),
    await card(page, 'Second').boundingBox(),
  ];
  expect(second.y - first.y - first.height).toBeCloseTo(2, 1);
});

test("even a 15-minute card names its service, in the owner's label and colour", async ({
  page,
  shop,
  openAs,
}) => {
  await addBarbers(shop, [...'CDE']);
  const buzz = await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/services`, {
      name: 'Buzz cut',
      durationMin: 15,
      priceMinor: 2000,
      staffIds: [shop.a.id],
    }),
  );
  await walkIn(shop, 'Igor Baran', at('11:00'), { serviceId: buzz.id });
  await openAs(shop.owner);
  await expect(card(page, 'Igor Baran')).toHaveText('Igor Buzz');

  await page.getByRole('tab', { name: 'Salon' }).click();
  await page.getByRole('button', { name: /^Services/ }).click();
  await page.getByRole('button', { name: /^Buzz cut/ }).click();
  await expect(input(page, 'Short label')).toHaveAttribute(
    'placeholder',
    'Buzz',
  );
  await input(page, 'Short label').fill('No. 2');
  await radio(page, 'Pink').click();
  await button(page, 'Save').click();
  await expect(sheet(page)).toHaveCount(0);
  await page.goto('/calendar');
  await expect(card(page, 'Igor Baran')).toHaveText('Igor No. 2');
  await expect(card(page, 'Igor Baran')).toHaveCSS(
    'border-left-color',
    'rgb(219, 39, 119)',
  );
});

test('a card marks extras, prepaid, arrived and a note, and a wider one says more', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await addBarbers(shop, [...'CDE']);
  const { clientProfile } = await joinAsClient(api, shop.salon);
  const booking = await walkIn(shop, '', at('10:00'), {
    clientProfileId: clientProfile.id,
    membershipId: (await grantMembership(shop, clientProfile.id)).id,
    extraServiceIds: [shop.combo.id],
    note: 'Not too short',
  });
  await change(shop, booking, { action: 'arrive' });
  await openAs(shop.owner);
  const face = card(page, 'Celina Client');
  await expect(face).toHaveAccessibleName(
    /Arrived, On a membership, Has a note/,
  );
  await expect(face).toContainText('Cut +1');
  expect(new Set((await face.innerText()).match(/\p{Co}/gu)).size).toBe(3);
  await expect(face).not.toContainText('Not too short');

  await page.setViewportSize({ width: 1280, height: 800 });
  for (const words of [
    'Celina Client',
    shop.combo.name,
    '10:00–',
    'Not too short',
  ])
    await expect(face).toContainText(words);
});

test('a gap shows its length and books with one tap, and the heads say who is free', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Before', at('10:00'), { durationMin: 50 });
  await walkIn(shop, 'After', at('11:30'));
  await walkIn(shop, 'Too Close', at('12:15'));
  await api.setClock(at('10:20'));
  await openAs(shop.owner);
  await expect(page.getByText('free 10:50')).toBeVisible();
  await expect(page.getByText('free now')).toHaveCount(1);
  await expect(gap(page, '10:50–11:30', 'A')).toHaveText('40 min');
  await expect(gap(page, '12:00–12:15', 'A')).toHaveCount(0);
  await gap(page, '10:50–11:30', 'A').tap();
  await expect(sheet(page)).toContainText('10:50');
  await button(sheet(page), 'Close').click();

  // In a long gap, the tap chooses the time.
  const { x, y } = await slotPoint(page, 'B', '14:15');
  await tapsCountAgain(page);
  await page.touchscreen.tap(x, y);
  await expect(sheet(page)).toContainText('14:15');
});

test('a pinch and the buttons zoom, down to the whole day, and the device remembers', async ({
  page,
  api,
  openAs,
}) => {
  const shop = await openLongHours(api);
  await openAs(shop.owner);
  const { y } = await timeLine(page, '13:00');
  await pinch(page, { x: 200, y }, 100, 220);
  await expect.poll(() => hourHeight(page)).toBeGreaterThan(110);
  expect(Math.abs((await timeLine(page, '13:00')).y - y)).toBeLessThan(3);
  await expect(sheet(page)).toHaveCount(0);

  await button(page, 'View: Day').click();
  await button(page, 'Whole day').click();
  await expect(button(page, 'Zoom out')).toBeDisabled();
  for (const clock of ['8:00', '22:00'])
    await expect(hourLabel(page, clock)).toBeInViewport();
  await button(page, 'Zoom in').click();
  await page.waitForFunction(() =>
    /hourHeight\W+60/.test(JSON.stringify(localStorage)),
  );
  await page.reload();
  await expect.poll(() => hourHeight(page)).toBe(60);
});

test('today opens at now, and another day at its start unless the user has scrolled', async ({
  page,
  api,
  openAs,
}) => {
  const shop = await openLongHours(api);
  await api.setClock(at('20:00'));
  await openAs(shop.owner);
  await expect(page.getByTestId('now')).toBeInViewport();
  await day(page, 'Tuesday').click();
  await expect(hourLabel(page, '8:00')).toBeInViewport();
  const [today, grid] = [
    await button(page, 'Today').boundingBox(),
    await gridScroller(page).boundingBox(),
  ];
  expect(today.y + today.height).toBeLessThan(grid.y);

  await gridScroller(page).evaluate((view) => (view.scrollTop = 400));
  await expect(hourLabel(page, '8:00')).not.toBeInViewport();
  await day(page, 'Wednesday').click();
  await expect(title(page)).toHaveText('Wed 3 Feb');
  expect(await gridScroller(page).evaluate((view) => view.scrollTop)).toBe(400);

  await gridScroller(page).evaluate((view) => (view.scrollTop = 0));
  await button(page, 'Today').click();
  await expect(page.getByTestId('now')).toBeInViewport();
});

test('requests above and below the view are pointed to', async ({
  page,
  api,
  openAs,
}) => {
  const shop = await openLongHours(api);
  const client = await joinAsClient(api, shop.salon);
  for (const clock of ['08:00', '20:00', '21:00'])
    await request(shop, client, at(clock, TOMORROW));
  await openAs(shop.owner, `/calendar?date=${TOMORROW}`);
  await button(page, '2 requests later').click();
  await expect(card(page, 'Celina Client').nth(1)).toBeInViewport();
  await button(page, '1 request earlier').click();
  await expect(card(page, 'Celina Client').first()).toBeInViewport();
});

test('dated hours, and a long booking past closing time, are drawn where they are', async ({
  page,
  shop,
  openAs,
}) => {
  await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/dated-hours`, {
      staffId: shop.b.id,
      date: TOMORROW,
      ranges: [{ open: '12:00', close: '16:00' }],
    }),
  );
  await walkIn(shop, 'Wedding', at('15:00', TOMORROW), {
    durationMin: 480,
    overtime: true,
  });
  await openAs(shop.owner, `/calendar?date=${TOMORROW}`);
  await expect(gap(page, '12:00–16:00', 'B')).toHaveText('4 h');
  const { y, height } = await card(page, 'Wedding').boundingBox();
  expect(y).toBeCloseTo((await timeLine(page, '15:00')).y, 0);
  expect(y + height + 2).toBeCloseTo((await timeLine(page, '23:00')).y, 0);
  await expect(hourLabel(page, '23:00')).toBeAttached();
});

test('the front desk sees every column, and has none without services', async ({
  page,
  shop,
  openAs,
}) => {
  await addBarbers(shop, ['C']);
  await succeeds(
    shop.owner.api.patch(`/salons/${shop.salon.id}/staff/${shop.a.id}`, {
      frontDesk: true,
      serviceIds: [],
    }),
  );
  await openAs(shop.a.account);
  await expect(page.getByTestId(/^column/)).toHaveCount(2);
  await expect(column(page, 'A')).toHaveCount(0);
});
