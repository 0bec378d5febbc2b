import type {
  AppointmentChange,
  AppointmentDetail,
  CalendarAppointment,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import type { QueryLike } from '@/components/query-state';
import { WriteNotice } from '@/components/write-notice';
import { useWide } from '@/hooks/use-wide';
import { isAboutClient } from '../choices/client-picker';
import { useBookingAction } from '../data/use-booking-action';
import { BookAgainPage } from './book-again-page';
import { CancelPage } from './cancel-page';
import { ClientPage } from './client-page';
import { DetailPage } from './detail-page';
import { EditPage } from './edit-page';
import { ChangesSince } from './history';
import { NotePage } from './note-page';
import type { PageName } from './page-props';
import { ReschedulePage } from './reschedule-page';
import { RunningLatePage } from './running-late-page';
import type { Delay } from './use-delay';

interface Page {
  name: PageName;
  /** A page hides the facts, so it acts on the version from which it was opened. */
  version?: number;
  delay?: Delay;
}

interface Props {
  booking: CalendarAppointment;
  query: QueryLike<AppointmentDetail>;
  lateBy?: number;
  onBack: (() => void) | undefined;
  onClose: () => void;
}

/** A booking's detail, and the one page that is open over it. */
export function BookingPages({
  booking,
  query,
  lateBy,
  onBack,
  onClose,
}: Props) {
  const { t } = useTranslation('booking');
  const wide = useWide();
  const write = useBookingAction({ inline: true });
  const { busy, error } = write;
  const detail = query.currentData;
  const [knownVersion, setKnownVersion] = useState(booking.version);
  const [page, setPage] = useState<Page | null>(
    lateBy ? { name: 'late', delay: { minutes: lateBy } } : null,
  );

  function turnTo(name: PageName | null, delay?: Delay) {
    write.reset();
    setPage(name && { name, delay, version: booking.version });
  }

  function finish() {
    setPage(null);
    if (onBack) onBack();
    else if (!wide) onClose();
  }

  function noteOwnChange({ version }: { version: number }) {
    setKnownVersion(version);
    setPage((open) => open && { ...open, version });
  }

  /** A change that shows in the open detail needs no toast. */
  async function send(
    change: AppointmentChange,
    leave?: () => void,
    version = page?.version ?? booking.version,
  ) {
    let saved: CalendarAppointment | undefined;
    await write.act({ id: booking.id, version }, change, {
      ...(leave !== finish && { done: (changed) => void (saved = changed) }),
      onDone(changed) {
        noteOwnChange(changed);
        leave?.();
      },
      onRefused({ code }) {
        if (code === 'stale') setPage((open) => open && { name: open.name });
      },
    });
    return saved;
  }

  const notices = (
    <>
      {detail && !busy && (
        <ChangesSince detail={detail} version={knownVersion} />
      )}
      {error?.code === 'stale' ? (
        <Notice message={t('detail.notDone')} />
      ) : (
        !isAboutClient(error?.fields) && <WriteNotice write={write} />
      )}
    </>
  );
  const close = () => turnTo(null);
  const shared = { booking, notices, busy, onClose: close };
  const action = {
    ...shared,
    onSubmit: (change: AppointmentChange) => send(change, finish),
  };
  const edit = {
    ...shared,
    onSubmit: (change: AppointmentChange) => send(change, close),
  };

  return (
    <>
      {(wide || !page) && (
        <DetailPage
          {...{ booking, query, busy, onBack, onClose }}
          notices={!page && notices}
          onAct={action.onSubmit}
          onEdit={(change, version) => send(change, undefined, version)}
          onOpenPage={turnTo}
        />
      )}
      {page?.name === 'reschedule' && (
        <ReschedulePage
          {...action}
          membershipExpiresAt={detail?.membership?.expiresAt ?? null}
          membershipStatus={detail?.membership?.status}
        />
      )}
      {page?.name === 'cancel' && (
        <CancelPage {...action} onClientCancelled={action.onSubmit} />
      )}
      {page?.name === 'edit' && (
        <EditPage {...edit} onDelayed={noteOwnChange} />
      )}
      {page?.name === 'note' && <NotePage {...edit} />}
      {page?.name === 'client' && (
        <ClientPage {...edit} errors={error?.fields} />
      )}
      {page?.name === 'again' && (
        <BookAgainPage booking={booking} onClose={close} onBooked={finish} />
      )}
      {page?.name === 'late' && (
        <RunningLatePage
          booking={booking}
          cause={page.delay}
          onClose={close}
          onDelayed={(delayed) => {
            noteOwnChange(delayed);
            finish();
          }}
        />
      )}
    </>
  );
}
