/** Short ways to book and to look, for tests of the calendar. */
import { instantAt, minuteOfClock, toIso } from '@barbershop/core';
import { grantMembership, joinAsClient, openSalon, succeeds } from './fixtures';

/** A Tuesday, eight days after the tests' clock. */
export const D = '2027-02-09';
export const TODAY = '2027-02-01';

/** A time on the Warsaw clock, as the API writes it. */
export const at = (clock, date = D) =>
  toIso(instantAt(date, minuteOfClock(clock), 'Europe/Warsaw'));

export const keyed = (key) => ({ headers: { 'idempotency-key': key } });

/** `"409 slot_taken"` for a refusal, and `"200"` for a success. */
export async function outcome(request) {
  const { status, body } = await request;
  return [status, body?.error?.code].filter(Boolean).join(' ');
}

/** The fields that a 400 names. */
export async function invalidFields(request) {
  const { status, body } = await request;
  return status === 400 ? Object.keys(body.error.fields) : status;
}

/** The test salon with one client who has an account. */
export async function openDesk(api, overrides = {}) {
  const shop = await openSalon(api, overrides);
  const { salon, owner, a, cut } = shop;
  const client = await joinAsClient(api, salon);
  const path = `/salons/${salon.id}`;

  const get = (suffix, query = {}, who = owner) =>
    who.api.get(`${path}${suffix}?${new URLSearchParams(query)}`);
  const read = (suffix, query = {}, who = owner) =>
    succeeds(get(suffix, query, who));

  /** A Cut with A; for `client` when staff book. */
  const post = (who, startAt, input = {}, options = {}) =>
    who.api.post(
      '/appointments',
      {
        salonId: salon.id,
        serviceId: cut.id,
        staffId: a.id,
        startAt,
        clientProfileId: who.clientProfile
          ? undefined
          : client.clientProfile.id,
        ...input,
      },
      options,
    );
  const patch = (booking, action, input = {}, who = owner) =>
    who.api.patch(`/appointments/${booking.id}`, { action, ...input });

  return {
    ...shop,
    client,
    path,
    get,
    read,
    post,
    patch,
    /** Confirmed, by the owner. */
    book: (startAt, input = {}) => succeeds(post(owner, startAt, input)),
    /** Pending, by the client. */
    request: (startAt, input = {}) => succeeds(post(client, startAt, input)),
    act: (booking, action, input = {}, who = owner) =>
      succeeds(patch(booking, action, input, who)),
    detail: (booking, who = owner) =>
      succeeds(who.api.get(`/appointments/${booking.id}`)),
    change: (suffix, input) => succeeds(owner.api.patch(path + suffix, input)),
    block: (startAt, endAt, staffId = a.id) =>
      succeeds(owner.api.post(`${path}/blocks`, { staffId, startAt, endAt })),
    delay: (booking, input, who = owner) =>
      who.api.post(`/appointments/${booking.id}/delay`, input),
    setHours: (staffId, date, ranges, input = {}) =>
      owner.api.post(`${path}/dated-hours`, {
        staffId,
        date,
        ranges,
        ...input,
      }),
    /** A 20-minute service, for both barbers unless `input` says otherwise. */
    addBeard: (input = {}) =>
      succeeds(
        owner.api.post(`${path}/services`, {
          name: 'Beard',
          durationMin: 20,
          priceMinor: 4000,
          staffIds: [a.id, shop.b.id],
          ...input,
        }),
      ),
    calendar: (date = D, who = owner) =>
      read('/calendar', { from: date, to: date }, who),
    /** The free starts for a Cut with A on D, unless `query` says otherwise. */
    async starts(query = {}, who = client) {
      const asked = { serviceId: cut.id, date: D, staffId: a.id, ...query };
      const { items } = await read('/slots', asked, who);
      return items.map(({ startAt }) => startAt);
    },
    /** Sells the client a membership, and gives it as part of a booking. */
    async cover(plan = {}) {
      const { id } = await grantMembership(shop, client.clientProfile.id, plan);
      return { membershipId: id };
    },
    visits: ({ membershipId }) =>
      succeeds(owner.api.get(`/memberships/${membershipId}`)),
    /** What someone has been pushed so far. */
    async pushes(who = client) {
      await api.runJobs();
      const pushes = await api.pushes(who.user.id);
      return pushes.filter(({ kind }) => kind !== 'reminder');
    },
  };
}
