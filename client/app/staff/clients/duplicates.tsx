import type { PossibleDuplicate } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconLine } from '@/components/icon-line';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { MoreButton } from '@/components/paged-list';
import { Sheet } from '@/components/sheet';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { shownPhone } from '@/i18n/shown-phone';
import { itemsOf } from '@/store/api/base';
import { clientsApi } from '@/store/api/clients';
import { MergeSheet } from './merge-sheet';

const useDuplicates = (clientId?: string) =>
  clientsApi.useListDuplicatesInfiniteQuery({
    salonId: useSalon().id,
    query: { clientId },
  });

interface PairProps {
  pair: PossibleDuplicate;
  onReview: () => void;
}

function PairCard({ pair, onReview }: PairProps) {
  const { t } = useTranslation('merging');
  const request = { salonId: useSalon().id, itemId: pair.id };
  const write = useWrite();
  return (
    <Card tone="warning">
      <Text variant="label">{t('duplicates.question')}</Text>
      {[pair.joined, pair.other].map(({ id, userId, name, phone, email }) => (
        <IconLine
          key={id}
          icon={userId ? 'smartphone' : 'user'}
          text={[name, shownPhone(phone), email].filter(Boolean).join(' · ')}
        />
      ))}
      <Row>
        <Button
          label={t('duplicates.dismiss')}
          kind="outlined"
          compact
          grow
          busy={write.busy}
          needsConnection
          onPress={() =>
            write.send(clientsApi.endpoints.dismissDuplicate, request)
          }
        />
        <Button
          label={t('duplicates.review')}
          compact
          grow
          onPress={onReview}
        />
      </Row>
    </Card>
  );
}

interface Props {
  clientId: string;
  onReview: (otherId: string) => void;
}

/** On a client's card. */
export function DuplicatesOf({ clientId, onReview }: Props) {
  return itemsOf(useDuplicates(clientId).currentData).map((pair) => (
    <PairCard
      key={pair.id}
      pair={pair}
      onReview={() =>
        onReview(pair[pair.joined.id === clientId ? 'other' : 'joined'].id)
      }
    />
  ));
}

/** Above the client list, while there are any. */
export function AllDuplicates() {
  const { t } = useTranslation('merging');
  const query = useDuplicates();
  const pairs = itemsOf(query.currentData);
  const [open, setOpen] = useState(false);
  const [reviewed, setReviewed] = useState<PossibleDuplicate>();
  const endReview = () => setReviewed(undefined);
  const count = `${pairs.length}${query.hasNextPage ? '+' : ''}`;
  return (
    <>
      {pairs.length > 0 && (
        <ListRow
          icon="users"
          title={t('duplicates.title')}
          trailing={<Tag label={count} tone="warning" />}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Sheet title={t('duplicates.title')} onClose={() => setOpen(false)}>
          {pairs.map((pair) => (
            <PairCard
              key={pair.id}
              pair={pair}
              onReview={() => setReviewed(pair)}
            />
          ))}
          <MoreButton query={query} />
          {pairs.length === 0 && (
            <EmptyState
              icon="check-circle"
              title={t('duplicates.none')}
              message={t('duplicates.noneHint')}
            />
          )}
          {reviewed && (
            <MergeSheet
              clientIds={[reviewed.joined.id, reviewed.other.id]}
              onMerged={endReview}
              onClose={endReview}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
