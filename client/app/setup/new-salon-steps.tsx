import { isTimeZone } from '@barbershop/core';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form-sheet';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useAppDispatch } from '@/store';
import { addToMySalons, salonsApi } from '@/store/api/salons';
import {
  DetailsFields,
  OpeningHoursFields,
  RulesFields,
} from '../staff/salon/details/salon-fields';
import {
  useDetailsForm,
  useHoursForm,
  useRulesForm,
  type SalonSettings,
} from '../staff/salon/details/salon-forms';
import { USUAL_WEEK } from '../staff/salon/hours/week';
import { SetupStep, type StepName } from './setup-step';

function usualSettings(): SalonSettings {
  const { timeZone } = getCalendars()[0];
  return {
    name: '',
    city: '',
    address: null,
    phone: null,
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : 'Europe/Warsaw',
    openingHours: USUAL_WEEK,
    currency: 'PLN',
    country: 'PL',
    cancelCutoffHours: 12,
    reminderHoursBefore: 24,
  };
}

/** The steps up to creating the salon. Going back keeps what was entered. */
export function NewSalonSteps() {
  const { t } = useTranslation('salon');
  const [draft, setDraft] = useState(usualSettings);
  const [step, setStep] = useState<StepName>('details');
  const dispatch = useAppDispatch();
  const details = useDetailsForm(draft);
  const hours = useHoursForm(draft);
  const rules = useRulesForm(draft);

  const goBack = () => setStep(step === 'rules' ? 'hours' : 'details');
  useHardwareBack(step !== 'details', goBack);

  const goOnTo = (next: StepName) => async (values: Partial<SalonSettings>) => {
    setDraft({ ...draft, ...values });
    setStep(next);
  };
  const next = t('setup.next');

  if (step === 'details') {
    const onSubmit = details.submit(goOnTo('hours'));
    return (
      <SetupStep
        step={step}
        footer={
          <SubmitButton form={details} submitLabel={next} onSubmit={onSubmit} />
        }
      >
        <DetailsFields form={details} />
      </SetupStep>
    );
  }
  if (step === 'hours') {
    const onSubmit = hours.submit(goOnTo('rules'));
    return (
      <SetupStep
        step={step}
        onBack={goBack}
        footer={
          <SubmitButton form={hours} submitLabel={next} onSubmit={onSubmit} />
        }
      >
        <OpeningHoursFields form={hours} />
      </SetupStep>
    );
  }
  const onSubmit = rules.submit(
    async (values, { send }) => {
      const body = { ...draft, ...values };
      const salon = await send(salonsApi.endpoints.createSalon, { body });
      // At once, so that a slow reload leaves no time to create it twice.
      dispatch(addToMySalons(salon));
    },
    {
      // A phone can be judged only with the country, which this step asks for.
      onRefused({ fields }) {
        if (!fields?.phone) return;
        rules.write.reset();
        setStep('details');
        details.setError('phone', { message: fields.phone });
      },
    },
  );
  return (
    <SetupStep
      step={step}
      onBack={goBack}
      busy={rules.write.busy}
      footer={
        <SubmitButton
          form={rules}
          submitLabel={t('setup.create')}
          onSubmit={onSubmit}
        />
      }
    >
      <RulesFields form={rules} />
    </SetupStep>
  );
}
