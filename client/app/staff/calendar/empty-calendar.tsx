import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useStaffNavigation } from '../routes';
import { useServices, useTeam } from './data/use-team';

/** Nobody can be booked yet, so it says what is missing. */
export function EmptyCalendar({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation('calendar');
  const navigation = useStaffNavigation();
  const { isOwner } = useTeam();
  const step = useServices().length === 0 ? 'Services' : 'Team';
  if (!isOwner)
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
