import { joinAsClient, succeeds } from '../server/test/fixtures';
import {
  TOMORROW,
  addBarbers,
  at,
  card,
  column,
  request,
  stored,
  title,
  walkIn,
} from './support/calendar';
import { button, input, sheet } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

test("a few letters or digits list a client's next bookings, and a tap shows one in the grid", async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const last = (await addBarbers(shop, [...'CDEFGH'])).at(-1);
  const { clientProfileId } = await walkIn(shop, '', at('11:00', TOMORROW), {
    newClient: { name: 'Łukasz Żak', phone: '601 234 567' },
  });
  await walkIn(shop, '', at('17:30', '2027-03-04'), {
    clientProfileId,
    staffId: last.id,
  });
  await openAs(shop.owner, '/calendar?view=list');
  await button(page, 'Find a booking').click();
  await expect(input(page, 'Name or phone')).toBeFocused();
  const found = sheet(page)
    .getByRole('group', { name: 'Łukasz Żak' })
    .getByRole('button');
  for (const text of ['zak', '2345']) {
    await input(page, 'Name or phone').fill('nobody');
    await expect(sheet(page)).toContainText('No coming bookings');
    await input(page, 'Name or phone').fill(text);
    await expect(found).toHaveText([/Tomorrow 11:00/, /Thu 4 Mar 17:30/]);
  }
  await expectAccessible(page);
  await found.last().click();
  await expect(title(page)).toHaveText('Thu 4 Mar');
  await expect(card(page, 'Łukasz Żak').getByTestId('selected')).toBeInViewport(
    { ratio: 0.9 },
  );

  await api.fault('unreachable');
  await button(page, 'Find a booking').click();
  await input(page, 'Name or phone').fill('luk');
  await expect(sheet(page)).toContainText('Not loaded yet');
});

test("the team's week shows hours, days off and free time, and opens a day at its barber", async ({
  page,
  shop,
  openAs,
}) => {
  await addBarbers(shop, [...'CDEFGH']);
  await succeeds(
    shop.owner.api.patch(`/salons/${shop.salon.id}/staff/${shop.b.id}`, {
      workingHours: [{ weekday: 1, open: '09:00', close: '18:00' }],
    }),
  );
  await walkIn(shop, 'Regular', at('10:00', TOMORROW));
  await openAs(shop.owner, '/calendar?view=week');
  const tuesday = (barber) => card(page, `${barber}, Tuesday 2 February`);
  await expect(tuesday('A')).toContainText('8 h 30 free');
  await expect(tuesday('A').getByText(/^(9|12|15)$/)).toHaveCount(3);
  await expect(tuesday('B')).toHaveText('Day off');
  await expect(card(page, 'E, Sunday 7 February')).toBeInViewport({
    ratio: 0.99,
  });

  await button(page, '3 barbers to the right').click();
  await tuesday('H').click();
  await expect(title(page)).toHaveText('Tue 2 Feb');
  await expect(column(page, 'H', TOMORROW)).toBeInViewport({ ratio: 0.5 });
});

test('the list runs by time from now, with Arrived and Confirm on the row', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Early', at('09:00'));
  await walkIn(shop, 'Last', at('13:00'));
  const next = await walkIn(shop, 'Next', at('10:15'), { staffId: shop.b.id });
  const asked = await request(
    shop,
    await joinAsClient(api, shop.salon),
    at('12:00'),
    { staffId: shop.b.id },
  );
  await openAs(shop.owner, '/calendar?view=list');
  await page.getByRole('tab', { name: 'By time' }).click();
  const rows = page.getByRole('button', { name: /\d with / });
  await expect(rows).toHaveText([/Next/, /Celina/, /Last/]);
  await expectAccessible(page);

  await button(page, 'Arrived: Next').click();
  await expect(card(page, 'Next')).toContainText('Arrived');
  await button(page, 'Confirm: Celina Client').click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Confirmed/);
  expect((await stored(shop, next)).arrivedAt).not.toBeNull();
  expect((await stored(shop, asked)).status).toBe('confirmed');

  await button(page, 'Show 1 earlier booking').click();
  await expect(rows.first()).toContainText('Early');
});
