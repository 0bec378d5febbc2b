import {
  checkAction,
  type AppointmentDetail,
  type CalendarAppointment,
  type GuardedAction,
} from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';

export type OneTapAction =
  'confirm' | 'complete' | 'no-show' | 'undo' | 'return-visit';
export type PageName = 'reschedule' | 'cancel' | 'edit' | 'again';

interface Props {
  busy: boolean;
  onAct: (action: OneTapAction) => void;
  onOpenPage: (page: PageName) => void;
}

function useAllowed(booking: CalendarAppointment) {
  const { myRole } = useSalon();
  const now = useNow();
  return (action: GuardedAction) =>
    checkAction(booking, action, myRole, now) === null;
}

/** The buttons under the thumb: only those that the rules allow now. */
export function MainActions({
  booking,
  busy,
  onAct,
  onOpenPage,
}: Props & { booking: CalendarAppointment }) {
  const { t } = useTranslation('calendar');
  const allows = useAllowed(booking);
  const shared = { needsConnection: true, disabled: busy };
  return (
    <>
      {allows('confirm') && (
        <Button
          {...shared}
          icon="check"
          label={t('actions.confirm')}
          onPress={() => onAct('confirm')}
        />
      )}
      {allows('complete') && (
        <Row wrap>
          <Button
            {...shared}
            grow
            icon="check"
            label={t('actions.complete')}
            onPress={() => onAct('complete')}
          />
          <Button
            {...shared}
            grow
            kind="outlined"
            icon="user-x"
            label={t('actions.noShow')}
            onPress={() => onAct('no-show')}
          />
        </Row>
      )}
      {allows('reschedule') && (
        <Row wrap>
          <Button
            {...shared}
            grow
            compact
            kind="outlined"
            icon="move"
            label={t('actions.reschedule')}
            onPress={() => onOpenPage('reschedule')}
          />
          <Button
            {...shared}
            grow
            compact
            kind="tinted"
            tone="danger"
            icon="x-circle"
            label={t('actions.cancel')}
            onPress={() => onOpenPage('cancel')}
          />
        </Row>
      )}
    </>
  );
}

export function MoreActions({
  detail,
  busy,
  onAct,
  onOpenPage,
}: Props & { detail: AppointmentDetail }) {
  const { t } = useTranslation(['calendar', 'common']);
  const allows = useAllowed(detail);
  const now = useNow();
  const shared = {
    needsConnection: true,
    disabled: busy,
    compact: true,
    grow: true,
    kind: 'tinted',
  } as const;
  const canUndo =
    detail.undoableUntil !== null && now < Date.parse(detail.undoableUntil);
  return (
    <Row wrap>
      {canUndo && (
        <Button
          {...shared}
          icon="rotate-ccw"
          label={t('common:actions.undo')}
          onPress={() => onAct('undo')}
        />
      )}
      {allows('return-visit') && (
        <Button
          {...shared}
          icon="award"
          label={t('actions.returnVisit')}
          onPress={() => onAct('return-visit')}
        />
      )}
      {allows('edit') && (
        <Button
          {...shared}
          icon="edit-2"
          label={t('common:actions.edit')}
          onPress={() => onOpenPage('edit')}
        />
      )}
      {detail.client && !detail.client.erasedAt && (
        <Button
          {...shared}
          icon="repeat"
          label={t('again.title')}
          onPress={() => onOpenPage('again')}
        />
      )}
    </Row>
  );
}
