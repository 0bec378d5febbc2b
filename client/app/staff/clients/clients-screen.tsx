import { field, type ClientProfile } from '@barbershop/core';
import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { inputKinds, looksLikePhone } from '@/components/input-kinds';
import { PagedList } from '@/components/paged-list';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useCan } from '@/hooks/use-can';
import { useDebounced } from '@/hooks/use-debounced';
import { clientsApi } from '@/store/api/clients';
import { Mentions } from '../mentions/mentions';
import { useStaffNavigation } from '../routes';
import { ImportSheet } from '../tables/import-sheet';
import { ClientRow } from './client-row';
import { ClientSheet } from './client-sheet';
import { AllDuplicates } from './duplicates';

/** What was searched for and not found starts the new client's form. */
function detailsIn(search: string) {
  if (search.includes('@')) return { email: search };
  return looksLikePhone(search) ? { phone: search } : { name: search };
}

export function ClientsScreen() {
  const { t } = useTranslation(['clients', 'common', 'tables']);
  const salonId = useSalon().id;
  const navigation = useStaffNavigation();
  const managesData = useCan('manageClientData');
  const [importing, setImporting] = useState(false);
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState<Partial<ClientProfile>>();
  const q = useDebounced(typed.trim());
  // Each change in the salon reloads every page in use, and the calendar would wait for them.
  const onOtherTab = useNavigationState(
    ({ routes, index }) => routes[index]?.name !== 'Clients',
  );
  const query = clientsApi.useListClientsInfiniteQuery(
    { salonId, query: { q } },
    { skip: onOtherTab },
  );
  // The last results stay while the next are on their way, so that typing does not flicker.
  const currentData =
    query.currentData ?? (query.isFetching ? query.data : undefined);

  const empty = q ? (
    <EmptyState
      icon="search"
      title={t('list.noMatch')}
      message={t('list.noMatchHint')}
    >
      <Button
        label={t('list.addTyped')}
        onPress={() => setAdding(detailsIn(q))}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="users"
      title={t('list.empty')}
      message={t('list.emptyHint')}
    >
      <Button label={t('list.addFirst')} onPress={() => setAdding({})} />
      {managesData && (
        <Button
          label={t('tables:offer')}
          icon="upload"
          kind="outlined"
          onPress={() => setImporting(true)}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      title={t('common:tabs.clients')}
      scrolls={false}
      actions={
        <RoundButton
          icon="plus"
          kind="filled"
          label={t('list.add')}
          onPress={() => setAdding({})}
        />
      }
    >
      <TextField
        {...inputKinds.search}
        label={t('list.search')}
        hideLabel
        placeholder={t('list.searchHint')}
        icon="search"
        maxLength={field.SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
        trailing={
          typed ? (
            <RoundButton
              icon="x"
              kind="plain"
              tone="neutral"
              label={t('list.clear')}
              onPress={() => setTyped('')}
            />
          ) : null
        }
      />
      <Mentions paused={onOtherTab} />
      <PagedList
        // Each search starts at its top.
        key={q}
        query={{ ...query, currentData }}
        renderItem={(client) => (
          <ClientRow
            client={client}
            onPress={() =>
              navigation.navigate('ClientCard', { clientId: client.id })
            }
          />
        )}
        header={managesData && !q ? <AllDuplicates /> : undefined}
        empty={empty}
      />
      {importing && <ImportSheet onClose={() => setImporting(false)} />}
      {adding && (
        <ClientSheet client={adding} onClose={() => setAdding(undefined)} />
      )}
    </Screen>
  );
}
