import { expect, it } from 'vitest';
import {
  addClient,
  allPages,
  book,
  joinAsClient,
  succeeds,
} from '../../test/fixtures';
import { cancel } from '../../test/person';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path, asOwner } = useShop();

const listed = () => allPages(shop.owner.api, path('mentions'));
const notesOf = async ({ id }) => (await asOwner(path(`clients/${id}`))).notes;
const reword = ({ id, text: seenText }, text) =>
  shop.owner.api.post(path(`mentions/${id}/reword`), { seenText, text });

async function addAndErase(details) {
  const { id } = await addClient(shop, details);
  await succeeds(shop.owner.api.delete(path(`clients/${id}`)));
}

async function cancelledFor(reason) {
  const booking = await book(shop.owner, shop, '2027-02-09T10:00:00Z', {
    newClient: { name: 'Ewa' },
  });
  await cancel(shop.owner, booking, reason);
  return () => asOwner(`/appointments/${booking.id}`);
}

it('lists a reason that names a namesake, and leaves it whole when dismissed', async () => {
  const booking = await cancelledFor('Barber Marek is ill');
  await addAndErase({ name: 'Marek' });
  await addAndErase({ name: 'Marek' });
  const items = await listed();
  expect(items).toMatchObject([
    {
      kind: 'cancel_reason',
      text: 'Barber Marek is ill',
      name: 'Ewa',
      at: '2027-02-09T10:00:00.000Z',
    },
  ]);
  await succeeds(shop.owner.api.delete(path(`mentions/${items[0].id}`)));
  expect(await listed()).toEqual([]);
  expect((await booking()).cancelReason).toBe('Barber Marek is ill');
});

it("lets nobody change another client's notes by taking their words as a name", async () => {
  const other = await addClient(shop, { notes: 'Do not use bleach' });
  const stranger = await joinAsClient(standIn.api, shop.salon, {
    displayName: 'Do not',
  });
  await succeeds(stranger.api.delete('/me'));
  expect(await notesOf(other)).toBe('Do not use bleach');
});

it("keeps the reasons in a barber's column when the barber leaves", async () => {
  const booking = await cancelledFor('No power');
  await succeeds(shop.a.account.api.delete('/me'));
  expect((await booking()).cancelReason).toBe('No power');
});

it.each([
  [{ name: 'Łukasz Żółć' }, 'ZOLC, lukasz', true],
  [{ name: 'Lukasz Zolc' }, 'brat Łukasza ŻÓŁĆ', true],
  [{ name: 'Łukasz Żółć' }, 'Łukasz Nowak', false],
  [{ name: 'Işıl Yılmaz' }, 'IŞIL YILMAZ', true],
  [{ name: 'Иван Петров' }, 'иван ПЕТРОВ', true],
  [{ name: 'Иван Петров' }, 'Ольга', false],
  [{ name: 'Sean O’Neill' }, 'sean oneill', true],
  [{ name: 'Jo_%' }, 'Joanna', false],
  [{ phone: '500123987' }, '(500) 123-987', true],
  [{ email: 'zq77@example.org' }, 'ZQ77@example.org', true],
])(
  'after erasing %o, takes "%s" for a mention: %s',
  async (person, notes, isListed) => {
    const other = await addClient(shop, { notes });
    await addAndErase(person);
    expect(await listed()).toMatchObject(
      isListed ? [{ recordId: other.id, text: notes }] : [],
    );
  },
);

it('rewords a text only as the owner saw it', async () => {
  const other = await addClient(shop, { notes: 'Son of Marek' });
  await addAndErase({ name: 'Marek' });
  const [seen] = await listed();
  const notes = 'Son of Marek. Allergic';
  await succeeds(
    shop.a.account.api.patch(path(`clients/${other.id}`), { notes }),
  );

  expect(await reword(seen, '')).toMatchObject({
    status: 412,
    body: { error: { current: { text: notes } } },
  });
  await succeeds(reword((await listed())[0], 'Allergic'));
  expect([await notesOf(other), await listed()]).toEqual(['Allergic', []]);
});

it('holds a new reason to the length of a reason', async () => {
  await cancelledFor('Marek is ill');
  await addAndErase({ name: 'Marek' });
  const { body } = await reword((await listed())[0], 'x'.repeat(501));
  expect(body.error.fields.text).toContain('500');
  expect(await listed()).toHaveLength(1);
});

it('drops a text from the list when its own record is erased', async () => {
  const other = await addClient(shop, { notes: 'Son of Marek' });
  await addAndErase({ name: 'Marek' });
  await succeeds(shop.owner.api.delete(path(`clients/${other.id}`)));
  expect(await listed()).toEqual([]);
});

it('keeps notes on the list when their record is merged into another', async () => {
  const other = await addClient(shop, { notes: 'Brother of Marek' });
  const kept = await addClient(shop);
  await addAndErase({ name: 'Marek' });
  await succeeds(
    shop.owner.api.post(path(`clients/${kept.id}/merge`), { fromId: other.id }),
  );
  expect(await listed()).toMatchObject([
    { recordId: kept.id, text: 'Brother of Marek' },
  ]);
});
