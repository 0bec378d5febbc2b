import { succeeds } from '../server/test/fixtures';
import {
  addBeard,
  addBlock,
  checkbox,
  group,
  prepaidBooking,
} from './support/booking';
import { PHONE } from './support/browser';
import {
  TOMORROW,
  at,
  card,
  stored,
  storedDay,
  toast,
  walkIn,
} from './support/calendar';
import { everywhere, test } from './support/everywhere';
import { button, input, radio, sheet } from './support/locators';
import { expect, expectAccessible } from './support/test';

const timesOf = async (shop) =>
  (await storedDay(shop)).appointments.map(({ startAt, endAt }) => [
    startAt,
    endAt,
  ]);
const times = (...spans) =>
  spans.map((span) => span.split('–').map((clock) => at(clock)));

/** Kamil is in A's chair, with Igor and Piotr straight after him, and lunch after a gap. */
async function busyMorning(shop) {
  const kamil = await walkIn(shop, 'Kamil', at('10:00'));
  const igor = await walkIn(shop, 'Igor', at('10:30'));
  await walkIn(shop, 'Piotr', at('11:00'));
  await addBlock(shop, at('11:45'), at('12:15'));
  return { kamil, igor };
}

everywhere(() => {
  test('a booking in the chair gets a beard trim and five more minutes, and its client sees the same', async ({
    page,
    api,
    shop,
    t,
    price,
    language,
    openAs,
    openElsewhere,
    tapsIn,
  }) => {
    await addBeard(shop);
    const note = 'Wedding on Sunday: not too short.';
    const { client, booking } = await prepaidBooking(api, shop, at('10:00'), {
      note,
    });
    await openAs(shop.a.account);
    await card(page, 'Celina Client').click();
    await button(page, t('detail.addService')).click();
    await button(page, 'Beard · 15').click();
    await expect(sheet(page)).toContainText('10:00–10:45');
    expect(
      await tapsIn(() =>
        button(page, t('detail.longer', { count: 5 })).click(),
      ),
    ).toBe(1);

    const facts = [
      '10:00–10:50',
      t('bill.prepaid'),
      t('bill.toPay', { amount: price(40) }),
    ];
    for (const fact of [
      ...facts,
      note,
      t('history.label'),
      t('actions.complete'),
    ])
      await expect(sheet(page).getByText(fact)).toBeInViewport({ ratio: 1 });
    expect(await stored(shop, booking)).toMatchObject({
      durationMin: 50,
      toPayMinor: 4000,
    });

    await succeeds(client.api.patch('/me', { locale: language }));
    const theirs = await openElsewhere(client, '/', PHONE);
    await button(theirs, /^Cut \+ Beard/).click();
    for (const fact of facts) await expect(sheet(theirs)).toContainText(fact);
    await expect(sheet(theirs)).not.toContainText(note);
  });

  test('running late shows who moves with no request, and one undo restores it all', async ({
    page,
    shop,
    t,
    openAs,
  }) => {
    await busyMorning(shop);
    const before = await timesOf(shop);
    await openAs(shop.a.account);
    await card(page, 'Kamil').click();
    await expect(group(page, t('history.label'))).toBeVisible();

    await page.route('**/api/**', () => {});
    await button(page, t('late.action')).click();
    await radio(page, '+10').click();
    const preview = sheet(page, t('late.title', { barber: 'A' }));
    await expect(preview).toContainText(`Piotr${t('late.toCall')}11:0011:10`);
    await expect(preview).toContainText(
      `${t('late.backOnTime', { time: '11:40' })} ${t('late.kept', { block: 'Lunch' })}`,
    );
    await page.unrouteAll();

    await button(page, t('late.move', { count: 2 })).click();
    await expect(card(page, 'Piotr')).toHaveAccessibleName(/11:10–11:40/);
    expect(await timesOf(shop)).toEqual(
      times('10:00–10:40', '10:40–11:10', '11:10–11:40'),
    );
    await button(toast(page), t('common:actions.undo')).click();
    await expect(card(page, 'Piotr')).toHaveAccessibleName(/11:00–11:30/);
    expect(await timesOf(shop)).toEqual(before);

    await card(page, 'Piotr').click();
    await group(sheet(page, 'Piotr'), t('history.label')).click();
    await expect(sheet(page)).toContainText(
      t('history.pushed', {
        when: `${t('common:days.today')} 11:00`,
        barber: 'A',
        count: 10,
      }),
    );
  });

  test('one tap marks an arrival, and another device shows it with the note', async ({
    page,
    shop,
    t,
    openAs,
    openElsewhere,
    tapsIn,
  }) => {
    await walkIn(shop, 'Kamil', at('10:30'));
    const other = await openElsewhere(shop.owner);
    await card(other, 'Kamil').click();
    await openAs(shop.a.account);
    await card(page, 'Kamil').click();
    expect(
      await tapsIn(() => checkbox(page, t('actions.arrived')).click()),
    ).toBe(1);
    await expect(checkbox(other, 'Arrived')).toBeChecked();

    await expect(checkbox(page, t('actions.arrived'))).toBeChecked();
    await button(page, t('note.add')).click();
    await page.getByRole('textbox').fill('Not too short');
    await button(page, t('common:actions.save')).click();
    await expect(sheet(other)).toContainText('Not too short');
    await checkbox(page, t('actions.arrived')).click();
    await expect(checkbox(other, 'Arrived')).not.toBeChecked();
  });

  test('cancelling asks who cancelled, and says first what happens to the visit', async ({
    page,
    api,
    shop,
    t,
    openAs,
  }) => {
    const { booking } = await prepaidBooking(api, shop, at('12:00'));
    await openAs(shop.owner);
    await card(page, 'Celina Client').click();
    await button(page, t('calendar:actions.cancel')).click();
    await expect(button(page, t('cancel.confirm'))).toBeDisabled();
    await expect(
      radio(page, `${t('cancel.by.salon')} ${t('cancel.visitBack')}`),
    ).toBeVisible();
    await radio(
      page,
      `${t('cancel.by.client')} ${t('cancel.visitUsed')}`,
    ).click();
    await button(page, t('cancel.confirm')).click();
    await expect(toast(page)).toContainText('Celina Client');
    expect(await stored(shop, booking)).toMatchObject({
      cancelledBy: 'client',
      visitState: 'used',
    });
    await button(toast(page), t('common:actions.undo')).click();
    await expect(card(page, 'Celina Client')).toBeVisible();
    expect((await stored(shop, booking)).visitState).toBe('reserved');
  });
});

