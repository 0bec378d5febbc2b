import { expect, it } from 'vitest';
import {
  addClient,
  book,
  grantMembership,
  joinAsClient,
  openSalon,
  succeeds,
} from '../../test/fixtures';
import {
  clientsOf,
  exportTable,
  importTable,
  manyClients,
} from '../../test/imports';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path } = useShop();
const at = (time) => `2027-02-09T${time}:00.000Z`;

async function fillSalon() {
  const { id } = await addClient(shop, {
    name: '=HYPERLINK("x")',
    phone: '500000001',
    notes: '- short; "very",\n@home',
  });
  const marek = await addClient(shop, { name: 'Marek', notes: 'Tall' });
  await addClient(shop, { name: 'Marek', email: 'marek@example.com' });
  await addClient(shop, { name: 'Ola', notes: 'Red' });
  const ola = await addClient(shop, { name: 'Ola', notes: 'Blond' });
  await succeeds(
    shop.owner.api.patch(path(`clients/${ola.id}`), {
      blocked: true,
      mail: false,
    }),
  );
  const membership = await grantMembership(shop, id);
  const add = (time, details) =>
    book(shop.owner, shop, at(time), { clientProfileId: id, ...details });
  await add('09:00', { durationMin: 20, toPayMinor: 4550, note: '+5 min' });
  await add('09:20', {
    extraServiceIds: [shop.combo.id],
    membershipId: membership.id,
  });
  await add('12:00', { clientProfileId: undefined, noName: true });
  await add('16:45', { clientProfileId: marek.id, overtime: true });
  await book(await joinAsClient(standIn.api, shop.salon), shop, at('14:00'));
}

it.each(['en', 'pl'])(
  'an export in %s reads back the same, here and in a new salon',
  async (locale) => {
    await fillSalon();
    const other = await openSalon(standIn.api);
    const linesOf = (text) => text.split('\r\n').sort();
    for (const [kind, count] of [
      ['clients', 6],
      ['bookings', 5],
    ]) {
      const text = await exportTable(shop, kind, locale);
      expect(text).not.toMatch(/(^|[,;])"[=+\-@]/m);
      expect(await importTable(shop, kind, text)).toMatchObject({
        added: 0,
        existing: count,
        problems: [],
      });
      expect(await importTable(other, kind, text)).toMatchObject({
        added: count,
        newClients: 0,
        problems: [],
      });
      expect(linesOf(await exportTable(other, kind, locale))).toEqual(
        linesOf(text),
      );
      const member = (await clientsOf(other)).find(({ phone }) => phone);
      await grantMembership(other, member.id);
    }
  },
);

it('leaves out erased clients, and has what is over only in the history', async () => {
  const { id } = await addClient(shop);
  await book(shop.owner, shop, at('09:00'), { clientProfileId: id });
  await succeeds(shop.owner.api.delete(path(`clients/${id}`)));
  const rowsOf = async (kind) =>
    (await exportTable(shop, kind)).split('\r\n').slice(1, -1);
  expect(await rowsOf('clients')).toEqual([]);
  expect(await rowsOf('bookings')).toEqual([]);
  expect(await rowsOf('history')).toEqual([
    expect.stringMatching(/"Deleted client".*"Cancelled"/),
  ]);
});

it('joins its pages into one table', async () => {
  await importTable(shop, 'clients', manyClients(450));
  const text = await exportTable(shop, 'clients');
  expect(text.match(/"Notes"/g)).toHaveLength(1);
  expect(await importTable(shop, 'clients', text)).toMatchObject({
    added: 0,
    existing: 450,
  });
});
