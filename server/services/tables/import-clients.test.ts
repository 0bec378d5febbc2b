import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addClient } from '../../test/fixtures';
import {
  clientsOf,
  importTable,
  manyClients,
  sendTable,
} from '../../test/imports';
import { useShop } from '../../test/use-shop';

const { shop, path, asOwner } = useShop();
const run = (text, choices?) => importTable(shop, 'clients', text, choices);

const JAN = {
  name: 'Jan Żak',
  phone: '+48500000001',
  email: 'jan@example.com',
  notes: 'Fade',
};

describe('the lists that salons bring', () => {
  it.each([
    [
      'Square',
      'Reference ID,First Name,Last Name,Email Address,Phone Number,Nickname,Company Name,Memo,Email Subscription Status',
      "7,Jan,Żak,jan@example.com,'+48500000001,J,Acme,Fade,unknown",
    ],
    [
      'a Polish sheet',
      'Klienci 2027;;;;\n;;;;\nImię;Nazwisko;Telefon;E-mail;Uwagi',
      'Jan;Żak;500-000-001;JAN@example.com ;Fade\n;;;;',
    ],
    [
      'pasted cells',
      'Notatki\tImię i nazwisko\tTelefon\tE-mail',
      'Fade\tJan  Żak\t500 000 001\tjan@example.com',
    ],
    [
      'a list of "Klient"',
      'Klient;Tel.;Mail;Uwagi',
      'Jan Żak;0048500000001;jan@example.com;Fade',
    ],
  ])('reads %s', async (_source, ...lines) => {
    expect(await run(lines)).toMatchObject({ added: 1, problems: [] });
    expect(await clientsOf(shop)).toMatchObject([JAN]);
  });

  it('reads Fresha, where the telephone serves when the mobile is empty', async () => {
    await run([
      'First Name,Last Name,Telephone,Mobile Number,Email,Note,Blocked',
      'Jan,Żak,22 555 01 01,48 500 000 001,jan@example.com,Fade,No',
      'Adam,Bąk,22 555 01 02,,,,Yes',
    ]);
    expect(await clientsOf(shop)).toMatchObject([
      { name: 'Adam Bąk', phone: '+48225550102', blocked: true },
      { ...JAN, blocked: false },
    ]);
  });

  it('makes two clients of two names on one phone', async () => {
    const report = await run([
      'Name;Phone',
      'Jan;500000001',
      'Ola;500000001',
      'JAN;+48500000001',
    ]);
    expect(report).toMatchObject({ added: 2, existing: 1, problems: [] });
  });

  it('adds a client without a spoilt phone or address, and takes the mended lines', async () => {
    const report = await run([
      'Name;Phone;E-mail',
      'Jan;4,85E+10;',
      'Ewa;500000002;',
      'Ola;500000003;ola@',
    ]);
    expect(report).toMatchObject({
      added: 3,
      problems: [
        { line: 2, message: expect.stringContaining('4,85E+10') },
        { line: 4, message: expect.stringContaining('ola@') },
      ],
    });
    const mended = report.problemText
      .replace('4,85E+10', '500000001')
      .replace('ola@', 'ola@example.com');
    expect(await run(mended, { fillIn: true })).toMatchObject({
      added: 0,
      problems: [],
    });
    expect(await clientsOf(shop)).toMatchObject([
      { name: 'Ewa' },
      { name: 'Jan', phone: '+48500000001' },
      { name: 'Ola', email: 'ola@example.com' },
    ]);
  });

  it("follows the owner's choice of columns, and imports on no guess", async () => {
    const text = ['Kto;Kontakt;Opis', 'Jan Żak;500000001;Fade'];
    const { columns } = await run(text, { preview: true });
    expect(columns.map(({ meaning }) => meaning)).toEqual([
      'name',
      'phone',
      null,
    ]);
    const { body } = await sendTable(shop, 'clients', text);
    expect(body.error.fields.columns).toMatch(/name/);
    await run(text, { columns: ['name', 'phone', 'notes'] });
    expect(await clientsOf(shop)).toMatchObject([{ ...JAN, email: null }]);
  });
});

