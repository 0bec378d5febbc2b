import { field, type ClientProfile } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inputKinds } from '@/components/input-kinds';
import { MoreButton } from '@/components/paged-list';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useDebounced } from '@/hooks/use-debounced';
import { itemsOf } from '@/store/api/base';
import { clientsApi } from '@/store/api/clients';
import { ClientRow } from './client-row';
import { MergeSheet } from './merge-sheet';

interface Props {
  client: ClientProfile;
  /** Skips the search. */
  otherId?: string;
  onMerged: (keptId: string) => void;
  onClose: () => void;
}

/** Finds a client's other record, and then merges the two. */
export function FindDuplicateSheet({ client, otherId, ...sheet }: Props) {
  const { t } = useTranslation(['merging', 'clients']);
  const [typed, setTyped] = useState(client.name.split(' ').at(-1) ?? '');
  const [chosenId, setChosenId] = useState(otherId);
  const query = clientsApi.useListClientsInfiniteQuery({
    salonId: useSalon().id,
    query: { q: useDebounced(typed.trim()) },
  });
  const others = itemsOf(query.data).filter(({ id }) => id !== client.id);

  if (chosenId) {
    return (
      <MergeSheet
        {...sheet}
        clientIds={[client.id, chosenId]}
        onBack={otherId ? undefined : () => setChosenId(undefined)}
      />
    );
  }
  return (
    <Sheet title={t('find')} onClose={sheet.onClose}>
      <TextField
        {...inputKinds.search}
        label={t('otherRecord', { name: client.name })}
        placeholder={t('clients:list.searchHint')}
        icon="search"
        maxLength={field.SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {others.map((other) => (
        <ClientRow
          key={other.id}
          client={other}
          onPress={() => setChosenId(other.id)}
        />
      ))}
      {(!query.data || query.isError) && <NoData query={query} />}
      {query.currentData && others.length === 0 && <Text>{t('noOther')}</Text>}
      <MoreButton query={query} />
    </Sheet>
  );
}
