import { joinAsClient, succeeds } from '../server/test/fixtures';
import { at, card, request, walkIn } from './support/calendar';
import { button, sheet } from './support/locators';
import { expect, test } from './support/test';

const deviceStorage = (page) =>
  page.evaluate(() => JSON.stringify(localStorage));

/** Waits until all that the device keeps has been read, and then lists its requests. */
async function watchRequests(page) {
  await expect
    .poll(() => deviceStorage(page))
    .toMatch(/^(?=.*listToCall)(?=.*listRequests)(?=.*2027-02-14)/);
  const requests = [];
  page.on('request', (sent) => {
    const { pathname } = new URL(sent.url());
    if (pathname.startsWith('/api/'))
      requests.push(
        `${sent.method()} ${pathname.replace(/\/[\da-f-]{36}/, '')}`,
      );
  });
  return requests;
}

const POLL = 'GET /api/salons/changes';

test('a changed booking costs each device only the renewal of its long poll', async ({
  page,
  api,
  shop,
  openAs,
  openElsewhere,
}) => {
  await request(shop, await joinAsClient(api, shop.salon), at('12:00'));
  await api.runJobs();
  await openAs(shop.owner);
  const desk = await openElsewhere(shop.owner);
  await card(desk, 'Celina Client').click();
  await expect(desk.getByText('First visit')).toBeVisible();
  const [watching, acting] = [
    await watchRequests(page),
    await watchRequests(desk),
  ];

  await button(desk, 'Confirm').click();
  for (const device of [page, desk]) {
    await expect(card(device, 'Celina Client')).toHaveAccessibleName(
      /Confirmed/,
    );
    await expect(button(device, '1 request waiting')).toHaveCount(0);
    // The offline copy is written after any reading again has begun.
    await expect
      .poll(() => deviceStorage(device))
      .not.toContain('\\"status\\":\\"pending');
  }
  expect(watching).toEqual([POLL]);
  expect(acting).toEqual(['PATCH /api/appointments', POLL]);
});

test('a visit that ends while the calendar is open can be closed', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'In The Chair', at('10:00'));
  await openAs(shop.owner);
  await watchRequests(page);
  await api.setClock(at('10:31'));
  await button(page, '1 visit to close').click();
  await expect(sheet(page)).toContainText('In The Chair');
});

test("a barber's open sheet lets go of a booking that is moved to a colleague", async ({
  page,
  shop,
  openAs,
}) => {
  const { id, startAt } = await walkIn(shop, 'Handed Over', at('12:00'));
  await openAs(shop.a.account);
  await card(page, 'Handed Over').click();
  await expect(button(page, 'Reschedule')).toBeVisible();
  await succeeds(
    shop.owner.api.patch(`/appointments/${id}`, {
      action: 'reschedule',
      startAt,
      staffId: shop.b.id,
    }),
  );
  await expect(sheet(page)).toContainText('colleague');
  await expect(button(page, 'Reschedule')).toHaveCount(0);
});

test('a request that came in live is listed after a cold start offline', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await openAs(shop.owner);
  await watchRequests(page);
  await request(
    shop,
    await joinAsClient(api, shop.salon),
    at('12:00', '2027-03-01'),
  );
  await expect.poll(() => deviceStorage(page)).toContain('Celina Client');
  await api.fault('unreachable');
  await page.reload();
  await button(page, '1 request waiting').click();
  await expect(sheet(page)).toContainText('Celina Client');
});

test("a walk-in with no name follows the reader's language", async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, '', at('12:00'), { newClient: undefined, noName: true });
  await openAs(shop.owner);
  await expect(card(page, 'Walk-in')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Polski').click();
  await page.getByRole('tab', { name: 'Kalendarz' }).click();
  await expect(card(page, 'Klient z ulicy')).toBeVisible();
});
