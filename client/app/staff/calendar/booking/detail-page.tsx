import {
  isOverdue,
  type AppointmentChange,
  type AppointmentDetail,
  type CalendarAppointment,
} from '@barbershop/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { NoData, type QueryLike } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useWide } from '@/hooks/use-wide';
import { BlockClient } from '../../clients/block-client';
import { useStaffNavigation } from '../../routes';
import { BookingActions, StatusOrArrival } from './booking-actions';
import { BookingFacts } from './booking-facts';
import { ClientFacts } from './client-facts';
import { History } from './history';
import type { PageName, SaveInPlace } from './page-props';
import type { Delay } from './use-delay';
import { useQuickEdits } from './use-quick-edits';

interface Props {
  booking: CalendarAppointment;
  query: QueryLike<AppointmentDetail>;
  notices: ReactNode;
  busy: boolean;
  /** An action that ends the work on this booking. */
  onAct: (change: AppointmentChange) => void;
  onEdit: SaveInPlace;
  onOpenPage: (page: PageName, delay?: Delay) => void;
  onBack: (() => void) | undefined;
  onClose: () => void;
}

/** What, what to pay, the note and the next action. */
export function DetailPage({
  booking,
  query,
  notices,
  busy,
  onAct,
  onEdit,
  onOpenPage,
  onBack,
  onClose,
}: Props) {
  const { t } = useTranslation(['booking', 'calendar']);
  const navigation = useStaffNavigation();
  const wide = useWide();
  const online = useOnline();
  const now = useNow();
  const detail = query.currentData;
  const edits = useQuickEdits(booking, {
    busy,
    save: onEdit,
    onNoRoom: (delay) => onOpenPage('late', delay),
  });

  function openClientCard(clientId: string) {
    if (!wide) onClose();
    navigation.navigate('ClientCard', { clientId });
  }

  return (
    <Sheet
      docks
      title={booking.clientName}
      accessory={<StatusOrArrival {...{ booking, busy }} onAct={onEdit} />}
      {...{ onBack, onClose }}
      footer={
        <>
          {notices}
          <BookingActions
            {...{ booking, busy, onAct, onOpenPage }}
            undoableUntil={detail?.undoableUntil}
            canBookAgain={
              booking.clientProfileId !== null &&
              !detail?.client?.erasedAt &&
              !detail?.client?.blocked
            }
          />
          {edits.question}
        </>
      }
    >
      {booking.needsAttention && (
        <Notice
          icon="alert-triangle"
          message={t('calendar:needsAttention')}
          detail={t('detail.stranded')}
        >
          {edits.keepAsOvertime && (
            <Button
              compact
              needsConnection
              kind="outlined"
              label={t('overtime.keep')}
              onPress={edits.keepAsOvertime}
            />
          )}
        </Notice>
      )}
      {isOverdue(booking, now) && (
        <Notice tone="warning" icon="clock" message={t('detail.overdue')} />
      )}
      {booking.cancelledBy && (
        <Notice
          tone="neutral"
          icon="x-circle"
          message={t(`detail.cancelledBy.${booking.cancelledBy}`)}
          detail={booking.cancelReason ?? undefined}
        />
      )}
      <BookingFacts
        {...{ booking, edits, busy }}
        membership={detail?.membership}
        onEdit={() => onOpenPage('edit')}
      />
      <Stack gap="none">
        <ClientFacts
          {...{ booking, onOpenPage }}
          client={detail?.client}
          onOpenCard={openClientCard}
        />
        {detail ? (
          <History history={detail.history} />
        ) : (
          online && <NoData query={query} />
        )}
        {booking.status === 'pending' && detail?.client?.erasedAt === null && (
          <BlockClient client={detail.client} />
        )}
      </Stack>
    </Sheet>
  );
}
