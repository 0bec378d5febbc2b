import {
  isOverdue,
  type AppointmentChange,
  type AppointmentDetail,
  type CalendarAppointment,
} from '@barbershop/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { StatusTag } from '@/components/tag';
import { WriteNotice } from '@/components/write-notice';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useWide } from '@/hooks/use-wide';
import { shownName } from '@/i18n/shown-name';
import { calendarApi } from '@/store/api/calendar';
import { useStaffNavigation } from '../../routes';
import { useBookingAction } from '../data/use-booking-action';
import { BookAgainPage } from './book-again-page';
import {
  MainActions,
  MoreActions,
  type OneTapAction,
  type PageName,
} from './booking-actions';
import { ClientSummary, MembershipCard, VisitCard } from './booking-facts';
import { CancelPage } from './cancel-page';
import { EditPage } from './edit-page';
import { ChangesSince, History } from './history';
import { ReschedulePage } from './reschedule-page';

interface Props {
  id: string;
  /** The booking as it was tapped. Without it, `onLocated` tells where it is once loaded. */
  seen: CalendarAppointment | undefined;
  onLocated: (detail: AppointmentDetail) => void;
  /** Back to the list that it was opened from. */
  onBack: (() => void) | undefined;
  onClose: () => void;
}

export function BookingSheet({ id, seen, onLocated, onBack, onClose }: Props) {
  const { t } = useTranslation('calendar');
  const navigation = useStaffNavigation();
  const wide = useWide();
  const online = useOnline();
  const now = useNow();
  const write = useBookingAction({ inline: true });
  const { busy, error } = write;
  const query = calendarApi.useGetBookingQuery({ appointmentId: id });
  const detail = query.currentData;
  const booking =
    detail && detail.version >= (seen?.version ?? 0) ? detail : seen;

  const [knownVersion, setKnownVersion] = useState(seen?.version);
  // A page hides the facts, so it acts on the version from which it was opened.
  const [page, setPage] = useState<{ name: PageName; version?: number } | null>(
    null,
  );
  if (knownVersion === undefined && detail) setKnownVersion(detail.version);

  const loaded = detail !== undefined;
  const locate = useEffectEvent(() => detail && !seen && onLocated(detail));
  useEffect(() => void locate(), [loaded]);

  if (!booking) {
    return (
      <Sheet docks title={t('detail.title')} onClose={onClose}>
        <NoData query={query} />
      </Sheet>
    );
  }

  const finish = () => {
    setPage(null);
    if (onBack) onBack();
    else if (!wide) onClose();
  };

  const submit = (change: AppointmentChange) =>
    write.act({ id, version: page?.version ?? booking.version }, change, {
      onDone({ version }) {
        setKnownVersion(version);
        finish();
      },
      onRefused({ code }) {
        if (code === 'stale' && page) setPage({ name: page.name });
      },
    });

  const turnTo = (name: PageName | null) => {
    write.reset();
    setPage(name && { name, version: booking.version });
  };

  const notices = (
    <>
      {detail && !busy && (
        <ChangesSince
          detail={detail}
          version={knownVersion ?? detail.version}
        />
      )}
      {error?.code === 'stale' ? (
        <Notice message={t('detail.notDone')} />
      ) : (
        <WriteNotice write={write} />
      )}
    </>
  );
  const actions = {
    busy,
    onAct: (action: OneTapAction) => void submit({ action }),
    onOpenPage: turnTo,
  };
  const pageProps = {
    booking,
    notices,
    busy,
    onSubmit: submit,
    onClose: () => turnTo(null),
  };
  const openClientCard = () => {
    if (!wide) onClose();
    if (booking.clientProfileId)
      navigation.navigate('ClientCard', { clientId: booking.clientProfileId });
  };

  return (
    <>
      {(wide || !page) && (
        <Sheet
          docks
          title={shownName(booking.clientName)}
          accessory={<StatusTag status={booking.status} />}
          {...{ onBack, onClose }}
          footer={
            <>
              {!page && notices}
              <MainActions booking={booking} {...actions} />
            </>
          }
        >
          {booking.needsAttention && (
            <Notice
              icon="alert-triangle"
              message={t('needsAttention')}
              detail={t('detail.stranded')}
            />
          )}
          {isOverdue(booking, now) && (
            <Notice tone="warning" icon="clock" message={t('detail.overdue')} />
          )}
          <VisitCard booking={booking} />
          {detail && (
            <>
              <MembershipCard detail={detail} />
              <ClientSummary detail={detail} onOpenCard={openClientCard} />
              <History detail={detail} />
              <MoreActions detail={detail} {...actions} />
            </>
          )}
          {!detail && online && <NoData query={query} />}
        </Sheet>
      )}
      {page?.name === 'reschedule' && (
        <ReschedulePage
          {...pageProps}
          membershipExpiresAt={detail?.membership?.expiresAt ?? null}
        />
      )}
      {page?.name === 'cancel' && <CancelPage {...pageProps} />}
      {page?.name === 'edit' && <EditPage {...pageProps} />}
      {page?.name === 'again' && (
        <BookAgainPage
          booking={booking}
          onClose={pageProps.onClose}
          onBooked={finish}
        />
      )}
    </>
  );
}
