import { dateAt, DAY } from '@barbershop/core';
import { expect, test } from 'vitest';
import { everyDay, succeeds } from '../test/fixtures';
import { startCommand } from '../test/processes';
import { duringTest, scratchFolder } from '../test/scratch';
import { signUpByMail, startMailServer } from '../test/smtp';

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
  return { client, salonId, serviceId: cut.id };
}

test('a live server sends the mail of an outage by itself, after a restart too', async () => {
  const before = await startMailServer();
  const options = {
    cwd: scratchFolder(),
    env: { PORT: '0', SMTP_URL: before.url, LOG_LEVEL: 'debug' },
  };
  const first = await duringTest(startCommand(['serve'], options));
  const { client, ...booking } = await openLiveSalon(first.api, before);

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
