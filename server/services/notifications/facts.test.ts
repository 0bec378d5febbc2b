import { describe, expect, it, vi } from 'vitest';
import { createLog } from '../../adapters/log';
import { D, at, openDesk } from '../../test/bookings';
import { inboxOf, mailTo, pushesTo } from '../../test/commerce';
import { addClient, succeeds } from '../../test/fixtures';
import { findEverywhere } from '../../test/tables';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path } = useShop({ log: createLog('silent') }, openDesk);

const bodies = async (who = shop.client) =>
  (await inboxOf(who)).map(({ body }) => body);
const refund = ({ membershipId }, body = {}) =>
  succeeds(shop.owner.api.post(`/memberships/${membershipId}/refund`, body));

function breakDelivery() {
  const outages = ['mail', 'push'].map((channel) =>
    vi
      .spyOn(standIn.context[channel], 'send')
      .mockRejectedValue(new Error('down')),
  );
  return () => outages.forEach((outage) => outage.mockRestore());
}

describe('a message', () => {
  it('keeps its barber, services, reason and salon', async () => {
    const booking = await shop.book(at('10:00'), {
      extraServiceIds: [shop.combo.id],
    });
    await shop.act(booking, 'cancel', { reason: 'Ill' });
    await shop.act(booking, 'undo');
    await shop.act(booking, 'edit', {
      serviceId: shop.combo.id,
      extraServiceIds: [],
    });
    await shop.act(booking, 'reschedule', {
      startAt: at('14:00'),
      staffId: shop.b.id,
    });
    await shop.act(booking, 'cancel', { reason: 'Flood' });
    await shop.change(`/services/${shop.cut.id}`, { name: 'Trim' });
    await shop.change(`/staff/${shop.a.id}`, { name: 'Adam' });
    await shop.change('', { name: 'Blunt Edge' });
    const visit = 'Cut + Combo with A at Sharp Corner, Tue 9 Feb, 10:00.';
    expect((await bodies()).slice(-2)).toEqual([`${visit} Reason: Ill`, visit]);
  });

  it('loses the names of the erased, and still reads well', async () => {
    await shop.act(await shop.request(at('10:00')), 'confirm');
    await succeeds(shop.a.account.api.delete('/me'));
    expect(await bodies()).toEqual(['Cut at Sharp Corner, Tue 9 Feb, 10:00.']);
    await succeeds(
      shop.owner.api.delete(path(`clients/${shop.client.clientProfile.id}`)),
    );
    await succeeds(shop.owner.api.patch('/me', { locale: 'pl' }));
    expect(await bodies(shop.owner)).toEqual([
      'Usunięty klient: Cut, wt. 9 lut, 10:00.',
    ]);
  });

  it('is dropped if its visit is over before it can be sent', async () => {
    const mend = breakDelivery();
    const booking = await shop.book(at('10:00'));
    await shop.book(at('15:00'));
    await standIn.api.runJobs();
    await standIn.api.setClock(at('10:30'));
    await shop.act(booking, 'complete');
    await standIn.api.runJobs();
    mend();
    await standIn.api.setClock(at('11:00'));
    expect(await shop.pushes()).toMatchObject([
      { title: 'Appointment booked', body: expect.stringContaining('15:00') },
      { title: 'Thank you for your visit' },
    ]);
  });

  it.each([
    ['edit', { membershipId: null }],
    ['reschedule', { startAt: at('10:00', '2027-03-20'), payInSalon: true }],
  ])(
    'tells of a switch to paying in the salon by %s',
    async (action, input) => {
      await shop.act(
        await shop.book(at('10:00'), await shop.cover()),
        action,
        input,
      );
      expect((await bodies())[0]).toMatch(
        /you pay in the salon \(PLN\s60\.00\)/,
      );
    },
  );
});