test('a client who phones in time gets the visit back', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const { booking } = await prepaidBooking(api, shop, at('12:00', TOMORROW));
  await openAs(shop.owner, `/calendar?booking=${booking.id}`);
  await button(page, 'Cancel').click();
  await radio(page, 'The client The prepaid visit goes back').click();
  await button(page, 'Cancel booking').click();
  await expect(toast(page)).toContainText('Cancelled');
  expect(await stored(shop, booking)).toMatchObject({
    cancelledBy: 'client',
    visitState: 'released',
  });
});

test('a service that no longer fits offers Running late, which can hand the next client over', async ({
  page,
  shop,
  openAs,
}) => {
  const beard = await addBeard(shop);
  const { kamil, igor } = await busyMorning(shop);
  await openAs(shop.owner);
  await card(page, 'Kamil').click();
  await button(page, 'Add a service').click();
  await expectAccessible(page);
  await button(page, 'Beard · 15').click();
  await expect(radio(page, '+15')).toBeChecked();
  await checkbox(page, 'Give to B at 10:30 instead').click();
  await expectAccessible(page);
  await button(page, 'Move 1 booking').click();
  await expect(card(page, 'Igor')).toHaveAccessibleName(/10:30–11:00 with B/);
  expect(await timesOf(shop)).toEqual(
    times('10:00–10:45', '10:30–11:00', '11:00–11:30'),
  );
  expect(await stored(shop, kamil)).toMatchObject({
    extraServiceIds: [beard.id],
    toPayMinor: 10000,
  });

  await button(toast(page), 'Undo').click();
  await expect(card(page, 'Igor')).toHaveAccessibleName(/with A/);
  expect((await stored(shop, igor)).staffId).toBe(shop.a.id);
  expect(await stored(shop, kamil)).toMatchObject({
    extraServiceIds: [],
    durationMin: 30,
  });
});

