import { endpoints, records } from '@barbershop/core';
import { difference } from 'es-toolkit/array';
import { expect, test } from 'vitest';
import { at, openDesk } from '../test/bookings';
import { succeeds } from '../test/fixtures';
import { useStandIn } from '../test/stand-in';
import { onlyAllowed } from './allow-list';

const standIn = useStandIn();

test("a client gets none of a booking's staff-only fields, on any route", async () => {
  const desk = await openDesk(standIn.api);
  const made = await desk.request(at('10:00'));
  const forStaff = await desk.act(made, 'edit', { note: 'Talks a lot' });
  const answers = [
    made,
    await desk.detail(made, desk.client),
    ...(await succeeds(desk.client.api.get('/me/appointments'))).items,
    await desk.act(made, 'cancel', {}, desk.client),
  ];
  const staffOnly = difference(
    Object.keys(records.staffAppointment.shape),
    Object.keys(records.appointment.shape),
  );
  expect(staffOnly).toContain('note');
  for (const field of staffOnly) {
    expect(forStaff).toHaveProperty(field);
    for (const answer of answers) expect(answer).not.toHaveProperty(field);
  }
});

test('a column that no schema names is not sent, at any depth', async () => {
  const desk = await openDesk(standIn.api);
  const sent = await desk.visits(await desk.cover());
  const row = { ...sent, added: 1, payment: { ...sent.payment, added: 1 } };
  expect(onlyAllowed(endpoints.getMembership, desk.owner.user, row)).toEqual(
    sent,
  );
});
