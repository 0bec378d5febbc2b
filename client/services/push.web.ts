import type { Notification as Message } from '@barbershop/core';
import { createChannel, type PushPermission } from './push-messages';

export { onMessage, receive } from './push-messages';

const taps = createChannel();

export const onTap = taps.listen;

export async function readPermission(): Promise<PushPermission> {
  // Safari on an iPhone has no notifications in a tab.
  if (!('Notification' in window)) return 'denied';
  const { permission } = Notification;
  return permission === 'default' ? 'undetermined' : permission;
}

export async function askPermission(): Promise<void> {
  await Notification.requestPermission();
}

export const openPermissionSettings = undefined;

/** A browser has no device token, and asks for permission only after a click. */
export const registerToken = async () => null;

export async function display(message: Message): Promise<boolean> {
  if ((await readPermission()) !== 'granted') return false;
  try {
    const { title, body, id: tag } = message;
    const shown = new Notification(title, { body, tag });
    shown.onclick = () => {
      window.focus();
      shown.close();
      taps.emit(message);
    };
    return true;
  } catch {
    // Chrome on Android grants the permission, and then refuses the constructor.
    return false;
  }
}
