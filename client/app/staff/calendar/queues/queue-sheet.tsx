import type { ListedAppointment } from '@barbershop/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { MoreButton, type PagedQuery } from '@/components/paged-list';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import type { useQueue } from './use-queue';

interface Props {
  name: 'requests' | 'unsettled';
  query: PagedQuery<unknown>;
  queue: ReturnType<typeof useQueue>;
  renderRow: (booking: ListedAppointment) => ReactNode;
  /** The buttons that act on every row. */
  forAll: ReactNode;
  onClose: () => void;
}

export function QueueSheet({
  name,
  query,
  queue,
  renderRow,
  forAll,
  onClose,
}: Props) {
  const { t } = useTranslation('calendar');
  return (
    <Sheet
      docks
      title={t(`queues.${name}.title`)}
      onClose={onClose}
      footer={
        <>
          <Notice
            tone="warning"
            message={queue.problem?.message}
            detail={queue.problem?.detail}
          />
          {queue.bookings.length > 0 && forAll}
        </>
      }
    >
      <QueryState query={query}>
        {() => (
          <Stack gap="sm">
            {queue.bookings.map(renderRow)}
            {queue.bookings.length === 0 && (
              <EmptyState
                icon="check-circle"
                title={t(`queues.${name}.empty`)}
              />
            )}
            <MoreButton query={query} />
          </Stack>
        )}
      </QueryState>
    </Sheet>
  );
}
