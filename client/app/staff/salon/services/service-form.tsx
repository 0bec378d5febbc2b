import { serviceInput, type Service } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { NumberField, typedNumber } from '@/components/number-field';
import { PriceField, priceToEdit, typedPrice } from '@/components/price-field';
import { FormField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useFormat } from '@/hooks/use-format';

const USUAL_DURATION_MIN = 30;

/** Without `staffIds`, the whole team performs a new service. */
export function useServiceForm(service?: Service, staffIds?: string[]) {
  const { t } = useTranslation('glance');
  const salon = useSalon();
  const { currency } = salon;
  const format = useFormat(salon);
  const schema = serviceInput.extend({
    durationMin: typedNumber(serviceInput.shape.durationMin),
    priceMinor: typedPrice(currency),
  });
  return useApiForm(
    schema,
    {
      name: service?.name ?? '',
      durationMin: String(service?.durationMin ?? USUAL_DURATION_MIN),
      priceMinor: service ? priceToEdit(service.priceMinor, currency) : '',
      active: service?.active ?? true,
      staffIds,
      color: service?.color ?? null,
      shortLabel: service?.shortLabel ?? '',
    },
    {
      record: service,
      describe: {
        priceMinor: format.price,
        color: (color) => (color ? t(`serviceLook.colors.${color}`) : ''),
      },
    },
  );
}

interface Props {
  form: ReturnType<typeof useServiceForm>;
  onSubmit: () => void;
}

export function ServiceFields({ form, onSubmit }: Props) {
  const { t } = useTranslation('salon');
  const { currency } = useSalon();
  return (
    <>
      <FormField
        {...form.field('name', 'durationMin')}
        label={t('services.name')}
        placeholder={t('services.example')}
        autoComplete="off"
      />
      <NumberField
        {...form.field('durationMin', 'priceMinor')}
        label={t('services.duration')}
        hint={t('services.durationHint')}
        unit={t('services.minutes')}
      />
      <PriceField
        {...form.field('priceMinor', onSubmit)}
        label={t('services.price')}
        currency={currency}
      />
    </>
  );
}