describe('a text that cannot be read', () => {
  it.each([
    ['Name\nAnna\n\ufffdukasz', 400, /paste.*UTF-8/i],
    ['N\0a\0m\0e\0', 400, /UTF-8/],
    ['PK\x03\x04\x14\0\ufffd', 400, /workbook.*paste/i],
    [' \n', 400, /no rows/],
    [`Name\n${'Jan\n'.repeat(20_001)}`, 413, /20,000 rows/],
    [`Name\n${'ż'.repeat(2.6 * 2 ** 20)}`, 413, /5 MB/],
    [`Name\n${'z'.repeat(12 * 2 ** 20)}`, 413, /5 MB/],
  ])('adds nothing, and says why (%#)', async (text, status, message) => {
    const answer = await sendTable(shop, 'clients', text);
    expect(answer.status).toBe(status);
    expect(answer.body.error.fields.text).toMatch(message);
    expect(await clientsOf(shop)).toEqual([]);
  });
});

describe('an import', () => {
  it('stores nothing in a preview, which reports what the import then does', async () => {
    await addClient(shop, JAN);
    const text = ['Name;Phone', 'Żak Jan;500000001', 'Ola;12', ';500000002'];
    const preview = await run(text, { preview: true });
    expect(preview).toMatchObject({
      added: 1,
      existing: 1,
      problems: [{ line: 3 }, { line: 4 }],
    });
    expect(await clientsOf(shop)).toHaveLength(1);
    expect(await run(text)).toEqual(preview);
  });

  it('never overwrites, and fills empty fields only when told to', async () => {
    const { mayAlreadyExist, ...before } = await addClient(shop, {
      ...JAN,
      email: null,
    });
    const text = [
      'Name;Phone;E-mail;Notes',
      'jan zak;500000001;new@example.com;Buzz',
    ];
    expect(await run(text)).toMatchObject({
      added: 0,
      offers: { fillIn: 1 },
      problems: [{ message: expect.stringContaining('new@example.com, Buzz') }],
    });
    expect(await clientsOf(shop)).toMatchObject([before]);
    await run(text, { fillIn: true });
    expect(await clientsOf(shop)).toMatchObject([
      { ...JAN, email: 'new@example.com' },
    ]);
  });

  it('adds nothing the second time, whatever namesakes the table and the salon have', async () => {
    const row = fc.tuple(
      fc.constantFrom('', '500000001', '500000002'),
      fc.constantFrom('', 'a@example.com', 'b@example.com'),
      fc.constantFrom('', 'Fade'),
    );
    const rows = fc.array(row, { minLength: 1, maxLength: 5 });
    let round = 0;
    await fc.assert(
      fc.asyncProperty(
        rows,
        rows,
        fc.boolean(),
        async (there, brought, fillIn) => {
          const name = `Jan ${round++}`;
          const tableOf = (list) => [
            'Name;Phone;E-mail;Notes',
            ...list.map((cells) => [name, ...cells].join(';')),
          ];
          await run(tableOf(there));
          await run(tableOf(brought), { fillIn });
          expect((await run(tableOf(brought), { fillIn })).added).toBe(0);
        },
      ),
      { seed: 13, numRuns: Number(process.env.PROPERTY_RUNS ?? 60) },
    );
  });

  it('adds the rest after being cut off, and nothing twice when run twice at once', async () => {
    await run(manyClients(70));
    const [one, other] = await Promise.all([
      run(manyClients(300)),
      run(manyClients(300)),
    ]);
    expect(one.added + other.added).toBe(230);
    expect(await clientsOf(shop)).toHaveLength(300);
  });

  it('tells how far it has come while it runs', async () => {
    const running = run(manyClients(2000));
    await expect
      .poll(() => asOwner(path('imports/progress')), {
        interval: 1,
        timeout: 20_000,
      })
      .toMatchObject({ total: 2000 });
    expect((await running).added).toBe(2000);
    expect(await asOwner(path('imports/progress'))).toEqual({
      done: 0,
      total: 0,
    });
  });
});

it('lists a block or a stop on mail that a known client does not take', async () => {
  await importTable(shop, 'clients', ['Name', 'Jan', 'Ola']);
  const table = [
    'Name;Blocked;Send e-mail',
    'Jan;Yes;Yes',
    'Ola;No;No',
    'Ewa;Yes;No',
  ];
  for (const added of [1, 0]) {
    expect(await importTable(shop, 'clients', table)).toMatchObject({
      added,
      problems: [
        { line: 2, message: expect.stringContaining('“Blocked” stays') },
        { line: 3, message: expect.stringContaining('“Send e-mail” stays') },
      ],
    });
  }
});
