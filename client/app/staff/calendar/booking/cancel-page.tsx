import {
  cancellationUsesVisit,
  field,
  isOpen,
  type ChangeOf,
} from '@barbershop/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chip, ChipGroup } from '@/components/chip';
import { ChoiceCard } from '@/components/choice-card';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { FormField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useNow } from '@/hooks/use-now';
import { ActionPage } from './action-page';
import type { PageProps } from './page-props';
import { useSummary } from './use-summary';

const COMMON_REASONS = ['barberIll', 'salonClosed', 'mistake'] as const;
const PARTIES = ['client', 'salon'] as const;
type Party = (typeof PARTIES)[number];

const cancelForm = z.object({ reason: field.reason });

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
  // `useNow` rounds down, and a warning must never come too late.
  const isLate = cancellationUsesVisit(
    booking,
    cancelCutoffHours,
    useNow() + 1,
  );
  const summary = useSummary(booking);
  const [party, setParty] = useState<Party | undefined>(
    onClientCancelled ? undefined : 'salon',
  );
  const form = useApiForm(cancelForm, { reason: '' });
  const typed = useWatch({ control: form.control, name: 'reason' });
  const common: string[] = COMMON_REASONS.map((name) =>
    t(`cancel.reasons.${name}`),
  );
  const isPrepaid = booking.membershipId !== null;

  const cancelAs = {
    salon: form.submit(async ({ reason }) =>
      onSubmit({ action: 'cancel', reason }),
    ),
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
      dirty={typed.trim() !== '' && !common.includes(typed)}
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
        <>
          <ChipGroup label={t('cancel.common')}>
            {common.map((reason) => (
              <Chip
                key={reason}
                label={reason}
                selected={reason === typed}
                onPress={() =>
                  form.setValue('reason', reason, { shouldValidate: true })
                }
              />
            ))}
          </ChipGroup>
          <FormField
            {...form.field('reason', cancelAs.salon)}
            label={t('cancel.reason')}
            hint={t(isPrepaid ? 'cancel.hintWithVisit' : 'cancel.hint')}
          />
        </>
      )}
    </ActionPage>
  );
}
