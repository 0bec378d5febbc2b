import { setTimeout as sleep } from 'node:timers/promises';
import { dateAt, DAY } from '@barbershop/core';
import { expect, test } from 'vitest';
import { everyDay, succeeds } from '../test/fixtures';
import { startCommand } from '../test/processes';
import { duringTest, scratchFolder } from '../test/scratch';
import { gate, signUpByMail, smtpReply, startMailServer } from '../test/smtp';
import { LEASE } from './outbox/deliveries';

/** The salon's owner cuts hair, and one client has joined. */
async function openLiveSalon(api, mailServer) {
  const signUp = async (role) =>
    api.as((await signUpByMail(api, mailServer, role, 'Zenobia')).token);
  const [owner, client] = [await signUp('owner'), await signUp('client')];
  const { id: salonId } = await succeeds(
    owner.post('/salons', {
      name: 'Sharp Corner',
      city: 'Łódź',
      timeZone: 'UTC',
      openingHours: everyDay(),
    }),
  );
  const cut = await succeeds(
    owner.post(`/salons/${salonId}/services`, {
      name: 'Cut',
      durationMin: 30,
      priceMinor: 6000,
    }),
  );
  await succeeds(client.post('/salons/join', { salonId }));
  return { owner, client, salonId, serviceId: cut.id };
}

test('a live server sends the mail of an outage by itself, after a restart too', async () => {
  const before = await startMailServer();
  const options = {
    cwd: scratchFolder(),
    env: { PORT: '0', SMTP_URL: before.url, LOG_LEVEL: 'debug' },
  };
  const first = await duringTest(startCommand(['serve'], options));
  const { owner, client, ...booking } = await openLiveSalon(first.api, before);

  await before.stop();
  const startAt = `${dateAt(Date.now() + 3 * DAY, 'UTC')}T10:00:00Z`;
  await succeeds(
    client.post('/appointments', { ...booking, staffId: 'any', startAt }),
  );
  await expect.poll(first.output).toContain('A message was not taken');
  await first.stop();

  const after = await startMailServer(before.port);
  const second = await duringTest(startCommand(['serve'], options));
  await expect
    .poll(() => after.received)
    .toMatchObject([
      {
        to: 'owner@example.com',
        subject: 'Sharp Corner: New booking request',
        text: expect.stringContaining('Zenobia: Cut'),
      },
    ]);
  expect(first.output() + second.output()).not.toMatch(/Zenobia|example\.com/);
});

test('a slow acknowledgement repeats nothing, and kill -9 only the mail in flight', async () => {
  const smtp = await startMailServer();
  const options = {
    cwd: scratchFolder(),
    env: { PORT: '0', SMTP_URL: smtp.url },
  };
  const first = await duringTest(startCommand(['serve'], options));
  const { owner, client, ...booking } = await openLiveSalon(first.api, smtp);
  const { myClientProfileId } = await succeeds(
    client.get(`/salons/${booking.salonId}`),
  );

  const ids = [];
  const sixth = gate();
  smtp.habits.afterData = async ({ messageId }) => {
    if (ids.push(messageId) === 1) await sleep(12_000);
    if (ids.length === 6) await first.kill().then(sixth.open);
  };
  for (let day = 3; day <= 8; day++) {
    const startAt = `${dateAt(Date.now() + day * DAY, 'UTC')}T10:00:00Z`;
    await succeeds(
      owner.post('/appointments', {
        ...booking,
        clientProfileId: myClientProfileId,
        staffId: 'any',
        startAt,
      }),
    );
  }
  await sixth.opened;

  await duringTest(startCommand(['serve'], options));
  await expect.poll(() => ids, { timeout: 2 * LEASE }).toHaveLength(7);
  expect([new Set(ids).size, ids[6]]).toEqual([6, ids[5]]);
}, 180_000);

test('a server with wrong mail settings starts, names them, and takes only one owner', async () => {
  const smtp = await startMailServer();
  smtp.habits.onLogin = () => smtpReply(535);
  const env = {
    PORT: '0',
    SMTP_URL: `smtp://shop:hunter2@127.0.0.1:${smtp.port}`,
    MAIL_FROM: 'Cuts@Soho <hello@example.com>',
  };
  const { api, output } = await duringTest(
    startCommand(['serve'], { cwd: scratchFolder(), env }),
  );
  await succeeds(api.get('/health'));
  await expect.poll(output).toMatch(/MAIL_FROM.*password in SMTP_URL/s);
  expect(output()).not.toContain('hunter2');

  delete smtp.habits.onLogin;
  await signUpByMail(api, smtp, 'owner');
  await expect(
    signUpByMail(api, smtp, 'owner', 'Eve', 'eve@example.com'),
  ).rejects.toThrow('owner_not_listed');
});
