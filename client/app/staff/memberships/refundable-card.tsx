import {
  can,
  type Membership,
  type MembershipCorrection,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { MembershipCard } from '@/components/membership-card';
import { useSalon } from '@/hooks/use-account';
import { CorrectionLine } from './correction-line';
import { CorrectionSheet } from './correction-sheet';
import { RefundSheet } from './refund-sheet';

interface Props {
  membership: Membership;
  clientName?: string;
  /** Where its history is shown, it can be corrected too. */
  corrections?: MembershipCorrection[];
}

/** A membership as staff see it. Only the owner gets the buttons. */
export function RefundableCard({ membership, clientName, corrections }: Props) {
  const { t } = useTranslation(['memberships', 'balances']);
  const salon = useSalon();
  const [refunding, setRefunding] = useState(false);
  const [correcting, setCorrecting] = useState(false);
  const { status, planSnapshot } = membership;
  const name = [planSnapshot.name, clientName].filter(Boolean).join(', ');
  return (
    <MembershipCard membership={membership} salon={salon} caption={clientName}>
      {corrections?.map((correction) => (
        <CorrectionLine key={correction.id} {...correction} />
      ))}
      {can(salon.myRole, 'manageMemberships') && status !== 'refunded' && (
        <Row wrap>
          {corrections && (
            <Button
              label={t('balances:correct.action')}
              aria-label={t('balances:correct.of', { name })}
              icon="edit-2"
              kind="outlined"
              compact
              needsConnection
              onPress={() => setCorrecting(true)}
            />
          )}
          <Button
            label={t('refund.action')}
            aria-label={t('refund.of', { name })}
            icon="corner-up-left"
            kind="outlined"
            compact
            needsConnection

            onPress={() => setRefunding(true)}
          />
        </Row>
      )}
      {correcting && (
        <CorrectionSheet
          membership={membership}
          onClose={() => setCorrecting(false)}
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
