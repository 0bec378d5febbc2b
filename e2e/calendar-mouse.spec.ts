import { everyDay, openSalon } from '../server/test/fixtures';
import { DESK } from './support/browser';
import {
  at,
  card,
  gridScroller,
  press,
  slotPoint,
  stored,
  timeLine,
  title,
  walkIn,
} from './support/calendar';
import { button, input, sheet } from './support/locators';
import { expect, test } from './support/test';

test.use(DESK);

async function pullEdge(page, from, to) {
  const { x } = await slotPoint(page, 'A', from);
  const justAbove = async (clock) => ({
    x,
    y: (await timeLine(page, clock)).y - 4,
  });
  const pressed = await press(page, await justAbove(from));
  await pressed.moveTo(await justAbove(to));
  return pressed;
}

test('a twelve-hour day fits the screen', async ({ page, api, openAs }) => {
  const shop = await openSalon(api, {
    openingHours: everyDay('08:00', '20:00'),
  });
  await openAs(shop.owner);
  for (const clock of ['8:00', '20:00'])
    await expect(
      gridScroller(page).getByText(clock, { exact: true }),
    ).toBeInViewport({ ratio: 0.9 });
});

test('a mouse drags at once, with no hold', async ({ page, shop, openAs }) => {
  const booking = await walkIn(shop, 'Mover', at('11:00'));
  await openAs(shop.owner);
  const target = await slotPoint(page, 'B', '14:00');
  const pressed = await press(page, await slotPoint(page, 'A', '11:00'));
  await pressed.moveTo(target, 1);
  await pressed.release();
  await expect
    .poll(() => stored(shop, booking))
    .toMatchObject({ staffId: shop.b.id, startAt: at('14:00') });
  await expect(sheet(page)).toHaveCount(0);
});

test('the lower edge changes the length, and leads to Running late where it no longer fits', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Longer', at('10:00'));
  await walkIn(shop, 'Following', at('11:00'));
  await openAs(shop.owner);
  const pressed = await pullEdge(page, '10:30', '10:50');
  await expect(page.getByTestId('hold label')).toHaveText(
    'Until 10:50 · 50 min',
  );
  const saved = page.waitForResponse(
    (answer) => answer.request().method() === 'PATCH',
  );
  await pressed.release();
  await (await saved).finished();
  expect((await stored(shop, booking)).endAt).toBe(at('10:50'));

  await (await pullEdge(page, '10:50', '11:10')).release();
  await expect(sheet(page, /running late/)).toContainText('Following');
});

test('hovering gives all the facts', async ({ page, shop, openAs }) => {
  await walkIn(shop, 'Kamil Sikora', at('11:00'), {
    note: 'Wedding on Sunday',
    toPayMinor: 4500,
  });
  await openAs(shop.owner);
  await card(page, 'Kamil Sikora').hover();
  await expect(page.getByRole('tooltip')).toHaveText(
    /Kamil Sikora.*Confirmed.*11:00–11:30 with A.*Cut.*To pay.*45.*Wedding on Sunday/,
  );
  await title(page).hover();
  await expect(page.getByRole('tooltip')).toHaveCount(0);
});

test('keys turn the day, go to today, search and start a booking', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner);
  await expect(page.getByTestId('grid')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(title(page)).toHaveText('Tue 2 Feb');
  await page.keyboard.press('/');
  await expect(input(page, 'Name or phone')).toBeFocused();
  await page.keyboard.type('antek');
  await expect(input(page, 'Name or phone')).toHaveValue('antek');
  await expect(title(page)).toHaveText('Tue 2 Feb');
  await page.keyboard.press('Escape');
  await page.keyboard.press('t');
  await expect(title(page)).toHaveText('Mon 1 Feb');
  await page.keyboard.press('n');
  await expect(sheet(page, 'Find a time')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Keyboard shortcuts').click();
  await expect(sheet(page)).toContainText('Next day or week');
});
