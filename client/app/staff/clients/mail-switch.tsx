import type { ClientProfile } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/toggle';
import { useOnline } from '@/hooks/use-online';
import { useWrite } from '@/hooks/use-write';
import { clientsApi } from '@/store/api/clients';

/** For a client with no account. The others choose in their own Settings. */
export function MailSwitch({ client }: { client: ClientProfile }) {
  const { t } = useTranslation('contact');
  const online = useOnline();
  const write = useWrite();
  const { id: itemId, salonId } = client;
  if (client.userId || !client.email) return null;
  return (
    <Toggle
      label={t('mail.label')}
      hint={t('mail.hint')}
      value={client.mail}
      disabled={!online || write.busy}
      onChange={(mail) =>
        write.send(clientsApi.endpoints.updateClient, {
          salonId,
          itemId,
          body: { mail },
        })
      }
    />
  );
}
