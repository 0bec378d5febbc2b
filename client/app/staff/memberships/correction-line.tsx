import type { MembershipCorrection } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/icon-line';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';

/** One entry of a membership's history. */
export function CorrectionLine(correction: MembershipCorrection) {
  const { t } = useTranslation('balances');
  const format = useFormat(useSalon());
  const { visitsLeftBefore, visitsLeft, lastDayBefore, lastDay } = correction;
  const lines = [
    `${format.shortDate(correction.at)} · ${correction.actorName}`,
    visitsLeft !== visitsLeftBefore &&
      t('history.visits', { from: visitsLeftBefore, to: visitsLeft }),
    lastDay !== lastDayBefore &&
      t('history.lastDay', {
        from: format.date(lastDayBefore, 'd MMM y'),
        to: format.date(lastDay, 'd MMM y'),
      }),
    correction.reason,
  ];
  return <IconLine icon="edit-2" text={lines.filter(Boolean).join('\n')} />;
}
