import { readFile } from 'node:fs/promises';
import { addClient, signUp } from '../server/test/fixtures';
import { clientsOf, februaryOf, manyClients } from '../server/test/imports';
import { createSalonInApp } from './support/accounts';
import { button, input, radio, sheet, shown } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const pasted = (rows) => rows.map((cells) => cells.join('\t')).join('\n');

async function preview(page, rows) {
  await input(page, 'Paste the cells').fill(pasted(rows));
  await button(page, 'Preview').click();
}

async function pickFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Pick a CSV file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

async function answer(page, question, option) {
  await button(page, question).click();
  await radio(page, option).click();
}

test('the empty client list offers an import, whose problem lines can be mended', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, '/clients');
  await button(page, 'Import your clients').click();
  const header = ['Imię i nazwisko', 'Telefon', 'Opis'];
  const spoilt = ['Anna Nowak', '4,85E+10', ''];
  await preview(page, [
    header,
    ['Łukasz Żółć', '500 000 001', 'No. 2'],
    spoilt,
  ]);
  await expect(sheet(page)).toContainText('2 clients will be added');
  await expect(sheet(page)).toContainText('Not read: Opis');
  await button(page, 'Change').click();
  await answer(page, /^Opis/, 'Notes');
  await expect(button(page, /^Opis.*Notes/)).toBeEnabled();
  await expectAccessible(page);
  expect(await clientsOf(shop)).toEqual([]);

  await button(page, 'Add 2 clients').click();
  await button(sheet(page, 'Imported'), 'Copy these lines').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    pasted([header, spoilt]),
  );
  await button(page, 'Mend these lines').click();
  await preview(page, [header, spoilt.with(1, '500 000 002')]);
  await button(page, 'Fill in the details').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Anna Nowak.*002/)).toBeVisible();
  expect(await clientsOf(shop)).toMatchObject([
    { notes: '' },
    { notes: 'No. 2' },
  ]);
});

test('an import of bookings asks its questions, and books what was agreed', async ({
  page,
  shop,
  openAs,
}) => {
  await addClient(shop, { name: 'Jan', phone: '500000001' });
  const son = await addClient(shop, { name: 'Jan', phone: '500000002' });
  await openAs(shop.owner, '/salon');
  await button(page, /^Import/).click();
  await sheet(page).getByRole('tab', { name: 'Bookings' }).click();
  await preview(page, [
    ['Date', 'Time', 'Client', 'Service', 'Team member'],
    ['03/02/2027', '10:00', 'Jan', 'Cut', 'Michał'],
    ['03/02/2027', '10:15', 'Ola', 'Cut', 'Michał'],
    ['03/02/2027', '18:00', 'Ewa', 'Cut', 'A'],
  ]);
  await expect(button(page, 'Add 0 bookings')).toBeDisabled();
  await answer(page, /^Which is the month/, 'The second number');
  await answer(page, /^Which barber is “Michał”/, 'B');
  await answer(page, /^Which “Jan”/, /002/);
  await page.getByRole('switch', { name: 'Accept as overtime (1)' }).click();
  await expect(sheet(page)).toContainText('This overlaps another booking');
  await button(page, 'Add 2 bookings').click();
  await expect(sheet(page)).toContainText('in your calendar: 2');
  expect(await februaryOf(shop)).toMatchObject([
    {
      clientProfileId: son.id,
      staffId: shop.b.id,
      startAt: '2027-02-03T09:00:00.000Z',
    },
    { clientName: 'Ewa', overtime: true },
  ]);
});

test('a file shows progress and survives a lost answer, and a wrong one is explained', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, '/salon');
  await button(page, /^Import/).click();
  await pickFile(page, 'huge.csv', 'x'.repeat(6 * 2 ** 20));
  await expect(sheet(page)).toContainText('at most 5 MB');
  for (const [name, bytes, message] of [
    ['clients.xlsx', [80, 75, 3, 4, 255], 'paste'],
    ['latin2.csv', [163, 117, 107], 'UTF-8'],
  ]) {
    await pickFile(page, name, bytes);
    await expect(sheet(page)).toContainText(name);
    await button(page, 'Preview').click();
    await expect(sheet(page).getByRole('alert')).toContainText(message);
  }

  await pickFile(page, 'clients.csv', manyClients(120).join('\r\n'));
  await expect(sheet(page)).toContainText('clients.csv');
  await button(page, 'Preview').click();
  await expect(button(page, 'Add 120 clients')).toBeEnabled();
  const loseAnswer = async (route) => {
    await route.fetch();
    await expect(sheet(page).getByRole('progressbar')).toBeVisible();
    await route.abort();
  };
  await page.route('**/imports', loseAnswer, { times: 1 });
  await button(page, 'Add 120 clients').click();
  await expect(sheet(page)).toContainText('in your list: 120');
  expect(await clientsOf(shop)).toHaveLength(120);
});

test('set-up offers the import', async ({ page, api, openAs }) => {
  await openAs(await signUp(api, 'owner'));
  await createSalonInApp(page);
  await button(page, 'Import your clients').click();
  await preview(page, [['Anna Nowak'], ['Jan Żak']]);
  await button(page, 'Add 2 clients').click();
  await expect(sheet(page)).toContainText('in your list: 2');
});

test('the owner exports clients as CSV, and a barber is offered nothing', async ({
  page,
  shop,
  openAs,
  openElsewhere,
}) => {
  await addClient(shop, { name: '=1+1' });
  await openAs(shop.owner, '/salon');
  await button(page, /^Export/).click();
  const download = page.waitForEvent('download');
  await button(sheet(page), 'Clients').click();
  expect((await download).suggestedFilename()).toBe('clients-2027-02-01.csv');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeff"Client",.*\r\n"'=1\+1",/,
  );

  const barbers = await openElsewhere(shop.a.account, '/salon');
  await expect(shown(barbers, 'Opening hours')).toBeVisible();
  await expect(button(barbers, /^(Import|Export)/)).toHaveCount(0);
});
