import { endpoints, type Notification } from '@barbershop/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { useLongPoll } from '@/hooks/use-long-poll';
import { useOnline } from '@/hooks/use-online';
import * as push from '@/services/push';
import { onWake } from '@/services/wake-events';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api/base';
import { notificationsApi } from '@/store/api/notifications';

const { registerPushToken } = notificationsApi.endpoints;

/** Again after each return to the app: permission may have been given in the system's settings. */
function useDeviceToken() {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!online) return;
    let sent: string | null = null;
    const register = async () => {
      // Closing Android's own question is a return to the app too.
      const mayAsk = !hasAsked.current;
      hasAsked.current = true;
      const token = await push.registerToken({ mayAsk });
      if (token === null || token === sent) return;
      sent = token;
      await dispatch(
        registerPushToken.initiate({ body: { token } }, { track: false }),
      );
    };
    void register();
    return onWake(register);
  }, [dispatch, online]);
}

/** Receives the account's pushes for as long as it is mounted. `onOpen` gets the one that was tapped. */
export function usePushes(onOpen: (notification: Notification) => void) {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const user = useUser();

  const show = useEffectEvent(async (notification: Notification) => {
    dispatch(api.util.invalidateTags(['Notifications']));
    // The calendar follows changes by itself, and a toast there could replace an Undo.
    if (user.role !== 'client') return void push.display(notification);
    dispatch(api.util.invalidateTags(['Bookings', 'Memberships']));
    if (await push.display(notification)) return;
    toast({
      text: notification.title,
      actions: [{ label: t('view'), onPress: () => onOpen(notification) }],
    });
  });

  // The system's list may still hold messages for the account that was here before.
  const open = useEffectEvent((notification: Notification) => {
    if (notification.userId === user.id) onOpen(notification);
  });

  useEffect(() => push.onMessage((message) => void show(message)), []);
  useEffect(() => push.onTap((message) => open(message)), []);
  useDeviceToken();
  useLongPoll(
    endpoints.waitForPushes,
    (previous) => ({
      query: { since: previous?.position, stamp: previous?.stamp },
    }),
    ({ items, stamp }, previous) => {
      if (previous && stamp !== previous.stamp)
        dispatch(
          api.util.invalidateTags([
            'Salon',
            'Bookings',
            'Memberships',
            'Notifications',
          ]),
        );
      items.forEach(push.receive);
    },
  );
}
