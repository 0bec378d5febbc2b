import type { ListedAppointment } from '@barbershop/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Row, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { StatusTag } from '@/components/tag';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { serviceNamesOf } from '@/hooks/use-bill-wording';
import { useDebounced } from '@/hooks/use-debounced';
import { useFormat } from '@/hooks/use-format';
import { shownPhone } from '@/i18n/shown-phone';
import { searchApi } from '@/store/api/search';
import { colors } from '@/theme/tokens';
import { useCalendarT } from '../booking-label';

interface Props {
  onPick: (booking: ListedAppointment) => void;
  onClose: () => void;
}

/** Kept free, so that the field does not jump as answers come. */
const ANSWER_ROOM = 280;

/** The client who is booked soonest comes first. */
function byClient(bookings: ListedAppointment[]) {
  const ids = new Set(bookings.map(({ clientProfileId }) => clientProfileId));
  return [...ids].map((id) =>
    bookings.filter(({ clientProfileId }) => clientProfileId === id),
  );
}

function ClientBookings({
  bookings,
  onPick,
}: Pick<Props, 'onPick'> & { bookings: ListedAppointment[] }) {
  const format = useFormat(useSalon());
  const [first] = bookings;
  return (
    <Stack gap="xs" role="group" aria-label={first?.clientName}>
      <Row wrap>
        <Text variant="label">{first?.clientName}</Text>
        <Text variant="caption">{shownPhone(first?.clientPhone ?? null)}</Text>
      </Row>
      {bookings.map((booking) => (
        <ListRow
          key={booking.id}
          title={format.moment(booking.startAt)}
          subtitle={`${serviceNamesOf(booking)} · ${booking.staffName}`}
          trailing={
            booking.status === 'pending' && <StatusTag status="pending" />
          }
          onPress={() => onPick(booking)}
        />
      ))}
    </Stack>
  );
}

/** Answers "When am I booked?" */
export function SearchSheet({ onPick, onClose }: Props) {
  const t = useCalendarT();
  const salonId = useSalon().id;
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const query = searchApi.useSearchBookingsQuery(
    q ? { salonId, query: { q } } : skipToken,
  );
  // The last answer stays while the next is on its way, so that the list does not blink.
  const found = query.error ? query.currentData : query.data;

  // After the sheet has taken the focus for itself.
  const input = useRef<TextInput>(null);
  useEffect(() => input.current?.focus(), []);

  function renderAnswer() {
    if (!q)
      return <Text color={colors.secondary}>{t('glance:search.hint')}</Text>;
    if (!found) return <NoData query={query} />;
    if (found.items.length === 0)
      return (
        <EmptyState
          icon="search"
          title={t('glance:search.none')}
          message={t('glance:search.noneHint', { text: q })}
        />
      );
    return (
      <>
        {byClient(found.items).map((bookings) => (
          <ClientBookings
            key={bookings[0]?.clientProfileId}
            {...{ bookings, onPick }}
          />
        ))}
        {found.hasMore && (
          <Text variant="caption">{t('glance:search.more')}</Text>
        )}
      </>
    );
  }

  function pickFirst() {
    const [first] = query.currentData?.items ?? [];
    if (first && q === text.trim()) onPick(first);
  }

  return (
    <Sheet docks title={t('glance:search.title')} onClose={onClose}>
      <TextField
        ref={input}
        label={t('glance:search.field')}
        placeholder={t('glance:search.field')}
        hideLabel
        icon="search"
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        value={text}
        onChangeText={setText}
        onSubmitEditing={pickFirst}
      />
      <Stack style={{ minHeight: ANSWER_ROOM }}>{renderAnswer()}</Stack>
    </Sheet>
  );
}
