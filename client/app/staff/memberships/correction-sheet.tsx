import { correctionInput, lastDayOf, type Membership } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form-sheet';
import { FormField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useFormat } from '@/hooks/use-format';
import { membershipsApi } from '@/store/api/memberships';
import { BalanceFields, balanceShape } from './balance-fields';

const correctionForm = correctionInput.extend(
  balanceShape(correctionInput.shape.visitsLeft.unwrap()),
);

interface Props {
  membership: Membership;
  onClose: () => void;
}

export function CorrectionSheet({ membership, onClose }: Props) {
  const { t } = useTranslation(['balances', 'common']);
  const salon = useSalon();
  const format = useFormat(salon);
  const { id, version, visitsLeft, visitsReserved, expiresAt } = membership;
  const lastDay = expiresAt
    ? lastDayOf(expiresAt, salon.timeZone)
    : format.today;
  const form = useApiForm(
    correctionForm,
    { visitsLeft: String(visitsLeft), lastDay, reason: '' },
    {
      record: { version, visitsLeft, lastDay },
      describe: { lastDay: format.day },
    },
  );
  const onSubmit = form.submit(
    (body, { edit }) =>
      edit(membershipsApi.endpoints.correctMembership, {
        membershipId: id,
        body,
      }),
    { done: () => t('common:saved'), onDone: onClose },
  );
  return (
    <FormSheet
      title={t('correct.of', { name: membership.planSnapshot.name })}
      {...{ form, onSubmit, onClose }}
    >
      <BalanceFields
        visitsLeft={form.field('visitsLeft')}
        lastDay={form.field('lastDay')}
        visitsHint={
          visitsReserved > 0
            ? t('correct.booked', { total: visitsReserved })
            : undefined
        }
      />
      <FormField
        {...form.field('reason')}
        label={t('correct.reason')}
        hint={t('correct.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
