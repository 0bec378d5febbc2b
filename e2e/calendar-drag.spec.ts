import {
  everyDay,
  grantMembership,
  joinAsClient,
  openSalon,
  succeeds,
} from '../server/test/fixtures';
import { DESK, PHONE } from './support/browser';
import {
  TODAY,
  at,
  card,
  carry,
  gridScroller,
  hold,
  press,
  slotPoint,
  stored,
  toast,
  walkIn,
} from './support/calendar';
import { button, sheet } from './support/locators';
import { expect, test } from './support/test';

const label = (page) => page.getByTestId('hold label');

for (const [pointer, device] of Object.entries({
  'a finger': PHONE,
  'a mouse': DESK,
})) {
  test.describe(`dragging with ${pointer}`, () => {
    test.use(device);

    test('moves a booking to another time and barber, and the toast undoes it', async ({
      page,
      api,
      shop,
      openAs,
    }) => {
      const client = await joinAsClient(api, shop.salon);
      const booking = await walkIn(shop, '', at('11:00'), {
        clientProfileId: client.clientProfile.id,
      });
      await openAs(shop.owner);
      const held = await carry(page, ['A', '11:00'], ['B', '13:15']);
      await expect(label(page)).toHaveText('13:15 with B');
      await held.release();
      await expect(toast(page)).toContainText('Moved to Today 13:15 with B');
      await expect(sheet(page)).toHaveCount(0);
      expect(await stored(shop, booking)).toMatchObject({
        staffId: shop.b.id,
        startAt: at('13:15'),
      });

      await button(toast(page), 'Undo').click();
      await expect(card(page, 'Celina Client')).toHaveAccessibleName(
        /11:00–11:30 with A/,
      );
      expect(await stored(shop, booking)).toMatchObject({
        staffId: shop.a.id,
        startAt: at('11:00'),
      });
    });

    test('lights up where it fits, and says why not before the drop', async ({
      page,
      shop,
      openAs,
    }) => {
      const booking = await walkIn(shop, 'Mover', at('11:00'));
      await walkIn(shop, 'Sitter', at('12:00'));
      const path = `/salons/${shop.salon.id}`;
      await succeeds(
        shop.owner.api.post(`${path}/blocks`, {
          staffId: shop.a.id,
          startAt: at('13:00'),
          endAt: at('14:00'),
        }),
      );
      await succeeds(
        shop.owner.api.patch(`${path}/staff/${shop.b.id}`, {
          serviceIds: [shop.combo.id],
        }),
      );
      await openAs(shop.owner);

      const held = await carry(page, ['A', '11:00'], ['A', '11:45']);
      await expect(page.getByTestId('fits here')).toHaveCount(3);
      await expect(label(page)).toHaveText('11:45 · Taken');
      await held.moveTo(await slotPoint(page, 'A', '13:00'));
      await expect(label(page)).toHaveText('13:00 · Overtime');
      await held.moveTo(await slotPoint(page, 'B', '13:00'));
      await expect(label(page)).toHaveText(
        '13:00 · B does not do this service',
      );
      await held.release();
      await expect(toast(page)).toContainText('Not moved');
      expect((await stored(shop, booking)).version).toBe(1);
    });

    test('scrolls at the edge', async ({ page, api, openAs }) => {
      const shop = await openSalon(api, {
        openingHours: everyDay('09:00', '23:00'),
      });
      await walkIn(shop, 'Mover', at('11:00'));
      await openAs(shop.owner);
      const start = await slotPoint(page, 'A', '11:00');
      const grid = await gridScroller(page).boundingBox();
      const held = await hold(page, start);
      await held.moveTo({ x: start.x, y: grid.y + grid.height - 4 });
      await expect(label(page)).toHaveText(/^2[23]:\d\d · Overtime/);
      await held.moveTo(await slotPoint(page, 'A', '21:00'));
      await held.release();
      await expect(card(page, 'Mover')).toHaveAccessibleName(/21:00–21:30/);
    });

    test('starts a booking the minute that another ends', async ({
      page,
      shop,
      openAs,
    }) => {
      await walkIn(shop, 'Short', at('11:00'), { durationMin: 50 });
      await walkIn(shop, 'Mover', at('14:00'));
      await openAs(shop.owner);
      await (await carry(page, ['A', '14:00'], ['A', '11:45'])).release();
      await expect(toast(page)).toContainText('Moved to Today 11:50 with A');
      await hold(page, await slotPoint(page, 'A', '12:18'));
      await expect(label(page)).toHaveText('12:20 with A');
    });

    test('asks once before a drop past closing time', async ({
      page,
      shop,
      openAs,
    }) => {
      const booking = await walkIn(shop, 'Regular', at('15:00'));
      await openAs(shop.owner);
      await gridScroller(page).evaluate((grid) => (grid.scrollTop = 999));
      await expect(
        gridScroller(page).getByText('18:00', { exact: true }),
      ).toBeInViewport();
      await (await carry(page, ['A', '15:00'], ['A', '17:45'])).release();
      await expect(sheet(page)).toContainText('15 min outside working hours');
      expect((await stored(shop, booking)).version).toBe(1);
      await sheet(page)
        .getByRole('button', { name: /overtime/i })
        .click();
      await expect(toast(page)).toContainText('Moved to Today 17:45');
      expect(await stored(shop, booking)).toMatchObject({
        overtime: true,
        needsAttention: false,
      });
    });

    test('a booking put back where it was just opens', async ({
      page,
      shop,
      openAs,
    }) => {
      await walkIn(shop, 'Slow Tap', at('11:00'));
      await openAs(shop.owner);
      const held = await hold(page, await slotPoint(page, 'A', '11:00'));
      await held.release();
      await expect(sheet(page, 'Slow Tap')).toContainText('First visit');
    });
  });
}

