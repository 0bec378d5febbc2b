import type { ListedAppointment, Queue } from '@barbershop/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { IconLine } from '@/components/icon-line';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { MoreButton } from '@/components/paged-list';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import type { useQueue } from './use-queue';

export interface QueueSheetProps {
  onOpen: (booking: ListedAppointment) => void;
  onClose: () => void;
}

interface Props {
  name: Queue;
  queue: ReturnType<typeof useQueue>;
  renderRow: (booking: ListedAppointment) => ReactNode;
  /** The buttons that act on many rows. */
  forAll?: ReactNode;
  /** Below the rows. */
  summary?: ReactNode;
  onClose: () => void;
}

export function QueueSheet({
  name,
  queue,
  renderRow,
  forAll,
  summary,
  onClose,
}: Props) {
  const { t } = useTranslation('calendar');
  const { query, bookings, problem } = queue;
  const nothingLeft = t(`queues.${name}.empty`);
  const empty = summary ? (
    <IconLine icon="check-circle" text={nothingLeft} />
  ) : (
    <EmptyState icon="check-circle" title={nothingLeft} />
  );
  return (
    <Sheet
      docks
      title={t(`queues.${name}.title`)}
      onClose={onClose}
      footer={
        (problem || forAll) && (
          <>
            {problem && <Notice tone="warning" {...problem} />}
            {forAll}
          </>
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <Stack gap="sm">
            {bookings.length > 0 ? bookings.map(renderRow) : empty}
            <MoreButton query={query} />
          </Stack>
        )}
      </QueryState>
      {summary}
    </Sheet>
  );
}
