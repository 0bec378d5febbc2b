/** A salon's settings as three forms: steps during set-up, and sheets afterwards. */
import { salonInput, type SalonInput } from '@barbershop/core';
import { typedNumber } from '@/components/number-field';
import { useApiForm } from '@/hooks/use-api-form';

const settings = salonInput.required();
const { cancelCutoffHours, reminderHoursBefore } = salonInput.shape;

const detailsForm = settings.pick({ name: true, city: true, timeZone: true });
const hoursForm = settings.pick({ openingHours: true });
const rulesForm = settings.pick({ currency: true, country: true }).extend({
  cancelCutoffHours: typedNumber(cancelCutoffHours.unwrap()),
  reminderHoursBefore: typedNumber(reminderHoursBefore.unwrap()),
});

export type SalonSettings = Required<SalonInput>;

export const useDetailsForm = ({ name, city, timeZone }: SalonSettings) =>
  useApiForm(detailsForm, { name, city, timeZone });

export const useHoursForm = ({ openingHours }: SalonSettings) =>
  useApiForm(hoursForm, { openingHours });

export const useRulesForm = (salon: SalonSettings) =>
  useApiForm(rulesForm, {
    currency: salon.currency,
    country: salon.country,
    cancelCutoffHours: String(salon.cancelCutoffHours),
    reminderHoursBefore: String(salon.reminderHoursBefore),
  });
