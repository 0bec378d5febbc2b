import { field, type ChangeOf } from '@barbershop/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { FormField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useFormat } from '@/hooks/use-format';
import { shownName } from '@/i18n/shown-name';
import type { PageProps } from './page-props';

const COMMON_REASONS = [
  'clientAsked',
  'barberIll',
  'salonClosed',
  'mistake',
] as const;

const cancelForm = z.object({ reason: field.reason });

export function CancelPage({
  booking,
  notices,
  busy,
  onSubmit,
  onClose,
}: PageProps<ChangeOf<'cancel'> & { reason: string }>) {
  const { t } = useTranslation('calendar');
  const format = useFormat(useSalon());
  const form = useApiForm(cancelForm, { reason: '' });
  const typed = useWatch({ control: form.control, name: 'reason' });
  const common: string[] = COMMON_REASONS.map((name) =>
    t(`cancel.reasons.${name}`),
  );
  const cancel = form.submit(async ({ reason }) =>
    onSubmit({ action: 'cancel', reason }),
  );

  return (
    <Sheet
      title={t('cancel.title')}
      dirty={typed.trim() !== '' && !common.includes(typed)}
      onClose={onClose}
      footer={
        <>
          {notices}
          <Button
            label={t('cancel.confirm')}
            tone="danger"
            needsConnection
            busy={busy}
            onPress={cancel}
          />
        </>
      }
    >
      <Text>
        {shownName(booking.clientName)} · {booking.serviceName} ·{' '}
        {format.moment(booking.startAt)}
      </Text>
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
        control={form.control}
        name="reason"
        label={t('cancel.reason')}
        hint={t(booking.membershipId ? 'cancel.hintWithVisit' : 'cancel.hint')}
        onSubmitEditing={cancel}
      />
    </Sheet>
  );
}
