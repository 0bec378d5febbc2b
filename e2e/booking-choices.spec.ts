/** What the staff's booking sheets save is what the user chose and saw. */
import { addClient, grantMembership, succeeds } from '../server/test/fixtures';
import { addBeard, checkbox, prepaidBooking } from './support/booking';
import {
  TOMORROW,
  at,
  card,
  longPress,
  stored,
  storedDay,
  toast,
  walkIn,
} from './support/calendar';
import { act } from './support/customer';
import { button, input, radio, sheet } from './support/locators';
import { expect, test } from './support/test';

const NOT_DONE = 'someone else changed it first';

/** A new booking at 11:00 with A, for a client who has one prepaid visit. */
async function draftOnLastVisit(page, shop, openAs) {
  const { id: clientProfileId } = await addClient(shop);
  const { id: membershipId } = await grantMembership(shop, clientProfileId, {
    name: 'One visit',
    visits: 1,
  });
  await openAs(shop.owner);
  await longPress(page, 'A', '11:00');
  await input(page, 'Client').fill('walter');
  await button(sheet(page), 'Walter Walkin').click();
  await expect(radio(page, 'One visit · 1 left')).toBeChecked();
  return { clientProfileId, membershipId };
}

test('a second Save in Edit keeps what another device changed', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const beard = await addBeard(shop);
  const { booking } = await prepaidBooking(api, shop, at('12:00'));
  await openAs(shop.a.account);
  await card(page, 'Celina Client').click();
  await button(page, /^Edit/).click();
  await checkbox(page, 'Beard · 15').click();
  const theirs = { serviceId: shop.combo.id, membershipId: null };
  await act(shop.owner, booking, 'edit', theirs);
  await expect(sheet(page)).toContainText(
    'Now: Combo · Today 12:00 with A · To pay PLN 100.00',
  );
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText(NOT_DONE);
  await button(page, 'Save').click();
  await expect(sheet(page, 'Celina Client')).toContainText('To pay PLN 140.00');
  expect(await stored(shop, booking)).toMatchObject({
    ...theirs,
    extraServiceIds: [beard.id],
  });
});

test('a second Move keeps the barber that another device chose', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Mover', at('12:00'));
  await openAs(shop.owner);
  await card(page, 'Mover').click();
  await button(page, 'Reschedule').click();
  await radio(page, '14:00').click();
  await act(shop.owner, booking, 'reschedule', {
    startAt: booking.startAt,
    staffId: shop.b.id,
  });
  await button(page, 'Move to Today 14:00 with B').click();
  await expect(sheet(page)).toContainText(NOT_DONE);
  await button(page, 'Move to Today 14:00 with B').click();
  await expect(card(page, 'Mover')).toHaveAccessibleName(/14:00–14:30 with B/);
});

test('a colleague’s note is shown before it can be replaced, and the typing stays', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Noted', at('12:00'));
  await openAs(shop.a.account);
  await card(page, 'Noted').click();
  await button(page, 'Add a note').click();
  await page.getByRole('textbox').fill('Mine');
  await act(shop.owner, booking, 'edit', { note: 'Allergic to wax' });
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText(NOT_DONE);
  await expect(sheet(page)).toContainText('Allergic to wax');
  await expect(page.getByRole('textbox')).toHaveValue('Mine');
  expect((await stored(shop, booking)).note).toBe('Allergic to wax');
});

test('a cancellation that someone else made first is not reported as one’s own', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Gone', at('12:00'));
  await page.route('**/changes*', () => {});
  await openAs(shop.a.account);
  await card(page, 'Gone').click();
  await expect(sheet(page)).toContainText('History');
  await button(page, 'Cancel').click();
  await radio(page, 'The salon').click();
  await input(page, 'Reason').fill('My reason');
  await act(shop.owner, booking, 'cancel', { reason: 'Their reason' });
  await button(page, 'Cancel booking').click();
  await expect(sheet(page)).toContainText(NOT_DONE);
  await expect(input(page, 'Reason')).toHaveValue('My reason');
  await expect(button(page, 'Undo')).toHaveCount(0);
});

test('Undo on a toast says so when nothing was undone', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Done', at('10:00'));
  await openAs(shop.a.account);
  await card(page, 'Done').click();
  await button(page, 'Mark completed').click();
  await expect(toast(page)).toContainText('Completed');
  await act(shop.owner, booking, 'undo');
  await act(shop.owner, booking, 'no-show');
  await button(toast(page), 'Undo').click();
  await expect(toast(page)).toContainText('Not undone');
  expect((await stored(shop, booking)).status).toBe('no_show');
});

test('a delay that a colleague has just reported is not added twice', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Slow', at('10:00'));
  await openAs(shop.a.account);
  await card(page, 'Slow').click();
  await button(page, 'Running late').click();
  await succeeds(
    shop.owner.api.post(`/appointments/${booking.id}/delay`, { minutes: 15 }),
  );
  await button(page, /^End at/).click();
  await expect(sheet(page)).toContainText('Nothing was moved');
  expect((await stored(shop, booking)).durationMin).toBe(45);
});

test('a booking that is tried again is paid for as the sheet now says', async ({
  page,
  shop,
  openAs,
}) => {
  await draftOnLastVisit(page, shop, openAs);
  const error = { code: 'rate_limited', message: 'Try again shortly' };
  await page.route(
    '**/api/appointments',
    (route) => route.fulfill({ status: 429, json: { error } }),
    { times: 1 },
  );
  await button(page, /^Book 11:00/).click();
  await expect(sheet(page)).toContainText(error.message);
  await radio(page, 'Pay in salon').click();
  await button(page, /^Book 11:00/).click();
  await expect(sheet(page)).toHaveCount(0);
  expect((await storedDay(shop)).appointments).toMatchObject([
    { membershipId: null },
  ]);
});

