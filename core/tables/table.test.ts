import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readBookingLine, readClientLine, readTable, writeRows } from '.';

const salon = { country: 'PL', currency: 'PLN', timeZone: 'Europe/Warsaw' };
const reading = { salon, today: '2027-02-01', dateOrder: undefined };

async function read(kind, text, choices = {}) {
  const table = await readTable({ kind, text, ...choices });
  return table.rows.map((each) => {
    const { row, ...line } =
      kind === 'clients'
        ? readClientLine(table, each, 'PL')
        : readBookingLine(table, each, reading);
    return line;
  });
}

const CLEAN = {
  clients: [
    ['Imię', 'Nazwisko', 'Telefon', 'E-mail', 'Uwagi'],
    [
      'Łukasz',
      'Żółć',
      '500 000 001',
      'lukasz@example.com',
      'No. 2; "short",\n\non top',
    ],
    ['Anna', 'Nowak', '', '', ''],
    ['Jan', '', '4,85E+10', 'jan@', 'a|b\tc'],
  ],
  bookings: [
    ['Date', 'Time', 'Client', 'Service', 'Team member', 'Notes'],
    ['9.02.2027', '14.30', 'Nowak, Anna', 'Cut', 'A', 'Late;\nagain'],
    ['09 Feb 2027', '2:30pm', 'Jan', 'Cut, Beard', 'B', ''],
  ],
};

