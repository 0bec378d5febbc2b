import type {
  ListedAppointment,
  Page,
  StrandedAppointment,
  StrandedChange,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { StatusTag } from '@/components/tag';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { shownPhone } from '@/i18n/shown-phone';
import { calendarApi } from '@/store/api/calendar';
import { CancelPage } from '../booking/cancel-page';
import { ReschedulePage } from '../booking/reschedule-page';
import { QueueRow } from './queue-row';
import { planFor, type Overrides } from './stranded-plan';
import { StrandedRow } from './stranded-row';

/** The clients who have no account, and so were not told. */
function CallList({
  bookings,
  onClose,
}: {
  bookings: ListedAppointment[];
  onClose: () => void;
}) {
  const { t } = useTranslation(['calendar', 'common']);
  return (
    <Sheet
      title={t('untold.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <Text>{t('untold.list')}</Text>
      {bookings.map((booking) => (
        <QueueRow
          key={booking.id}
          booking={booking}
          tag={<StatusTag status={booking.status} />}
          buttons={
            <CallButton name={booking.clientName} phone={booking.clientPhone} />
          }
        >
          <Text variant="label" selectable>
            {shownPhone(booking.clientPhone) ?? t('untold.noNumber')}
          </Text>
        </QueueRow>
      ))}
    </Sheet>
  );
}

/** Bookings left behind by a block, new hours or a barber who has gone, each with a proposal. */
export function StrandedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('calendar');
  const salonId = useSalon().id;
  const query = calendarApi.useListStrandedQuery(
    { salonId },
    { refetchOnMountOrArgChange: true },
  );
  const write = useWrite({ inline: true });
  const [overrides, setOverrides] = useState<Overrides>({});
  const [page, setPage] = useState<{
    name: 'reschedule' | 'cancel';
    booking: StrandedAppointment;
  }>();
  const [toCall, setToCall] = useState<ListedAppointment[]>();
  const plan = planFor(query.currentData?.items ?? [], overrides);
  const changes = plan.flatMap(({ change }) => change ?? []);
  const { error } = write;

  function override(id: string, change: StrandedChange | null) {
    setOverrides({ ...overrides, [id]: change });
    setPage(undefined);
    write.reset();
  }

  const untoldIn = ({ items }: Page<ListedAppointment>) =>
    items.filter(({ clientHasAccount }) => !clientHasAccount);
  const apply = () =>
    write.send(
      calendarApi.endpoints.resolveStranded,
      { salonId, body: { changes } },
      {
        done: ({ items }) => t('queues.stranded.done', { count: items.length }),
        onDone: (answer) =>
          untoldIn(answer).length > 0 ? setToCall(untoldIn(answer)) : onClose(),
      },
    );

  if (toCall) return <CallList bookings={toCall} onClose={onClose} />;
  if (page) {
    const { booking } = page;
    const shared = { booking, onClose: () => setPage(undefined) };
    const { id } = booking;
    if (page.name === 'cancel')
      return (
        <CancelPage
          {...shared}
          onSubmit={(change) => override(id, { ...change, id })}
        />
      );
    return (
      <ReschedulePage
        {...shared}
        membershipExpiresAt={booking.membershipExpiresAt}
        onSubmit={(change) => override(id, { ...change, id })}
      />
    );
  }

  return (
    <Sheet
      title={t('queues.stranded.title')}
      dirty={Object.keys(overrides).length > 0}
      onClose={onClose}
      footer={
        plan.length > 0 && (
          <>
            <Notice
              message={error && t('queues.stranded.notApplied')}
              detail={error?.message}
            />
            {write.unknown && <WriteNotice write={write} />}
            <Button
              label={t('queues.stranded.apply', { count: changes.length })}
              needsConnection
              busy={write.busy}
              disabled={
                changes.length === 0 || plan.some(({ collides }) => collides)
              }
              onPress={apply}
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {() =>
          plan.length === 0 ? (
            <EmptyState
              icon="check-circle"
              title={t('queues.stranded.empty')}
            />
          ) : (
            <Stack gap="sm">
              <Text>{t('queues.stranded.intro')}</Text>
              {plan.map((row) => (
                <StrandedRow
                  key={row.booking.id}
                  row={row}
                  error={
                    error?.appointmentId === row.booking.id
                      ? error.message
                      : undefined
                  }
                  onOpenPage={(name) => setPage({ name, booking: row.booking })}
                  onLeave={() => override(row.booking.id, null)}
                />
              ))}
            </Stack>
          )
        }
      </QueryState>
    </Sheet>
  );
}
