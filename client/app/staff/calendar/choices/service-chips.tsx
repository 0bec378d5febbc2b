import { LIMITS, type Service } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/chip';

const SERVICES_SHOWN = 6;

export const toggled = (ids: string[], id: string) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

export const servicesWithIds = (services: Service[], ids: readonly string[]) =>
  ids.flatMap((id) => services.find((service) => service.id === id) ?? []);

interface Props {
  services: Service[];
  chosenIds: string[];
  onToggle: (id: string) => void;
  /** Why a service would be a poor choice, in a word or two. */
  hintOf?: (service: Service) => string | undefined;
  /** Whether one of the client's memberships would pay for it. */
  isCovered: (serviceId: string) => boolean;
}

/** One service or several. A long price list is cut short, but never the chosen ones. */
export function ServiceChips({
  services,
  chosenIds,
  onToggle,
  hintOf,
  isCovered,
}: Props) {
  const { t } = useTranslation('booking');
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && services.length > SERVICES_SHOWN;
  const shown = services.filter(
    ({ id }, index) =>
      !isCut || index < SERVICES_SHOWN - 1 || chosenIds.includes(id),
  );
  return (
    <ChipGroup hideLabel label={t('services.label')}>
      {shown.map((service) => {
        const { id, name, durationMin } = service;
        const hint = hintOf?.(service);
        const selected = chosenIds.includes(id);
        return (
          <Chip
            key={id}
            multiple
            icon={isCovered(id) ? 'award' : 'plus'}
            label={[name, durationMin, hint].filter(Boolean).join(' · ')}
            faded={Boolean(hint)}
            selected={selected}
            disabled={!selected && chosenIds.length > LIMITS.extraServices}
            onPress={() => onToggle(id)}
          />
        );
      })}
      {shown.length < services.length && (
        <Chip label={t('services.more')} onPress={() => setShowsAll(true)} />
      )}
    </ChipGroup>
  );
}
