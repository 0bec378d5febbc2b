import {
  coveringMemberships,
  moveVisit,
  visitsLeft,
  type ChangeOf,
  type Membership,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { clientsApi } from '@/store/api/clients';
import { useServices, useTeam } from '../data/use-team';
import { MembershipChoice, useMembershipChoice } from '../membership-choice';
import type { PageProps } from './page-props';

/** Changes a booking's service or the membership that pays for it. */
export function EditPage({
  booking,
  notices,
  busy,
  onSubmit,
  onClose,
}: PageProps<ChangeOf<'edit'>>) {
  const { t } = useTranslation(['calendar', 'common']);
  const now = useNow();
  const card = clientsApi.useGetClientQuery({
    salonId: useSalon().id,
    itemId: booking.clientProfileId ?? '',
  });
  const [serviceId, setServiceId] = useState(booking.serviceId);
  const barber = useTeam().barbers.find(({ id }) => id === booking.staffId);
  const services = useServices().filter(
    ({ id, active }) =>
      id === booking.serviceId || (active && barber?.serviceIds.includes(id)),
  );

  // The visit that this booking holds is its own to use again.
  const withOwnVisit = (membership: Membership) => {
    if (membership.id !== booking.membershipId) return membership;
    const released = moveVisit(membership, 'reserved', null, now);
    return { ...released, visitsLeft: visitsLeft(released) };
  };
  const start = Date.parse(booking.startAt);
  const covering = coveringMemberships(
    card.currentData?.memberships.map(withOwnVisit) ?? [],
    { serviceId, start },
    now,
  );
  const payment = useMembershipChoice(covering, booking.membershipId);
  const losesMembership =
    card.currentData && booking.membershipId !== null && covering.length === 0;

  return (
    <Sheet
      title={t('edit.title')}
      onClose={onClose}
      footer={
        <>
          {notices}
          <Button
            label={t('common:actions.save')}
            needsConnection
            busy={busy}
            disabled={!card.currentData}
            onPress={() =>
              onSubmit({
                action: 'edit',
                serviceId,
                membershipId: payment.chosenId,
              })
            }
          />
        </>
      }
    >
      <ChipGroup label={t('service')}>
        {services.map(({ id, name, durationMin }) => (
          <Chip
            key={id}
            label={`${name} · ${durationMin}`}
            selected={id === serviceId}
            onPress={() => setServiceId(id)}
          />
        ))}
      </ChipGroup>
      <QueryState query={card}>
        {() => <MembershipChoice {...payment} />}
      </QueryState>
      {losesMembership && (
        <Notice
          tone="warning"
          icon="award"
          message={t('edit.losesMembership')}
        />
      )}
    </Sheet>
  );
}
