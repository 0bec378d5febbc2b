import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { api, book, joinAsClient, openSalon, renderApp } from '@/test';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
/** What Android 13 reports before its first question, and after one refusal. */
const NOT_YET = { status: 'denied', granted: false, canAskAgain: true };

const permit = (answer) =>
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

let shop;
let client;

const tokens = async () => (await client.api.get('/me')).body.pushTokens;

async function confirmedBooking() {
  const { id } = await book(client, shop, '2027-02-09T09:00:00.000Z');
  await shop.owner.api.patch(`/appointments/${id}`, { action: 'confirm' });
}

async function listedNotification() {
  await confirmedBooking();
  return (await client.api.get('/me/notifications')).body.items[0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  permit(GRANTED);
  Notifications.requestPermissionsAsync.mockReset();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'a-token' });
  shop = await openSalon(api);
  client = await joinAsClient(api, shop.salon);
});

test('asks for permission, and then registers the device', async () => {
  permit(NOT_YET);
  Notifications.requestPermissionsAsync.mockImplementation(() =>
    permit(GRANTED),
  );
  await renderApp({ account: client });
  await waitFor(async () => expect(await tokens()).toEqual(['a-token']));
});

test('does not ask again on each return, and registers once allowed in the system', async () => {
  permit(NOT_YET);
  await renderApp({ account: client, path: '/settings' });
  await screen.findByText('Notifications are off on this device');
  const returnToApp = () =>
    act(async () => {
      for (const [event, listener] of AppState.addEventListener.mock.calls)
        if (event === 'change') listener('active');
    });
  await returnToApp();
  permit(GRANTED);
  await returnToApp();
  await waitFor(async () => expect(await tokens()).toEqual(['a-token']));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Notifications are off on this device')).toBeNull();
});

test('leads to the system settings when notifications are blocked', async () => {
  permit(BLOCKED);
  await renderApp({ account: client, path: '/settings' });
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('shows a push where there is no device token, and opens its booking on a tap', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Expo Go'));
  const requests = jest.spyOn(globalThis, 'fetch');
  await renderApp({ account: client });
  await waitFor(() =>
    expect(
      requests.mock.calls.map(([request]) => request.url).join(),
    ).toContain('pushes?since='),
  );
  requests.mockRestore();
  await confirmedBooking();

  const shown = Notifications.scheduleNotificationAsync;
  await waitFor(() => expect(shown).toHaveBeenCalledTimes(1));
  const [{ content }] = shown.mock.lastCall;
  expect(content.title).toBe('Appointment confirmed');
  const [onTap] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap(tapOn(content.data)));
  expect(await screen.findByText('Cancel appointment')).toBeOnTheScreen();
  expect(await tokens()).toEqual([]);
});

test('opens the booking of the notification that started the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(
    tapOn(await listedNotification()),
  );
  await renderApp({ account: client });
  expect(await screen.findByText('Cancel appointment')).toBeOnTheScreen();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('ignores a notification left by another account', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(
    tapOn(await listedNotification()),
  );
  await renderApp({ account: await joinAsClient(api, shop.salon) });
  expect(await screen.findByText('Nothing booked')).toBeOnTheScreen();
  expect(screen.queryByText('My appointments')).toBeNull();
});
