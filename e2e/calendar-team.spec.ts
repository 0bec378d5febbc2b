/** Hours for one date, the to-call list, the front desk, and many bookings at once. */
import { everyDay, hireBarber, succeeds } from '../server/test/fixtures';
import { addBlock, prepaidBooking } from './support/booking';
import {
  TOMORROW,
  at,
  card,
  column,
  stored,
  storedDay,
  toast,
  walkIn,
} from './support/calendar';
import { everywhere, test } from './support/everywhere';
import { button, input, radio, sheet } from './support/locators';
import { queueRows } from './support/queues';
import { expect, expectAccessible } from './support/test';

const SUNDAY = '2027-02-14';

const head = (page, barber) =>
  page.getByRole('button', { name: new RegExp(`^${barber}: `) });
const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
const shiftEnds = (page, title) => sheet(page, title).getByRole('combobox');
const callInSick = (shop) => addBlock(shop, at('09:00'), at('18:00'));
const change = (shop, { id }, body) =>
  succeeds(shop.owner.api.patch(`/appointments/${id}`, body));
const slotsOn = async ({ owner, salon, cut }, date) =>
  (
    await succeeds(
      owner.api.get(
        `/salons/${salon.id}/slots?serviceId=${cut.id}&date=${date}`,
      ),
    )
  ).items;

everywhere(() => {
  test('a barber is opened on a closed Sunday, and the salon with them', async ({
    page,
    shop,
    openAs,
    t,
  }) => {
    await succeeds(
      shop.owner.api.patch(`/salons/${shop.salon.id}`, {
        openingHours: everyDay().slice(0, 6),
      }),
    );
    await succeeds(
      shop.owner.api.patch(`/salons/${shop.salon.id}/staff/${shop.b.id}`, {
        workingHours: everyDay().slice(0, 6),
      }),
    );
    await openAs(shop.owner, `/calendar?date=${SUNDAY}`);
    await head(page, 'A').click();
    await shiftEnds(page).first().selectOption('10:00');
    await shiftEnds(page).last().selectOption('09:00');
    await expect(button(page, t('common:actions.save'))).toBeDisabled();
    await shiftEnds(page).last().selectOption('14:00');
    await expect(toggle(page, t('salon:dated.openSalon'))).toBeChecked();
    await button(page, t('common:actions.save')).click();
    await expect(sheet(page)).toHaveCount(0);

    const slots = await slotsOn(shop, SUNDAY);
    expect([slots[0], slots.at(-1)]).toEqual([
      { startAt: at('10:00', SUNDAY), staffIds: [shop.a.id] },
      { startAt: at('13:30', SUNDAY), staffIds: [shop.a.id] },
    ]);
    expect(await slotsOn(shop, '2027-02-21')).toEqual([]);
  });

  test('the to-call list has both times and a ready message, until it is ticked', async ({
    page,
    shop,
    openAs,
    t,
  }) => {
    const booking = await walkIn(shop, '', at('12:00'), {
      newClient: { name: 'By Phone', phone: '500 000 004' },
    });
    await page.addInitScript(
      () => (window.open = (url) => (window.opened = url)),
    );
    await openAs(shop.owner);
    await expect(card(page, 'By Phone')).toBeVisible();
    await change(shop, booking, {
      action: 'reschedule',
      startAt: at('15:00', TOMORROW),
    });

    await button(page, t('calendar:queues.toCall.long', { count: 1 })).click();
    await expect(queueRows(page)).toHaveText([
      /12:00.*15:00.*\+48 500 000 004/,
    ]);
    const name = 'By Phone';
    await expect(
      button(page, t('common:actions.call', { name })),
    ).toBeVisible();
    await button(page, t('calendar:queues.toCall.text', { name })).click();
    expect(
      decodeURIComponent(await page.evaluate(() => window.opened)),
    ).toMatch(/^sms:\+48500000004\?body=Sharp Corner: .*12:00.*15:00/);
    await button(page, t('calendar:queues.toCall.tick', { name })).click();
    await expect(sheet(page)).toContainText(t('calendar:queues.toCall.empty'));
    expect((await stored(shop, booking)).previousStartAt).toBeNull();
  });

  test('the owner gives the front desk to someone who has no column', async ({
    page,
    shop,
    openAs,
    openElsewhere,
    t,
  }) => {
    const receptionist = await hireBarber(shop, {
      name: 'Rita',
      serviceIds: [shop.cut.id],
    });
    await walkIn(shop, 'Of B', at('12:00'), { staffId: shop.b.id });
    const desk = await openElsewhere(receptionist.account);
    await expect(column(desk, 'Rita')).toBeVisible();
    await openAs(shop.owner, '/salon/team');
    await page.getByRole('button', { name: /Rita/ }).click();
    await toggle(page, t('salon:team.frontDesk')).click();
    await toggle(page, t('salon:team.hasColumn')).click();
    await button(page, t('common:actions.save')).click();

    await expect(card(desk, 'Of B')).toBeVisible();
    await expect(column(desk, 'Rita')).toHaveCount(0);
    await desk.goto('/salon/team');
    await expect(desk.getByText('Front desk')).toBeVisible();
    await expect(button(desk, 'Add barber')).toHaveCount(0);
  });

  test('the chosen flagged bookings are cancelled with one reason', async ({
    page,
    shop,
    openAs,
    t,
  }) => {
    for (const [name, clock] of [
      ['One', '11:00'],
      ['Kept', '12:00'],
      ['Three', '13:00'],
    ])
      await walkIn(shop, name, at(clock));
    await callInSick(shop);
    await openAs(shop.owner);
    await button(
      page,
      t('calendar:queues.stranded.long', { count: 3 }),
    ).click();
    await button(page, t('calendar:queues.cancelMany.title')).click();
    await page.getByRole('checkbox', { name: /^Kept/ }).click();
    const cancel = button(
      page,
      t('calendar:queues.cancelMany.confirm', { count: 2 }),
    );
    await cancel.click();
    await expect(input(page, t('cancel.reason'))).toHaveAttribute(
      'aria-invalid',
      'true',
    );
    const cancelReason = t('cancel.reasons.barberIll');
    await radio(page, cancelReason).click();
    await cancel.click();

    await expect(sheet(page, t('calendar:queues.toCall.title'))).toBeVisible();
    await expect(queueRows(page)).toContainText(['One', 'Three']);
    expect((await storedDay(shop)).appointments).toMatchObject([
      { status: 'cancelled', cancelReason },
      { status: 'confirmed' },
      { status: 'cancelled', cancelReason },
    ]);
  });

  test('closing the day counts each barber, and leaves a flagged booking out', async ({
    page,
    api,
    shop,
    openAs,
    t,
    price,
  }) => {
    const ofB = { staffId: shop.b.id };
    const flagged = await walkIn(shop, 'Flagged', at('11:00'));
    await prepaidBooking(api, shop, at('11:00'), ofB);
    await walkIn(shop, 'Pays', at('12:00'), ofB);
    await walkIn(shop, 'Absent', at('13:00'), ofB);
    await callInSick(shop);
    await api.setClock(at('18:00'));
    await openAs(shop.owner);

    await button(
      page,
      t('calendar:queues.unsettled.long', { count: 4 }),
    ).click();
    await button(page, `${t('calendar:actions.noShow')}: Absent`).click();
    await button(
      page,
      t('calendar:queues.unsettled.allCompleted', { count: 2 }),
    ).click();
    const counts = Object.entries({
      completed: 2,
      noShows: 1,
      prepaidVisits: 1,
    }).map(([key, count]) => t(`calendar:queues.totals.${key}`, { count }));
    await expect(page.getByTestId('totals B')).toHaveText(
      `B${price(60)}${counts.join(' · ')}`,
    );
    expect((await stored(shop, flagged)).status).toBe('confirmed');
  });
});