test('a swipe scrolls the grid and picks nothing up', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Stays', at('13:00'));
  await openAs(shop.owner);
  const from = await slotPoint(page, 'A', '13:00');
  const before = await gridScroller(page).evaluate((grid) => grid.scrollTop);
  const swipe = await press(page, from);
  await swipe.moveTo({ x: from.x, y: from.y - 200 }, 3);
  await swipe.release();
  await expect
    .poll(() => gridScroller(page).evaluate((grid) => grid.scrollTop))
    .toBeGreaterThan(before + 50);
  expect((await stored(shop, booking)).version).toBe(1);
});

test('a move shows at once, and goes back with the reason when it is refused', async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Mover', at('11:00'));
  await openAs(shop.owner);
  const sent = new Promise((resolve) =>
    page.route('**/api/appointments/*', (route) =>
      route.request().method() === 'PATCH' ? resolve(route) : route.continue(),
    ),
  );
  await (await carry(page, ['A', '11:00'], ['A', '13:00'])).release();
  const route = await sent;
  await expect(card(page, 'Mover')).toHaveAccessibleName(/13:00–13:30/);

  await walkIn(shop, 'Quicker', at('13:00'));
  await route.continue();
  await expect(toast(page)).toContainText(
    'Not moved. That time was just taken',
  );
  await expect(card(page, 'Mover')).toHaveAccessibleName(/11:00–11:30/);
});

test('a drag leaves every column as it is drawn', async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Mover', at('11:00'));
  await walkIn(shop, 'Bystander', at('12:00'), { staffId: shop.b.id });
  await openAs(shop.owner);
  await page.getByTestId(`column ${TODAY} B`).evaluate((column) => {
    window.redraws = 0;
    new MutationObserver(() => window.redraws++).observe(column, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });
  await (await carry(page, ['A', '11:00'], ['A', '13:00'])).release();
  await expect(toast(page)).toContainText('Moved');
  expect(await page.evaluate(() => window.redraws)).toBe(0);
});

test("a barber drags across their week, but not past the membership's end", async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const { clientProfile } = await joinAsClient(api, shop.salon);
  await api.setClock(at('12:00', '2027-01-28'));
  const membership = await grantMembership(shop, clientProfile.id, {
    validityDays: 7,
  });
  await api.setClock(at('10:00'));
  const booking = await walkIn(shop, '', at('11:00'), {
    clientProfileId: clientProfile.id,
    membershipId: membership.id,
  });
  await openAs(shop.a.account, '/calendar?view=week');
  const held = await carry(page, ['A', '11:00'], ['A', '11:00', '2027-02-05']);
  await expect(label(page)).toHaveText('11:00 · After the membership ends');
  await held.moveTo(await slotPoint(page, 'A', '12:30', '2027-02-03'));
  await held.release();
  await expect(toast(page)).toContainText('Moved to Wed 3 Feb 12:30');
  expect(await stored(shop, booking)).toMatchObject({
    startAt: at('12:30', '2027-02-03'),
    membershipId: membership.id,
  });
});
