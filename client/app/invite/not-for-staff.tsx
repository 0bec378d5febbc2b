import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/toast';
import { useOpenedInvite } from './opened-invite';

/** Staff try their own QR code, and should learn why nothing follows. */
export function InviteIsNotForStaff() {
  const { t } = useTranslation('invite');
  const toast = useToast();
  const { code, forget } = useOpenedInvite();
  useEffect(() => {
    if (!code) return;
    forget();
    toast({ text: t('forClients') });
  }, [code, forget, t, toast]);
  return null;
}
