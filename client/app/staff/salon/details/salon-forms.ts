/** A salon's settings as three forms: steps during set-up, and sheets afterwards. */
import { salonInput, type SalonInput, type Salon } from '@barbershop/core';
import { typedNumber } from '@/components/number-field';
import { useApiForm } from '@/hooks/use-api-form';
import { currentLocale } from '@/i18n';
import { shownPhone } from '@/i18n/shown-phone';
import { describeWeek } from '../hours/week';

const settings = salonInput.required();
const { cancelCutoffHours, reminderHoursBefore } = salonInput.shape;

const detailsForm = settings.pick({
  name: true,
  city: true,
  address: true,
  phone: true,
  timeZone: true,
});
const hoursForm = settings.pick({ openingHours: true });
const rulesForm = settings.pick({ currency: true, country: true }).extend({
  cancelCutoffHours: typedNumber(cancelCutoffHours.unwrap()),
  reminderHoursBefore: typedNumber(reminderHoursBefore.unwrap()),
});

export type SalonSettings = Required<SalonInput>;

export const useDetailsForm = (
  { name, city, address, phone, timeZone }: SalonSettings,
  record?: Salon,
) =>
  useApiForm(
    detailsForm,
    {
      name,
      city,
      address: address ?? '',
      phone: shownPhone(phone) ?? '',
      timeZone,
    },
    { record },
  );

export const useHoursForm = ({ openingHours }: SalonSettings, record?: Salon) =>
  useApiForm(
    hoursForm,
    { openingHours },
    {
      record,
      describe: {
        openingHours: (hours) => describeWeek(hours, currentLocale()),
      },
    },
  );

export const useRulesForm = (salon: SalonSettings, record?: Salon) =>
  useApiForm(
    rulesForm,
    {
      currency: salon.currency,
      country: salon.country,
      cancelCutoffHours: String(salon.cancelCutoffHours),
      reminderHoursBefore: String(salon.reminderHoursBefore),
    },
    { record },
  );
