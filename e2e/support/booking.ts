/** Steps that many tests take in the staff's booking sheets. */
import { succeeds } from '../../server/test/fixtures';
import { walkIn } from './calendar';
import { member } from './customer';

export const checkbox = (scope, name) =>
  scope.getByRole('checkbox', { name, exact: true });

export const group = (scope, name) =>
  scope.getByRole('group', { name, exact: true });

/** 15 minutes for 40.00, with A and B. */
export const addBeard = ({ salon, owner, a, b }) =>
  succeeds(
    owner.api.post(`/salons/${salon.id}/services`, {
      name: 'Beard',
      durationMin: 15,
      priceMinor: 4000,
      staffIds: [a.id, b.id],
    }),
  );

/** Celina Client's confirmed Cut with A, on her membership of five visits. */
export async function prepaidBooking(api, shop, startAt, overrides = {}) {
  const { client, membershipId } = await member(api, shop);
  const own = { clientProfileId: client.clientProfile.id, membershipId };
  return {
    client,
    own,
    booking: await walkIn(shop, '', startAt, { ...own, ...overrides }),
  };
}

export const addBlock = ({ salon, owner, a }, startAt, endAt, overrides = {}) =>
  succeeds(
    owner.api.post(`/salons/${salon.id}/blocks`, {
      staffId: a.id,
      note: 'Lunch',
      startAt,
      endAt,
      ...overrides,
    }),
  );

/** In Find a time: the first service, and the soonest time. */
export async function pickSoonest(page) {
  await group(page, 'Services').getByRole('checkbox').first().click();
  await group(page, 'Soonest times').getByRole('radio').first().click();
}
