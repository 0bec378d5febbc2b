import { can, type Membership } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { MembershipCard } from '@/components/membership-card';
import { useSalon } from '@/hooks/use-account';
import { styles } from './memberships-styles';
import { RefundSheet } from './refund-sheet';

interface Props {
  membership: Membership;
  clientName?: string;
}

/** A membership as staff see it. Only the owner gets the button. */
export function RefundableCard({ membership, clientName }: Props) {
  const { t } = useTranslation('memberships');
  const salon = useSalon();
  const [refunding, setRefunding] = useState(false);
  const { status, planSnapshot } = membership;
  const name = [planSnapshot.name, clientName].filter(Boolean).join(', ');
  return (
    <MembershipCard membership={membership} salon={salon} caption={clientName}>
      {can(salon.myRole, 'manageMemberships') && status !== 'refunded' && (
        <Button
          label={t('refund.action')}
          aria-label={t('refund.of', { name })}
          icon="corner-up-left"
          kind="outlined"
          compact
          needsConnection
          style={styles.refund}
          onPress={() => setRefunding(true)}
        />
      )}
      {refunding && (
        <RefundSheet
          membershipId={membership.id}
          onClose={() => setRefunding(false)}
        />
      )}
    </MembershipCard>
  );
}
