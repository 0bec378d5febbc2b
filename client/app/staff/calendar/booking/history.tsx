import type { AppointmentDetail, HistoryEntry } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { shownName } from '@/i18n/shown-name';
import { useTeam } from '../data/use-team';

/** "Today 10:40 · moved from Today 13:30 with Bartek · Adam". */
function useHistoryLine() {
  const { t } = useTranslation('calendar');
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  return ({ action, at, by, actorName, before }: HistoryEntry) => {
    const from = !before
      ? ''
      : t('withBarber', {
          when: format.moment(before.startAt),
          barber: nameOf(before.staffId),
        });
    const what = t(
      `history.${action === 'create' && by === 'client' ? 'request' : action}`,
      { from },
    );
    return `${format.moment(at)} · ${what} · ${by === 'staff' ? shownName(actorName ?? '') : t(`history.by.${by}`)}`;
  };
}

export function History({ detail }: { detail: AppointmentDetail }) {
  const { t } = useTranslation('calendar');
  const lineOf = useHistoryLine();
  return (
    <Stack gap="xs" role="group" aria-label={t('history.label')}>
      {detail.history.map((entry) => (
        <Text key={entry.version} variant="caption">
          {lineOf(entry)}
        </Text>
      ))}
    </Stack>
  );
}

/** What has happened to the booking since the user last saw it. */
export function ChangesSince({
  detail,
  version,
}: {
  detail: AppointmentDetail;
  version: number;
}) {
  const { t } = useTranslation('calendar');
  const lineOf = useHistoryLine();
  const news = detail.history.filter((entry) => entry.version > version);
  if (news.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="refresh-cw"
      message={t('detail.changed')}
      detail={news.map(lineOf).join('\n')}
    />
  );
}
