import type { AppointmentDetail, HistoryEntry } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSalon } from '@/hooks/use-account';
import { useBillWording } from '@/hooks/use-bill-wording';
import { useFormat } from '@/hooks/use-format';
import { useTeam } from '../data/use-team';
import { styles } from './booking-styles';
import { useSummary } from './use-summary';

/** "Today 10:40 · moved from Today 13:30 with Bartek · Adam". */
function useHistoryLine() {
  const { t } = useTranslation(['booking', 'calendar']);
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();

  function whatOf({ action, by, before, delayMin }: HistoryEntry) {
    const when = before ? format.moment(before.startAt) : '';
    const barber = before ? nameOf(before.staffId) : '';
    if (action === 'create' && by === 'client') return t('history.request');
    if (action === 'reschedule' && delayMin)
      return t('history.pushed', { when, barber, count: delayMin });
    return t(`history.${action}`, {
      from: t('calendar:withBarber', { when, barber }),
      count: delayMin ?? 0,
    });
  }

  return (entry: HistoryEntry) => {
    const who =
      entry.by === 'staff' ? entry.actorName : t(`history.by.${entry.by}`);
    return [format.moment(entry.at), whatOf(entry), who].join(' · ');
  };
}

/** The latest change, which a tap unfolds into all of them. */
export function History({ history }: { history: HistoryEntry[] }) {
  const { t } = useTranslation('booking');
  const lineOf = useHistoryLine();
  const [isOpen, setOpen] = useState(false);
  return (
    <Stack role="group" aria-label={t('history.label')}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.link}
      >
        <Stack gap="xs" grow>
          {history.slice(isOpen ? 0 : -1).map((entry) => (
            <Text key={entry.version} variant="caption">
              {lineOf(entry)}
            </Text>
          ))}
        </Stack>
        <Text variant="tag">{t('history.label')}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
    </Stack>
  );
}

/** What has happened to the booking since the user last saw it, and how it stands now. */
export function ChangesSince({
  detail,
  version,
}: {
  detail: AppointmentDetail;
  version: number;
}) {
  const { t } = useTranslation('booking');
  const lineOf = useHistoryLine();
  const summary = useSummary(detail);
  const bill = useBillWording(useSalon());
  const news = detail.history.filter((entry) => entry.version > version);
  if (news.length === 0) return null;
  const facts = [summary, bill.total(detail)].filter(Boolean).join(' · ');
  return (
    <Notice
      tone="warning"
      icon="refresh-cw"
      message={t('detail.changed')}
      detail={[...news.slice(-2).map(lineOf), t('detail.now', { facts })].join(
        '\n',
      )}
    />
  );
}
