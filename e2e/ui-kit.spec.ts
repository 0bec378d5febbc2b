import { addClient, joinAsClient } from '../server/test/fixtures';
import { DESK, PHONE } from './support/browser';
import { TOMORROW, at, request, storedDay, toast } from './support/calendar';
import {
  agree,
  button,
  input,
  sheet,
  tapsCountAgain,
} from './support/locators';
import { spotOf, tapTwice } from './support/taps';
import { expect, test } from './support/test';

const isOnTop = (target) =>
  target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [2, height / 2, height - 2].every((down) =>
      element.contains(document.elementFromPoint(x + width / 2, y + down)),
    );
  });

for (const [name, device] of Object.entries({ phone: PHONE, desk: DESK })) {
  test.describe(`on a ${name}`, () => {
    test.use(device);

    test('a second tap confirms no second request, and a later one does', async ({
      page,
      api,
      shop,
      openAs,
    }) => {
      for (const clock of ['10:00', '11:00', '12:00'])
        await request(
          shop,
          await joinAsClient(api, shop.salon),
          at(clock, TOMORROW),
        );
      await openAs(shop.owner);
      await button(page, /^3 requests/).click();
      const confirms = button(page, /^Confirm: /);
      await expect(confirms).toHaveCount(3);
      // The rows slide down in a sheet, and up in a panel.
      const tap = await spotOf(
        page,
        device.isMobile ? confirms.last() : confirms.first(),
      );
      await tapTwice(page, tap, () => expect(confirms).toHaveCount(2));
      const { appointments } = await storedDay(shop, TOMORROW);
      expect(
        appointments.filter(({ status }) => status === 'pending'),
      ).toHaveLength(2);
      await tap();
      await expect(confirms).toHaveCount(1);
    });

    test('no number of taps on one spot closes a salon', async ({
      page,
      shop,
      openAs,
    }) => {
      await openAs(shop.owner, '/settings');
      await button(page, 'Delete account').click();
      await expect(button(page, 'Close the salon')).toBeDisabled();
      const tap = await spotOf(page, page.getByRole('checkbox'));
      for (const checked of [true, false]) {
        await tap();
        await expect(page.getByRole('checkbox')).toBeChecked({ checked });
        await tapsCountAgain(page);
      }
      await expect(button(page, 'Close the salon')).toBeDisabled();
    });

    test('a refusal shows over the sheet, and covers none of its buttons', async ({
      page,
      api,
      shop,
      openAs,
    }) => {
      await openAs(shop.owner, `/clients/${(await addClient(shop)).id}`);
      await button(page, 'Personal data').click();
      await api.fault('refusing');
      await button(sheet(page), /^Export/).click();
      await expect.poll(() => isOnTop(toast(page))).toBe(true);
      await tapsCountAgain(page);
      for (const control of await sheet(page).getByRole('button').all())
        expect(await isOnTop(control)).toBe(true);
    });
  });
}

test.describe('with a mouse', () => {
  test.use(DESK);

  test('each quick click on a stepper counts', async ({
    page,
    shop,
    openAs,
  }) => {
    await openAs(shop.owner);
    const click = await spotOf(page, button(page, 'Next day'));
    for (let count = 0; count < 3; count++) await click();
    await expect(page).toHaveURL(/date=2027-02-04/);
  });

  test('a key works straight after a click', async ({ page, shop, openAs }) => {
    await openAs(shop.owner, '/settings');
    await button(page, 'Delete account').click();
    await agree(page);
    await page.keyboard.press('Space');
    await expect(page.getByRole('checkbox')).not.toBeChecked();
  });
});

test('a small sheet shows that it scrolls, and brings its error back at each Save', async ({
  page,
  shop,
  openAs,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openAs(shop.owner, '/salon');
  await button(page, /^Opening hours/).click();
  const more = sheet(page).getByTestId('more below');
  await expect(more).toBeVisible();
  await input(page, /^Monday.*(closes|until|to)/i)
    .first()
    .selectOption('08:00');

  const error = sheet(page).getByTestId('scroll area').getByRole('alert');
  for (let count = 0; count < 2; count++) {
    await sheet(page)
      .getByTestId('scroll area')
      .evaluate((area) => (area.scrollTop = area.scrollHeight));
    await expect(more).toBeHidden();
    await expect(error).not.toBeInViewport();
    await button(page, 'Save').click();
    await expect(error).toBeInViewport({ ratio: 1 });
  }
});
