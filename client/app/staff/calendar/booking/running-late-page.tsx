import {
  LIMITS,
  errorMessage,
  type CalendarAppointment,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useLocale } from '@/i18n';
import { staffBookingApi } from '@/store/api/staff-booking';
import { tones } from '@/theme/tokens';
import { useBookingAction } from '../data/use-booking-action';
import { useTeam } from '../data/use-team';
import { OvertimeNotice } from '../overtime/overtime-notice';
import { ActionPage } from './action-page';
import { styles } from './booking-styles';
import { DelayList } from './delay-list';
import { useDelay, type Delay, type DelayPreview } from './use-delay';

const USUAL_MINUTES = [5, 10, 15, 20, 30];
const ALL_MINUTES = Array.from(
  { length: LIMITS.longestDelayMin / LIMITS.lengthStepMin },
  (_, index) => (index + 1) * LIMITS.lengthStepMin,
);

function MinuteChips({
  minutes,
  onChange,
}: {
  minutes: number;
  onChange: (minutes: number) => void;
}) {
  const { t } = useTranslation('booking');
  const [showsAll, setShowsAll] = useState(false);
  const shown = ALL_MINUTES.filter(
    (count) => showsAll || count === minutes || USUAL_MINUTES.includes(count),
  );
  return (
    <ChipGroup hideLabel label={t('late.minutes')}>
      {shown.map((count) => (
        <Chip
          key={count}
          fills
          label={`+${count}`}
          selected={count === minutes}
          onPress={() => onChange(count)}
        />
      ))}
      {!showsAll && (
        <Chip
          fills
          label="…"
          aria-label={t('late.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </ChipGroup>
  );
}

/** When the barber is back on time, or what the delay costs them. */
function Outlook({
  preview: { late, plan, moved, blocks, keptBlock },
}: {
  preview: DelayPreview;
}) {
  const { t } = useTranslation('booking');
  const format = useFormat(useSalon());
  const locale = useLocale();
  if (late.status === 'pending')
    return <Notice tone="warning" message={t('late.confirmFirst')} />;
  if (plan.refusal)
    return (
      <Notice
        message={
          plan.refusal === 'staff_unavailable'
            ? errorMessage(plan.refusal, locale)
            : t('late.pastMidnight')
        }
      />
    );
  const text = [
    moved.length > 0
      ? t('late.backOnTime', { time: format.time(plan.backOnTime) })
      : t('late.nobodyMoves'),
    !plan.overtime &&
      keptBlock?.note &&
      t('late.kept', { block: keptBlock.note }),
  ];
  return (
    <>
      <Row>
        <Icon name="check-circle" size={16} color={tones.staff.strong} />
        <Text
          variant="label"
          color={tones.staff.strong}
          aria-live="polite"
          style={styles.fill}
        >
          {text.filter(Boolean).join(' ')}
        </Text>
      </Row>
      <OvertimeNotice overtime={plan.overtime} blocks={blocks} />
    </>
  );
}

interface Props {
  booking: CalendarAppointment;
  /** Left out when the user asked for Running late themselves. */
  cause: Delay | undefined;
  onDelayed: (booking: CalendarAppointment) => void;
  onClose: () => void;
}

export function RunningLatePage({ booking, cause, onDelayed, onClose }: Props) {
  const { t } = useTranslation(['booking', 'common']);
  const format = useFormat(useSalon());
  const barber = useTeam().nameOf(booking.staffId);
  const write = useBookingAction({ inline: true });
  const [minutes, setMinutes] = useState(cause?.minutes ?? 15);
  // Two people may report one delay. The second is refused once, and sees the first one's result.
  const [version, setVersion] = useState<number | undefined>(booking.version);
  const delay = useDelay(booking, minutes);
  // The delay's own result can arrive before its answer, and must not be delayed again on screen.
  const [sent, setSent] = useState<DelayPreview>();
  const preview = write.busy ? sent : delay.preview;

  function apply(shown: DelayPreview) {
    setSent(shown);
    const body = {
      ...shown.request,
      ...cause?.extras,
      version: version ?? booking.version,
    };
    void write.send(
      staffBookingApi.endpoints.delayBooking,
      { appointmentId: booking.id, body },
      {
        done: ({ items: [late = booking] }) => ({
          text: t('late.done', { barber, count: minutes }),
          actions: [
            {
              label: t('common:actions.undo'),
              onPress: () => void write.undo(late),
            },
          ],
        }),
        onDone: ({ items: [late = booking] }) => onDelayed(late),
        onRefused: () => setVersion(undefined),
      },
    );
  }

  function labelOf({ plan, moved }: DelayPreview) {
    const action =
      moved.length > 0
        ? t('late.move', { count: moved.length })
        : t('late.extend', { time: format.time(plan.end) });
    return plan.overtime ? t('late.asOvertime', { action }) : action;
  }

  return (
    <ActionPage
      title={t('late.title', { barber })}
      busy={write.busy}
      onClose={onClose}
      notices={
        <>
          {preview && <Outlook preview={preview} />}
          {write.error?.code === 'stale' ? (
            <Notice message={t('late.stale')} />
          ) : (
            <WriteNotice write={write} />
          )}
        </>
      }
      button={{
        label: preview ? labelOf(preview) : t('late.action'),
        disabled:
          !preview ||
          preview.plan.refusal !== null ||
          booking.status !== 'confirmed',
        onPress: preview && (() => apply(preview)),
      }}
    >
      {cause && (
        <Text>
          {cause.addedName
            ? t('late.noRoomFor', { service: cause.addedName })
            : t('late.noRoom')}
        </Text>
      )}
      <MinuteChips minutes={minutes} onChange={setMinutes} />
      {preview ? (
        <DelayList preview={preview} onToggleHandOver={delay.toggleHandOver} />
      ) : (
        <NoData query={delay.week} />
      )}
    </ActionPage>
  );
}