describe('an edit', () => {
  it('is told only if the client can see what it changed', async () => {
    const booking = await shop.book(at('10:00'));
    await shop.block(at('10:00'), at('11:00'));
    await shop.act(booking, 'edit', { overtime: true });
    await shop.act(booking, 'edit', { note: 'Short', serviceId: shop.cut.id });
    expect(await shop.pushes()).toHaveLength(1);
    await shop.act(booking, 'edit', { toPayMinor: 5000 });
    expect((await shop.pushes())[1].title).toBe('Appointment updated');
  });

  it('tells the client who is given a coming booking, in place of a reminder', async () => {
    const booking = await shop.book(at('15:00'), {
      noName: true,
      clientProfileId: undefined,
    });
    await standIn.api.setClock(at('09:00'));
    await shop.act(booking, 'edit', {
      clientProfileId: shop.client.clientProfile.id,
    });
    await standIn.api.runJobs();
    expect(await pushesTo(shop.client)).toMatchObject([
      { title: 'Appointment booked' },
    ]);
  });
});

describe('a reminder', () => {
  it('stands in for a confirmation inside the window when updates are off', async () => {
    await shop.client.api.patch('/me', {
      notifications: { bookingUpdates: false },
    });
    const booking = await shop.request(at('15:00'));
    await standIn.api.setClock(at('09:00'));
    await shop.act(booking, 'confirm');
    await standIn.api.runJobs();
    expect(await pushesTo(shop.client)).toMatchObject([{ kind: 'reminder' }]);
  });

  it('comes two days before a 7-day membership ends, not as it is bought', async () => {
    await shop.cover({ validityDays: 7 });
    expect(await shop.pushes()).toEqual([]);
    await standIn.api.setClock('2027-02-06T09:00:00Z');
    expect(await shop.pushes()).toMatchObject([
      { kind: 'membership_expiring' },
    ]);
  });
});

describe('a refund', () => {
  it('is told once, with its amount, whatever is switched off', async () => {
    await shop.client.api.patch('/me', {
      notifications: { memberships: false },
    });
    const cover = await shop.cover();
    await refund(cover, { amountMinor: 12345 });
    await refund(cover);
    expect(await shop.pushes()).toMatchObject([
      {
        refId: cover.membershipId,
        body: expect.stringMatching(/refund of PLN\s123\.45/),
      },
    ]);
    expect(await mailTo(shop.client)).toHaveLength(1);
  });

  it('counts a visit that has started as used', async () => {
    const cover = await shop.cover();
    await shop.book(at('10:00'), cover);
    await shop.book(at('15:00'), cover);
    await standIn.api.setClock(at('10:00', D));
    expect((await shop.visits(cover)).unusedMinor).toBe(20000);
    expect((await refund(cover)).payment.refundedMinor).toBe(20000);
  });
});

it("an owner's deletion still delivers its cancellations, then keeps no address", async () => {
  const guest = { api: standIn.api, email: 'walter@example.com' };
  const clientProfileId = (await addClient(shop, { email: guest.email })).id;
  const early = [
    await shop.book(at('10:00')),
    await shop.book(at('11:00'), { clientProfileId }),
  ];
  await shop.book(at('12:00'));
  await shop.book(at('13:00'), { clientProfileId });
  await standIn.api.runJobs();
  const mend = breakDelivery();
  for (const booking of early)
    await shop.act(booking, 'cancel', { reason: 'Closing' });
  await succeeds(shop.owner.api.post(path('close')));
  await succeeds(shop.owner.api.delete('/me'));
  await standIn.api.runJobs();
  mend();
  await standIn.api.setClock('2027-02-01T10:00:00Z');

  for (const reader of [shop.client, guest]) {
    expect((await mailTo(reader)).slice(2).map(({ text }) => text)).toEqual([
      expect.stringMatching(/^Appointment cancelled.*1[01]:00/s),
      expect.stringMatching(/^Appointment cancelled.*The salon has closed/s),
    ]);
  }
  expect(await findEverywhere(standIn.context.db, ['walter'])).toEqual([]);
});
