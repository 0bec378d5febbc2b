import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useWorkload } from '../calendar/data/use-calendar';
import { useOpenCalendar } from '../routes';

/** For a screen's footer: says that changed hours or a leaving barber have left bookings behind. */
export function useStrandedNotice() {
  const { t } = useTranslation('salon');
  const openCalendar = useOpenCalendar();
  const count = useWorkload()?.stranded;
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-triangle"
      message={t('stranded.title', { count })}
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
