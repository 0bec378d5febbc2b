import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { http } from '@/services/http';
import { api, openSalon, press, renderApp } from '@/test';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the data export goes to the share sheet', async () => {
  const { owner } = await openSalon(api);
  await renderApp({ account: owner, path: '/settings' });
  await press('Export my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const text = await new File(shareAsync.mock.lastCall[0]).text();
  expect(JSON.parse(text).user.email).toBe(owner.email);
  expect(screen.queryByText('Trial mode')).toBeNull();
});

test('a server with the sample salon is marked as a trial, which Settings explains', async () => {
  const withSample = http.interceptors.response.use((response) => {
    if (response.config.url === '/api/features') response.data.demo = true;
    return response;
  });
  try {
    const { owner } = await openSalon(api);
    await renderApp({ account: owner, path: '/calendar' });
    expect(await screen.findByText('Trial mode')).toBeOnTheScreen();
    await renderApp({ path: '/settings' });
    expect(
      await screen.findByText('Do not run a real salon here'),
    ).toBeOnTheScreen();
  } finally {
    http.interceptors.response.eject(withSample);
  }
});
