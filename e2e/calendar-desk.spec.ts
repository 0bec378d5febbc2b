import { hireBarber, succeeds } from '../server/test/fixtures';
import { DESK } from './support/browser';
import {
  addBarbers,
  at,
  card,
  column,
  title,
  walkIn,
} from './support/calendar';
import { button, sheet } from './support/locators';
import { expect, test } from './support/test';

for (const [name, width, locale, date] of [
  ['a small phone in Polish', 360, 'pl', 'czw. 25 lut'],
  ['an upright tablet with the side panel open', 768, 'en', 'Thu 25 Feb'],
]) {
  test(`the whole date and every button fit ${name}`, async ({
    page,
    shop,
    openAs,
  }) => {
    await succeeds(shop.owner.api.patch('/me', { locale }));
    await walkIn(shop, 'Open Client', at('10:00', '2027-02-25'));
    await page.setViewportSize({ width, height: 800 });
    await openAs(shop.owner, '/calendar?date=2027-02-25');
    await card(page, 'Open Client').click();
    await expect(title(page)).toHaveText(date);
    const fits = (box) =>
      box.scrollWidth <= box.clientWidth &&
      box.scrollHeight <= box.clientHeight + 2;
    await expect.poll(() => title(page).evaluate(fits)).toBe(true);
    await expect.poll(() => page.getByRole('main').evaluate(fits)).toBe(true);
  });
}

test.describe('at the front desk', () => {
  test.use(DESK);

  test('twelve columns fit beside the rail, and the detail is a side panel', async ({
    page,
    shop,
    openAs,
  }) => {
    await addBarbers(shop, [...'CDEFGHIJKL']);
    await walkIn(shop, 'First', at('11:00'));
    await walkIn(shop, 'Second', at('12:00'));
    await openAs(shop.owner);
    const last = await column(page, 'L').boundingBox();
    expect(last.x + last.width).toBeLessThanOrEqual(1280.5);
    expect(
      (await page.getByRole('tab', { name: 'Clients' }).boundingBox()).x,
    ).toBeLessThan(20);

    await card(page, 'First').click();
    expect((await sheet(page, 'First').boundingBox()).x).toBeGreaterThan(900);
    await card(page, 'Second').click();
    await expect(sheet(page, 'Second')).toBeVisible();
    await button(page, '4 barbers to the right').click();
    await expect(column(page, 'L')).toBeInViewport();
  });

  test('an owner chooses the columns, and a reload keeps the choice', async ({
    page,
    shop,
    openAs,
  }) => {
    await hireBarber(shop, { name: 'C', serviceIds: [shop.cut.id] });
    await openAs(shop.owner);
    await button(page, 'Barbers shown: 3 of 3').click();
    await page.getByRole('checkbox', { name: 'B' }).click();
    await button(page, 'Done').click();
    await expect(column(page, 'B')).toHaveCount(0);
    await page.waitForFunction(() =>
      /hiddenStaffIds\W+\w{8}-/.test(JSON.stringify(localStorage)),
    );
    await page.reload();
    await expect(button(page, 'Barbers shown: 2 of 3')).toBeVisible();
  });

  test('Back and reload keep the day and the view', async ({
    page,
    shop,
    openAs,
  }) => {
    await openAs(shop.owner);
    await button(page, 'Next day').click();
    await expect(page).toHaveURL(/date=2027-02-02/);
    await page.getByRole('tab', { name: 'List' }).click();
    await expect(page).toHaveURL(/view=list/);
    await page.getByRole('tab', { name: 'Clients' }).click();
    await expect(page).toHaveURL(/clients/);

    await page.goBack();
    await expect(
      page.getByRole('tab', { name: 'List', selected: true }),
    ).toBeVisible();
    await page.reload();
    await expect(
      page.getByRole('tab', { name: 'List', selected: true }),
    ).toBeVisible();
    await expect(title(page)).toHaveText('Tue 2 Feb');
    await page.goBack();
    await expect(
      page.getByRole('tab', { name: 'Day', selected: true }),
    ).toBeVisible();
    await expect(title(page)).toHaveText('Tue 2 Feb');
    await page.goBack();
    await expect(title(page)).toHaveText('Mon 1 Feb');
  });
});
