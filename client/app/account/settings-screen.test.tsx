import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { api, keychain, openSalon, renderApp } from '@/test';

const press = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

test('signing in keeps the token in the secure store, until signing out', async () => {
  const { owner } = await openSalon(api);
  await renderApp({ path: '/sign-in' });
  await fireEventAsync.changeText(
    await screen.findByLabelText('E-mail'),
    owner.email,
  );
  await fireEventAsync.changeText(
    screen.getByLabelText('Password'),
    owner.password,
  );
  await press('Sign in');
  await screen.findByLabelText('Settings');
  const { token } = JSON.parse(keychain.get('session'));
  expect((await api.as(token).get('/me')).status).toBe(200);

  await renderApp({ path: '/settings' });
  await press('Sign out');
  await waitFor(() => expect(keychain.size).toBe(0));
});

test('the data export goes to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const { owner } = await openSalon(api);
  await renderApp({ account: owner, path: '/settings' });
  await press('Export my data');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(JSON.parse(share.mock.lastCall[0].message).user.email).toBe(
    owner.email,
  );
});
