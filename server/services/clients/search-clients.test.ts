import { foldForSearch } from '@barbershop/core/search';
import { PGlite } from '@electric-sql/pglite';
import { unaccent } from '@electric-sql/pglite/contrib/unaccent';
import { describe, expect, it } from 'vitest';
import { addClient, allPages, openSalon } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';
import { encodeCursor } from '../paging';

describe('searching for clients', () => {
  const standIn = useStandIn();

  it('finds names, addresses and phones as people type them', async () => {
    const shop = await openSalon(standIn.api);
    await addClient(await openSalon(standIn.api), { name: 'Łukasz Elsewhere' });
    const people = {
      lukasz: await addClient(shop, {
        name: 'Łukasz Żółć',
        phone: '500 123 456',
        email: 'lz1990@gmail.com',
      }),
      marta: await addClient(shop, {
        name: 'Marta O’Neil',
        phone: '+44 7911 100200',
        email: 'm.o’neil@żółw.example',
        notes: 'Sister of Łukasz',
      }),
      odd: await addClient(shop, { name: 'Mr 100% @home a_b\\c' }),
    };
    const expected = {
      '': 'lukasz marta odd',
      lukasz: 'lukasz',
      ZOLC: 'lukasz',
      'żółć  łuk': 'lukasz',
      'lukasz neil': '',
      "o'neil": 'marta',
      oneil: 'marta',
      'Neil, Marta': 'marta',
      'M.O’Neil@żółw.example': 'marta',
      ma: 'marta',
      home: 'odd',
      lz19: 'lukasz',
      'LZ1990@Gmail.com': 'lukasz',
      'gmail.com': 'lukasz',
      '0123': 'lukasz',
      '500-123': 'lukasz',
      '(500) 123 456': 'lukasz',
      '+48 500': 'lukasz',
      '0048 500 123 456': 'lukasz',
      '07911 100200': 'marta',
      '002': 'marta',
      '100': 'marta odd',
      '456 500': '',
      'luk 456': 'lukasz',
      '%': 'odd',
      _: 'odd',
      '\\': 'odd',
      'l%z': '',
      "'; --": '',
    };
    const labelOf = ({ id }) =>
      Object.keys(people).find((label) => people[label].id === id);
    const actual = {};
    for (const q of Object.keys(expected)) {
      const found = await allPages(
        shop.a.account.api,
        `/salons/${shop.salon.id}/clients?${new URLSearchParams({ q })}`,
      );
      actual[q] = found.map(labelOf).join(' ');
    }
    expect(actual).toEqual(expected);
  });

  it('pages by folded name, through namesakes, without gaps or repeats', async () => {
    const shop = await openSalon(standIn.api);
    const names = ['Zenon Nowak', 'Łucja Nowak', 'adam Nowak'];
    await Promise.all(
      Array.from({ length: 120 }, (_, n) =>
        addClient(shop, { name: names[n % 3] }),
      ),
    );
    for (const query of ['', '?q=nowak']) {
      const found = await allPages(
        shop.owner.api,
        `/salons/${shop.salon.id}/clients${query}`,
      );
      expect(new Set(found.map(({ id }) => id)).size).toBe(120);
      expect(found.map(({ name }) => name)).toEqual(
        names.toReversed().flatMap((name) => Array(40).fill(name)),
      );
    }
  });

  it('refuses a cursor that it did not make', async () => {
    const { owner, salon } = await openSalon(standIn.api);
    for (const cursor of [
      'nonsense',
      encodeCursor(['a', 'no id']),
      encodeCursor(['\0', salon.id]),
    ]) {
      expect(
        (await owner.api.get(`/salons/${salon.id}/clients?cursor=${cursor}`))
          .status,
      ).toBe(400);
    }
  });
});

it("folds every Latin letter as PostgreSQL's unaccent does", async () => {
  const database = new PGlite({ extensions: { unaccent } });
  await database.exec('create extension unaccent');
  const { rows } = await database.query(`
    select chr(code) as letter, unaccent(chr(code)) as plain
    from generate_series(192, 7935) as code
    where (code <= 591 or code >= 7680) and chr(code) not in ('×', '÷')`);
  await database.close();
  expect(rows.length).toBeGreaterThan(600);
  expect(
    rows.filter(
      ({ letter, plain }) => foldForSearch(letter) !== foldForSearch(plain),
    ),
  ).toEqual([]);
});
