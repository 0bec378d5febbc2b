import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useCan } from '@/hooks/use-can';
import { useStaffNavigation } from '../routes';
import { useServices } from './data/use-team';

/** Nobody can be booked yet, so it says what is missing. */
export function EmptyCalendar({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation('calendar');
  const navigation = useStaffNavigation();
  const canSetUp = useCan('manageSalon');
  const step = useServices().length === 0 ? 'Services' : 'Team';
  if (!canSetUp)
    return (
      <EmptyState
        icon="calendar"
        title={t('empty.title')}
        message={t('empty.barber')}
      />
    );
  return (
    <EmptyState
      icon="calendar"
      title={t('empty.title')}
      message={t(`empty.${step}.message`)}
    >
      <Button
        label={t(`empty.${step}.action`)}
        onPress={() => {
          onLeave?.();
          navigation.navigate(step);
        }}
      />
    </EmptyState>
  );
}
