import { afterEach, describe, expect, it } from 'vitest';
import {
  addClient,
  grantMembership,
  joinAsClient,
  succeeds,
} from '../../test/fixtures';
import { clientsOf, februaryOf, importTable } from '../../test/imports';
import { brokenInvariants } from '../../test/invariants';
import { useShop } from '../../test/use-shop';

const { standIn, shop, asOwner } = useShop();

/** Previews first, which must report the same. */
async function bring(text, choices = {}) {
  const preview = await importTable(shop, 'bookings', text, {
    ...choices,
    preview: true,
  });
  const report = await importTable(shop, 'bookings', text, choices);
  expect(report).toEqual(preview);
  return report;
}
const run = (rows, choices?) =>
  bring(['Data;Godzina;Klient;Usługa;Pracownik', ...rows], choices);
const startsOf = async () =>
  (await februaryOf(shop)).map(({ startAt }) => startAt.slice(5, 16));
const problem = (line, pattern) => ({
  line,
  message: expect.stringMatching(pattern),
});

afterEach(async () =>
  expect(await brokenInvariants(standIn.context.db)).toEqual([]),
);

describe('the bookings that salons bring', () => {
  it("reads Fresha's, without those that are over", async () => {
    const row = (client, status) =>
      `${client},A,${status},"01 Feb 2027, 9:00am","09 Feb 2027, 2:30pm",Cut,1h 0min,14:30:00-15:30:00`;
    const report = await bring([
      'Client,Team member,Status,Created date,Scheduled date,Service,Duration (mins),Appt. slot',
      ...['Cancelled', 'Completed', 'No Show'].map((status) =>
        row('Ola', status),
      ),
      row('Jan Żak', 'New'),
    ]);
    expect(report).toMatchObject({
      added: 1,
      leftOut: 3,
      newClients: 1,
      problems: [],
    });
    expect(await februaryOf(shop)).toMatchObject([
      {
        clientName: 'Jan Żak',
        staffId: shop.a.id,
        status: 'confirmed',
        startAt: '2027-02-09T13:30:00.000Z',
        endAt: '2027-02-09T14:30:00.000Z',
      },
    ]);
  });

  it("reads a salon's own, for the clients that it has", async () => {
    const jan = await addClient(shop, { name: 'Jan Żak', phone: '500000001' });
    await run([
      '9.02.2027;14.30;ZAK JAN;cut + Combo;b',
      '9.02.2027;9;Walk-In;Cut;A',
    ]);
    expect(await februaryOf(shop)).toMatchObject([
      { clientProfileId: null },
      {
        clientProfileId: jan.id,
        staffId: shop.b.id,
        extraServiceIds: [shop.combo.id],
        durationMin: 90,
      },
    ]);
    expect(await clientsOf(shop)).toHaveLength(1);
  });

  it('books the first of two that overlap, and adds no client for the second', async () => {
    const report = await run([
      '9.02.2027;10:15;Jan;Cut;A',
      '9.02.2027;10:00;Ola;Cut;A',
    ]);
    expect(report).toMatchObject({
      added: 1,
      problems: [problem(3, /overlaps/)],
    });
    expect(await clientsOf(shop)).toMatchObject([{ name: 'Jan' }]);
  });

  it('finds overlaps across a long day', async () => {
    const rows = Array.from(
      { length: 100 },
      (_, index) => `9.02.2027;${9 + (index % 9)}:00;Client ${index};Cut;A`,
    );
    expect((await run(rows)).added).toBe(9);
  });

  it('takes starts between quarter hours only at the end of another, in any order', async () => {
    const report = await bring([
      'Date;Time;Client;Service;Barber;Duration',
      ...['12:40', '15:10', '12:20', '12:00'].map(
        (time) => `2027-02-09;${time};Jan;Cut;A;20`,
      ),
    ]);
    expect(report).toMatchObject({
      added: 3,
      newClients: 1,
      problems: [problem(3, /quarter/)],
    });
  });

  it('lists what is past, too far ahead or not performed', async () => {
    const { added, problems } = await run([
      '31.01.2027;10:00;Jan;Cut;A',
      '1.06.2027;10:00;Jan;Cut;A',
      '9.02.2027;10:00;Jan;Cut;Olga',
    ]);
    expect(added).toBe(0);
    expect(problems).toEqual([
      problem(2, /passed/),
      problem(3, /60 days/),
      problem(4, /does not perform/),
    ]);
  });
});

