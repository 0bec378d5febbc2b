import { field } from '@barbershop/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useSalon } from '@/hooks/use-account';
import { useDebounced } from '@/hooks/use-debounced';
import { itemsOf } from '@/store/api/base';
import { clientsApi } from '@/store/api/clients';

const PAUSE_MS = 300;
const MOST_SHOWN = 3;
const WHOLE_PHONE = /^\D*(\d\D*){8,15}$/;

function useClientsWith(typed: string, isWhole: (text: string) => boolean) {
  const salonId = useSalon().id;
  const q = useDebounced(typed.trim(), PAUSE_MS);
  const request = isWhole(q) ? { salonId, query: { q } } : skipToken;
  return itemsOf(clientsApi.useListClientsInfiniteQuery(request).currentData);
}

interface Props {
  phone: string;
  email: string;
  onOpen: (clientId: string) => void;
}

/** Names the clients who have this phone or address already. Relatives share them, so it stops nothing. */
export function DuplicateHint({ phone, email, onOpen }: Props) {
  const { t } = useTranslation('clients');
  const byPhone = useClientsWith(phone, (text) => WHOLE_PHONE.test(text));
  const byEmail = useClientsWith(
    email,
    (text) => field.email.safeParse(text).success,
  ).filter((client) => client.email === email.trim().toLowerCase());
  const matches = new Map(
    [...byPhone, ...byEmail].map(({ id, name }) => [id, name]),
  );
  if (matches.size === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="users"
      message={t('duplicate.title')}
      detail={t('duplicate.detail')}
    >
      {[...matches].slice(0, MOST_SHOWN).map(([id, name]) => (
        <Button
          key={id}
          label={t('duplicate.open', { name })}
          kind="outlined"
          compact
          onPress={() => onOpen(id)}
        />
      ))}
    </Notice>
  );
}
