import type { Notification } from '@barbershop/core';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { i18n } from '@/i18n';
import type { PushHandler, PushPermission } from './push-messages';

export { onMessage, receive } from './push-messages';

const CHANNEL = 'updates';

// An open app shows each message itself, so a remote copy would be a second one.
Notifications.setNotificationHandler({
  handleNotification: async ({ request: { trigger } }) => {
    const isRemote = trigger && 'type' in trigger && trigger.type === 'push';
    return {
      shouldShowBanner: !isRemote,
      shouldShowList: !isRemote,
      // Android shows no banner for a silent notification.
      shouldPlaySound: !isRemote,
      shouldSetBadge: false,
    };
  },
});

export async function readPermission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } =
    await Notifications.getPermissionsAsync();
  if (status === 'granted') return status;
  // Android 13 says "denied" also before it has ever asked.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function askPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** Where a refusal is taken back. A browser has no such link. */
export const openPermissionSettings: (() => void) | undefined = () =>
  void Linking.openSettings();

/** Asks for permission, and gives the device's APNs or FCM token if it has one. */
export async function registerToken({ mayAsk = true } = {}): Promise<
  string | null
> {
  // Android 13 asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  if (mayAsk && (await readPermission()) === 'undetermined')
    await askPermission();
  if ((await readPermission()) !== 'granted') return null;
  // Android has no token in Expo Go or without Firebase; local display still works.
  const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
  return token && String(token.data);
}

/** Shows a system notification. False when that is not allowed. */
export async function display(notification: Notification): Promise<boolean> {
  if ((await readPermission()) !== 'granted') return false;
  const { id, title, body } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: notification },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

/** Also reports the tap that started the app. */
export function onTap(handler: PushHandler): () => void {
  const open = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data as Notification);
  };
  open(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  return () => taps.remove();
}
