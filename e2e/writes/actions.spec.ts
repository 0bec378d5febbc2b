/**
 * Every action that writes, tried with a second tap, a second device and a lost answer.
 * An action goes up to its last tap, and gives:
 * - `control`: what that tap is on;
 * - `told`: what the user sees once it has worked;
 * - `stored`: checks that it happened, and once;
 * - `elsewhere`: changes the same thing on another device, taps, and checks that nothing is lost;
 * - `requests` and `losing`, where it sends more than one: how many, and whose answer to lose.
 */
import { DESK, PHONE } from '../support/browser';
import {
  loseAnswer,
  recordWrites,
  stayBehind,
  tapRepeatedly,
} from '../support/mishaps';
import { expect, test } from '../support/test';
import { ACCOUNT_ACTIONS } from './account-actions';
import { BLOCK_ACTIONS } from './block-actions';
import { BOOKING_ACTIONS } from './booking-actions';
import { CLIENT_CARD_ACTIONS } from './client-card-actions';
import { CUSTOMER_ACTIONS } from './customer-actions';
import { MOVING_IN_ACTIONS } from './moving-in-actions';
import { QUEUE_ACTIONS } from './queue-actions';
import { SALON_ACTIONS } from './salon-actions';
import { seen } from './steps';

const ACTIONS = {
  ...ACCOUNT_ACTIONS,
  ...BLOCK_ACTIONS,
  ...BOOKING_ACTIONS,
  ...CLIENT_CARD_ACTIONS,
  ...CUSTOMER_ACTIONS,
  ...MOVING_IN_ACTIONS,
  ...QUEUE_ACTIONS,
  ...SALON_ACTIONS,
};

const MISHAPS = {
  async 'a second tap'(page, prepare) {
    const { control, told, stored, requests = 1 } = await prepare();
    const writes = recordWrites(page);
    await tapRepeatedly(page, control, () => expect(told).toBeVisible());
    await stored();
    expect(writes).toHaveLength(requests);
  },

  async 'a second device'(page, prepare) {
    await stayBehind(page);
    const { control, told, elsewhere } = await prepare();
    await expect(control).toBeEnabled();
    await elsewhere(async (refusal?) => {
      await control.click();
      await expect(refusal ? seen(page, refusal) : told).toBeVisible();
    });
  },

  async 'a lost answer'(page, prepare) {
    const { control, told, stored, losing } = await prepare();
    const { release } = await loseAnswer(page, losing);
    await control.click();
    await expect(seen(page, 'No answer yet').or(told).first()).toBeVisible();
    release();
    await expect(told).toBeVisible();
    await expect(seen(page, 'No answer yet')).toBeHidden();
    await stored();
  },
};

for (const [screen, device] of Object.entries({ phone: PHONE, desk: DESK })) {
  test.describe(`on a ${screen}`, () => {
    test.use(device);
    for (const [action, prepare] of Object.entries(ACTIONS)) {
      for (const [mishap, tryWith] of Object.entries(MISHAPS)) {
        test(`${action}, with ${mishap}`, ({ page, api, shop, openAs }) =>
          tryWith(page, () => prepare({ page, api, shop, openAs })));
      }
    }
  });
}
