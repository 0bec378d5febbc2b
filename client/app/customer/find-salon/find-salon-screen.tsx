import { LIMITS, type PublicSalon } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconLine } from '@/components/icon-line';
import { inputKinds } from '@/components/input-kinds';
import { Row, Stack } from '@/components/layout';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useDebounced } from '@/hooks/use-debounced';
import { useMySalons } from '@/hooks/use-salon-of';
import { useWrite } from '@/hooks/use-write';
import { customerApi } from '@/store/api/customer';
import { styles } from './find-salon-styles';
import { InviteForm } from './invite-form';
import { useJoin } from './use-join';

function PublicSalonCard({ salon }: { salon: PublicSalon }) {
  const { t } = useTranslation('customer');
  const { run, busy } = useWrite();
  const [join, sequel] = useJoin();
  const action = useMySalons().some(({ id }) => id === salon.id)
    ? 'open'
    : 'join';
  return (
    <Card>
      <Row gap="md">
        <Stack gap="xs" grow>
          <Text variant="name">{salon.name}</Text>
          <IconLine icon="map-pin" text={salon.city} />
        </Stack>
        <Button
          label={t(`find.${action}`)}
          aria-label={t(`find.${action}Named`, { name: salon.name })}
          kind="tinted"
          compact
          needsConnection
          busy={busy}
          onPress={() =>
            run((steps) => join({ salonId: salon.id }, steps), sequel)
          }
        />
      </Row>
    </Card>
  );
}

function Results({ search }: { search: string }) {
  const { t } = useTranslation('customer');
  const q = useDebounced(search, 250);
  const query = customerApi.useSearchSalonsInfiniteQuery({ query: { q } });
  return (
    <PagedList
      query={query}
      renderItem={(salon) => <PublicSalonCard salon={salon} />}
      header={<Text variant="caption">{t('find.shares')}</Text>}
      empty={
        <EmptyState
          icon="search"
          title={t('find.noMatch')}
          message={t('find.noMatchHint')}
        />
      }
    />
  );
}

/** The first tab of a client who has no salon, and a pushed screen for joining another. */
export function FindSalonScreen({ pushed }: { pushed?: boolean }) {
  const { t } = useTranslation('customer');
  const [search, setSearch] = useState('');
  const words = search.trim();
  return (
    <Screen title={t('find.title')} pushed={pushed} scrolls={false}>
      {!pushed && <Text>{t('find.intro')}</Text>}
      <TextField
        {...inputKinds.search}
        icon="search"
        label={t('find.search')}
        maxLength={LIMITS.nameLength}
        value={search}
        onChangeText={setSearch}
      />
      {words ? (
        <Results search={words} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll}>
          <Stack style={styles.form}>
            <InviteForm />
            <Text variant="caption">{t('find.shares')}</Text>
          </Stack>
        </ScrollView>
      )}
    </Screen>
  );
}
