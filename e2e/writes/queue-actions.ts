import { joinAsClient } from '../../server/test/fixtures';
import { at, request, stored, walkIn } from '../support/calendar';
import { act } from '../support/customer';
import { button, input } from '../support/locators';
import { expect } from '../support/test';
import { doneFirst, seen, toasted, ownerOf } from './steps';

/** Two bookings in a queue, which is then opened from the calendar's bar. */
async function openQueue({ page, shop, openAs }, bar, bookings) {
  await openAs(shop.owner);
  await button(page, bar).click();
  const are = async (...facts) =>
    expect(
      await Promise.all(bookings.map((booking) => stored(shop, booking))),
    ).toMatchObject(facts);
  const cancelLast = () =>
    act(shop.a.account, bookings[1], 'cancel', { reason: 'Theirs' });
  const theirs = { cancelReason: 'Theirs' };
  return {
    are,
    onAll: (result) => ({
      stored: () => are(result, result),
      async elsewhere(tap) {
        await cancelLast();
        await tap('1 was skipped');
        await are(result, theirs);
      },
    }),
    onLastRow: (result) => ({
      stored: () => are({ version: 1 }, result),
      async elsewhere(tap) {
        await cancelLast();
        await tap('Someone has just changed this');
        await are({ version: 1 }, theirs);
      },
    }),
  };
}

const walkIns = (shop, clocks) =>
  Promise.all(clocks.map((clock) => walkIn(shop, `Jan ${clock}`, at(clock))));

async function openRequests(scene) {
  const { api, shop } = scene;
  const client = await joinAsClient(api, shop.salon);
  const requests = await Promise.all(
    ['12:00', '13:00'].map((clock) => request(shop, client, at(clock))),
  );
  return openQueue(scene, /^2 requests/, requests);
}

const openUnsettled = async (scene) =>
  openQueue(scene, /to close/, await walkIns(scene.shop, ['09:00', '09:30']));

async function openStranded(scene) {
  const bookings = await walkIns(scene.shop, ['12:00', '13:00']);
  await ownerOf(scene.shop).post('/blocks', {
    staffId: scene.shop.a.id,
    startAt: at('09:00'),
    endAt: at('18:00'),
  });
  return openQueue(scene, /to move/, bookings);
}

export const QUEUE_ACTIONS = {
  async 'confirm all requests'(scene) {
    const { onAll } = await openRequests(scene);
    return {
      control: button(scene.page, 'Confirm all 2'),
      told: toasted(scene.page, '2 requests confirmed'),
      ...onAll({ status: 'confirmed' }),
    };
  },

  async 'confirm the last request'(scene) {
    const { onLastRow } = await openRequests(scene);
    return {
      control: button(scene.page, /^Confirm:/).last(),
      told: toasted(scene.page, 'Confirmed:'),
      ...onLastRow({ status: 'confirmed' }),
    };
  },

  async 'mark all completed'(scene) {
    const { onAll } = await openUnsettled(scene);
    return {
      control: button(scene.page, 'Mark all 2 completed'),
      told: toasted(scene.page, '2 visits closed'),
      ...onAll({ status: 'completed' }),
    };
  },

  async 'close the last visit'(scene) {
    const { onLastRow } = await openUnsettled(scene);
    return {
      control: button(scene.page, 'No-show: Jan 09:30'),
      told: toasted(scene.page, 'No-show:'),
      ...onLastRow({ status: 'no_show' }),
    };
  },

  async 'apply the proposals'(scene) {
    const { page, shop } = scene;
    const { are } = await openStranded(scene);
    const bothWith = ({ id: staffId }) => are({ staffId }, { staffId });
    return {
      control: button(page, 'Apply 2 changes'),
      told: toasted(page, '2 bookings changed'),
      stored: () => bothWith(shop.b),
      async elsewhere(tap) {
        await walkIn(shop, 'Quicker', at('13:00'), { staffId: shop.b.id });
        await tap('Nothing was changed');
        await bothWith(shop.a);
      },
    };
  },

  async 'cancel several'(scene) {
    const { page } = scene;
    const { onAll } = await openStranded(scene);
    await button(page, 'Cancel several').click();
    await input(page, 'Reason').fill('Mine');
    await page.getByRole('checkbox', { name: 'All of them' }).check();
    return {
      control: button(page, 'Cancel 2 bookings'),
      told: toasted(page, '2 bookings cancelled'),
      ...onAll({ cancelReason: 'Mine' }),
    };
  },

  async 'tick off a call'(scene) {
    const { page, shop } = scene;
    const bookings = await walkIns(shop, ['12:00']);
    await act(shop.owner, bookings[0], 'cancel', { reason: 'Ill' });
    const { are } = await openQueue(scene, /to call/, bookings);
    return {
      control: button(page, 'Told: Jan 12:00'),
      told: seen(page, 'Everyone has been told'),
      ...doneFirst(
        () => act(shop.a.account, bookings[0], 'called'),
        () => are({ previousStartAt: null }),
      ),
    };
  },
};