describe('the preview asks', () => {
  it('which number is the month, unless another row settles it', async () => {
    const unclear = '03/02/2027;10:00;Jan;Cut;A';
    expect(await run([unclear])).toMatchObject({
      added: 0,
      unclearDate: '03/02/2027',
      problems: [problem(2, /month/)],
    });
    expect(await run([unclear, '13/02/2027;10:00;Jan;Cut;A'])).toMatchObject({
      unclearDate: null,
    });
    await run(['02/04/2027;10:00;Jan;Cut;A'], { dateOrder: 'month-first' });
    expect(await startsOf()).toEqual([
      '02-03T09:00',
      '02-04T09:00',
      '02-13T09:00',
    ]);
  });

  it('once about each unknown barber and service', async () => {
    const rows = [
      '9.02.2027;10:00;Jan;Strzyżenie;Michał',
      '9.02.2027;11:00;Ola;STRZYZENIE;michal',
    ];
    const { added, questions, problems } = await run(rows);
    expect([added, problems.length]).toEqual([0, 2]);
    expect(questions).toMatchObject([
      { about: 'barbers', name: 'Michał', lines: 2 },
      { about: 'services', name: 'Strzyżenie', lines: 2 },
    ]);
    await run(rows, {
      barbers: { [questions[0].key]: shop.b.id },
      services: { [questions[1].key]: shop.cut.id },
    });
    const booked = { staffId: shop.b.id, serviceId: shop.cut.id };
    expect(await februaryOf(shop)).toMatchObject([booked, booked]);
  });

  it('which of two clients with one name, unless a phone tells', async () => {
    await addClient(shop, { name: 'Jan', phone: '500000001' });
    const second = await addClient(shop, { name: 'Jan', phone: '500000002' });
    const rows = ['9.02.2027;10:00;Jan;Cut;A'];
    const { added, questions } = await run(rows);
    expect(added).toBe(0);
    expect(questions[0].namesakes).toHaveLength(2);
    await run(rows, { clients: { [questions[0].key]: second.id } });
    await bring([
      'Start;Client;Phone;Service;Barber',
      '9.02.2027 11:00;Jan;500000002;Cut;A',
    ]);
    const booked = { clientProfileId: second.id };
    expect(await februaryOf(shop)).toMatchObject([booked, booked]);
  });

  it('whether to accept overtime', async () => {
    const rows = ['9.02.2027;17:45;Jan;Cut;A'];
    expect(await run(rows)).toMatchObject({
      added: 0,
      offers: { overtime: 1 },
      problems: [problem(2, /overtime/)],
    });
    await run(rows, { overtime: true });
    expect(await februaryOf(shop)).toMatchObject([
      { overtime: true, needsAttention: false },
    ]);
  });

  it('whether to book on memberships, whose visits go to the earliest', async () => {
    const jan = await addClient(shop, { name: 'Jan' });
    const { id } = await grantMembership(shop, jan.id, { visits: 2 });
    const rows = [11, 9, 10].map((day) => `${day}.02.2027;10:00;Jan;Cut;A`);
    const report = await run(rows, { useMemberships: true });
    expect(report).toMatchObject({ added: 3, offers: { useMemberships: 2 } });
    expect((await februaryOf(shop)).map((each) => each.membershipId)).toEqual([
      id,
      id,
      null,
    ]);
    expect(await asOwner(`/memberships/${id}`)).toMatchObject({
      visitsLeft: 0,
    });
  });
});

describe('an import of bookings', () => {
  it.each(['Jan', 'Walk-in'])(
    'adds nothing the second time, nor brings back what was moved or cancelled, for %s',
    async (name) => {
      const rows = [10, 11, 12].map(
        (hour) => `9.02.2027;${hour}:00;${name};Cut;A`,
      );
      await run(rows);
      expect(await run(rows)).toMatchObject({
        added: 0,
        existing: 3,
        problems: [],
      });
      const [first, second] = await februaryOf(shop);
      const act = ({ id }, body) =>
        succeeds(shop.owner.api.patch(`/appointments/${id}`, body));
      await act(first, {
        action: 'reschedule',
        startAt: '2027-02-10T10:00:00Z',
      });
      await act(second, { action: 'cancel', reason: 'Ill' });
      expect(await run(rows)).toMatchObject({
        added: 0,
        problems: [
          problem(2, /moved or cancelled/),
          problem(3, /moved or cancelled/),
        ],
      });
    },
  );

  it('sends no message, but its bookings get their reminders', async () => {
    const { api } = standIn;
    const { user } = await joinAsClient(api, shop.salon);
    const kindsAt = async (now) => {
      await api.setClock(now);
      await api.runJobs();
      return (await api.pushes(user.id)).map(({ kind }) => kind);
    };
    await run([`9.02.2027;10:00;${user.displayName};Cut;A`]);
    expect(await kindsAt('2027-02-01T09:00:00Z')).toEqual([]);
    expect(await kindsAt('2027-02-08T12:00:00Z')).toEqual(['reminder']);
    await run([`8.02.2027;17:00;${user.displayName};Cut;A`]);
    expect(await kindsAt('2027-02-08T12:00:00Z')).toEqual([
      'reminder',
      'reminder',
    ]);
    expect(await api.pushes(shop.a.userId)).toEqual([]);
  });
});