const habits = (width) =>
  fc.record({
    separator: fc.constantFrom(',', ';', '\t', '|'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    recase: fc.constantFrom('toUpperCase', 'toLowerCase', 'toString'),
    order: fc.shuffledSubarray([...Array(width).keys()], { minLength: width }),
    blanks: fc.array(fc.nat(2), { minLength: 5, maxLength: 5 }),
    quotesAll: fc.boolean(),
    start: fc.constantFrom('', '\ufeff'),
    title: fc.constantFrom([], ['Klienci, luty 2027'], ['sep=;']),
  });

function saved([header, ...rows], habit) {
  const { separator, lineEnd, recase, order, blanks, quotesAll } = habit;
  const cell = (text) =>
    quotesAll || text.includes(separator) || /["\n]/.test(text)
      ? `"${text.replaceAll('"', '""')}"`
      : text;
  const blank = (index) =>
    ['', separator.repeat(order.length - 1)].slice(blanks[index]);
  const lines = [header.map((text) => text[recase]()), ...rows].flatMap(
    (cells, index) => [
      ...blank(index),
      order.map((column) => cell(cells[column])).join(separator),
    ],
  );
  const text = [...habit.title, ...lines, ...blank(4)].join('\n');
  return habit.start + text.replaceAll('\n', lineEnd);
}

describe('a table', () => {
  it.each(['clients', 'bookings'])(
    'of %s reads the same with any separator, case, column order, blank rows and line ends',
    async (kind) => {
      const expected = await read(kind, writeRows(CLEAN[kind], ','));
      expect(expected.filter(({ code }) => !code)).toHaveLength(
        CLEAN[kind].length - 1,
      );
      await fc.assert(
        fc.asyncProperty(habits(CLEAN[kind][0].length), async (habit) => {
          expect(await read(kind, saved(CLEAN[kind], habit))).toEqual(expected);
        }),
        { seed: 13, numRuns: 300 },
      );
    },
  );

  it('that was written here reads back the same, and has no formula in it', async () => {
    const note = fc
      .string({ unit: fc.constantFrom(...`=+-@'" ,;\t\na1`), minLength: 1 })
      .map((text) => text.trim());
    await fc.assert(
      fc.asyncProperty(
        note,
        fc.constantFrom(',', ';'),
        async (notes, separator) => {
          const text = writeRows(
            [
              ['Notes', 'Client'],
              [notes, 'Jan'],
            ],
            separator,
          );
          expect(text).not.toMatch(/\r\n"[=+\-@]/);
          expect(await read('clients', text)).toMatchObject([{ notes }]);
        },
      ),
      { seed: 13, numRuns: 500, examples: [['="a"', ',']] },
    );
  });

  it('of any text is read or refused, and never throws', async () => {
    const junk = fc.string({
      unit: fc.constantFrom(...'"\n\r,;\t 9./:-aé😀\ud800'),
    });
    await fc.assert(
      fc.asyncProperty(
        junk,
        fc.constantFrom('clients', 'bookings'),
        async (text, kind) => {
          const lines = await read(kind, `${CLEAN[kind][0].join()}\n${text}`);
          expect(lines.length).toBeLessThanOrEqual(text.split(/[\r\n]/).length);
        },
      ),
      { seed: 13, numRuns: 500 },
    );
  });

  it('numbers rows by their line in the text', async () => {
    const text =
      'My clients\n\nName;Notes\nAnna;"a\nb"\n\nJan;\nName;Notes\nOla';
    const table = await readTable({ kind: 'clients', text });
    expect(table.rows.map(({ line }) => line)).toEqual([4, 7, 9]);
    expect(table.textOf(table.rows.slice(0, 1))).toBe(
      'Name;Notes\nAnna;"a\nb"',
    );
  });

  it('loses no line to a stray quote', async () => {
    const text = 'Name\tNotes\n"Mały" Jan\t\nAnna\t"short\nOla\t3" off';
    expect(await read('clients', text)).toMatchObject([
      { name: '"Mały" Jan' },
      { name: 'Anna', notes: '"short' },
      { name: 'Ola', notes: '3" off' },
    ]);
  });

  it('without headings has its columns guessed from the cells', async () => {
    const text = '500 000 001\tAnna Nowak\tanna@example.com\n500000002\tJan\t';
    expect(await read('clients', text)).toMatchObject([
      { name: 'Anna Nowak', phone: '+48500000001', email: 'anna@example.com' },
      { name: 'Jan', phone: '+48500000002' },
    ]);
  });

  it('does not take a cell far down for its header', async () => {
    const text = 'Anna Nowak;500000001;\nJan;;telefon\nOla;500000003;';
    expect(await read('clients', text)).toHaveLength(3);
  });
});

describe('a client', () => {
  it.each([
    ['48 500 000 001', '+48500000001'],
    ["'+48500000001", '+48500000001'],
    ["'500000001", '+48500000001'],
    ['500000001.0', '+48500000001'],
    ['="500000001"', '+48500000001'],
    ['44 7400 123456', '+447400123456'],
    ['brak', null],
  ])('with the phone %s has %s', async (cell, phone) => {
    expect(await read('clients', `Name;Phone\nJan;${cell}`)).toMatchObject([
      { phone, losses: [] },
    ]);
  });

  it.each([
    ['Name;Surname\nJan;Nowak', { name: 'Jan Nowak' }],
    ['Name;Surname\nJan Nowak;Nowak', { name: 'Jan Nowak' }],
    ['Name;Phone\n;500000001', { code: 'name_missing' }],
    ['Name;Phone\nRazem: 12;', { code: 'no_client' }],
    ['Name;Phone\nTotal;49500000006', { code: 'no_client' }],
    ['Name;Phone\n-----', { code: 'no_client' }],
    ['Name,Phone\nNowak, Jan,500000001', { code: 'row_wide' }],
    [`Name\n${'x'.repeat(81)}`, { code: 'name_unread' }],
    [`Name;Notes\nJan;${'x'.repeat(30_000)}`, { code: 'row_long' }],
    [
      `Name;Notes\nJan;${'x'.repeat(2001)}`,
      { losses: [{ code: 'notes_cut' }] },
    ],
    [
      'Name;Phone\nJan;5000000011',
      { phone: null, losses: [{ code: 'phone_unread' }] },
    ],
  ])('is read, or the reason is given (%#)', async (text, line) => {
    expect(await read('clients', text)).toMatchObject([line]);
  });
});

describe('a booking', () => {
  const start = Date.parse('2027-02-09T13:30:00Z');
  it.each([
    [
      'Start;End',
      '2027-02-09 14:30;2027-02-09 15:15',
      { start, durationMin: 45 },
    ],
    ['Start', '2027-02-09T13:30:00Z', { start }],
    ['Date;Time', '2027-02-09 00:00:00;1899-12-30 14:30:00', { start }],
    ['Date;Time;To pay', '9.02.2027;14:30;90,50 zł', { toPayMinor: 9050 }],
    ['Date;Time', '9.02.2027;', { code: 'time_missing' }],
    ['Date;Time', '28.03.2027;2:30', { code: 'time_unread' }],
    ['Date;Time;Duration', '9.02.2027;14:30;7', { code: 'length_unread' }],
    ['Date;Time;Status', '9.02.2027;14:30;Maybe', { code: 'status_unread' }],
  ])('under %s reads %s', async (headings, cells, line) => {
    const text = `Client;${headings}\nJan;${cells}`;
    expect(await read('bookings', text)).toMatchObject([line]);
  });
});
