import {
  checkAction,
  type CalendarAppointment,
  type GuardedAction,
} from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { StatusTag } from '@/components/tag';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { styles } from './booking-styles';
import type { PageName } from './page-props';

type OneTapAction =
  | 'confirm'
  | 'complete'
  | 'no-show'
  | 'undo'
  | 'return-visit'
  | 'arrive'
  | 'not-arrived';

interface Props {
  booking: CalendarAppointment;
  busy: boolean;
  onAct: (change: { action: OneTapAction }) => void;
}

function useAllowed(booking: CalendarAppointment) {
  const salon = useSalon();
  const format = useFormat(salon);
  const now = useNow();
  return {
    allows: (action: GuardedAction) =>
      checkAction(booking, action, salon.myRole, now) === null,
    isDueToday:
      booking.status === 'confirmed' &&
      format.dateOf(booking.startAt) === format.today,
  };
}

/** On its day, a confirmed booking's status gives way to the switch that marks the arrival. */
export function StatusOrArrival({ booking, busy, onAct }: Props) {
  const { t } = useTranslation('booking');
  const { isDueToday } = useAllowed(booking);
  const online = useOnline();
  const hasArrived = booking.arrivedAt !== null;
  if (!isDueToday) return <StatusTag status={booking.status} />;
  return (
    <Chip
      multiple
      icon="circle"
      label={t('actions.arrived')}
      selected={hasArrived}
      disabled={busy || !online}
      onPress={() => onAct({ action: hasArrived ? 'not-arrived' : 'arrive' })}
    />
  );
}

/** Only the actions that the rules allow now. The next one to take is last, under the thumb. */
export function BookingActions({
  booking,
  busy,
  undoableUntil,
  canBookAgain,
  onAct,
  onOpenPage,
}: Props & {
  undoableUntil: string | null | undefined;
  canBookAgain: boolean;
  onOpenPage: (page: PageName) => void;
}) {
  const { t } = useTranslation(['booking', 'calendar', 'common']);
  const { allows, isDueToday } = useAllowed(booking);
  const now = useNow();
  const main = { needsConnection: true, disabled: busy };
  const minor = {
    ...main,
    grow: true,
    compact: true,
    kind: 'outlined',
  } as const;
  const opens = (page: PageName) => ({
    ...minor,
    onPress: () => onOpenPage(page),
  });
  const takes = (action: OneTapAction) => () => onAct({ action });
  return (
    <>
      <Row wrap>
        {undoableUntil && now < Date.parse(undoableUntil) && (
          <Button
            {...minor}
            icon="rotate-ccw"
            label={t('common:actions.undo')}
            onPress={takes('undo')}
          />
        )}
        {allows('return-visit') && (
          <Button
            {...minor}
            icon="award"
            label={t('actions.returnVisit')}
            onPress={takes('return-visit')}
          />
        )}
        {isDueToday && (
          <Button {...opens('late')} icon="clock" label={t('late.action')} />
        )}
        {canBookAgain && (
          <Button {...opens('again')} icon="repeat" label={t('again.title')} />
        )}
      </Row>
      {allows('reschedule') && (
        <Row wrap>
          <Button
            {...opens('reschedule')}
            icon="move"
            label={t('calendar:actions.reschedule')}
          />
          <Button
            {...opens('cancel')}
            kind="tinted"
            tone="danger"
            icon="x-circle"
            label={t('calendar:actions.cancel')}
          />
        </Row>
      )}
      {allows('confirm') && (
        <Button
          {...main}
          icon="check"
          label={t('calendar:actions.confirm')}
          onPress={takes('confirm')}
        />
      )}
      {allows('complete') && (
        <Row wrap>
          <Button
            {...main}
            grow
            icon="check"
            label={t('actions.complete')}
            onPress={takes('complete')}
          />
          {booking.arrivedAt === null && (
            <Button
              {...main}
              kind="outlined"
              compact
              style={styles.stretched}
              label={t('calendar:actions.noShow')}
              onPress={takes('no-show')}
            />
          )}
        </Row>
      )}
    </>
  );
}
