/** Taps that only open something. A second one must not act on what has appeared. */
import { addClient, joinAsClient, signUp } from '../server/test/fixtures';
import { DESK, PHONE } from './support/browser';
import { at, card, request, walkIn } from './support/calendar';
import { goToTimes, member } from './support/customer';
import { button, input, radio, sheet } from './support/locators';
import { spotOf, tapTwice } from './support/taps';
import { expect, test } from './support/test';

/** Each gives the control, and what one tap on it shows. */
const OPENINGS = {
  async 'Delete account'({ page, shop, openAs }) {
    await openAs(shop.owner, '/settings');
    return [button(page, 'Delete account'), button(page, 'Close the salon')];
  },
  async 'Erase record'({ page, shop, openAs }) {
    await openAs(shop.owner, `/clients/${(await addClient(shop)).id}`);
    await button(page, 'Personal data').click();
    return [button(page, 'Erase record'), button(page, 'Erase for good')];
  },
  async Refund({ page, api, shop, openAs }) {
    const { client } = await member(api, shop);
    await openAs(shop.owner, `/clients/${client.clientProfile.id}`);
    return [button(page, /^Refund/), sheet(page).getByRole('textbox')];
  },
  async 'a started booking'({ page, shop, openAs }) {
    await walkIn(shop, 'Jan', at('09:45'));
    await openAs(shop.owner);
    return [card(page, 'Jan'), button(page, 'No-show')];
  },
  async 'Book again'({ page, shop, openAs }) {
    await walkIn(shop, 'Jan', at('09:30'));
    await openAs(shop.owner);
    await card(page, 'Jan').click();
    return [button(page, 'Book again'), button(page, /^Book Mon 1 Mar/)];
  },
  async "a client card's Book"({ page, shop, openAs }) {
    await openAs(shop.owner, `/clients/${(await addClient(shop)).id}`);
    return [button(page, 'Book'), sheet(page)];
  },
  async "Continue in a client's Book"({ page, api, shop, openAs }) {
    await openAs(await joinAsClient(api, shop.salon));
    await goToTimes(page);
    await radio(page, '10:00').click();
    return [button(page, /^Continue/), button(page, 'Request booking')];
  },
  async "a client's late Cancel"({ page, api, shop, openAs }) {
    const { client, membershipId } = await member(api, shop);
    await request(shop, client, at('15:00'), { membershipId });
    await openAs(client);
    await button(page, /^Cut/).click();
    return [
      button(page, 'Cancel appointment'),
      sheet(page).getByText(/as used/),
    ];
  },
  async 'Continue in set-up'({ page, api, openAs }) {
    await openAs(await signUp(api, 'owner'));
    await input(page, 'Salon name').fill('Soho');
    await input(page, 'City').fill('Łódź');
    return [button(page, 'Continue'), page.getByText(/^Step 2 of/)];
  },
};

for (const [screen, device] of Object.entries({ phone: PHONE, desk: DESK })) {
  test.describe(`on a ${screen}`, () => {
    test.use(device);
    for (const [name, prepare] of Object.entries(OPENINGS)) {
      test(`two taps on ${name} do what one does`, async ({
        page,
        api,
        shop,
        openAs,
      }) => {
        const [control, opened] = await prepare({ page, api, shop, openAs });
        const tap = await spotOf(page, control);
        const methods = new Set(['GET']);
        page.on('request', (sent) => methods.add(sent.method()));
        await tapTwice(page, tap, () => expect(opened).toBeVisible());
        await expect(opened).toBeVisible();
        expect([...methods]).toEqual(['GET']);
      });
    }
  });
}
