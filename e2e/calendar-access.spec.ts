import {
  grantMembership,
  joinAsClient,
  succeeds,
} from '../server/test/fixtures';
import { DESK, PHONE } from './support/browser';
import {
  at,
  card,
  request,
  showView,
  stored,
  walkIn,
} from './support/calendar';
import { button, sheet } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

/** A day with every status, a block, a stranded booking and a visit to close. */
async function fillDay(api, shop) {
  const client = await joinAsClient(api, shop.salon);
  const membership = await grantMembership(shop, client.clientProfile.id);
  await request(shop, client, at('12:00'), { membershipId: membership.id });
  for (const [clock, action] of [
    ['09:00', 'complete'],
    ['09:30', 'no-show'],
    ['15:00', 'cancel'],
  ]) {
    const { id } = await walkIn(shop, `Was ${action}`, at(clock));
    await succeeds(
      shop.owner.api.patch(`/appointments/${id}`, { action, reason: 'Ill' }),
    );
  }
  await walkIn(shop, 'Ended', at('09:00'), { staffId: shop.b.id });
  await walkIn(shop, 'Stranded', at('13:00'));
  await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/blocks`, {
      staffId: shop.a.id,
      startAt: at('13:00'),
      endAt: at('14:00'),
      note: 'Dentist',
    }),
  );
}

for (const [name, device] of Object.entries({
  phone: PHONE,
  'desk screen': DESK,
})) {
  test.describe(`on a ${name}`, () => {
    test.use(device);

    test('axe finds nothing serious in any view or sheet', async ({
      page,
      api,
      shop,
      openAs,
    }) => {
      test.slow();
      await fillDay(api, shop);
      await openAs(shop.owner);
      const check = async (opener, shows) => {
        await opener.click();
        await expect(shows).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expectAccessible(page);
      };
      const close = () => button(sheet(page).last(), 'Close').click();

      for (const [view, shows] of [
        ['List', card(page, 'Was cancel')],
        ['Week', page.getByText(/% full/).first()],
        ['Day', page.getByTestId('grid')],
      ])
        await check({ click: () => showView(page, view) }, shows);
      for (const opener of [
        /request waiting/,
        /booking to move/,
        /visit to close/,
        /choose a date/,
        /^New booking/,
        /^Barbers shown/,
      ]) {
        await check(page.getByRole('button', { name: opener }), sheet(page));
        await close();
      }
      await check(
        card(page, 'Celina Client'),
        sheet(page).getByText('4 of 5 left'),
      );
      for (const action of ['Reschedule', 'Cancel', /^Edit/, 'Book again']) {
        await check(
          button(page, action),
          page.locator('[aria-modal]').getByRole('radio').first(),
        );
        await close();
      }
    });
  });
}

test.describe('by keyboard', () => {
  test.use(DESK);

  async function tabTo(page, target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 120; presses++) {
      if (
        await target.evaluate((element) => element === document.activeElement)
      )
        return;
      await page.keyboard.press('Tab');
    }
    throw new Error('Tab never reached it');
  }

  async function use(page, target, key = 'Enter') {
    await tabTo(page, target);
    await page.keyboard.press(key);
  }

  test('a booking is opened, moved and left, with the focus in sight', async ({
    page,
    shop,
    openAs,
  }) => {
    const booking = await walkIn(shop, 'Keys', at('11:00'));
    await openAs(shop.owner);
    await tabTo(page, card(page, 'Keys'));
    await expect(card(page, 'Keys')).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press('Enter');
    await expect(button(sheet(page), 'Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(card(page, 'Keys')).toBeFocused();

    await page.keyboard.press('Enter');
    await use(page, button(page, 'Reschedule'));
    await use(page, page.getByRole('radio', { name: '10:15' }), 'Space');
    await use(page, button(page, 'Move to Today 10:15 with A'));
    await expect(card(page, 'Keys')).toHaveAccessibleName(/10:15–10:45/);
    expect((await stored(shop, booking)).startAt).toBe(at('10:15'));
  });

  test('a walk-in is booked', async ({ page, shop, openAs }) => {
    await openAs(shop.owner);
    await expect(page.getByTestId('grid')).toBeVisible();
    await use(page, button(page, 'New booking'));
    await use(page, page.getByRole('checkbox', { name: 'Cut' }), 'Space');
    await use(page, page.getByRole('radio', { name: 'Now A' }), 'Space');
    await tabTo(page, sheet(page).getByLabel('Client', { exact: true }));
    await page.keyboard.type('No Mouse');
    await use(page, button(page, 'Add “No Mouse”'));
    await use(page, button(page, 'Book 10:00–10:30 with A'));
    await expect(card(page, 'No Mouse')).toBeVisible();
  });
});

test('the calendar speaks Polish, with its plurals', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  await succeeds(shop.owner.api.patch('/me', { locale: 'pl' }));
  await openAs(shop.owner);
  const forms = {
    1: '1 prośba czeka',
    2: '2 prośby czekają',
    5: '5 próśb czeka',
  };
  for (let count = 1; count <= 5; count++) {
    await request(shop, client, at(`${11 + count}:00`));
    if (forms[count]) await expect(button(page, forms[count])).toBeVisible();
  }
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'pon. 1 lut',
  );
});
