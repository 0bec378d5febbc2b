import type { VisitRecord } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { shownName } from '@/i18n/shown-name';
import { Text } from './text';

export function LastVisit({ visit }: { visit: VisitRecord['lastVisit'] }) {
  const { t } = useTranslation();
  const format = useFormat(useSalon());
  if (!visit) return null;
  return (
    <Text variant="caption">
      {t('lastVisit', {
        date: format.shortDate(visit.startAt),
        service: visit.serviceName,
        barber: shownName(visit.staffName),
      })}
    </Text>
  );
}
