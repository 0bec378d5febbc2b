import { PASSWORD, newEmail, otherCode } from '../server/test/fixtures';
import { startServerProcess } from '../server/test/launch';
import { requestCode, signInInApp } from './support/accounts';
import { button, input, openTab } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

test('the welcome screen switches language, and offers no sample where there is none', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, /I run a salon/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Polski').click();
  await expect(button(page, /Prowadzę salon/)).toBeVisible();
  await expect(button(page, 'Właściciel')).toHaveCount(0);
});

test('one tap opens the sample salon in each role, in the language chosen', async ({
  page,
}) => {
  // It starts a server of its own.
  test.slow();
  const server = await startServerProcess({
    web: process.env.WEB_DIR,
    sample: 'small',
  });
  try {
    await page.goto(server.url);
    await button(page, 'Polski').click();
    for (const [role, tab] of [
      ['Właściciel', 'Klienci'],
      ['Barber', 'Klienci'],
      ['Klient', 'Karnety'],
    ]) {
      await button(page, role).click();
      await expect(page.getByRole('tab', { name: tab })).toBeVisible();
      await openTab(page, 'Ustawienia');
      await button(page, 'Wyloguj się').click();
    }
  } finally {
    await server.kill();
  }
});

test('sign-up puts each mistake on its field and keeps what was typed', async ({
  page,
  api,
}) => {
  await page.goto('/');
  await button(page, /I'm a client/).click();
  await input(page, 'E-mail').fill('not an address');
  await input(page, 'E-mail').press('Enter');
  await expect(page.getByText(/Enter an e-mail address/)).toBeVisible();

  const code = await requestCode(page, api, newEmail());
  await input(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    /6 digits/,
    /1 to 80 characters/,
    /at least 8/,
    /Please agree/,
  ]);
  await expectAccessible(page);

  await input(page, '6-digit code').fill(otherCode(code));
  await input(page, 'Your name').fill('Ola Zając');
  await input(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await button(page, 'Create account').click();
  await expect(
    page.getByText('That code is wrong or has expired'),
  ).toBeVisible();

  await input(page, '6-digit code').fill(code);
  await button(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: /Find/ })).toBeVisible();
});

test('sign-in refuses a wrong password, and a reset signs in with a new one', async ({
  page,
  api,
  shop,
}) => {
  const { email } = shop.owner;
  await page.goto('/sign-in');
  await signInInApp(page, { email, password: 'not the password' });
  await expect(page.getByText(/address or password is wrong/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Forgot your password?').click();
  await expect(input(page, 'E-mail')).toHaveValue(email);
  expect(page.url()).not.toContain('example.com');
  await input(page, '6-digit code').fill(await requestCode(page, api, email));
  await input(page, 'New password').fill('a new password');
  await button(page, 'Save and sign in').click();
  await expect(button(page, 'New booking')).toBeVisible();
  expect((await shop.owner.api.get('/me')).status).toBe(401);
});

test('a session that the server has ended leads to sign-in', async ({
  page,
  shop,
  openAs,
}) => {
  await shop.owner.api.post('/auth/logout');
  await openAs(shop.owner);
  await expect(page.getByText(/Your session has ended/)).toBeVisible();
  await signInInApp(page, shop.owner);
  await expect(button(page, 'New booking')).toBeVisible();
});

test('sign-in waits for a connection with what was typed', async ({
  page,
  api,
  shop,
}) => {
  await page.goto('/sign-in');
  await expect(button(page, 'Sign in')).toBeEnabled();
  await input(page, 'E-mail').fill(shop.owner.email);
  await input(page, 'Password').fill(shop.owner.password);
  await api.fault('unreachable');
  await input(page, 'Password').press('Enter');
  await expect(button(page, 'Sign in')).toBeDisabled();
  await expect(
    page.getByText("You're offline").filter({ visible: true }).first(),
  ).toBeVisible();
  await api.fault('off');
  await button(page, 'Sign in').click();
  await expect(button(page, 'New booking')).toBeVisible();
});
