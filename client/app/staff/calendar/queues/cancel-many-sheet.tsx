import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { Notice } from '@/components/notice';
import { MoreButton } from '@/components/paged-list';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { calendarApi } from '@/store/api/calendar';
import { CancelReason, useCancelReason } from '../booking/cancel-reason';
import { needsCall } from './to-call-sheet';
import { useQueue } from './use-queue';

interface Props {
  /** Ticked at the start. A booking that is flagged later is not. */
  shownIds: string[];
  onCancelled: (hasPeopleToCall: boolean) => void;
  onClose: () => void;
}

/** Cancels the bookings that need attention, all or those chosen, with one reason. */
export function CancelManySheet({ shownIds, onCancelled, onClose }: Props) {
  const { t } = useTranslation('calendar');
  const salon = useSalon();
  const format = useFormat(salon);
  const queue = useQueue('stranded');
  const [tickedIds, setTickedIds] = useState(shownIds);
  const offered = queue.batchFor('cancel');
  const chosen = offered.filter(({ id }) => tickedIds.includes(id));

  const reason = useCancelReason((text) =>
    queue.actOnAll(
      chosen,
      (batch, { send }) =>
        send(calendarApi.endpoints.cancelBookings, {
          salonId: salon.id,
          body: { ...batch, reason: text },
        }),
      {
        done: (count) => t('queues.cancelMany.done', { count }),
        onAllDone: () => onCancelled(chosen.some(needsCall)),
        undoable: true,
      },
    ),
  );

  return (
    <Sheet
      title={t('queues.cancelMany.title')}
      dirty={reason.isTyped}
      busy={queue.isBusy()}
      onClose={onClose}
      footer={
        <>
          {queue.problem && <Notice tone="warning" {...queue.problem} />}
          <Button
            label={t('queues.cancelMany.confirm', { count: chosen.length })}
            tone="danger"
            needsConnection
            busy={queue.isBusy()}
            disabled={chosen.length === 0}
            onPress={reason.submit}
          />
        </>
      }
    >
      <CancelReason reason={reason} hint={t('queues.cancelMany.hint')} />
      <QueryState query={queue.query}>
        {() => (
          <Card>
            <Checkbox
              label={t('queues.cancelMany.all')}
              checked={chosen.length === offered.length}
              onChange={(on) =>
                setTickedIds(on ? offered.map(({ id }) => id) : [])
              }
            />
            {offered.map(({ id, clientName, startAt, staffName }) => (
              <Checkbox
                key={id}
                label={`${clientName} · ${format.moment(startAt)} · ${staffName}`}
                checked={tickedIds.includes(id)}
                onChange={(on) =>
                  setTickedIds(
                    on
                      ? [...tickedIds, id]
                      : tickedIds.filter((other) => other !== id),
                  )
                }
              />
            ))}
            {offered.length === queue.bookings.length && (
              <MoreButton query={queue.query} />
            )}
          </Card>
        )}
      </QueryState>
    </Sheet>
  );
}
