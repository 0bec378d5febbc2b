import { readFile } from 'node:fs/promises';
import {
  addClient,
  book,
  grantMembership,
  succeeds,
} from '../server/test/fixtures';
import {
  agree,
  button,
  input,
  openTab,
  sheet,
  shown,
} from './support/locators';
import { NOW, expect, expectAccessible, test } from './support/test';

test('the list loads more on scrolling, and finds names without accents and phones', async ({
  page,
  shop,
  openAs,
}) => {
  for (let number = 10; number < 65; number++)
    await addClient(shop, { name: `Client ${number}` });
  await addClient(shop, { name: 'Łukasz Żółć', phone: '500 123 456' });
  await openAs(shop.a.account, '/clients');
  await button(page, /^Client 10 /).hover();
  await expectAccessible(page);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^Łukasz/)).toBeVisible({ timeout: 500 });
  }).toPass();

  await input(page, 'Search clients').fill('client 64');
  await expect(button(page, /^Łukasz/)).toBeHidden();
  for (const typed of ['zolc', '123 45']) {
    await input(page, 'Search clients').fill(typed);
    await expect(button(page, /^Łukasz/)).toBeVisible();
  }
  await input(page, 'Search clients').fill('Nobody Known');
  await button(page, 'Add as a new client').click();
  await expect(input(page, 'Name')).toHaveValue('Nobody Known');
});

test('a new client with a known phone gets a hint and a record of their own', async ({
  page,
  shop,
  openAs,
}) => {
  await addClient(shop, { name: 'Jan Senior', phone: '+48500000001' });
  await openAs(shop.owner, '/clients');
  await button(page, 'Add client').click();
  await input(page, 'Name').fill('Jan Junior');
  await input(page, 'Phone (optional)').fill('abc');
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter a phone number/)).toBeVisible();
  await input(page, 'Phone (optional)').fill('500-000-001');
  await expect(button(page, 'Open Jan Senior')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Jan Junior' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Jan \w+ \+48 500 000 001/)).toHaveCount(2);
});

test('the card shows memberships, saves notes, and leads to the calendar', async ({
  page,
  shop,
  openAs,
}) => {
  const { id } = await addClient(shop, { phone: '500000002' });
  const membership = await grantMembership(shop, id);
  await book(shop.owner, shop, '2027-02-09T09:00:00Z', {
    clientProfileId: id,
    membershipId: membership.id,
  });
  await openAs(shop.owner, `/clients/${id}`);
  await expect(page.getByText('4/5 visits left')).toBeVisible();
  await expect(button(page, 'Call Walter Walkin')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Notes/).click();
  await input(page, 'Notes').fill('No. 2 on the sides');
  await shop.owner.api.patch(`/salons/${shop.salon.id}/clients/${id}`, {
    phone: '500000003',
  });
  await button(page, 'Save').click();
  await expect(button(page, /No. 2 on the sides/)).toBeVisible();
  await expect(page.getByText('+48 500 000 003')).toBeVisible();

  await button(page, /^Tue 9 Feb 10:00/).click();
  await expect(sheet(page).getByText('No. 2 on the sides')).toBeVisible();
  await page.goto(`/clients/${id}`);
  await button(page, 'Book').click();
  await expect(
    sheet(page, 'Find a time').getByText('Walter Walkin'),
  ).toBeVisible();
});

test('only the owner exports and erases a record', async ({
  page,
  shop,
  openAs,
  openElsewhere,
}) => {
  const { id } = await addClient(shop, { notes: 'Likes it short' });
  const barber = await openElsewhere(shop.a.account, `/clients/${id}`);
  await expect(button(barber, 'Edit client')).toBeVisible();
  await expect(button(barber, 'Personal data')).toHaveCount(0);

  await grantMembership(shop, id);
  await openAs(shop.owner, `/clients/${id}`);
  await button(page, 'Personal data').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export record').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Likes it short',
  );

  await button(page, 'Erase record').click();
  await expect(
    page.getByText(/5 unused membership visits will be lost/),
  ).toBeVisible();
  await agree(page);
  await button(page, 'Erase for good').click();
  await expect(
    page.getByRole('heading', { name: 'Deleted client' }),
  ).toBeVisible();
  await expect(button(page, 'Book')).toHaveCount(0);
});

async function bookAndErase(shop, startAt) {
  const { id } = await addClient(shop);
  await book(shop.owner, shop, startAt, { clientProfileId: id });
  await succeeds(
    shop.owner.api.delete(`/salons/${shop.salon.id}/clients/${id}`),
  );
  return id;
}

test('an erased client and a former barber have Polish names in Polish', async ({
  page,
  shop,
  openAs,
}) => {
  const id = await bookAndErase(shop, '2027-02-09T09:00:00Z');
  await succeeds(shop.a.account.api.delete('/me'));
  await succeeds(shop.owner.api.patch('/me', { locale: 'pl' }));
  await openAs(shop.owner, `/clients/${id}`);
  await expect(
    page.getByRole('heading', { name: 'Usunięty klient' }),
  ).toBeVisible();
  await expect(button(page, /Cut · Były barber/)).toBeVisible();
});

test('the cancel page names an erased client in Polish', async ({
  page,
  shop,
  openAs,
}) => {
  await bookAndErase(shop, NOW);
  await succeeds(shop.owner.api.patch('/me', { locale: 'pl' }));
  await openAs(shop.owner, '/calendar');
  await button(page, /^Usunięty klient, Cut/).click();
  await button(page, 'Odwołaj').click();
  await expect(page.getByText(/^Usunięty klient · Cut/)).toBeVisible();
});

test('phones are grouped after their country code', async ({
  page,
  shop,
  openAs,
}) => {
  const phones = ['+1 415 555 2671', '+353 851 234 567', '+47 412 345 67'];
  for (const phone of phones) await addClient(shop, { phone });
  await openAs(shop.owner, '/clients');
  for (const phone of phones)
    await expect(button(page, `Walter Walkin ${phone}`)).toBeVisible();
});

test('the list rests behind another tab, and is current on return', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, '/clients');
  await expect(shown(page, 'No clients yet')).toBeVisible();
  await openTab(page, 'Calendar');
  await expect(button(page, 'New booking')).toBeVisible();
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  const { id } = await addClient(shop);
  await book(shop.owner, shop, '2027-02-01T10:00:00Z', { clientProfileId: id });
  await expect(button(page, /^Walter Walkin,/)).toBeVisible();
  expect(requested.join()).not.toContain('/clients');
  await openTab(page, 'Clients');
  await expect(button(page, /^Walter Walkin /)).toBeVisible();
});

test('a list that could not load does so once the server is back', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await addClient(shop);
  await openAs(shop.owner, '/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  await api.fault('unreachable');
  await openTab(page, 'Clients');
  await expect(
    page.getByRole('heading', { name: 'Not loaded yet' }),
  ).toBeVisible();
  await api.fault('off');
  await expect(button(page, /^Walter Walkin /)).toBeVisible();
});
