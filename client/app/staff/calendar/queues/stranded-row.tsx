import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-frame';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { colors, tones } from '@/theme/tokens';
import { useTeam } from '../data/use-team';
import { QueueRow } from './queue-row';
import type { PlanRow } from './stranded-plan';

interface Props {
  row: PlanRow;
  /** Its proposal has changed since the list was opened. */
  isRenewed: boolean;
  error: string | undefined;
  onOpenPage: (page: 'reschedule' | 'cancel') => void;
  onLeave: () => void;
}

export function StrandedRow({
  row: { booking, change, collides },
  isRenewed,
  error,
  onOpenPage,
  onLeave,
}: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();

  function outcome() {
    if (!change)
      return {
        icon: 'minus-circle',
        color: colors.muted,
        text: t(
          booking.proposal
            ? 'queues.stranded.left'
            : 'queues.stranded.noProposal',
        ),
      } as const;
    if (change.action === 'cancel')
      return {
        icon: 'x-circle',
        color: tones.danger.strong,
        text: t('queues.stranded.cancels', { reason: change.reason }),
      } as const;
    const place = t('withBarber', {
      when: format.moment(change.startAt),
      barber: nameOf(change.staffId ?? booking.staffId),
    });
    return {
      icon: 'corner-down-right',
      color: tones.staff.strong,
      text: place,
    } as const;
  }
  const { icon, color, text } = outcome();
  const button = (label: string, onPress: () => void) => (
    <Button
      label={label}
      aria-label={`${label}: ${booking.clientName}`}
      kind="outlined"
      compact
      onPress={onPress}
    />
  );

  return (
    <QueueRow
      booking={booking}
      tag={
        isRenewed && <Tag tone="warning" label={t('queues.stranded.renewed')} />
      }
    >
      <Row>
        <Icon name={icon} size={16} color={color} />
        <Stack grow>
          <Text variant="label" color={color}>
            {text}
          </Text>
        </Stack>
      </Row>
      <FieldError message={collides ? t('queues.stranded.collides') : error} />
      <Row wrap gap="xs">
        {button(t('common:actions.change'), () => onOpenPage('reschedule'))}
        {button(t('actions.cancel'), () => onOpenPage('cancel'))}
        {change && button(t('queues.stranded.leave'), onLeave)}
      </Row>
    </QueueRow>
  );
}
