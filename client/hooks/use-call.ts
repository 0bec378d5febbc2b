import { Linking, Platform } from 'react-native';
import { useToast } from '@/components/toast';
import { shownPhone } from '@/i18n/shown-phone';

/** A tablet that cannot call or text shows the number instead. */
function usePhoneApp() {
  const toast = useToast();
  return (phone: string, url: string) =>
    void Linking.openURL(url).catch(() =>
      toast({ text: shownPhone(phone) ?? phone }),
    );
}

export function useCall() {
  const open = usePhoneApp();
  return (phone: string) => open(phone, `tel:${phone}`);
}

/** Starts a message in the phone's own messaging app. */
export function useTextMessage() {
  const open = usePhoneApp();
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return (phone: string, body = '') =>
    open(phone, `sms:${phone}${separator}body=${encodeURIComponent(body)}`);
}
