import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { SubmitButton } from '@/components/form-sheet';
import { useSalon } from '@/hooks/use-account';
import { salonsApi } from '@/store/api/salons';
import { PayoutsPanel } from '../staff/memberships/payouts-screen';
import {
  ServiceFields,
  useServiceForm,
} from '../staff/salon/services/service-form';
import { ImportSheet } from '../staff/tables/import-sheet';
import { SetupStep, useSteps } from './setup-step';

/** The steps that follow creating the salon. Both can be left for later. */
export function FinishingSteps({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['salon', 'tables']);
  const salon = useSalon();
  const hasPayouts = useSteps().includes('payouts');
  const [pastPayouts, setPastPayouts] = useState(false);
  const [importing, setImporting] = useState(false);
  const form = useServiceForm();
  const onSubmit = form.submit(
    (body, { send }) =>
      send(salonsApi.endpoints.createService, { salonId: salon.id, body }),
    { onDone },
  );

  if (hasPayouts && !pastPayouts) {
    const isConnected = salon.payoutStatus === 'active';
    return (
      <SetupStep
        step="payouts"
        footer={
          <Button
            label={t(isConnected ? 'setup.next' : 'setup.skip')}
            kind={isConnected ? 'filled' : 'outlined'}
            onPress={() => setPastPayouts(true)}
          />
        }
      >
        <PayoutsPanel />
      </SetupStep>
    );
  }
  return (
    <SetupStep
      step="service"
      busy={form.write.busy}
      onBack={hasPayouts ? () => setPastPayouts(false) : undefined}
      footer={
        <SubmitButton
          form={form}
          submitLabel={t('setup.finish')}
          onSubmit={onSubmit}
        />
      }
    >
      <ServiceFields form={form} onSubmit={onSubmit} />
      <Button
        label={t('tables:offer')}
        icon="upload"
        kind="outlined"
        onPress={() => setImporting(true)}
      />
      {importing && <ImportSheet onClose={() => setImporting(false)} />}
      <Button label={t('setup.later')} kind="plain" compact onPress={onDone} />
    </SetupStep>
  );
}
