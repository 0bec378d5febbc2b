import { joinAsClient, openSalon } from '../server/test/fixtures';
import { startServerProcess } from '../server/test/launch';
import { signInInApp } from './support/accounts';
import { DESK, PHONE } from './support/browser';
import { at, card, request, stored, toast } from './support/calendar';
import { button, input, openTab, shown } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

for (const [screen, device] of Object.entries({ phone: PHONE, desk: DESK })) {
  test(`the owner blocks a client from a request and from the card, on a ${screen}`, async ({
    api,
    shop,
    openElsewhere,
  }) => {
    const client = await joinAsClient(api, shop.salon);
    await request(shop, client, at('12:00'));
    const other = await request(shop, client, at('12:00', '2027-02-05'));
    const page = await openElsewhere(shop.owner, '/', device);
    await card(page, 'Celina Client').click();
    await button(page, 'Block client').click();
    await expectAccessible(page);
    await button(page, 'Block').click();
    await expect(toast(page)).toContainText('Blocked: Celina Client');
    expect((await stored(shop, other)).status).toBe('cancelled');

    await page.goto(`/clients/${client.clientProfile.id}`);
    await button(page, 'Unblock').click();
    await button(page, 'Block client').click();
    await request(shop, client, at('13:00'));
    await button(page, 'Block').click();
    await expect(
      shown(page, 'This client cannot book or buy here.'),
    ).toBeVisible();
    await expect(request(shop, client, at('14:00'))).rejects.toThrow(
      'client_blocked',
    );
  });
}

test('a stranger cannot lock the owner out, on a known device or a new one', async ({
  page,
  browser,
}) => {
  // It starts a server of its own.
  test.slow();
  const { api, url, kill } = await startServerProcess({
    rateLimits: true,
    web: process.env.WEB_DIR,
  });
  const newDevice = await browser.newPage(PHONE);
  try {
    const { owner } = await openSalon(api);
    const { email } = owner;
    await page.goto(`${url}/sign-in`);
    await signInInApp(page, owner);
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await button(page, 'Sign in').click();
    for (let count = 0; count < 10; count++) {
      await api.post('/auth/login', { email, password: 'a guess' });
      await api.post('/auth/code', { email });
      await api.post('/auth/reset', {
        email,
        code: '000000',
        password: 'a long guess',
      });
    }
    await signInInApp(page, owner);
    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();

    await newDevice.goto(`${url}/sign-in`);
    await signInInApp(newDevice, owner);
    await expect(shown(newDevice, /Too many attempts/)).toBeVisible();
    await button(newDevice, 'Forgot your password?').click();
    await button(newDevice, 'Send code').click();
    await expect(
      shown(newDevice, /Use the link or the long code/),
    ).toBeVisible();
    await newDevice.goto(
      (await api.mail(email)).at(-1).text.match(/http\S+/)[0],
    );
    await input(newDevice, 'New password').fill('a brand new password');
    await button(newDevice, 'Save and sign in').click();
    await expect(button(newDevice, 'New booking')).toBeVisible();
  } finally {
    await newDevice.close();
    await kill();
  }
});
