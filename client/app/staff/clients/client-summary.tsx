import type { ClientCard } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/call-button';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { LastAttended } from '@/components/last-attended';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { shownPhone } from '@/i18n/shown-phone';
import { colors } from '@/theme/tokens';
import { MailSwitch } from './mail-switch';

const REACH_ICONS = {
  hasApp: 'smartphone',
  byMail: 'bell',
  noApp: 'bell-off',
} as const;

export function Contacts({ client }: { client: ClientCard }) {
  const { t } = useTranslation(['clients', 'common']);
  const { visits, noShows } = client;
  const withoutApp = client.email && client.mail ? 'byMail' : 'noApp';
  const reach = client.userId ? 'hasApp' : withoutApp;
  const record = [
    visits > 0 ? t('common:visits', { count: visits }) : t('card.noVisits'),
    ...(noShows > 0 ? [t('common:noShows', { count: noShows })] : []),
  ];
  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <Text variant="name">{record.join(' · ')}</Text>
          <LastAttended booking={client.lastVisit} />
        </Stack>
        <CallButton name={client.name} phone={client.phone} />
      </Row>
      <IconLine icon="phone" text={shownPhone(client.phone)} />
      <IconLine icon="mail" text={client.email ?? undefined} />
      <IconLine icon={REACH_ICONS[reach]} text={t(`card.${reach}`)} />
      <MailSwitch client={client} />
    </Card>
  );
}

export function Notes({
  notes,
  onEdit,
}: {
  notes: string;
  onEdit: () => void;
}) {
  const { t } = useTranslation('clients');
  return (
    <Card onPress={onEdit}>
      <Text variant="label">{t('form.notes')}</Text>
      <Text color={notes ? colors.body : colors.secondary}>
        {notes || t('card.noNotes')}
      </Text>
    </Card>
  );
}
