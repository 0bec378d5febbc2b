import type { NamedAppointment } from '@barbershop/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { NoData } from '@/components/query-state';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { StatusTag } from '@/components/tag';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { useCan } from '@/hooks/use-can';
import { useFormat } from '@/hooks/use-format';
import { asApiError } from '@/services/http';
import { clientsApi } from '@/store/api/clients';
import { colors } from '@/theme/tokens';
import { ClientMemberships } from '../memberships/client-memberships';
import { useOpenCalendar, type StaffRoutes } from '../routes';
import { BlockClient } from './block-client';
import { ClientDataSheet } from './client-data-sheet';
import { ClientSheet } from './client-sheet';
import { Contacts, Notes } from './client-summary';
import { styles } from './clients-styles';
import { DuplicatesOf } from './duplicates';
import { FindDuplicateSheet } from './find-duplicate-sheet';

export function ClientCardScreen({
  route,
  navigation,
}: NativeStackScreenProps<StaffRoutes, 'ClientCard'>) {
  const { t } = useTranslation(['clients', 'merging']);
  const salon = useSalon();
  const format = useFormat(salon);
  const openCalendar = useOpenCalendar();
  const record = { salonId: salon.id, itemId: route.params.clientId };
  const card = clientsApi.useGetClientQuery(record);
  const history = clientsApi.useListClientAppointmentsInfiniteQuery(record);
  const [sheet, setSheet] = useState<'edit' | 'data'>();
  const [merging, setMerging] = useState<{ otherId?: string }>();
  // A record that was merged away on another device must not stay on screen.
  const isGone =
    !merging && card.isError && asApiError(card.error).code === 'not_found';
  const client = isGone ? undefined : card.currentData;
  const seesEveryColumn = useCan('workEveryColumn');
  const managesData = useCan('manageClientData');

  if (!client) {
    return (
      <Screen title={t('card.title')} pushed>
        <NoData query={card} />
      </Screen>
    );
  }

  const actions = (
    <>
      <RoundButton
        icon="edit-2"
        label={t('form.edit')}
        onPress={() => setSheet('edit')}
      />
      {managesData && (
        <RoundButton
          icon="shield"
          label={t('data.title')}
          onPress={() => setSheet('data')}
        />
      )}
    </>
  );
  const bookButton = (
    <Button
      label={t('card.book')}
      icon="calendar"
      disabled={client.blocked}
      needsConnection
      onPress={() => openCalendar({ bookFor: client.id })}
    />
  );
  const header = (
    <Stack>
      {client.erasedAt ? (
        <Notice
          tone="neutral"
          icon="user-x"
          message={t('card.erased', {
            date: format.shortDate(client.erasedAt),
          })}
        />
      ) : (
        <>
          {managesData && (
            <DuplicatesOf
              clientId={client.id}
              onReview={(otherId) => setMerging({ otherId })}
            />
          )}
          <Contacts client={client} />
          <Notes notes={client.notes} onEdit={() => setSheet('edit')} />
          {client.blocked && <BlockClient client={client} />}
        </>
      )}
      <ClientMemberships client={client} />
      {managesData && !client.erasedAt && (
        <Stack gap="none">
          <Button
            label={t('merging:find')}
            icon="git-merge"
            kind="plain"
            compact
            onPress={() => setMerging({})}
          />
          {!client.blocked && <BlockClient client={client} />}
        </Stack>
      )}
      <Text variant="section" style={styles.heading}>
        {t(seesEveryColumn ? 'card.history' : 'card.ownHistory')}
      </Text>
    </Stack>
  );
  const bookingRow = (booking: NamedAppointment) => (
    <ListRow
      title={format.moment(booking.startAt)}
      subtitle={`${serviceNamesOf(booking)} · ${booking.staffName}`}
      trailing={<StatusTag status={booking.status} />}
      onPress={() =>
        openCalendar({
          date: format.dateOf(booking.startAt),
          booking: booking.id,
        })
      }
    />
  );

  return (
    <Screen
      title={client.name}
      pushed
      scrolls={false}
      {...(!client.erasedAt && { actions, footer: bookButton })}
    >
      <PagedList
        query={history}
        header={header}
        renderItem={bookingRow}
        empty={<Text color={colors.secondary}>{t('card.noHistory')}</Text>}
      />
      {sheet === 'edit' && (
        <ClientSheet client={client} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'data' && (
        <ClientDataSheet client={client} onClose={() => setSheet(undefined)} />
      )}
      {merging && (
        <FindDuplicateSheet
          client={client}
          otherId={merging.otherId}
          onMerged={(clientId) => {
            setMerging(undefined);
            navigation.setParams({ clientId });
          }}
          onClose={() => setMerging(undefined)}
        />
      )}
    </Screen>
  );
}
