import {
  floorToStep,
  instantAt,
  type Appointment,
  type Place,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { NoData } from '@/components/query-state';
import { Segmented } from '@/components/segmented';
import { Sheet } from '@/components/sheet';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { salonsApi } from '@/store/api/salons';
import { BlockFields, BlockFooter } from '../blocks/block-form';
import { useBlockDraft } from '../blocks/use-block-draft';
import { useTeam } from '../data/use-team';
import { EmptyCalendar } from '../empty-calendar';
import type { Draft } from '../panels';
import { BookingFooter } from './booking-footer';
import { BookingFields } from './booking-form';
import { useBookingDraft } from './use-booking-draft';

interface Props {
  draft: Draft;
  onClose: () => void;
  onBooked: (booking: Appointment) => void;
  onBlocked: (strandsBookings: boolean) => void;
}

const KINDS = ['appointment', 'block'] as const;
const NOON = 12 * 60;

function EntryForm({
  blockPlace,
  draft,
  onClose,
  onBooked,
  onBlocked,
}: Props & { blockPlace: Place }) {
  const { t } = useTranslation(['booking', 'calendar']);
  const [kind, setKind] = useState<(typeof KINDS)[number]>('appointment');
  const block = useBlockDraft(blockPlace, onBlocked);
  const booking = useBookingDraft(draft, (booked) => {
    onClose();
    // One made by a long press is in view already.
    if (
      draft.place?.start !== Date.parse(booked.startAt) ||
      draft.place.staffId !== booked.staffId
    )
      onBooked(booked);
  });
  const isBooking = kind === 'appointment';
  const isSearch = isBooking && !draft.place;
  const bookingTitle = t(isSearch ? 'find.title' : 'calendar:new.title');
  return (
    <Sheet
      title={isBooking ? bookingTitle : t('new.kinds.block')}
      dirty={booking.isTyped || block.isTyped}
      busy={booking.write.busy || block.write.busy}
      onClose={onClose}
      accessory={
        isSearch && (
          <Button
            compact
            kind="plain"
            icon="slash"
            label={t('new.kinds.block')}
            onPress={() => setKind('block')}
          />
        )
      }
      footer={
        isBooking ? (
          <BookingFooter draft={booking} />
        ) : (
          <BlockFooter draft={block} />
        )
      }
    >
      {!isSearch && (
        <Segmented
          label={t('new.kind')}
          options={KINDS.map((value) => ({
            value,
            label: t(`new.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
      {isBooking ? (
        <BookingFields draft={booking} date={draft.date} />
      ) : (
        <BlockFields draft={block} />
      )}
    </Sheet>
  );
}

/** A new booking or block: at the pressed place, or else wherever a search finds room. */
export function NewEntrySheet(props: Props) {
  const { t } = useTranslation('calendar');
  const { id: salonId, myStaffId, timeZone } = useSalon();
  const now = useNow();
  const missing = [
    salonsApi.useListServicesQuery({ salonId }),
    salonsApi.useListStaffQuery({ salonId }),
  ].find(({ data }) => !data);
  const { barbers } = useTeam();
  const staffId = props.draft.staffId ?? myStaffId;
  const barber = barbers.find(({ id }) => id === staffId) ?? barbers[0];
  const start = Math.max(
    floorToStep(now),
    instantAt(props.draft.date, NOON, timeZone),
  );

  if (barber && !missing)
    return (
      <EntryForm
        {...props}
        blockPlace={props.draft.place ?? { staffId: barber.id, start }}
      />
    );
  return (
    <Sheet title={t('new.title')} onClose={props.onClose}>
      {missing ? (
        <NoData query={missing} />
      ) : (
        <EmptyCalendar onLeave={props.onClose} />
      )}
    </Sheet>
  );
}
