import {
  addClient,
  addPlan,
  grantMembership,
  joinAsClient,
  newEmail,
  succeeds,
} from '../../server/test/fixtures';
import { at, walkIn } from '../support/calendar';
import { agree, button, input, sheet } from '../support/locators';
import { expect } from '../support/test';
import {
  TERMS_CHANGED,
  doneFirst,
  fillIn,
  listed,
  ownerOf,
  seen,
  toasted,
} from './steps';

async function openDuplicates({ page, api, shop, openAs }) {
  const email = newEmail();
  const regular = await addClient(shop, { name: 'Cela', email });
  await joinAsClient(api, shop.salon, { email });
  await openAs(shop.owner, '/clients');
  await button(page, /^Possible duplicates/).click();
  return listed(shop, '/clients', regular);
}

const hasClients = (shop, count) => async () =>
  expect(await ownerOf(shop).list('/clients')).toHaveLength(count);

export const MOVING_IN_ACTIONS = {
  async 'import clients'({ page, shop, openAs }) {
    const text = 'Name\tPhone\nJan\t500000001\nOla\t500000002';
    await openAs(shop.owner, '/clients');
    await button(page, 'Import your clients').click();
    await input(page, 'Paste the cells').fill(text);
    await button(page, 'Preview').click();
    return {
      control: button(page, 'Add 2 clients'),
      told: sheet(page, 'Imported'),
      ...doneFirst(
        () => ownerOf(shop).post('/imports', { kind: 'clients', text }),
        hasClients(shop, 2),
      ),
    };
  },

  async 'enter a running membership'({ page, shop, openAs }) {
    const plan = await addPlan(shop);
    const path = `/clients/${(await addClient(shop)).id}`;
    await openAs(shop.owner, path);
    await button(page, 'Enter a running membership').click();
    await button(page, /^Five visits/).click();
    await input(page, 'Visits left').fill('2');
    const has = async (memberships) =>
      expect(await ownerOf(shop).get(path)).toMatchObject({ memberships });
    return {
      control: button(page, 'Save'),
      told: toasted(page, 'Five visits was entered'),
      stored: () => has([{ visitsLeft: 2 }]),
      async elsewhere(tap) {
        await listed(shop, '/plans', plan).change({
          serviceIds: [shop.cut.id],
        });
        await tap(TERMS_CHANGED);
        await has([]);
      },
    };
  },

  async 'correct a membership'({ page, shop, openAs }) {
    const clientProfileId = (await addClient(shop)).id;
    const membershipId = (await grantMembership(shop, clientProfileId)).id;
    await openAs(shop.owner, `/clients/${clientProfileId}`);
    await button(page, 'Correct Five visits').click();
    await fillIn(page, { 'Visits left': '2', Reason: 'Miscounted' });
    const hasLeft = async (visitsLeft) =>
      expect(
        await succeeds(shop.owner.api.get(`/memberships/${membershipId}`)),
      ).toMatchObject({ visitsLeft });
    return {
      control: button(page, 'Save'),
      told: toasted(page, 'Saved'),
      stored: () => hasLeft(2),
      async elsewhere(tap) {
        await walkIn(shop, '', at('12:00'), { clientProfileId, membershipId });
        await tap('Just changed to: 4');
        await hasLeft(4);
      },
    };
  },

  async 'merge two clients'(scene) {
    const { page, shop } = scene;
    const { change } = await openDuplicates(scene);
    await button(page, 'Review merge').click();
    await agree(page);
    return {
      control: button(page, 'Merge'),
      told: toasted(page, 'The records were merged'),
      stored: hasClients(shop, 1),
      async elsewhere(tap) {
        await change({ notes: 'Her sister' });
        await tap(TERMS_CHANGED);
        await expect(seen(page, 'Her sister')).toBeVisible();
        await hasClients(shop, 2)();
      },
    };
  },

  async 'dismiss a possible duplicate'(scene) {
    const { change } = await openDuplicates(scene);
    return {
      control: button(scene.page, 'Two people'),
      told: seen(scene.page, 'Nothing left to check'),
      ...doneFirst(
        () => change({ notes: 'Her sister' }),
        hasClients(scene.shop, 2),
      ),
    };
  },
};
