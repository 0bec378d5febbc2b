import {
  addClient,
  grantMembership,
  joinAsClient,
  succeeds,
} from '../server/test/fixtures';
import { addBeard, addBlock, checkbox, group } from './support/booking';
import {
  at,
  card,
  longPress,
  request,
  stored,
  storedDay,
  walkIn,
} from './support/calendar';
import { everywhere, test } from './support/everywhere';
import { button, input, radio, sheet, shown } from './support/locators';
import { expect, expectAccessible } from './support/test';

const rows = (page, t) =>
  group(page, t('find.soonest')).getByRole('radio', { name: /·/ });
const row = (t, start, barber, time) =>
  `${start}${barber} · ${t('find.freeUntil', { time })}`;
const book = (page, t, when, barber) =>
  button(page, t('new.book', { when, barber })).click();
const plus = (page, t) => button(page, t('calendar:new.title'));

async function pickClient(page, t, name) {
  await input(page, t('client.label')).fill(name);
  await button(sheet(page), name).click();
}

everywhere(() => {
  test('two taps tell who can do a service and when, and the name comes last', async ({
    page,
    shop,
    t,
    openAs,
    tapsIn,
  }) => {
    const beard = await addBeard(shop);
    await walkIn(shop, 'First', at('10:00'), { durationMin: 40 });
    await walkIn(shop, 'Second', at('10:30'), { staffId: shop.b.id });
    const { id: clientProfileId } = await addClient(shop);
    const membership = await grantMembership(shop, clientProfileId);
    await openAs(shop.owner);

    const taps = await tapsIn(async () => {
      await plus(page, t).click();
      await checkbox(page, 'Beard · 15').click();
    });
    const later = [
      row(t, '10:40', 'A', '18:00'),
      row(t, '11:00', 'B', '18:00'),
      // Tomorrow's.
      row(t, '09:00', 'A', '18:00'),
      row(t, '09:00', 'B', '18:00'),
    ];
    await expect(rows(page, t)).toHaveText([
      row(t, t('find.now'), 'B', '10:30'),
      ...later,
    ]);
    expect(taps).toBe(2);

    await checkbox(page, 'Cut · 30').click();
    await expect(rows(page, t)).toHaveText(later);
    await rows(page, t).nth(1).click();
    await radio(page, '11:15').click();
    await pickClient(page, t, 'Walter Walkin');
    await book(page, t, '11:15–12:00', 'B');
    await expect(card(page, 'Walter Walkin')).toBeInViewport();
    expect((await storedDay(shop)).appointments.at(-1)).toMatchObject({
      staffId: shop.b.id,
      serviceId: shop.cut.id,
      extraServiceIds: [beard.id],
      membershipId: membership.id,
      toPayMinor: 4000,
    });
  });

  test('a walk-in with no name is squeezed in with three taps, and gets a client later', async ({
    page,
    shop,
    t,
    openAs,
    tapsIn,
  }) => {
    const clients = async () =>
      (await succeeds(shop.owner.api.get(`/salons/${shop.salon.id}/clients`)))
        .items;
    await walkIn(shop, '', at('10:30'), {
      newClient: undefined,
      noName: true,
      durationMin: 35,
    });
    await openAs(shop.owner);
    await longPress(page, 'A', '11:00');
    const taps = await tapsIn(async () => {
      await checkbox(page, 'Combo · 60').click();
      await radio(page, t('client.noName')).click();
      await book(page, t, '11:05–12:05', 'A');
    });
    await page.getByRole('button', { name: /Combo, 11:05–12:05/ }).click();
    expect(taps).toBe(3);
    expect(await clients()).toEqual([]);

    await button(page, t('detail.giveClient')).click();
    await input(page, t('client.label')).fill('Nowy');
    await button(page, t('client.addNamed', { name: 'Nowy' })).click();
    await button(page, t('common:actions.save')).click();
    await expect(sheet(page, 'Nowy')).toBeVisible();
    const [{ id }] = await clients();
    expect((await storedDay(shop)).appointments).toMatchObject([
      { clientProfileId: null },
      { clientProfileId: id },
    ]);
  });

  test('the picker starts a booking where another ends, and asks once about the break', async ({
    page,
    shop,
    t,
    openAs,
  }) => {
    await walkIn(shop, 'Quick', at('12:00'), { durationMin: 20 });
    await addBlock(shop, at('12:30'), at('13:00'));
    await openAs(shop.a.account);
    await plus(page, t).click();
    await checkbox(page, 'Cut · 30').click();
    await button(page, t('find.allTimes')).click();
    await button(page, t('find.overtime')).click();
    await radio(page, '12:20').click();
    await radio(page, t('client.noName')).click();
    await book(page, t, '12:20–12:50', 'A');

    const question = sheet(page, t('overtime.title', { barber: 'A' }));
    await expect(question).toContainText(
      t('overtime.overBlock', { count: 20, block: 'Lunch' }),
    );
    expect((await storedDay(shop)).appointments).toHaveLength(1);
    await button(page, t('overtime.accept')).click();
    await expect(sheet(page)).toHaveCount(0);
    expect((await storedDay(shop)).appointments[1]).toMatchObject({
      startAt: at('12:20'),
      overtime: true,
      needsAttention: false,
    });
  });

  test('staff are told of a booking that the client already has that day', async ({
    page,
    shop,
    t,
    openAs,
  }) => {
    await walkIn(shop, 'Father', at('11:00'));
    await openAs(shop.owner);
    await longPress(page, 'B', '11:00');
    await pickClient(page, t, 'Father');
    const first = t('calendar:withBarber', {
      when: '11:00–11:30',
      barber: 'A',
    });
    await expect(sheet(page)).toContainText(`${t('new.twice')}Cut, ${first}`);
    await book(page, t, '11:00–11:30', 'B');
    await expect(card(page, 'Father')).toHaveCount(2);
  });

  test('a client is told of a booking that they already have that day', async ({
    page,
    api,
    shop,
    t,
    openAs,
  }) => {
    const client = await joinAsClient(api, shop.salon);
    await request(shop, client, at('12:00'));
    await openAs(client);
    const next = () =>
      button(page, new RegExp(`^${t('customer:book.continue')}`)).click();
    await button(page, t('customer:book.title')).click();
    await radio(page, /^Cut/).click();
    await next();
    await radio(page, /^B\b/).click();
    await next();
    await radio(page, '12:00').click();
    await next();
    await expect(shown(page, t('new.twice'))).toBeInViewport();
    await expect(
      shown(
        page,
        t('calendar:withBarber', { when: 'Cut, 12:00–12:30', barber: 'A' }),
      ),
    ).toBeVisible();
    await button(page, t('customer:book.submit')).click();
    await expect
      .poll(async () => (await storedDay(shop)).appointments)
      .toHaveLength(2);
  });
});