test('a last visit that is taken elsewhere stops the booking until staff choose', async ({
  page,
  shop,
  openAs,
}) => {
  const own = await draftOnLastVisit(page, shop, openAs);
  await walkIn(shop, '', at('11:00', TOMORROW), own);
  await expect(sheet(page)).toContainText('One visit has no visit left');
  await expect(button(page, /^Book 11:00/)).toBeDisabled();
  await radio(page, 'Pay in salon').click();
  await button(page, /^Book 11:00/).click();
  await expect(sheet(page)).toHaveCount(0);
  expect((await storedDay(shop)).appointments).toMatchObject([
    { membershipId: null, toPayMinor: 6000 },
  ]);
});

test('Book again past the membership’s end says so, and waits for a choice', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const beard = await addBeard(shop);
  await prepaidBooking(api, shop, at('12:00'), { extraServiceIds: [beard.id] });
  await openAs(shop.owner);
  await card(page, 'Celina Client').click();
  await button(page, 'Book again').click();
  await radio(page, 'In 6 weeks').click();
  await expect(sheet(page)).toContainText('Five visits runs only to 3 Mar');
  await expect(button(page, 'Book Mon 15 Mar 12:00')).toBeDisabled();
  await radio(page, 'Pay in salon').click();
  await button(page, 'Book Mon 15 Mar 12:00').click();
  await expect(toast(page)).toContainText('Booked');
  expect((await storedDay(shop, '2027-03-15')).appointments).toMatchObject([
    { membershipId: null, extraServiceIds: [beard.id] },
  ]);
});

test('another barber or day with no time cannot book the old ones', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner);
  await longPress(page, 'A', '11:00');
  await radio(page, 'No name').click();
  await button(page, /^Change the time or barber/).click();
  await button(page, 'Barber, A').click();
  await radio(page, 'B').click();
  await button(page, 'Day, Today').click();
  await radio(sheet(page), 'Tuesday 2 February 2027').click();
  await expect(button(page, 'Choose a time')).toBeDisabled();
  await radio(page, '09:30').click();
  await button(page, 'Book Tomorrow 09:30–10:00 with B').click();
  await expect(toast(page)).toContainText('Tomorrow 09:30 with B');
  expect((await storedDay(shop)).appointments).toEqual([]);
});

test('Reschedule shows times at once on a small phone', async ({
  page,
  shop,
  openAs,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await walkIn(shop, 'Mover', at('11:00'));
  await openAs(shop.owner);
  await card(page, 'Mover').click();
  await button(page, 'Reschedule').click();
  for (const time of ['10:00', '14:00'])
    await expect(radio(page, time)).toBeInViewport({ ratio: 1 });
});

test('a service that is too long says so in Edit, and Running late makes room for it', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Bigger Job', at('10:00'));
  await walkIn(shop, 'Next Up', at('10:45'));
  await openAs(shop.a.account);
  await card(page, 'Bigger Job').click();
  await button(page, /^Edit/).click();
  await checkbox(page, 'Combo · 60').click();
  await checkbox(page, 'Cut · 30').click();
  await expect(sheet(page)).toContainText(
    'It no longer fits before the next booking',
  );
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Running late').click();
  await button(page, 'Move 1 booking').click();
  await button(page, 'Save').click();
  await expect(sheet(page, 'Bigger Job')).toContainText('Combo');
  expect(await stored(shop, booking)).toMatchObject({
    serviceId: shop.combo.id,
    endAt: at('11:00'),
  });
});

test('two clients with one name can be told apart', async ({
  page,
  shop,
  openAs,
}) => {
  await addClient(shop, { name: 'Jan Nowak', phone: '500 000 001' });
  const son = await addClient(shop, {
    name: 'Jan Nowak',
    email: 'son@example.com',
  });
  await addClient(shop, { name: 'Jan Nowak' });
  await openAs(shop.owner);
  await longPress(page, 'A', '11:00');
  await input(page, 'Client').fill('nowak');
  await expect(button(page, 'Jan Nowak · +48 500 000 001')).toBeVisible();
  await expect(button(page, 'Jan Nowak · Added: Today 10:00')).toBeVisible();
  await button(page, 'Jan Nowak · son@example.com').click();
  await button(page, /^Book 11:00/).click();
  await expect(sheet(page)).toHaveCount(0);
  expect((await storedDay(shop)).appointments).toMatchObject([
    { clientProfileId: son.id },
  ]);
});

test('moving a missed booking off a refunded membership says that the client will pay', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const { own, booking } = await prepaidBooking(api, shop, at('09:30'));
  await succeeds(
    shop.owner.api.post(`/memberships/${own.membershipId}/refund`, {}),
  );
  await openAs(shop.owner);
  await card(page, 'Celina Client').click();
  await expect(sheet(page)).toContainText('Five visits · Refunded');
  await expect(button(sheet(page), 'Close')).toBeFocused();
  await button(page, 'Reschedule').click();
  await radio(page, '14:00').click();
  await expect(sheet(page)).toContainText('The membership was refunded');
  await button(page, 'Move to Today 14:00 with A').click();
  await expect(toast(page)).toContainText('Moved');
  expect(await stored(shop, booking)).toMatchObject({
    membershipId: null,
    toPayMinor: 6000,
  });
});
