import {
  grantMembership,
  joinAsClient,
  succeeds,
} from '../server/test/fixtures';
import {
  TOMORROW,
  at,
  card,
  longPress,
  request,
  showView,
  stored,
  storedDay,
  toast,
  walkIn,
} from './support/calendar';
import { button, sheet } from './support/locators';
import { queueRows } from './support/queues';
import { expect, test } from './support/test';

const joinAs = (api, shop, displayName) =>
  joinAsClient(api, shop.salon, { displayName });

test('requests come soonest first, and are confirmed one by one or all at once', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const [early, middle, late, gone] = await Promise.all(
    ['Early', 'Middle', 'Late', 'Gone'].map((name) => joinAs(api, shop, name)),
  );
  const last = await request(shop, late, at('15:00', TOMORROW));
  await request(shop, early, at('11:00'));
  await request(shop, middle, at('10:00', TOMORROW));
  const withdrawn = await request(shop, gone, at('16:00', TOMORROW));
  await api.setClock(at('11:30'));
  await page.route('**/changes*', () => {});
  await openAs(shop.owner);

  await button(page, '4 requests waiting').click();
  await expect(queueRows(page)).toContainText([
    /Early.*Overdue/,
    'Middle',
    'Late',
    'Gone',
  ]);
  await button(page, 'Confirm: Middle').click();
  await expect(queueRows(page)).toHaveCount(3);

  await succeeds(
    gone.api.patch(`/appointments/${withdrawn.id}`, { action: 'cancel' }),
  );
  await button(page, 'Confirm all 2').click();
  await expect(sheet(page)).toContainText('1 was skipped');
  await expect(sheet(page)).toContainText(
    'Gone: Someone has just changed this',
  );
  await expect(queueRows(page)).toHaveText([/Early.*Overdue/]);
  await button(page, 'Confirm: Early').click();
  await expect(sheet(page)).toContainText('No requests waiting');
  expect((await stored(shop, last)).status).toBe('confirmed');
});

test('a request opens in the grid, on its day', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await request(
    shop,
    await joinAs(api, shop, 'Far Ahead'),
    at('15:00', '2027-02-24'),
  );
  await openAs(shop.owner);
  await button(page, '1 request waiting').click();
  await sheet(page)
    .getByRole('button', { name: /^Far Ahead/ })
    .click();
  await expect(sheet(page, 'Far Ahead')).toContainText(
    'Wed 24 Feb, 15:00–15:30',
  );
  await button(page, 'Close').click();
  await expect(card(page, 'Far Ahead')).toBeInViewport();
});

test('a break comes from a long press, keeps clients out, and can be changed and removed', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  const freeTimes = async () => {
    const query = `serviceId=${shop.cut.id}&staffId=${shop.a.id}&date=2027-02-01`;
    return (
      await succeeds(client.api.get(`/salons/${shop.salon.id}/slots?${query}`))
    ).items.map(({ startAt }) => startAt);
  };
  await openAs(shop.a.account);
  await longPress(page, 'A', '13:00');
  await page.getByRole('tab', { name: 'Block time' }).click();
  await page.getByRole('radio', { name: 'Break' }).click();
  await button(page, 'Block this time').click();
  await button(page, 'Break, blocked 13:00–13:30 for A').click();
  expect(await freeTimes()).not.toContain(at('13:00'));

  await page.getByLabel('Until').selectOption('12:00');
  await expect(sheet(page)).toContainText('The end must come after the start');
  await page.getByLabel('Until').selectOption('14:00');
  await button(page, 'Save').click();
  await button(page, 'Break, blocked 13:00–14:00 for A').click();
  await button(page, 'Remove block').click();
  await expect(toast(page)).toContainText('Block removed');
  expect(await freeTimes()).toContain(at('13:00'));
});

test('a salon holiday covers every barber for several days', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, `/calendar?date=${TOMORROW}`);
  await longPress(page, 'A', '11:00', TOMORROW);
  await page.getByRole('tab', { name: 'Block time' }).click();
  await page.getByRole('radio', { name: 'Salon holiday' }).click();
  await page.getByRole('button', { name: /^Last day/ }).click();
  await page.getByRole('radio', { name: 'Thursday 4 February 2027' }).click();
  await button(page, 'Block this time').click();
  await showView(page, 'Week');
  await expect(
    page.getByRole('button', { name: /Salon holiday$/ }),
  ).toHaveCount(6);
});

