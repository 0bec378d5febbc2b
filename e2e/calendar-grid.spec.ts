import {
  everyDay,
  joinAsClient,
  openSalon,
  succeeds,
} from '../server/test/fixtures';
import {
  TOMORROW,
  addBarbers,
  at,
  card,
  column,
  gridScroller,
  longPress,
  press,
  request,
  showView,
  storedDay,
  timeLine,
  title,
  walkIn,
} from './support/calendar';
import { button, sheet } from './support/locators';
import { expect, test } from './support/test';

test('a column that does not fit scrolls in under its name', async ({
  page,
  shop,
  openAs,
}) => {
  await addBarbers(shop, ['C', 'D']);
  await openAs(shop.owner);
  const fourth = await column(page, 'D').boundingBox();
  expect(fourth.x + fourth.width).toBeCloseTo(390, 0);

  await addBarbers(shop, ['E', 'G', 'F']);
  await expect(column(page, 'E')).toBeAttached();
  const swipe = await press(page, { x: 360, y: 500 });
  await swipe.moveTo({ x: 60, y: 500 }, 3);
  await swipe.release();
  await expect(page.getByText('F', { exact: true })).toBeInViewport();
  await expect(async () => {
    const [name, last] = [
      await page.getByText('F', { exact: true }).boundingBox(),
      await column(page, 'F').boundingBox(),
    ];
    expect(name.x + name.width / 2).toBeCloseTo(last.x + last.width / 2, 0);
  }).toPass();
  await expect(page.getByText('11:00', { exact: true })).toBeInViewport();
});

test('a barber gets only their own column', async ({ page, shop, openAs }) => {
  await walkIn(shop, 'Own Client', at('11:00'));
  await walkIn(shop, 'Other Client', at('11:00'), { staffId: shop.b.id });
  await openAs(shop.a.account);
  await expect(card(page, 'Own Client')).toBeVisible();
  await expect(page.getByTestId(/^column/)).toHaveCount(1);
  await expect(card(page, 'Other Client')).toHaveCount(0);
});

test("a device in Honolulu shows the salon's today and clock", async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await api.setClock('2027-02-09T09:00:00Z');
  await openAs(shop.owner);
  await expect(title(page)).toHaveText('Tue 9 Feb');
  await expect(page.getByTestId('now')).toHaveText('10:00');
  await longPress(page, 'A', '11:00', '2027-02-09');
  await sheet(page).getByLabel('Client', { exact: true }).fill('Kai');
  await button(page, 'Add “Kai”').click();
  await button(page, 'Book 11:00–11:30 with A').click();
  await expect(card(page, 'Kai')).toBeVisible();
  expect((await storedDay(shop, '2027-02-09')).appointments[0].startAt).toBe(
    '2027-02-09T10:00:00.000Z',
  );
});

test('on the day the clocks change, 13:00 sits on the 13:00 line, under shaded hours', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await api.setClock('2027-03-20T09:00:00Z');
  const workingHours = [{ weekday: 7, open: '13:00', close: '18:00' }];
  await succeeds(
    shop.owner.api.patch(`/salons/${shop.salon.id}/staff/${shop.a.id}`, {
      workingHours,
    }),
  );
  await walkIn(shop, 'Sunday Client', '2027-03-28T11:00:00Z');
  await openAs(shop.owner, '/calendar?date=2027-03-28');
  const booking = await card(page, 'Sunday Client').boundingBox();
  const shade = await column(page, 'A', '2027-03-28')
    .getByTestId('off hours')
    .first()
    .boundingBox();
  const line = (await timeLine(page, '13:00')).y;
  expect(booking.y).toBeCloseTo(line, 0);
  expect(shade.y + shade.height).toBeCloseTo(line, 0);
});

test('it opens at the now line, and a long press finds its row after scrolling both ways', async ({
  page,
  api,
  openAs,
}) => {
  const shop = await openSalon(api, {
    openingHours: everyDay('09:00', '22:00'),
  });
  await addBarbers(shop, [...'CDEFGH']);
  await api.setClock(at('17:00'));
  await openAs(shop.owner);
  await expect(page.getByTestId('now')).toBeInViewport();
  await page.getByRole('radio', { name: /Tuesday/ }).click();
  await gridScroller(page).evaluate((grid) => (grid.scrollTop = 70));
  await page.mouse.move(200, 500);
  await page.mouse.wheel(60, 0);
  await expect(async () =>
    expect((await column(page, 'A', TOMORROW).boundingBox()).x).toBeLessThan(0),
  ).toPass();
  await longPress(page, 'B', '10:15', TOMORROW);
  await expect(sheet(page)).toContainText('Tomorrow 10:15 with B');
});

