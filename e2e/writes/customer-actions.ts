import {
  book,
  joinAsClient,
  signUp,
  succeeds,
} from '../../server/test/fixtures';
import { at } from '../support/calendar';
import {
  GOOD_CARD,
  appointmentsOf,
  askToCancel,
  goToReview,
  member,
  membershipsOf,
  openPaymentSheet,
  readyToBuy,
} from '../support/customer';
import { button, input, radio, sheet } from '../support/locators';
import { expect } from '../support/test';
import {
  TERMS_CHANGED,
  doneFirst,
  listed,
  ownerOf,
  seen,
  toasted,
} from './steps';

export const CUSTOMER_ACTIONS = {
  async 'join a salon'({ page, api, shop, openAs }) {
    const client = await signUp(api, 'client');
    const { inviteCode } = shop.salon;
    await openAs(client);
    await input(page, 'Or enter an invite code').fill(inviteCode);
    return {
      control: button(page, 'Join'),
      told: seen(page, 'Nothing booked'),
      ...doneFirst(
        () => succeeds(client.api.post('/salons/join', { inviteCode })),
        async () =>
          expect(await ownerOf(shop).list('/clients')).toHaveLength(1),
      ),
    };
  },

  async 'request a booking'({ page, api, shop, openAs }) {
    const client = await joinAsClient(api, shop.salon);
    await openAs(client);
    await goToReview(page, { barber: 'Any barber' });
    const bookedAt = async (priceMinor) =>
      expect(await appointmentsOf(client)).toMatchObject([{ priceMinor }]);
    return {
      control: button(page, 'Request booking'),
      told: toasted(page, 'Booking requested'),
      stored: () => bookedAt(6000),
      async elsewhere(tap) {
        await listed(shop, '/services', shop.cut).change({ priceMinor: 9000 });
        await tap(TERMS_CHANGED);
        await expect(radio(page, /PLN\s90/)).toBeVisible();
        await tap();
        await bookedAt(9000);
      },
    };
  },

  async 'cancel as the client'({ page, api, shop, openAs }) {
    const { client, membershipId } = await member(api, shop);
    const { id } = await book(client, shop, at('10:00', '2027-02-03'), {
      membershipId,
    });
    await openAs(client, '/appointments');
    await Promise.all([
      page.waitForResponse(`**/appointments/${id}`),
      askToCancel(page),
    ]);
    const visitIs = async (visitState) =>
      expect(await appointmentsOf(client)).toMatchObject([{ visitState }]);
    return {
      control: button(page, 'Yes, cancel'),
      told: toasted(page, 'Appointment cancelled'),
      stored: () => visitIs('released'),
      async elsewhere(tap) {
        await ownerOf(shop).patch('', { cancelCutoffHours: 72 });
        await tap(TERMS_CHANGED);
        await expect(sheet(page)).toContainText(
          'This visit will count as used',
        );
        await visitIs('reserved');
      },
    };
  },

  async 'pay by card'({ page, api, shop, openAs }) {
    const { client, plan } = await readyToBuy(api, shop);
    await openAs(client);
    await openPaymentSheet(page);
    await input(page, 'Card number').fill(GOOD_CARD);
    const bought = async (visitsTotal) =>
      expect(await membershipsOf(client)).toMatchObject([
        { status: 'active', visitsTotal },
      ]);
    return {
      control: button(page, /^Pay /),
      told: seen(page, 'Your membership is active'),
      requests: 2,
      losing: '**/processor/confirm',
      stored: () => bought(5),
      async elsewhere(tap) {
        await listed(shop, '/plans', plan).change({
          visits: 3,
          validityDays: 14,
        });
        await tap(TERMS_CHANGED);
        await expect(sheet(page)).toContainText(/3 visits.*14 days/);
        await tap();
        await bought(3);
      },
    };
  },
};
