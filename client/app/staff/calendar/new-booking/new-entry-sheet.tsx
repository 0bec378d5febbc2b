import type { Appointment, Place } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoData } from '@/components/query-state';
import { Segmented } from '@/components/segmented';
import { Sheet } from '@/components/sheet';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { BlockFields, BlockFooter } from '../blocks/block-form';
import { useBlockDraft } from '../blocks/use-block-draft';
import { useCalendarWeek, useSchedule } from '../data/use-calendar';
import { useServices, useTeam } from '../data/use-team';
import { EmptyCalendar } from '../empty-calendar';
import type { Draft } from '../panels';
import { BookingFields, BookingFooter } from './booking-form';
import { firstPlace } from './first-place';
import { useBookingDraft } from './use-booking-draft';

interface Props {
  draft: Draft;
  onClose: () => void;
  onBooked: (booking: Appointment) => void;
  onBlocked: (strandsBookings: boolean) => void;
}

const KINDS = ['appointment', 'block'] as const;

function EntryForm({
  place,
  draft,
  onClose,
  onBooked,
  onBlocked,
}: Props & { place: Place }) {
  const { t } = useTranslation('calendar');
  const [kind, setKind] = useState<(typeof KINDS)[number]>('appointment');
  const block = useBlockDraft(place, onBlocked);
  const booking = useBookingDraft(place, draft.clientId, (booked) => {
    onClose();
    // One made by a long press is in view already.
    if (!draft.place || draft.place.start !== Date.parse(booked.startAt))
      onBooked(booked);
  });
  const isBooking = kind === 'appointment';
  return (
    <Sheet
      title={t(isBooking ? 'new.title' : 'new.kinds.block')}
      dirty={booking.isTyped || block.isTyped}
      onClose={onClose}
      footer={
        isBooking ? (
          <BookingFooter draft={booking} />
        ) : (
          <BlockFooter draft={block} />
        )
      }
    >
      <Segmented
        label={t('new.kind')}
        options={KINDS.map((value) => ({
          value,
          label: t(`new.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {isBooking ? (
        <BookingFields draft={booking} />
      ) : (
        <BlockFields draft={block} />
      )}
    </Sheet>
  );
}

/** A new booking or block, at the pressed place or else the next free one. */
export function NewEntrySheet(props: Props) {
  const { t } = useTranslation('calendar');
  const salon = useSalon();
  const { today } = useFormat(salon);
  const now = useNow();
  const date = props.draft.date < today ? today : props.draft.date;
  const week = useCalendarWeek(date);
  const schedule = useSchedule(week.currentData);
  const services = useServices().filter(({ active }) => active);
  const isMine = (id: string) => Number(id === salon.myStaffId);
  const [first, ...others] = useTeam()
    .barbers.map(({ id }) => id)
    .sort((a, b) => isMine(b) - isMine(a));
  const [place, setPlace] = useState(props.draft.place);
  if (!place && schedule && first)
    setPlace(firstPlace(schedule, date, [first, ...others], services, now));

  if (place) return <EntryForm {...props} place={place} />;
  return (
    <Sheet title={t('new.title')} onClose={props.onClose}>
      {schedule ? (
        <EmptyCalendar onLeave={props.onClose} />
      ) : (
        <NoData query={week} />
      )}
    </Sheet>
  );
}
