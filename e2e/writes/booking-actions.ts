import {
  at,
  card,
  longPress,
  request,
  stored,
  storedDay,
  toast,
  walkIn,
} from '../support/calendar';
import { act, member } from '../support/customer';
import { button, input, radio } from '../support/locators';
import { expect } from '../support/test';
import { TERMS_CHANGED, doneFirst, listed, seen, toasted } from './steps';

const NOT_DONE = 'someone else changed it first';
const checkbox = (page, name, checked?) =>
  page.getByRole('checkbox', { name, checked });

/** Opens a booking's detail. `takes` describes an action on it that must not pass another device's. */
async function open({ page, shop, openAs }, booking, name = 'Jan') {
  await openAs(shop.owner);
  await card(page, name).click();
  await expect(seen(page, 'History')).toBeAttached();
  const is = (facts) => async () =>
    expect(await stored(shop, booking)).toMatchObject(facts);
  return {
    is,
    takes: (control, told, result) => ({
      control,
      told,
      stored: is(result),
      async elsewhere(tap) {
        const { version } = await act(shop.a.account, booking, 'edit', {
          note: 'Theirs',
        });
        await tap(NOT_DONE);
        await is({ version })();
      },
    }),
  };
}

const openWalkIn = async (scene, clock) =>
  open(scene, await walkIn(scene.shop, 'Jan', at(clock)));

const bookedOn = async (shop, date?) =>
  (await storedDay(shop, date)).appointments;