test("the salon's hours for one date are set and taken back from the hours screen", async ({
  page,
  shop,
  openAs,
}) => {
  const title = 'Opening hours for one date';
  await openAs(shop.owner, '/salon');
  await page.getByRole('button', { name: /Opening hours/ }).click();
  await button(page, 'Hours for one date').click();
  await button(page, 'Date, Today').click();
  await radio(page, 'Sunday 14 February 2027').click();
  await toggle(page, 'Open').click();
  await button(sheet(page, title), 'Save').click();
  await page.getByRole('button', { name: /^Sun 14 Feb\s*Closed/ }).click();
  expect(await slotsOn(shop, SUNDAY)).toEqual([]);
  await button(page, 'Back to the usual hours').click();
  await expect(sheet(page, title)).toHaveCount(0);
  expect((await slotsOn(shop, SUNDAY))[0].startAt).toBe(at('09:00', SUNDAY));
});

test("another device's hours for the date are shown before they are replaced", async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, `/calendar?date=${SUNDAY}`);
  await head(page, 'A').click();
  await shiftEnds(page).first().selectOption('12:00');
  await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/dated-hours`, {
      staffId: shop.a.id,
      date: SUNDAY,
      ranges: [{ open: '09:00', close: '11:00' }],
    }),
  );
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Just changed to: 09:00–11:00');
  await expect(shiftEnds(page).first()).toHaveValue('12:00');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('Saved');
  expect((await storedDay(shop, SUNDAY)).datedHours).toMatchObject([
    { ranges: [{ open: '12:00', close: '18:00' }] },
  ]);
});

test('proposals stay as they were read, until the new ones are asked for', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Displaced', at('12:00'));
  await callInSick(shop);
  await openAs(shop.owner);
  await button(page, '1 booking to move').click();
  await expect(queueRows(page)).toContainText(['Today 12:00 with B']);
  await walkIn(shop, 'Quicker', at('12:00'), { staffId: shop.b.id });
  await expect(sheet(page)).toContainText('The calendar has changed');
  await expect(queueRows(page)).toContainText(['Today 12:00 with B']);
  await button(page, 'Show the new proposals').click();
  await expect(queueRows(page)).toHaveText([
    /New proposal.*Today 12:30 with B/,
  ]);
  await button(page, 'Apply 1 change').click();
  await expect(sheet(page, 'Clients to call')).toBeVisible();
  expect((await stored(shop, booking)).startAt).toBe(at('12:30'));
});

test("correcting a block's kind goes back to its barber, and keeps the typed note", async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, `/calendar?date=${TOMORROW}`);
  await page
    .getByRole('button', { name: /^Free .* with B/ })
    .first()
    .click();
  await page.getByRole('tab', { name: 'Block time' }).click();
  await input(page, 'Note').fill('Dentist');
  await radio(page, 'Salon holiday').click();
  await radio(page, 'Day off').click();
  await button(page, 'Block this time').click();
  await expect(toast(page)).toContainText('Time blocked');
  expect((await storedDay(shop, TOMORROW)).blocks).toMatchObject([
    { staffId: shop.b.id, note: 'Dentist' },
  ]);
});

test("the day's count opens from the date, with nothing left to close", async ({
  page,
  shop,
  openAs,
}) => {
  await change(shop, await walkIn(shop, 'Early', at('09:00')), {
    action: 'complete',
  });
  await openAs(shop.owner);
  await page.getByRole('button', { name: /choose a date$/ }).click();
  await button(page, 'Close the day').click();
  await expect(page.getByTestId('totals A')).toContainText(/60\.00.*1 done/);
  await expectAccessible(page);
});
