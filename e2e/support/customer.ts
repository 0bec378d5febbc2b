/** Steps that many tests take in the client's part of the app. */
import {
  addPlan,
  grantMembership,
  joinAsClient,
  succeeds,
} from '../../server/test/fixtures';
import { button, radio, shown } from './locators';
import { expect } from './test';

export const GOOD_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';

/** Tuesday 9 February, 10:00 in the salon. */
export const TUESDAY_AT_TEN = '2027-02-09T09:00:00.000Z';

async function activatePayouts({ salon, owner }) {
  const path = `/salons/${salon.id}`;
  const { url } = await succeeds(owner.api.post(`${path}/payouts`));
  await fetch(url, { method: 'POST' });
  await expect
    .poll(async () => (await owner.api.get(path)).body.payoutStatus)
    .toBe('active');
}

/** A client with a membership of five visits. */
export async function member(api, shop) {
  const client = await joinAsClient(api, shop.salon);
  const { id } = await grantMembership(shop, client.clientProfile.id);
  return { client, membershipId: id };
}

/** A client of a salon that sells "Five visits" by card. */
export async function readyToBuy(api, shop) {
  const plan = await addPlan(shop);
  await activatePayouts(shop);
  return { plan, client: await joinAsClient(api, shop.salon) };
}

export const membershipsOf = async (client) =>
  (await succeeds(client.api.get('/me/memberships'))).items;

export const appointmentsOf = async (client) =>
  (await succeeds(client.api.get('/me/appointments'))).items;

export const act = (account, { id }, action, more = {}) =>
  succeeds(account.api.patch(`/appointments/${id}`, { action, ...more }));

export async function openPaymentSheet(page) {
  await button(page, 'Buy membership').click();
  await button(page, 'Buy Five visits').click();
}

export async function pay(page, cardNumber) {
  await page.getByLabel('Card number').fill(cardNumber);
  await button(page, /^Pay /).click();
}

export const next = (page) => button(page, /^Continue/).click();

/** From Salon home to the free times of one day. */
export async function goToTimes(
  page,
  { service = 'Cut', barber = 'A', day = 'Tuesday 9 February 2027' } = {},
) {
  await button(page, 'Book').click();
  await radio(page, new RegExp(`^${service}`)).click();
  await next(page);
  await radio(page, new RegExp(`^${barber}\\b`)).click();
  await next(page);
  await radio(page, day).click();
}

export async function goToReview(page, { time = '10:00', ...visit } = {}) {
  await goToTimes(page, visit);
  await radio(page, time).click();
  await next(page);
  await expect(shown(page, 'Review your booking')).toBeVisible();
}

export async function requestBooking(page) {
  await button(page, 'Request booking').click();
  await expect(page.getByText('Booking requested')).toBeVisible();
}

/** From a list that shows one Cut, as far as the question. */
export async function askToCancel(page) {
  await button(page, /^Cut/).click();
  await button(page, 'Cancel appointment').click();
}

/** Opens the app, and waits until it is listening for pushes. */
export async function openListening(page, open) {
  const listening = page.waitForRequest(/\/me\/pushes\?since=/);
  await open();
  await listening;
}
