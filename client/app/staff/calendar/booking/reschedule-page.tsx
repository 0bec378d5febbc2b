import type { ChangeOf } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { SlotPicker } from '@/components/slot-picker';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { shownName } from '@/i18n/shown-name';
import { BarberChips } from '../barber-chips';
import { useTeam } from '../data/use-team';
import type { PageProps } from './page-props';

interface Props extends PageProps<
  ChangeOf<'reschedule'> & { staffId: string }
> {
  membershipExpiresAt: string | null;
}

export function ReschedulePage({
  booking,
  membershipExpiresAt,
  notices,
  busy,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation('calendar');
  const format = useFormat(useSalon());
  const { barbers, nameOf } = useTeam();
  const [chosenId, setChosenId] = useState(booking.staffId);
  const [startAt, setStartAt] = useState<string>();
  const able = barbers.filter(({ serviceIds }) =>
    serviceIds.includes(booking.serviceId),
  );
  const staffId =
    (able.find(({ id }) => id === chosenId) ?? able[0])?.id ?? chosenId;
  const payInSalon =
    startAt !== undefined &&
    membershipExpiresAt !== null &&
    startAt >= membershipExpiresAt;

  return (
    <Sheet
      title={t('actions.reschedule')}
      onClose={onClose}
      footer={
        <>
          {notices}
          {payInSalon && (
            <Notice
              tone="warning"
              icon="award"
              message={t('reschedule.pastExpiry', {
                date: format.shortDate(membershipExpiresAt),
              })}
            />
          )}
          <Button
            label={
              startAt
                ? t('reschedule.moveTo', { when: format.moment(startAt) })
                : t('reschedule.choose')
            }
            needsConnection
            busy={busy}
            disabled={!startAt}
            onPress={() =>
              startAt &&
              onSubmit({ action: 'reschedule', startAt, staffId, payInSalon })
            }
          />
        </>
      }
    >
      <Text>
        {shownName(booking.clientName)} · {booking.serviceName} ·{' '}
        {t('withBarber', {
          when: format.moment(booking.startAt),
          barber: nameOf(booking.staffId),
        })}
      </Text>
      <BarberChips
        serviceId={booking.serviceId}
        selectedId={staffId}
        onSelect={(id) => {
          setChosenId(id);
          setStartAt(undefined);
        }}
      />
      <SlotPicker
        serviceId={booking.serviceId}
        staffId={staffId}
        appointmentId={booking.id}
        fromDate={format.dateOf(booking.startAt)}
        selectedStart={startAt}
        onSelect={(slot) => setStartAt(slot?.startAt)}
      />
    </Sheet>
  );
}
