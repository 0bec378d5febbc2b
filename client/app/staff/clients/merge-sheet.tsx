import {
  canMerge,
  errorMessage,
  mergedDetails,
  type ClientCard,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { ChoiceCard } from '@/components/choice-card';
import { FinalButton } from '@/components/final-button';
import { IconLine } from '@/components/icon-line';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useClientHint } from '@/hooks/use-client-hint';
import { useWrite } from '@/hooks/use-write';
import { useLocale } from '@/i18n';
import { shownPhone } from '@/i18n/shown-phone';
import { clientsApi } from '@/store/api/clients';
import { useClientCard } from '../calendar/choices/use-client-card';

const activeMemberships = (...clients: ClientCard[]) =>
  clients
    .flatMap(({ memberships }) => memberships)
    .filter(({ status }) => status === 'active');

function Outcome({ kept, other }: Record<'kept' | 'other', ClientCard>) {
  const { t } = useTranslation(['merging', 'clients', 'memberships']);
  const merged = mergedDetails(kept, other, useLocale());
  return (
    <Card>
      <Text variant="name">{merged.name}</Text>
      <IconLine icon="phone" text={shownPhone(merged.phone)} />
      <IconLine icon="mail" text={merged.email ?? undefined} />
      {merged.userId && (
        <IconLine icon="smartphone" text={t('outcome.account')} />
      )}
      {merged.blocked && <IconLine icon="slash" text={t('outcome.blocked')} />}
      {activeMemberships(kept, other).map((membership) => (
        <IconLine
          key={membership.id}
          icon="award"
          text={`${membership.planSnapshot.name} · ${t(
            'memberships:card.left',
            {
              left: membership.visitsLeft,
              total: membership.visitsTotal,
            },
          )}`}
        />
      ))}
      <IconLine icon="calendar" text={t('outcome.everything')} />
      <IconLine icon="file-text" text={merged.notes} />
    </Card>
  );
}

interface Props {
  /** The first is kept, unless the owner chooses the other. */
  clientIds: [string, string];
  onMerged: (keptId: string) => void;
  onBack?: () => void;
  onClose: () => void;
}

export function MergeSheet({ clientIds, onMerged, ...sheet }: Props) {
  const { t } = useTranslation(['merging', 'clients', 'common']);
  const locale = useLocale();
  const salonId = useSalon().id;
  const hintOf = useClientHint();
  const write = useWrite({ inline: true });
  const [keptId, setKeptId] = useState(clientIds[0]);
  const first = useClientCard(clientIds[0]);
  const second = useClientCard(clientIds[1]);

  if (!first.currentData || !second.currentData) {
    return (
      <Sheet title={t('title')} {...sheet}>
        <NoData query={first.currentData ? second : first} />
      </Sheet>
    );
  }
  const pair = [first.currentData, second.currentData] as const;
  const [kept, other] = pair[0].id === keptId ? pair : [pair[1], pair[0]];
  if (!canMerge(kept, other) && !write.busy) {
    return (
      <Sheet title={t('title')} {...sheet}>
        <Notice message={errorMessage('both_have_accounts', locale)} />
      </Sheet>
    );
  }

  const terms = { keptVersion: kept.version, fromVersion: other.version };
  const merge = () =>
    write.send(
      clientsApi.endpoints.mergeClients,
      { salonId, itemId: kept.id, body: { fromId: other.id, terms } },
      { done: () => t('done'), onDone: () => onMerged(kept.id) },
    );
  const footer = (
    <>
      <WriteNotice write={write} />
      <FinalButton
        label={t('merge')}
        busy={write.busy}
        needsConnection
        onPress={merge}
      />
    </>
  );

  return (
    <Sheet title={t('title')} {...sheet} busy={write.busy} footer={footer}>
      <Text variant="label">{t('keep')}</Text>
      <Stack gap="sm" role="radiogroup" aria-label={t('keep')}>
        {pair.map((client) => (
          <ChoiceCard
            key={client.id}
            title={client.name}
            subtitle={[
              hintOf(client),
              t('common:visits', { count: client.visits }),
              ...(client.userId ? [t('clients:card.hasApp')] : []),
            ].join(' · ')}
            selected={client === kept}
            onPress={() => setKeptId(client.id)}
          />
        ))}
      </Stack>
      <Text variant="label">{t('outcome.title')}</Text>
      <Outcome kept={kept} other={other} />
    </Sheet>
  );
}
