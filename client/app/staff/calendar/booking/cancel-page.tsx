import { isOpen, type ChangeOf } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '@/components/choice-card';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useCancellingUsesVisit } from '@/hooks/use-cancelling-uses-visit';
import { ActionPage } from './action-page';
import { CancelReason, useCancelReason } from './cancel-reason';
import type { PageProps } from './page-props';
import { useSummary } from './use-summary';

const PARTIES = ['client', 'salon'] as const;
type Party = (typeof PARTIES)[number];

interface Props extends PageProps<ChangeOf<'cancel'> & { reason: string }> {
  /** Records the cancellation as the client's. Without it, the page does not ask who cancelled. */
  onClientCancelled?: (change: ChangeOf<'cancel'>) => void;
}

export function CancelPage({
  booking,
  onSubmit,
  onClientCancelled,
  ...page
}: Props) {
  const { t } = useTranslation('booking');
  const { cancelCutoffHours } = useSalon();
  const isLate = useCancellingUsesVisit(booking, cancelCutoffHours);
  const summary = useSummary(booking);
  const [party, setParty] = useState<Party | undefined>(
    onClientCancelled ? undefined : 'salon',
  );
  const reason = useCancelReason((text) =>
    onSubmit({ action: 'cancel', reason: text }),
  );
  const isPrepaid = booking.membershipId !== null;

  const cancelAs = {
    salon: reason.submit,
    client: () =>
      onClientCancelled?.({
        action: 'cancel',
        byClient: true,
        terms: isPrepaid ? { visitReturns: !isLate } : undefined,
      }),
  };
  const visitAfter = (who: Party) =>
    t(who === 'client' && isLate ? 'cancel.visitUsed' : 'cancel.visitBack');

  return (
    <ActionPage
      {...page}
      title={t('cancel.title')}
      dirty={reason.isTyped}
      button={{
        label: t('cancel.confirm'),
        tone: 'danger',
        disabled: !party || !isOpen(booking),
        onPress: party && cancelAs[party],
      }}
    >
      <Text>
        {booking.clientName} · {summary}
      </Text>
      {onClientCancelled && (
        <Stack gap="sm" role="radiogroup" aria-label={t('cancel.who')}>
          <Text variant="label">{t('cancel.who')}</Text>
          {PARTIES.map((who) => (
            <ChoiceCard
              key={who}
              title={t(`cancel.by.${who}`)}
              subtitle={isPrepaid ? visitAfter(who) : undefined}
              selected={who === party}
              onPress={() => setParty(who)}
            />
          ))}
        </Stack>
      )}
      {party === 'salon' && (
        <CancelReason
          reason={reason}
          hint={t(isPrepaid ? 'cancel.hintWithVisit' : 'cancel.hint')}
        />
      )}
    </ActionPage>
  );
}