export const BOOKING_ACTIONS = {
  async 'book a walk-in'({ page, shop, openAs }) {
    await openAs(shop.owner);
    await longPress(page, 'A', '11:00');
    await input(page, 'Client').fill('Jan');
    await button(page, 'Add “Jan”').click();
    const bookedAt = async (priceMinor) =>
      expect(await bookedOn(shop)).toMatchObject([
        { clientName: 'Jan', priceMinor },
      ]);
    return {
      control: button(page, /^Book 11:00/),
      told: toasted(page, 'Booked Jan'),
      stored: () => bookedAt(6000),
      async elsewhere(tap) {
        await listed(shop, '/services', shop.cut).change({
          priceMinor: 9000,
          durationMin: 45,
        });
        await tap(TERMS_CHANGED);
        await expect(button(page, /^Book 11:00–11:45/)).toBeVisible();
        await tap();
        await bookedAt(9000);
      },
    };
  },

  async 'book again'(scene) {
    const { page, shop } = scene;
    const inFourWeeks = '2027-03-01';
    await openWalkIn(scene, '09:30');
    await button(page, 'Book again').click();
    const only = async (clientName) =>
      expect(await bookedOn(shop, inFourWeeks)).toMatchObject([{ clientName }]);
    return {
      control: button(page, /^Book Mon 1 Mar/),
      told: toasted(page, 'Booked Jan'),
      stored: () => only('Jan'),
      async elsewhere(tap) {
        await walkIn(shop, 'Quicker', at('09:30', inFourWeeks));
        await tap('That time was just taken');
        await only('Quicker');
      },
    };
  },

  async 'confirm a request'(scene) {
    const { page, api, shop } = scene;
    const { client } = await member(api, shop);
    const { takes } = await open(
      scene,
      await request(shop, client, at('12:00')),
      'Celina Client',
    );
    return takes(button(page, 'Confirm'), toasted(page, 'Confirmed'), {
      status: 'confirmed',
    });
  },

  async 'mark an arrival'(scene) {
    const { takes } = await openWalkIn(scene, '11:00');
    return takes(
      checkbox(scene.page, 'Arrived'),
      checkbox(scene.page, 'Arrived', true),
      { arrivedAt: expect.any(String) },
    );
  },

  async 'mark completed'(scene) {
    const { takes } = await openWalkIn(scene, '09:45');
    return takes(
      button(scene.page, 'Mark completed'),
      toasted(scene.page, 'Completed'),
      { status: 'completed' },
    );
  },

  async 'mark a no-show'(scene) {
    const { takes } = await openWalkIn(scene, '09:45');
    return takes(
      button(scene.page, 'No-show'),
      toasted(scene.page, 'No-show'),
      { status: 'no_show' },
    );
  },

  async 'undo from a toast'(scene) {
    const { page, shop } = scene;
    const booking = await walkIn(shop, 'Jan', at('09:45'));
    const { is } = await open(scene, booking);
    await button(page, 'No-show').click();
    return {
      control: button(toast(page), 'Undo'),
      told: toasted(page, /^Undone/),
      stored: is({ status: 'confirmed', version: 3 }),
      async elsewhere(tap) {
        for (const action of ['undo', 'complete'])
          await act(shop.a.account, booking, action);
        await tap('Not undone');
        await is({ status: 'completed' })();
      },
    };
  },

  async 'give a visit back'(scene) {
    const { page, api, shop } = scene;
    const { client, membershipId } = await member(api, shop);
    const booking = await walkIn(shop, '', at('09:45'), {
      clientProfileId: client.clientProfile.id,
      membershipId,
    });
    await act(shop.owner, booking, 'no-show');
    const { is } = await open(scene, booking, 'Celina Client');
    return {
      control: button(page, 'Give the visit back'),
      told: toasted(page, 'Visit given back'),
      ...doneFirst(
        () => act(shop.owner, booking, 'return-visit'),
        is({ membership: { visitsLeft: 5 } }),
      ),
    };
  },

  async 'move a booking'(scene) {
    const { page } = scene;
    const { takes } = await openWalkIn(scene, '11:00');
    await button(page, 'Reschedule').click();
    await radio(page, '12:00').click();
    return takes(button(page, /^Move to/), toasted(page, 'Moved to'), {
      startAt: at('12:00'),
      version: 2,
    });
  },

  async 'cancel as the salon'(scene) {
    const { page, shop } = scene;
    const booking = await walkIn(shop, 'Jan', at('11:00'));
    const { is } = await open(scene, booking);
    await button(page, 'Cancel').click();
    await radio(page, /^The salon/).click();
    await input(page, 'Reason').fill('Mine');
    return {
      control: button(page, 'Cancel booking'),
      told: toasted(page, 'Cancelled: Jan'),
      stored: is({ cancelReason: 'Mine' }),
      async elsewhere(tap) {
        await act(shop.a.account, booking, 'cancel', { reason: 'Theirs' });
        await tap(NOT_DONE);
        await is({ cancelReason: 'Theirs' })();
      },
    };
  },

  async 'change the amount to pay'(scene) {
    const { page } = scene;
    const { takes } = await openWalkIn(scene, '11:00');
    await button(page, /^Edit/).click();
    await input(page, 'Amount to pay').fill('45');
    return takes(button(page, 'Save'), seen(page, /To pay PLN\s45/), {
      toPayMinor: 4500,
      version: 2,
    });
  },

  async 'add an extra service'(scene) {
    const { page } = scene;
    const { takes } = await openWalkIn(scene, '11:00');
    await button(page, 'Add a service').click();
    return takes(button(page, 'Combo · 60'), seen(page, /To pay PLN\s160/), {
      durationMin: 90,
      version: 2,
    });
  },

  async 'write a note on a booking'(scene) {
    const { page } = scene;
    const { takes } = await openWalkIn(scene, '11:00');
    await button(page, 'Add a note').click();
    await page.getByRole('textbox').fill('Mine');
    const action = takes(button(page, 'Save'), button(page, 'Note: Mine'), {
      note: 'Mine',
    });
    return {
      ...action,
      async elsewhere(tap) {
        await action.elsewhere(tap);
        await expect(seen(page, 'Theirs')).toBeVisible();
        await expect(page.getByRole('textbox')).toHaveValue('Mine');
      },
    };
  },

  async 'run late'(scene) {
    const { page, shop } = scene;
    const next = await walkIn(shop, 'Next', at('10:30'));
    await openWalkIn(scene, '10:00');
    await button(page, 'Running late').click();
    await radio(page, '+10').click();
    const nextStarts = async (clock) =>
      expect((await stored(shop, next)).startAt).toBe(at(clock));
    return {
      control: button(page, /^Move \d booking/),
      told: toasted(page, 'A is 10 min late'),
      stored: () => nextStarts('10:40'),
      async elsewhere(tap) {
        await walkIn(shop, 'Unseen', at('11:00'));
        await tap('Nothing was moved');
        await expect(button(page, 'Move 2 bookings')).toBeVisible();
        await nextStarts('10:30');
      },
    };
  },
};
