import type { Membership } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/chip';

/** The first covering membership, until the user picks another or paying in the salon (null). */
export function useMembershipChoice(
  covering: Membership[],
  initial?: string | null,
) {
  const [wantedId, choose] = useState(initial);
  const chosen =
    wantedId === null
      ? undefined
      : (covering.find(({ id }) => id === wantedId) ?? covering[0]);
  return { covering, chosenId: chosen?.id ?? null, choose };
}

export function MembershipChoice({
  covering,
  chosenId,
  choose,
}: ReturnType<typeof useMembershipChoice>) {
  const { t } = useTranslation(['calendar', 'common']);
  if (covering.length === 0) return null;
  return (
    <ChipGroup label={t('payment.label')}>
      {covering.map(({ id, planSnapshot, visitsLeft }) => (
        <Chip
          key={id}
          icon="award"
          label={t('payment.use', {
            name: planSnapshot.name,
            left: visitsLeft,
          })}
          selected={id === chosenId}
          onPress={() => choose(id)}
        />
      ))}
      <Chip
        label={t('common:payInSalon')}
        selected={chosenId === null}
        onPress={() => choose(null)}
      />
    </ChipGroup>
  );
}
