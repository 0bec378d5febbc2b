import type { Mention } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { MoreButton } from '@/components/paged-list';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useCan } from '@/hooks/use-can';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { itemsOf } from '@/store/api/base';
import { mentionsApi } from '@/store/api/mentions';
import { RewordSheet } from './reword-sheet';

function MentionCard({
  mention,
  onEdit,
}: {
  mention: Mention;
  onEdit: () => void;
}) {
  const { t } = useTranslation(['mentions', 'common']);
  const salon = useSalon();
  const format = useFormat(salon);
  const write = useWrite();
  const { id: mentionId, kind, name, at, text } = mention;
  return (
    <Card testID="mention">
      <Text variant="caption">
        {[t(`kinds.${kind}`), name, at && format.moment(at)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Text>{text}</Text>
      <Row wrap>
        <Button
          label={t('common:actions.edit')}
          kind="tinted"
          compact
          grow
          onPress={onEdit}
        />
        <Button
          label={t('dismiss')}
          kind="outlined"
          compact
          grow
          needsConnection
          busy={write.busy}
          onPress={() =>
            write.send(mentionsApi.endpoints.dismissMention, {
              salonId: salon.id,
              mentionId,
            })
          }
        />
      </Row>
    </Card>
  );
}

/** The owner's way to the texts that an erasure left, for as long as there are any. */
export function Mentions({ paused }: { paused: boolean }) {
  const { t } = useTranslation('mentions');
  const mayCheck = useCan('manageClientData');
  const query = mentionsApi.useListMentionsInfiniteQuery(
    { salonId: useSalon().id },
    { skip: paused || !mayCheck },
  );
  const [isOpen, setOpen] = useState(false);
  const [edited, setEdited] = useState<Mention>();
  const mentions = itemsOf(query.currentData);
  return (
    <>
      {mentions.length > 0 && (
        <ListRow
          icon="alert-circle"
          title={t('title')}
          subtitle={t('reason')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title={t('title')} onClose={() => setOpen(false)}>
          {mentions.length > 0 ? (
            <Text>{t('intro')}</Text>
          ) : (
            <EmptyState icon="check-circle" title={t('empty')} />
          )}
          {mentions.map((mention) => (
            <MentionCard
              key={mention.id}
              mention={mention}
              onEdit={() => setEdited(mention)}
            />
          ))}
          <MoreButton query={query} />
          {edited && (
            <RewordSheet
              mention={edited}
              onClose={() => setEdited(undefined)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
