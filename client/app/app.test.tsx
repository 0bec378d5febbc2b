import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  NOW,
  addClient,
  api,
  book,
  keychain,
  openSalon,
  press,
  renderApp,
  stored,
  untilStored,
} from '@/test';
import { quitApp } from '@/test/render-app';

async function expectNothingKept() {
  await waitFor(async () => expect(await stored()).toBe('[]'));
  await waitFor(() => expect(keychain.size).toBe(0));
}

let shop;
beforeEach(async () => {
  shop = await openSalon(api);
});

test('keeps the token in the secure store alone, and signs in with it after a restart', async () => {
  await renderApp({ path: '/sign-in' });
  await userEvent.paste(
    await screen.findByLabelText('E-mail'),
    shop.owner.email,
  );
  await userEvent.paste(screen.getByLabelText('Password'), shop.owner.password);
  await press('Sign in');
  await untilStored(shop.salon.id);

  const { token } = JSON.parse(keychain.get('session'));
  expect((await api.as(token).get('/me')).body.id).toBe(shop.owner.user.id);
  expect(await stored()).not.toContain(token);
  await renderApp();
  expect(await screen.findByLabelText('Clients')).toBeOnTheScreen();
});

test('asks for sign-in when the server has ended the session', async () => {
  await renderApp({ account: shop.owner });
  await untilStored(shop.salon.id);
  await shop.owner.api.post('/auth/logout');
  await renderApp();
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  await expectNothingKept();
});

test('wipes the cache and ends the session at sign-out', async () => {
  await renderApp({ account: shop.owner, path: '/settings' });
  await untilStored(shop.salon.id);
  await press('Sign out');
  expect(await screen.findByText('I run a salon')).toBeOnTheScreen();
  await expectNothingKept();
  expect((await shop.owner.api.get('/me')).status).toBe(401);
});

test('ends a session at the next start after an offline sign-out, keeping no token meanwhile', async () => {
  await renderApp({ account: shop.owner, path: '/settings' });
  await untilStored(shop.salon.id);
  await api.fault('unreachable');
  await press('Sign out');
  await waitFor(() =>
    expect([...keychain.keys()]).toEqual(['sessions-to-end']),
  );
  expect(keychain.get('sessions-to-end')).toMatch(/^[\da-f-]{36}$/);
  await quitApp();

  await api.fault('off');
  expect((await shop.owner.api.get('/me')).status).toBe(200);
  await renderApp();
  await expectNothingKept();
  expect((await shop.owner.api.get('/me')).status).toBe(401);
});

test("shows the day's bookings after a cold start with no connection", async () => {
  const client = await addClient(shop);
  await book(shop.owner, shop, NOW, { clientProfileId: client.id });
  await renderApp({ account: shop.owner });
  await untilStored(client.name);
  await api.fault('unreachable');

  await renderApp({ path: '/calendar?view=list&date=2027-02-01' });
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await screen.findByText(client.name)).toBeOnTheScreen();
});
