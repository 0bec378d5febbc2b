import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useSalon } from '@/hooks/use-account';
import { calendarApi } from '@/store/api/calendar';
import { useOpenCalendar } from '../routes';

/** For a screen's footer: says that changed hours or a leaving barber have left bookings behind. */
export function useStrandedNotice() {
  const { t } = useTranslation('salon');
  const openCalendar = useOpenCalendar();
  const { currentData } = calendarApi.useGetWorkloadQuery({
    salonId: useSalon().id,
  });
  if (!currentData?.stranded) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-triangle"
      message={t('stranded.title', { count: currentData.stranded })}
      detail={t('stranded.detail')}
    >
      <Button
        label={t('stranded.open')}
        kind="outlined"
        compact
        onPress={() => openCalendar({})}
      />
    </Notice>
  );
}
