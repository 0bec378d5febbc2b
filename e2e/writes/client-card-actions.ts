import {
  addClient,
  addPlan,
  book,
  grantMembership,
  succeeds,
  joinAsClient,
  newEmail,
} from '../../server/test/fixtures';
import { at } from '../support/calendar';
import { act } from '../support/customer';
import { agree, button, input, radio } from '../support/locators';
import { expect } from '../support/test';
import {
  TERMS_CHANGED,
  anAddition,
  anEdit,
  doneFirst,
  listed,
  ownerOf,
  toasted,
  seen,
} from './steps';

async function openMention({ page, shop, openAs }) {
  const son = await addClient(shop, { name: 'Kuba', notes: 'Son of Marek' });
  await ownerOf(shop).remove(
    `/clients/${(await addClient(shop, { name: 'Marek' })).id}`,
  );
  await openAs(shop.owner, '/clients');
  await button(page, /^Notes to check/).click();
  return listed(shop, '/clients', son);
}

export const CLIENT_CARD_ACTIONS = {
  async 'add a client'({ page, shop, openAs }) {
    await openAs(shop.owner, '/clients');
    await button(page, 'Add client').click();
    await input(page, 'Name').fill('Mine');
    return anAddition(page, shop, '/clients', {});
  },

  async 'edit a client'({ page, shop, openAs }) {
    const client = await addClient(shop, { phone: '500000001' });
    await openAs(shop.owner, `/clients/${client.id}`);
    await button(page, 'Edit client').click();
    await input(page, 'Name').fill('Mine');
    return anEdit(page, {
      ...listed(shop, '/clients', client),
      mine: { name: 'Mine' },
      theirs: { notes: 'Allergic to latex', phone: '+48500000002' },
    });
  },

  async 'erase a client'({ page, shop, openAs }) {
    const path = `/clients/${(await addClient(shop)).id}`;
    await openAs(shop.owner, path);
    await button(page, 'Personal data').click();
    await button(page, 'Erase record').click();
    await agree(page);
    return {
      control: button(page, 'Erase for good'),
      told: toasted(page, 'The record was erased'),
      ...doneFirst(
        () => ownerOf(shop).remove(path),
        async () =>
          expect((await ownerOf(shop).get(path)).erasedAt).not.toBeNull(),
      ),
    };
  },

  async 'reword a mention'(scene) {
    const { page } = scene;
    const { read, change } = await openMention(scene);
    await button(page, 'Edit').click();
    await input(page, 'Client notes').fill('Mine');
    return {
      control: button(page, 'Save'),
      told: seen(page, 'Nothing left to check'),
      stored: async () => expect((await read()).notes).toBe('Mine'),
      async elsewhere(tap) {
        const { notes } = await change({ notes: 'Son of Marek. Allergic' });
        await tap(notes);
        expect(await read()).toMatchObject({ notes });
      },
    };
  },

  async 'dismiss a mention'(scene) {
    const { change } = await openMention(scene);
    return {
      control: button(scene.page, 'Dismiss'),
      told: seen(scene.page, 'Nothing left to check'),
      ...doneFirst(
        () => change({ name: 'Jakub' }),
        async () =>
          expect(await ownerOf(scene.shop).list('/mentions')).toEqual([]),
      ),
    };
  },

  async 'block a client'({ page, api, shop, openAs }) {
    const { clientProfile } = await joinAsClient(api, shop.salon);
    await openAs(shop.owner, `/clients/${clientProfile.id}`);
    await button(page, 'Block client').click();
    return {
      ...anEdit(page, {
        ...listed(shop, '/clients', clientProfile),
        mine: { blocked: true },
        theirs: { notes: 'Theirs' },
      }),
      control: button(page, 'Block'),
      told: toasted(page, 'Blocked: Celina Client'),
    };
  },

  async "stop a client's e-mails"({ page, shop, openAs }) {
    const client = await addClient(shop, { email: newEmail() });
    await openAs(shop.owner, `/clients/${client.id}`);
    const toggle = (checked?) =>
      page.getByRole('switch', { name: 'Send e-mails', checked });
    return {
      ...anEdit(page, {
        ...listed(shop, '/clients', client),
        mine: { mail: false },
        theirs: { notes: 'Theirs' },
      }),
      control: toggle(),
      told: toggle(false),
    };
  },

  async 'sell at the desk'({ page, shop, openAs }) {
    const plan = await addPlan(shop);
    const path = `/clients/${(await addClient(shop)).id}`;
    await openAs(shop.owner, path);
    await button(page, 'Sell at the desk').click();
    await radio(page, /^Five visits/).click();
    const soldAt = async (priceMinor) =>
      expect((await ownerOf(shop).get(path)).memberships).toMatchObject([
        { planSnapshot: { priceMinor } },
      ]);
    return {
      control: button(page, /^Record .* as paid/),
      told: toasted(page, 'Five visits is active'),
      stored: () => soldAt(25000),
      async elsewhere(tap) {
        await listed(shop, '/plans', plan).change({ priceMinor: 30000 });
        await tap(TERMS_CHANGED);
        await expect(button(page, /^Record PLN\s300/)).toBeVisible();
        await tap();
        await soldAt(30000);
      },
    };
  },

  async 'refund a membership'({ page, shop, openAs }) {
    const clientProfileId = (await addClient(shop)).id;
    const membershipId = (await grantMembership(shop, clientProfileId)).id;
    await openAs(shop.owner, `/clients/${clientProfileId}`);
    await button(page, 'Refund Five visits').click();
    const refunded = async (refundedMinor) =>
      expect(
        await succeeds(shop.owner.api.get(`/memberships/${membershipId}`)),
      ).toMatchObject({ payment: { refundedMinor } });
    return {
      control: button(page, 'Refund membership'),
      told: toasted(page, /^Refunded/),
      stored: () => refunded(25000),
      async elsewhere(tap) {
        const booking = await book(shop.owner, shop, at('09:00'), {
          clientProfileId,
          membershipId,
        });
        await act(shop.owner, booking, 'complete');
        await tap(TERMS_CHANGED);
        await expect(input(page, 'Amount to refund')).toHaveValue(/^200/);
        await tap();
        await refunded(20000);
      },
    };
  },
};
