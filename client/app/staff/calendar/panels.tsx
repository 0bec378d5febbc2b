import {
  type Block,
  type CalendarAppointment,
  type Place,
  type Queue,
  type Workload,
} from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { MonthPicker } from '@/components/month-picker';
import { Sheet } from '@/components/sheet';
import { DatedHoursSheet } from '../salon/hours/dated-hours-sheet';
import { type HoursOwner } from '../salon/hours/use-dated-hours-draft';
import { BlockSheet } from './blocks/block-sheet';
import { BookingSheet } from './booking/booking-sheet';
import { NewEntrySheet } from './new-booking/new-entry-sheet';
import { RequestsSheet } from './queues/requests-sheet';
import { StrandedSheet } from './queues/stranded-sheet';
import { ToCallSheet } from './queues/to-call-sheet';
import { UnsettledSheet } from './queues/unsettled-sheet';
import { SearchSheet } from './search/search-sheet';
import type { CalendarRoute } from './use-calendar-route';

/** What is known when a new booking is started. */
export interface Draft {
  date: string;
  /** Left out for the + button, which searches for a time. */
  place?: Place;
  /** The one barber who is on screen. */
  staffId?: string;
  clientId?: string;
}

export type Panel =
  | { kind: Queue | 'month' | 'search' }
  | {
      kind: 'booking';
      id: string;
      seen?: CalendarAppointment;
      from?: Queue;
      /** Opens at Running late, with these minutes. */
      lateBy?: number;
    }
  | { kind: 'new'; draft: Draft }
  | { kind: 'hours'; barber: HoursOwner; date: string }
  | { kind: 'block'; block: Block };

interface Props {
  panel: Panel;
  route: CalendarRoute;
  workload: Workload | undefined;
  onChange: (panel: Panel | null) => void;
  /** Goes to a booking's day and scrolls to it. */
  onShow: (
    booking: Pick<CalendarAppointment, 'id' | 'startAt' | 'staffId'>,
    outlined?: boolean,
  ) => void;
}

/** The one sheet, or side panel, that is open over the calendar. */
export function OpenPanel({ panel, route, workload, onChange, onShow }: Props) {
  const { t } = useTranslation('calendar');
  const onClose = () => onChange(null);
  const onBlocked = (strandsBookings: boolean) =>
    onChange(strandsBookings ? { kind: 'stranded' } : null);
  const openFrom = (from: Queue) => (booking: CalendarAppointment) => {
    onShow(booking);
    onChange({ kind: 'booking', id: booking.id, seen: booking, from });
  };

  switch (panel.kind) {
    case 'booking': {
      const { id, seen, from, lateBy } = panel;
      return (
        <BookingSheet
          key={`${id} ${lateBy}`}
          {...{ id, seen, lateBy, onClose }}
          onBack={from && (() => onChange({ kind: from }))}
          onLocated={onShow}
        />
      );
    }
    case 'new':
      return (
        <NewEntrySheet
          draft={panel.draft}
          onClose={onClose}
          onBooked={onShow}
          onBlocked={onBlocked}
        />
      );
    case 'block':
      return (
        <BlockSheet block={panel.block} onClose={onClose} onSaved={onBlocked} />
      );
    case 'requests':
      return <RequestsSheet onClose={onClose} onOpen={openFrom('requests')} />;
    case 'unsettled':
      return (
        <UnsettledSheet
          date={route.date < route.today ? route.date : route.today}
          onClose={onClose}
          onOpen={openFrom('unsettled')}
        />
      );
    case 'stranded':
      return (
        <StrandedSheet
          onClose={onClose}
          onOpen={openFrom('stranded')}
          onChanged={(hasPeopleToCall) =>
            onChange(hasPeopleToCall ? { kind: 'toCall' } : null)
          }
        />
      );
    case 'toCall':
      return <ToCallSheet onClose={onClose} onOpen={openFrom('toCall')} />;
    case 'hours':
      return (
        <DatedHoursSheet
          barber={panel.barber}
          date={panel.date < route.today ? route.today : panel.date}
          onClose={onClose}
        />
      );
    case 'search':
      return (
        <SearchSheet
          onPick={(found) => {
            onClose();
            onShow(found, true);
          }}
          onClose={onClose}
        />
      );
    case 'month':
      return (
        <Sheet
          title={t('header.goToDate')}
          onClose={onClose}
          footer={
            <Button
              label={t('queues.unsettled.title')}
              icon="check-square"
              kind="outlined"
              compact
              onPress={() => onChange({ kind: 'unsettled' })}
            />
          }
        >
          <MonthPicker
            selected={route.date}
            today={route.today}
            isMarked={(date) => Boolean(workload?.requestsByDate[date])}
            onSelect={(date) => {
              onClose();
              route.go({ date });
            }}
          />
        </Sheet>
      );
  }
}
