import { field } from '@barbershop/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chip, ChipGroup } from '@/components/chip';
import { FormField } from '@/components/text-field';
import { useApiForm } from '@/hooks/use-api-form';

const COMMON_REASONS = ['barberIll', 'salonClosed', 'mistake'] as const;

const reasonForm = z.object({ reason: field.reason });

/** The salon's reason for cancelling. `onGiven` gets it once it is submitted and valid. */
export function useCancelReason(onGiven: (reason: string) => unknown) {
  const { t } = useTranslation('booking');
  const form = useApiForm(reasonForm, { reason: '' });
  const text = useWatch({ control: form.control, name: 'reason' });
  const common: string[] = COMMON_REASONS.map((name) =>
    t(`cancel.reasons.${name}`),
  );
  return {
    form,
    text,
    common,
    isTyped: text.trim() !== '' && !common.includes(text),
    submit: form.submit(async ({ reason }) => onGiven(reason)),
  };
}

interface Props {
  reason: ReturnType<typeof useCancelReason>;
  hint: string;
}

export function CancelReason({
  reason: { form, text, common, isTyped, submit },
  hint,
}: Props) {
  const { t } = useTranslation('booking');
  return (
    <>
      <ChipGroup label={t('cancel.common')}>
        {common.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === text}
            disabled={isTyped}
            onPress={() =>
              form.setValue('reason', reason, { shouldValidate: true })
            }
          />
        ))}
      </ChipGroup>
      <FormField
        {...form.field('reason', submit)}
        label={t('cancel.reason')}
        hint={hint}
      />
    </>
  );
}
