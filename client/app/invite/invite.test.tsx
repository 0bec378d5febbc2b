import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { api, openSalon, press, renderApp, signUp } from '@/test';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

test("a link opens a client's app on the way into that salon", async () => {
  const { salon } = await openSalon(api);
  const account = await signUp(api, 'client');
  await renderApp({ account, path: `/join/${salon.inviteCode}` });
  await screen.findByText('Join Sharp Corner');
  await press('Join the salon');
  expect(await screen.findByText('Sharp Corner')).toBeOnTheScreen();
});

test("the QR code goes to the print dialog, with the salon's name as text", async () => {
  const { owner, salon } = await openSalon(api, { name: '<b>Cuts</b>' });
  await renderApp({ account: owner, path: '/salon' });
  await press('QR code');
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ html }] = printAsync.mock.calls[0];
  expect(html).toContain(`/join/${salon.inviteCode}`);
  expect(html).toContain('&lt;b&gt;Cuts');
});
