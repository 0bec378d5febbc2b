/** Drives the calendar as a person does: by what is on the screen, with a finger or a mouse. */
import { expect } from '@playwright/test';
import { book, everyDay, succeeds } from '../../server/test/fixtures';
import { tapsCountAgain } from './locators';

/** The Monday that the browser tests' clock stands on, and the day after it. */
export const TODAY = '2027-02-01';
export const TOMORROW = '2027-02-02';

/** A winter time on the salon's clock, as an instant. */
export const at = (clock, date = TODAY) =>
  new Date(`${date}T${clock}:00+01:00`).toISOString();

/** A confirmed booking for a new client who has no account, unless `clientProfileId` is given. */
export const walkIn = (shop, name, startAt, overrides = {}) =>
  book(shop.owner, shop, startAt, {
    ...(!overrides.clientProfileId && { newClient: { name } }),
    ...overrides,
  });

/** A client's own booking, which is pending. */
export const request = (shop, client, startAt, overrides = {}) =>
  book(client, shop, startAt, overrides);

export const stored = (shop, { id }) =>
  succeeds(shop.owner.api.get(`/appointments/${id}`));

export const change = (shop, { id }, body) =>
  succeeds(shop.owner.api.patch(`/appointments/${id}`, body));

export const storedDay = (shop, date = TODAY) =>
  succeeds(
    shop.owner.api.get(
      `/salons/${shop.salon.id}/calendar?from=${date}&to=${date}`,
    ),
  );

export const card = (page, clientName) =>
  page
    .getByRole('main')
    .getByRole('button', { name: new RegExp(`^${clientName},`) });
export const toast = (page) => page.getByRole('status');
export const gridScroller = (page) =>
  page.getByRole('region', { name: /^(Time grid|Siatka godzin)/ });

export const column = (page, barber, date = TODAY) =>
  page.getByTestId(`column ${date} ${barber}`);
export const title = (page) => page.getByRole('heading', { level: 1 });

/** On a phone, the views are behind one button. */
export async function showView(page, name) {
  const tab = page.getByRole('tab', { name, exact: true });
  const menu = page.getByRole('button', { name: /^(View|Widok): / });
  await tab.or(menu).first().waitFor();
  if (!(await tab.isVisible())) await menu.click();
  await tab.click();
}

export async function addBarbers(shop, names) {
  const added = [];
  for (const name of names) {
    const body = { name, serviceIds: [shop.cut.id], workingHours: everyDay() };
    added.push(
      await succeeds(
        shop.owner.api.post(`/salons/${shop.salon.id}/staff`, body),
      ),
    );
  }
  return added;
}

/** Where a time is on the screen, and an hour's height, found from the hour labels. */
export async function timeLine(page, clock) {
  const [hour, minute] = clock.split(':').map(Number);
  const labels = gridScroller(page)
    .locator('[inert]')
    .getByText(/^\d+:00$/);
  await labels.nth(1).waitFor();
  const [first, second] = await labels.evaluateAll((all) =>
    all.map((label) => {
      const { y, height } = label.getBoundingClientRect();
      return { hour: parseInt(label.textContent), y: y + height / 2 };
    }),
  );
  const hourHeight = second.y - first.y;
  const y = first.y + (hour + minute / 60 - first.hour) * hourHeight;
  return { y, hourHeight };
}

/** The middle of the quarter hour from `clock`, in a barber's column. */
export async function slotPoint(page, barber, clock, date = TODAY) {
  const box = await column(page, barber, date).boundingBox();
  const { y, hourHeight } = await timeLine(page, clock);
  return { x: box.x + box.width / 2, y: y + hourHeight / 8 };
}

async function pointerOf(page) {
  if (await page.evaluate(() => navigator.maxTouchPoints === 0)) {
    const move = ({ x, y }) => page.mouse.move(x, y);
    return {
      move,
      down: (point) => move(point).then(() => page.mouse.down()),
      up: () => page.mouse.up(),
    };
  }
  const browser = await page.context().newCDPSession(page);
  const touch = (type) => (point?) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  return {
    down: touch('touchStart'),
    move: touch('touchMove'),
    up: touch('touchEnd'),
  };
}

/** Puts a finger or the mouse down, ready to be moved and lifted. */
export async function press(page, point) {
  const pointer = await pointerOf(page);
  let current = point;
  await tapsCountAgain(page);
  await pointer.down(point);
  return {
    release: () => pointer.up(),
    async moveTo(target, steps = 6) {
      const from = current;
      for (let step = 1; step <= steps; step++) {
        current = {
          x: from.x + ((target.x - from.x) * step) / steps,
          y: from.y + ((target.y - from.y) * step) / steps,
        };
        await pointer.move(current);
      }
    },
  };
}

export async function hold(page, point) {
  const held = await press(page, point);
  await expect(page.getByTestId('hold label')).toBeVisible();
  return held;
}

export async function longPress(page, barber, clock, date?) {
  const held = await hold(page, await slotPoint(page, barber, clock, date));
  await held.release();
}

/** Picks up the booking that starts at `from`, and carries it to `to`. Each is `[barber, clock, date?]`. */
export async function carry(page, from, to) {
  const target = await slotPoint(page, ...to);
  const held = await hold(page, await slotPoint(page, ...from));
  await held.moveTo(target);
  return held;
}

/** Two fingers, one above the other, go from one distance apart to another. */
export async function pinch(page, { x, y }, from, to, steps = 12) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, span?) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: span
        ? [0, 1].map((id) => ({ id, x, y: y + (id - 0.5) * span }))
        : [],
    });
  await touch('touchStart', from);
  for (let step = 1; step <= steps; step++)
    await touch('touchMove', from + ((to - from) * step) / steps);
  await touch('touchEnd');
}
