import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '@/components/choice-card';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { SlotPicker } from '@/components/slot-picker';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import type { Offer } from './offers';
import type { Booking } from './use-booking';

export function ServiceStep({
  offers,
  booking,
}: {
  offers: Offer[];
  booking: Booking;
}) {
  const { t } = useTranslation(['customer', 'common']);
  const format = useFormat(useSalon());
  const chosenId = booking.offer?.service.id;
  const pick = (serviceId: string) =>
    serviceId !== chosenId && booking.choose({ serviceId, startAt: undefined });
  const subtitle = ({ service, memberships, canPayInSalon }: Offer) => {
    const length = t('common:minutes', { count: service.durationMin });
    if (memberships.length === 0) return length;
    return `${length} · ${t(canPayInSalon ? 'book.covered' : 'book.membershipOnly')}`;
  };

  if (offers.length === 0) {
    return (
      <EmptyState
        icon="scissors"
        title={t('book.noServices')}
        message={t('book.noServicesHint')}
      />
    );
  }
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('book.steps.service')}>
      {offers.map((offer) => {
        const { id, name, priceMinor } = offer.service;
        return (
          <ChoiceCard
            key={id}
            title={name}
            subtitle={subtitle(offer)}
            value={offer.canPayInSalon ? format.price(priceMinor) : undefined}
            selected={id === chosenId}
            onPress={() => pick(id)}
          />
        );
      })}
    </Stack>
  );
}

export interface StepProps {
  offer: Offer;
  booking: Booking;
}

export function BarberStep({ offer, booking }: StepProps) {
  const { t } = useTranslation('customer');
  const chosenId = booking.barber?.id;
  const pick = (staffId?: string) =>
    staffId !== chosenId && booking.choose({ staffId, startAt: undefined });
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('book.steps.barber')}>
      <ChoiceCard
        title={t('book.anyBarber')}
        subtitle={t('book.anyBarberHint')}
        selected={chosenId === undefined}
        onPress={() => pick()}
      />
      {offer.barbers.map(({ id, name }) => (
        <ChoiceCard
          key={id}
          title={name}
          selected={id === chosenId}
          onPress={() => pick(id)}
        />
      ))}
    </Stack>
  );
}

export function TimeStep({ offer, booking }: StepProps) {
  const format = useFormat(useSalon());
  const { barber, startAt, lostStartAt, choose } = booking;
  return (
    <SlotPicker
      serviceId={offer.service.id}
      staffId={barber?.id}
      fromDate={lostStartAt && format.dateOf(lostStartAt)}
      selectedStart={startAt}
      onSelect={(slot) => choose({ startAt: slot?.startAt })}
    />
  );
}
