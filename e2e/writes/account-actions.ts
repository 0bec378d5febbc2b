import {
  joinAsClient,
  succeeds,
  PASSWORD,
  newEmail,
  signUp,
} from '../../server/test/fixtures';
import { requestCode } from '../support/accounts';
import { agree, button, input } from '../support/locators';
import { expect } from '../support/test';
import { anEdit, doneFirst, ownerOf, toasted, fillIn, seen } from './steps';

const accountOf = ({ api }) => ({
  read: () => succeeds(api.get('/me')),
  change: (body) => succeeds(api.patch('/me', body)),
});

const signsIn = (api, email, password) => () =>
  succeeds(api.post('/auth/login', { email, password }));

export const ACCOUNT_ACTIONS = {
  async 'sign up'({ page, api }) {
    const email = newEmail();
    await page.goto('/');
    await button(page, /I'm a client/).click();
    const code = await requestCode(page, api, email);
    await fillIn(page, {
      '6-digit code': code,
      'Your name': 'Mine',
      Password: PASSWORD,
    });
    await page.getByRole('checkbox', { name: /I agree/ }).click();
    return {
      control: button(page, 'Create account'),
      told: seen(page, 'Join your salon'),
      stored: signsIn(api, email, PASSWORD),
      async elsewhere(tap) {
        const password = 'another password';
        await succeeds(
          api.post('/auth/signup', {
            email,
            code,
            password,
            displayName: 'Theirs',
            role: 'client',
            consent: true,
          }),
        );
        await tap('That code is wrong or has expired');
        await signsIn(api, email, password)();
      },
    };
  },

  async 'reset a password'({ page, api }) {
    const { email } = await signUp(api, 'client');
    await page.goto('/');
    await button(page, 'Sign in').click();
    await button(page, /^Forgot/).click();
    const code = await requestCode(page, api, email);
    await fillIn(page, { '6-digit code': code, 'New password': 'my password' });
    return {
      control: button(page.getByRole('form'), /sign in$/i),
      told: seen(page, 'Join your salon'),
      stored: signsIn(api, email, 'my password'),
      async elsewhere(tap) {
        const password = 'another password';
        await succeeds(api.post('/auth/reset', { email, code, password }));
        await tap('That code is wrong or has expired');
        await signsIn(api, email, password)();
      },
    };
  },

  async 'edit the profile'({ page, shop, openAs }) {
    await openAs(shop.owner, '/settings');
    await button(page, /^Olga Owner/).click();
    await input(page, 'Your name').fill('Mine');
    return anEdit(page, {
      ...accountOf(shop.owner),
      mine: { displayName: 'Mine' },
      theirs: { phone: '+48500000001' },
    });
  },

  async 'switch off a kind of message'({ page, shop, openAs }) {
    await openAs(shop.owner, '/settings');
    const { read, change } = accountOf(shop.owner);
    const toggle = (checked?) =>
      page.getByRole('switch', { name: 'Booking updates', checked });
    const isSetTo = (notifications) =>
      expect.poll(read).toMatchObject({ notifications });
    return {
      control: toggle(),
      told: toggle(false),
      stored: () => isSetTo({ bookingUpdates: false }),
      async elsewhere(tap) {
        await change({ notifications: { email: false } });
        await tap();
        await isSetTo({ bookingUpdates: false, email: false });
      },
    };
  },

  async 'close the salon'({ page, shop, openAs }) {
    await openAs(shop.owner, '/settings');
    await button(page, 'Delete account').click();
    await agree(page);
    return {
      control: button(page, 'Close the salon'),
      told: button(page, 'Delete my account'),
      ...doneFirst(
        () => ownerOf(shop).post('/close'),
        async () =>
          expect((await ownerOf(shop).get('')).closedAt).not.toBeNull(),
      ),
    };
  },

  async 'delete an account'({ page, api, shop, openAs }) {
    const client = await joinAsClient(api, shop.salon);
    await openAs(client, '/settings');
    await button(page, 'Delete account').click();
    await agree(page);
    return {
      control: button(page, 'Delete my account'),
      told: toasted(page, 'Your account has been deleted'),
      stored: async () =>
        expect((await client.api.get('/me')).status).toBe(401),
      async elsewhere(tap) {
        await succeeds(client.api.delete('/me'));
        await tap(/session has ended/i);
      },
    };
  },
};