test('when a barber calls in sick, their bookings are settled in one step', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const member = await joinAs(api, shop, 'With Account');
  const same = await walkIn(shop, '', at('11:00'), {
    clientProfileId: member.clientProfile.id,
  });
  const nearest = await walkIn(shop, '', at('12:00'), {
    newClient: { name: 'By Phone', phone: '500 000 004' },
  });
  const dropped = await walkIn(shop, 'Dropped', at('15:00'));
  const changed = await walkIn(shop, 'Changed', at('16:00'));
  await walkIn(shop, 'Of B', at('12:00'), { staffId: shop.b.id });
  await openAs(shop.owner);

  await longPress(page, 'A', '13:00');
  await page.getByRole('tab', { name: 'Block time' }).click();
  await page.getByRole('radio', { name: 'Day off' }).click();
  await button(page, 'Block this time').click();
  await expect(queueRows(page)).toContainText([
    'Today 11:00 with B',
    'Today 12:30 with B',
    'Today 15:00 with B',
    'Today 16:00 with B',
  ]);

  await button(page, 'Cancel: Dropped').click();
  await page.getByRole('radio', { name: 'Barber is ill' }).click();
  await button(page, 'Cancel booking').click();
  const moveChangedTo = async (clock) => {
    await button(page, 'Change: Changed').click();
    await button(page, 'Barber, Anyone').click();
    await sheet(page).getByRole('radio', { name: 'B', exact: true }).click();
    await page
      .getByRole('group', { name: 'Free times · Today' })
      .getByRole('radio', { name: clock })
      .click();
    await button(page, `Move to Today ${clock} with B`).click();
  };
  await moveChangedTo('11:00');
  await expect(button(page, 'Apply 4 changes')).toBeDisabled();
  await moveChangedTo('17:00');
  await button(page, 'Apply 4 changes').click();

  await expect(sheet(page, 'Clients to call')).toContainText('+48 500 000 004');
  await expect(queueRows(page)).toHaveCount(3);
  expect(
    await Promise.all(
      [same, nearest, dropped, changed].map((booking) => stored(shop, booking)),
    ),
  ).toMatchObject([
    { staffId: shop.b.id, startAt: at('11:00') },
    { staffId: shop.b.id, startAt: at('12:30') },
    { status: 'cancelled', cancelReason: 'Barber is ill' },
    { staffId: shop.b.id, startAt: at('17:00') },
  ]);
  await api.runJobs();
  expect((await api.pushes(member.user.id)).at(-1).title).toMatch(/moved/i);
});

test("a deactivated barber's bookings stay flagged, and reach the same list", async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Left Behind', at('12:00'));
  await succeeds(
    shop.owner.api.patch(`/salons/${shop.salon.id}/staff/${shop.a.id}`, {
      active: false,
    }),
  );
  await openAs(shop.owner);
  await expect(card(page, 'Left Behind')).toHaveAccessibleName(
    /Needs attention/,
  );
  await button(page, '1 booking to move').click();
  await expect(queueRows(page)).toContainText(['Today 12:00 with B']);
});

test('a barber who is away is offered only their own column', async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Loyal', at('12:00'));
  await succeeds(
    shop.a.account.api.post(`/salons/${shop.salon.id}/blocks`, {
      staffId: shop.a.id,
      startAt: at('10:00'),
      endAt: at('14:00'),
    }),
  );
  await openAs(shop.a.account);
  await button(page, '1 booking to move').click();
  await expect(queueRows(page)).toContainText(['Today 14:00 with A']);
  await button(page, 'Change: Loyal').click();
  await expect(
    page.getByRole('group', { name: 'Soonest times' }),
  ).toContainText('A ·');
  await expect(sheet(page).getByRole('radio', { name: 'B ·' })).toHaveCount(0);
  await expect(button(page, /^Barber, /)).toHaveCount(0);
});

test('closing the day settles the visits that have ended, and can be undone', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const { clientProfile } = await joinAs(api, shop, 'Member');
  const membership = await grantMembership(shop, clientProfile.id);
  await walkIn(shop, '', at('10:00'), {
    clientProfileId: clientProfile.id,
    membershipId: membership.id,
  });
  await walkIn(shop, 'Absent', at('11:00'));
  await walkIn(shop, 'Present', at('12:00'));
  await walkIn(shop, 'In The Chair', at('17:00'));
  await api.setClock(at('17:10'));
  await openAs(shop.owner);

  await button(page, '3 visits to close').click();
  await button(page, 'No-show: Absent').click();
  await button(page, 'Mark all 2 completed').click();
  await expect(toast(page)).toContainText('2 visits closed');
  expect(
    (await storedDay(shop)).appointments.map(({ status }) => status),
  ).toEqual(['completed', 'no_show', 'completed', 'confirmed']);
  expect(
    await succeeds(shop.owner.api.get(`/memberships/${membership.id}`)),
  ).toMatchObject({ visitsUsed: 1, visitsReserved: 0 });

  await button(toast(page), 'Undo').click();
  await expect(toast(page)).toContainText('Undone: 2 of 2');
  await expect(button(page, '2 visits to close')).toBeVisible();
  expect(
    await succeeds(shop.owner.api.get(`/memberships/${membership.id}`)),
  ).toMatchObject({ visitsUsed: 0, visitsReserved: 1 });
});
