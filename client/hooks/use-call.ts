import { Linking } from 'react-native';
import { useToast } from '@/components/toast';
import { shownPhone } from '@/i18n/shown-phone';

/** Dials a number. A tablet that cannot call shows it instead. */
export function useCall() {
  const toast = useToast();
  return (phone: string) =>
    void Linking.openURL(`tel:${phone}`).catch(() =>
      toast({ text: shownPhone(phone) ?? phone }),
    );
}
