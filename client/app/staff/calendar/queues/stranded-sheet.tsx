import type { StrandedAppointment, StrandedChange } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useOnline } from '@/hooks/use-online';
import { useWrite } from '@/hooks/use-write';
import { calendarApi } from '@/store/api/calendar';
import { CancelPage } from '../booking/cancel-page';
import { ReschedulePage } from '../booking/reschedule-page';
import { CancelManySheet } from './cancel-many-sheet';
import { QueueRow } from './queue-row';
import { QueueSheet, type QueueSheetProps } from './queue-sheet';
import { planFor, type Overrides } from './stranded-plan';
import { StrandedRow } from './stranded-row';
import { needsCall } from './to-call-sheet';
import { useQueue } from './use-queue';
import { useReadProposals } from './use-read-proposals';

/** Proposals need the server, but the bookings themselves are kept on the device. */
function WithoutProposals({ onOpen, onClose }: QueueSheetProps) {
  const queue = useQueue('stranded');
  return (
    <QueueSheet
      name="stranded"
      {...{ queue, onClose }}
      renderRow={(booking) => (
        <QueueRow key={booking.id} {...{ booking, onOpen }} />
      )}
    />
  );
}

interface Props extends QueueSheetProps {
  onChanged: (hasPeopleToCall: boolean) => void;
}

/** Bookings left behind by a block, new hours or a barber who has gone, each with a proposal. */
export function StrandedSheet({ onOpen, onChanged, onClose }: Props) {
  const { t } = useTranslation('calendar');
  const salonId = useSalon().id;
  const online = useOnline();
  const { query, ...proposals } = useReadProposals();
  const write = useWrite({ inline: true });
  const [overrides, setOverrides] = useState<Overrides>({});
  const [page, setPage] = useState<{
    name: 'reschedule' | 'cancel';
    booking: StrandedAppointment;
  }>();
  const [cancelsMany, setCancelsMany] = useState(false);
  const plan = planFor(query.currentData ?? [], overrides);
  const changes = plan.flatMap(({ change }) => change ?? []);
  const { error } = write;
  const isOutdated = proposals.hasNewer && !write.busy;

  function override(id: string, change: StrandedChange | null) {
    setOverrides({ ...overrides, [id]: change });
    setPage(undefined);
    write.reset();
  }

  function showNewer() {
    proposals.showNewer();
    write.reset();
  }

  const apply = () =>
    write.send(
      calendarApi.endpoints.resolveStranded,
      { salonId, body: { changes } },
      {
        done: ({ items }) => t('queues.stranded.done', { count: items.length }),
        onDone: ({ items }) => onChanged(items.some(needsCall)),
      },
    );

  if (!online && !query.currentData)
    return <WithoutProposals {...{ onOpen, onClose }} />;
  if (cancelsMany)
    return (
      <CancelManySheet
        shownIds={plan.map(({ booking }) => booking.id)}
        onCancelled={onChanged}
        onClose={() => setCancelsMany(false)}
      />
    );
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
      busy={write.busy}
      onClose={onClose}
      footer={
        // The write's own effect can empty or outdate the list before its answer comes.
        (plan.length > 0 || isOutdated || write.busy || error) && (
          <>
            <Notice
              message={error && t('queues.stranded.notApplied')}
              detail={error?.message}
            />
            {write.unknown && <WriteNotice write={write} />}
            {isOutdated ? (
              <>
                <Notice
                  tone="warning"
                  message={t('queues.stranded.outdated')}
                />
                <Button
                  label={t('queues.stranded.showNewer')}
                  kind="tinted"
                  onPress={showNewer}
                />
              </>
            ) : (
              <Button
                label={t('queues.stranded.apply', { count: changes.length })}
                needsConnection
                busy={write.busy}
                disabled={
                  changes.length === 0 || plan.some(({ collides }) => collides)
                }
                onPress={apply}
              />
            )}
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
              <Button
                label={t('queues.cancelMany.title')}
                icon="x-circle"
                kind="outlined"
                compact
                onPress={() => setCancelsMany(true)}
              />
              {plan.map((row) => (
                <StrandedRow
                  key={row.booking.id}
                  row={row}
                  isRenewed={proposals.renewedIds.includes(row.booking.id)}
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