test('a delay that reaches the break says by how much, and its button is the yes', async ({
  page,
  shop,
  openAs,
}) => {
  await busyMorning(shop);
  await openAs(shop.a.account);
  await card(page, 'Kamil').click();
  await button(page, '5 min longer').click();
  await expect(radio(page, '+5')).toBeChecked();
  await button(page, 'More minutes').click();
  await radio(page, '+25').click();
  await expect(sheet(page)).toContainText('10 min into Lunch');
  await button(page, 'Move 2 bookings, as overtime').click();
  await expect(card(page, 'Piotr')).toHaveAccessibleName(/11:25–11:55/);
  expect((await storedDay(shop)).appointments[2]).toMatchObject({
    overtime: true,
    needsAttention: false,
  });
});

test('each quick tap on the length counts, and overtime is asked about once', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Last One', at('17:15'));
  await api.setClock(at('17:20'));
  await openAs(shop.a.account);
  await card(page, 'Last One').click();
  let answer;
  const tapped = new Promise((resolve) => (answer = resolve));
  await page.route('**/api/appointments/*', (route) =>
    tapped.then(() => route.continue()),
  );
  const longer = button(page, '5 min longer');
  for (let tap = 0; tap < 3; tap++) await longer.click();
  answer();
  await expect(sheet(page)).toContainText('17:15–18:00');

  await longer.click();
  await button(page, 'Go back').click();
  await expect(sheet(page)).toContainText('45 min');
  await longer.click();
  await button(page, 'Accept overtime').click();
  await expect(sheet(page)).toContainText('17:15–18:05');
  await longer.click();
  await expect(sheet(page)).toContainText('17:15–18:10');
  await button(page, '5 min shorter').click();
  await expect
    .poll(() => stored(shop, booking))
    .toMatchObject({ durationMin: 50, overtime: true });
});

test('staff set the amount to pay, and bad input stays on its field', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Friend', at('10:00'));
  await openAs(shop.owner);
  await card(page, 'Friend').click();
  await button(page, /^Edit/).click();
  await input(page, 'Amount to pay').fill('-5');
  await expect(input(page, 'Amount to pay')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expect(button(page, 'Save')).toBeDisabled();
  await input(page, 'Amount to pay').fill('45,5');
  await button(page, 'Save').click();
  await expect(sheet(page, 'Friend')).toContainText('To pay PLN 45.50');

  await button(page, 'Add a note').click();
  await page.getByRole('textbox').fill('x'.repeat(501));
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('500');
  expect(await stored(shop, booking)).toMatchObject({
    toPayMinor: 4550,
    note: null,
  });
});

test('a booking that a new break has flagged can be kept as overtime', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Regular', at('12:00'));
  await addBlock(shop, at('12:15'), at('13:00'));
  await openAs(shop.a.account);
  await card(page, 'Regular').click();
  await button(page, 'Keep it as overtime').click();
  await expect(sheet(page, 'Overtime for A?')).toContainText(
    '15 min into Lunch',
  );
  await button(page, 'Accept overtime').click();
  await expect(sheet(page, 'Regular')).toContainText('with A · overtime');
  expect((await stored(shop, booking)).needsAttention).toBe(false);
});

test('a long name leaves Arrived and Close on the narrowest phone', async ({
  page,
  shop,
  openAs,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const { id } = await walkIn(
    shop,
    'Grzegorz Brzęczyszczykiewicz',
    at('10:00'),
  );
  await openAs(shop.owner, `/calendar?booking=${id}`);
  await expect(checkbox(page, 'Arrived')).toBeInViewport({ ratio: 1 });
  await expect(button(sheet(page), 'Close')).toBeInViewport({ ratio: 1 });
});
