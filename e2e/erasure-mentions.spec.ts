import { addClient, book, succeeds } from '../server/test/fixtures';
import { button, input, sheet } from './support/locators';
import { NOW, expect, expectAccessible, test } from './support/test';

test('after an erasure the owner edits or dismisses the notes that may mention the person', async ({
  page,
  shop,
  openAs,
}) => {
  const pathOf = ({ id }) => `/salons/${shop.salon.id}/clients/${id}`;
  const son = await addClient(shop, { name: 'Kuba', notes: 'Son of Marek' });
  const other = await addClient(shop, {
    name: 'Ola',
    notes: 'Barber Marek only',
  });
  const marek = await addClient(shop, { name: 'Marek' });
  await openAs(shop.owner, '/clients');
  await expect(button(page, /^Marek/)).toBeVisible();
  await succeeds(shop.owner.api.delete(pathOf(marek)));
  await button(page, /^Notes to check/).click();
  const mention = (hasText) => page.getByTestId('mention').filter({ hasText });
  await expectAccessible(page);
  await button(mention('Barber Marek only'), 'Dismiss').click();
  await expect(mention('Barber Marek only')).toHaveCount(0);

  await button(mention('Son of Marek'), 'Edit').click();
  await input(page, 'Client notes').fill('Comes with his father');
  await succeeds(
    shop.a.account.api.patch(pathOf(son), { notes: 'Son of Marek. Allergic' }),
  );
  await button(page, 'Save').click();
  await expect(sheet(page, 'Edit')).toContainText('Son of Marek. Allergic');
  await expect(input(page, 'Client notes')).toHaveValue(
    'Comes with his father',
  );
  await input(page, 'Client notes').fill('Allergic');
  await button(page, 'Save').click();
  await expect(page.getByText('Nothing left to check')).toBeVisible();

  const notesOf = async (client) =>
    (await succeeds(shop.owner.api.get(pathOf(client)))).notes;
  expect([await notesOf(son), await notesOf(other)]).toEqual([
    'Allergic',
    'Barber Marek only',
  ]);
  await button(page, 'Close').click();
  await expect(button(page, /Deleted client|Notes to check/)).toHaveCount(0);
});

test('two clients with one name and no phone can be told apart', async ({
  page,
  shop,
  openAs,
}) => {
  await addClient(shop, { name: 'Jan' });
  await book(shop.owner, shop, NOW, { newClient: { name: 'Jan' } });
  await openAs(shop.owner, '/clients');
  await expect(button(page, 'Jan Added: Today 10:00')).toBeVisible();
  await expect(button(page, 'Jan Latest booking: Today 10:00')).toBeVisible();
});