test("a walk-in in a no-show's place sits beside it, and a 15-minute booking can be read and tapped", async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const trim = await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/services`, {
      name: 'Trim',
      durationMin: 15,
      priceMinor: 2000,
      staffIds: [shop.b.id],
    }),
  );
  const absent = await walkIn(shop, 'Absent Client', at('10:00'));
  await walkIn(shop, 'Kuba Mazur', at('11:00'), {
    serviceId: trim.id,
    staffId: shop.b.id,
  });
  await api.setClock(at('10:10'));
  await succeeds(
    shop.owner.api.patch(`/appointments/${absent.id}`, { action: 'no-show' }),
  );
  await openAs(shop.owner);

  await longPress(page, 'A', '10:00');
  await sheet(page).getByLabel('Client', { exact: true }).fill('Lucky');
  await button(page, 'Add “Lucky”').click();
  await button(page, 'Book 10:00–10:30 with A').click();
  const boxes = [
    await card(page, 'Lucky').boundingBox(),
    await card(page, 'Absent Client').boundingBox(),
  ].sort((a, b) => a.x - b.x);
  expect(boxes[0].y).toBe(boxes[1].y);
  expect(boxes[0].x + boxes[0].width).toBeLessThanOrEqual(boxes[1].x + 0.5);

  await expect(
    card(page, 'Kuba Mazur').getByText('Kuba Mazur Trim'),
  ).toBeInViewport({ ratio: 1 });
  await card(page, 'Kuba Mazur').tap();
  await expect(sheet(page, 'Kuba Mazur')).toContainText(/15 min.*Trim/);
});

test('pending bookings stand out, and are counted on their day and on the tab', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  await request(shop, client, at('12:00'));
  await request(shop, client, at('12:00', TOMORROW));
  await request(shop, client, at('14:00', TOMORROW));
  await openAs(shop.owner);
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Pending/);
  await expect(card(page, 'Celina Client').locator('div').first()).toHaveCSS(
    'border-top-style',
    'dashed',
  );
  await expect(
    page.getByRole('radio', { name: 'Tuesday 2 February, 2 requests' }),
  ).toContainText('2');
  await expect(
    page.getByRole('tab', { name: 'Calendar, 3 requests' }),
  ).toContainText('3');
});

test("the team's week shows load and requests, opens a day, and becomes one barber's grid", async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await request(
    shop,
    await joinAsClient(api, shop.salon),
    at('12:00', TOMORROW),
  );
  await walkIn(shop, 'Regular', at('10:00', TOMORROW), {
    serviceId: shop.combo.id,
  });
  await openAs(shop.owner, '/calendar?view=week');
  await expect(page.getByText('2% full')).toBeVisible();
  await card(page, 'A, Tuesday 2 February, 2 booked, 1 request').click();
  await expect(title(page)).toHaveText('Tue 2 Feb');

  await showView(page, 'Week');
  await page.getByRole('radio', { name: 'A', exact: true }).click();
  await expect(page.getByTestId(/^column/)).toHaveCount(7);
  await longPress(page, 'A', '11:30', '2027-02-05');
  await expect(sheet(page)).toContainText('Fri 5 Feb 11:30 with A');
});

test('the strip, the arrows, the month and Today get around, with the next day fetched ahead', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Next Monday', at('10:00', '2027-03-01'));
  await openAs(shop.owner);
  await button(page, 'Next week').click();
  await expect(title(page)).toHaveText('Mon 8 Feb');
  await page.getByRole('button', { name: /choose a date/ }).click();
  const ahead = page.waitForResponse(/calendar\?from=2027-03-01/);
  await page.getByRole('radio', { name: 'Sunday 28 February 2027' }).click();
  await (await ahead).finished();

  await api.fault('unreachable');
  await button(page, 'Next week').click();
  await page.getByRole('radio', { name: /Monday 1 March/ }).click();
  await expect(card(page, 'Next Monday')).toBeVisible();
  await button(page, 'Today').click();
  await expect(title(page)).toHaveText('Mon 1 Feb');
});

test('the list view has free gaps and cancelled bookings, and survives large text', async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(
    shop,
    'Maksymilian Brzęczyszczykiewicz-Wielkopolski',
    at('11:00'),
  );
  const dropped = await walkIn(shop, 'Dropped', at('12:00'));
  await succeeds(
    shop.owner.api.patch(`/appointments/${dropped.id}`, {
      action: 'cancel',
      reason: 'Ill',
    }),
  );
  await openAs(shop.a.account, '/calendar?view=list');
  await expect(card(page, 'Dropped')).toHaveAccessibleName(/Cancelled/);

  await page.addStyleTag({
    content:
      '[role=main] [tabindex="0"] button [dir] { font-size: 28px !important; line-height: 36px !important }',
  });
  const long = card(page, 'Maksymilian Brzęczyszczykiewicz-Wielkopolski');
  expect(
    await long.evaluate(
      (row) =>
        row.scrollWidth <= row.clientWidth &&
        row.scrollHeight <= row.clientHeight,
    ),
  ).toBe(true);

  await expect(
    button(page, 'Free 10:00–11:00 with A. Add a booking'),
  ).toBeVisible();
  await button(page, 'Free 11:30–18:00 with A. Add a booking').click();
  await expect(sheet(page)).toContainText('Today 11:30 with A');
});