test('a full day offers the next with room, and the search narrows to a barber and a day', async ({
  page,
  shop,
  t,
  openAs,
}) => {
  await addBlock(shop, at('00:00'), at('13:00', '2027-02-16'), {
    staffId: null,
  });
  await openAs(shop.owner);
  await plus(page, t).click();
  await checkbox(page, 'Cut · 30').click();
  await expect(sheet(page)).toContainText('Next day with room: Tue 16 Feb');
  await rows(page, t).first().click();
  await expectAccessible(page);

  await button(page, 'Barber, Anyone').click();
  await radio(page, 'B').click();
  await expect(rows(page, t)).toHaveText([row(t, '13:00', 'B', '18:00')]);
  await button(page, 'Day, Today').click();
  await radio(page, 'Thursday 18 February 2027').click();
  await rows(page, t).first().click();
  await button(page, 'Later').click();
  await radio(page, '15:00').click();
  await radio(page, 'No name').click();
  await book(page, t, 'Thu 18 Feb 15:00–15:30', 'B');
  await expect(
    page.getByRole('button', { name: /Cut, 15:00–15:30 with B/ }),
  ).toBeInViewport();
});

test('a member’s covered service is suggested', async ({
  page,
  shop,
  t,
  openAs,
}) => {
  const { id } = await addClient(shop);
  await grantMembership(shop, id, { serviceIds: [shop.combo.id] });
  await openAs(shop.owner, `/calendar?bookFor=${id}`);
  await expect(checkbox(page, 'Combo · 60')).toBeChecked();
  await rows(page, t).first().click();
  await checkbox(page, 'Cut · 30').click();
  await expect(sheet(page)).toContainText('Five visits does not cover this');
  await button(page, 'Five visits covers Combo: switch').click();
  await book(page, t, '10:00–11:00', 'A');
  await expect(card(page, 'Walter Walkin')).toHaveAccessibleName(
    /Combo.*On a membership/,
  );
});

test('a service that is too long for its gap can be shortened into it', async ({
  page,
  shop,
  t,
  openAs,
}) => {
  await walkIn(shop, 'Next Up', at('11:45'));
  await openAs(shop.a.account);
  await longPress(page, 'A', '11:00');
  await checkbox(page, 'Combo · 60 · no room').click();
  await button(page, 'Shorten to 45 min').click();
  await book(page, t, '11:00–11:45', 'A');
  await expect(sheet(page)).toContainText(
    'Choose a client, add a new one, or tap No name',
  );
  await radio(page, 'No name').click();
  await book(page, t, '11:00–11:45', 'A');
  await expect(
    page.getByRole('button', { name: /Combo, 11:00–11:45/ }),
  ).toBeVisible();
});

test('a move past closing time says by how much, and a no changes nothing', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, 'Regular', at('12:00'));
  await openAs(shop.owner);
  await card(page, 'Regular').click();
  await button(page, 'Reschedule').click();
  await button(page, 'Overtime').click();
  await radio(page, '17:45').click();
  const move = button(page, 'Move to Today 17:45 with A');
  await move.click();
  await expect(sheet(page, 'Overtime for A?')).toContainText(
    '15 min outside working hours',
  );
  await button(page, 'Go back').click();
  expect((await stored(shop, booking)).startAt).toBe(at('12:00'));
  await move.click();
  await button(page, 'Accept overtime').click();
  await expect(card(page, 'Regular')).toHaveAccessibleName(/17:45–18:15/);
});
