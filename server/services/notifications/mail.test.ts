import { beforeEach, describe, expect, it } from 'vitest';
import { createLog } from '../../adapters/log';
import { at, openDesk } from '../../test/bookings';
import { inboxOf, mailTo } from '../../test/commerce';
import { addClient, grantMembership, succeeds } from '../../test/fixtures';
import { mailThroughSmtp, smtpReply } from '../../test/smtp';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path, asOwner } = useShop(
  { log: createLog('silent') },
  openDesk,
);

const toCall = async () => (await asOwner(path('to-call'))).items;

describe('a client with no account', () => {
  const email = 'walter@example.com';
  const mails = () => mailTo({ api: standIn.api, email });
  const subjects = async () =>
    (await mails()).map(({ subject }) => subject.replace('Sharp Corner: ', ''));
  const stopUrl = async () =>
    (await mails()).at(-1).text.match(/http\S+\/mail\/stop\S+/)[0];
  let client, booking;

  beforeEach(async () => {
    client = await addClient(shop, { email });
    booking = await shop.book(at('10:00'), { clientProfileId: client.id });
  });

  it("gets updates, reminders and membership notices in the owner's language", async () => {
    await standIn.api.runJobs();
    await succeeds(shop.owner.api.patch('/me', { locale: 'pl' }));
    await grantMembership(shop, client.id, { validityDays: 14 });
    await shop.act(booking, 'reschedule', { startAt: at('12:00') });
    await standIn.api.setClock(at('09:00'));
    await standIn.api.runJobs();
    await shop.act(booking, 'cancel', { reason: 'Awaria' });
    expect(await subjects()).toEqual([
      'Appointment booked',
      'Nowy termin wizyty',
      'Przypomnienie o wizycie',
      'Twój karnet wkrótce wygasa',
      'Wizyta odwołana',
    ]);
    expect(await toCall()).toEqual([]);
    expect(
      (await asOwner(path(`clients/${client.id}/export`))).mail,
    ).toHaveLength(5);
  });

  it('stops them with a POST to the link, which opening it does not', async () => {
    const relative = await addClient(shop, { name: 'Wanda', email });
    const isOn = async ({ id }) => (await asOwner(path(`clients/${id}`))).mail;
    const url = await stopUrl();
    for (const method of ['HEAD', 'GET'])
      expect((await fetch(url, { method })).status).toBe(200);
    expect(await isOn(client)).toBe(true);

    for (const body of ['List-Unsubscribe=One-Click', undefined])
      expect(
        await (await fetch(url, { method: 'POST', body })).text(),
      ).toContain('are stopped');
    expect([await isOn(client), await isOn(relative)]).toEqual([false, false]);
    await shop.act(booking, 'reschedule', { startAt: at('12:00') });
    await standIn.api.setClock(at('09:00'));
    expect(await subjects()).toHaveLength(1);
    expect(await toCall()).toMatchObject([{ id: booking.id }]);
  });

  it("cannot stop another address's mail by editing the link", async () => {
    const [own, other] = [email, 'wanda@example.com'].map((text) =>
      Buffer.from(text).toString('base64url'),
    );
    const forged = (await stopUrl()).replace(own, other);
    expect((await fetch(forged, { method: 'POST' })).status).toBe(404);
  });

  it('is told to ask the salon, on a server with no public address', async () => {
    standIn.context.publicUrl = undefined;
    await shop.act(booking, 'cancel', { reason: 'Ill' });
    const { text } = (await mails()).at(-1);
    expect(text).toContain('To stop these e-mails, tell the salon.');
    expect(text).not.toMatch(/http|undefined/);
  });

  it('joins the to-call list when the mail server refuses them for good', async () => {
    const smtp = await mailThroughSmtp(standIn);
    smtp.habits.onRecipient = () => smtpReply(550);
    await shop.act(booking, 'reschedule', { startAt: at('12:00') });
    await standIn.api.runJobs();
    expect(await toCall()).toMatchObject([
      { id: booking.id, previousStartAt: at('10:00') },
    ]);
  });

  it('is told once when a late barber moves them, as is everyone moved', async () => {
    const late = await shop.book(at('09:30'));
    await shop.book(at('10:30'));
    await succeeds(
      shop.owner.api.post(`/appointments/${late.id}/delay`, { minutes: 10 }),
    );
    expect(await subjects()).toEqual([
      'Appointment booked',
      'Appointment moved',
    ]);
    expect((await shop.pushes()).slice(2)).toMatchObject([
      { title: 'Appointment moved', body: expect.stringContaining('10:40') },
    ]);
  });
});

describe('booking mail', () => {
  const eventOf = ({ attachments }) => {
    const { content } = attachments.find(
      ({ filename }) => filename === 'appointment.ics',
    );
    const lines = String(content).replaceAll('\r\n ', '').split('\r\n');
    return Object.fromEntries(lines.map((line) => line.split(/[:;](.*)/)));
  };

  it('names the salon and the visit, links to the app, and keeps one event in a calendar', async () => {
    await shop.change('', { address: ' ul. Długa 5 ', phone: '500-000-001' });
    const booking = await shop.request(at('10:00'));
    const { received } = await mailThroughSmtp(standIn);
    await shop.act(booking, 'confirm');
    await shop.act(booking, 'reschedule', { startAt: at('12:00') });
    await shop.act(booking, 'cancel', { reason: 'Ill' });
    await standIn.api.runJobs();

    for (const { text } of received) {
      expect(text).toContain('Cut with A at Sharp Corner, Tue 9 Feb');
      expect(text).toContain('ul. Długa 5, Warszawa\nPhone: +48 500 000 001');
      expect(text).toContain(`Open the app: ${standIn.api.baseUrl}/`);
    }
    const UID = booking.id;
    expect(received.map(eventOf)).toMatchObject([
      {
        UID,
        SEQUENCE: '2',
        METHOD: 'REQUEST',
        DTSTART: '20270209T090000Z',
        LOCATION: 'ul. Długa 5\\, Warszawa',
      },
      { UID, SEQUENCE: '3', METHOD: 'REQUEST', DTEND: '20270209T113000Z' },
      { UID, SEQUENCE: '4', METHOD: 'CANCEL', STATUS: 'CANCELLED' },
    ]);
  });

  it('clears the calendar of a client who cancels, by mail alone', async () => {
    await shop.act(await shop.book(at('10:00')), 'cancel', {}, shop.client);
    await shop.act(await shop.request(at('11:00')), 'cancel', {}, shop.client);
    const methods = (await mailTo(shop.client)).map(
      ({ calendar }) => calendar.method,
    );
    expect(methods).toEqual(['REQUEST', 'CANCEL']);
    expect([await shop.pushes(), await inboxOf(shop.client)]).toMatchObject([
      [{}],
      [{}],
    ]);
  });

  it("refuses a salon's phone that is none, on its field", async () => {
    const { body } = await shop.owner.api.patch(shop.path, { phone: 'abc' });
    expect(Object.keys(body.error.fields)).toEqual(['phone']);
  });
});
