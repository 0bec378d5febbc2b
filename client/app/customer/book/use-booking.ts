import { useState } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { useWrite, type Sequel } from '@/hooks/use-write';
import { type ApiError } from '@/services/http';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api/base';
import { bookingApi } from '@/store/api/booking';
import { paymentOptions, type Offer } from './offers';

export const STEPS = ['service', 'barber', 'time', 'review'] as const;
export type Step = (typeof STEPS)[number];

interface Choices {
  serviceId?: string;
  /** Left out for any barber. */
  staffId?: string;
  startAt?: string;
  /** A time that has been lost, whose day the picker opens on. */
  lostStartAt?: string;
  /** Null for paying in the salon. Left out, the default applies. */
  membershipId?: string | null;
  /** The service was shown as covered by a membership. */
  wasCovered?: boolean;
}

/** Where the client can put each refusal right. */
const STEP_AT_FAULT: Partial<Record<ApiError['code'], Step>> = {
  slot_taken: 'time',
  outside_hours: 'time',
  outside_window: 'time',
  staff_unavailable: 'barber',
  service_unavailable: 'service',
  salon_closed: 'service',
};

/** What the choices come to among the offers as they are now, which may change under them. */
function resolve(offers: Offer[], choices: Choices, now: number) {
  const offer = offers.find(({ service }) => service.id === choices.serviceId);
  const barber = offer?.barbers.find(({ id }) => id === choices.staffId);
  const { startAt } = choices;
  const options = offer && startAt ? paymentOptions(offer, startAt, now) : [];
  const chosen = options.findIndex(
    (option) => (option?.id ?? null) === choices.membershipId,
  );
  // Paying in the salon never takes a membership's place without the client's word.
  const hasLostCover =
    chosen < 0 &&
    (Boolean(choices.membershipId) ||
      (Boolean(choices.wasCovered) && offer?.memberships.length === 0));
  /** Undefined when there is no way to pay, or one must be chosen. */
  const payment = hasLostCover ? undefined : options[Math.max(chosen, 0)];
  return { offer, barber, startAt, options, payment, hasLostCover };
}

export function useBooking(offers: Offer[], sequel: Sequel<unknown>) {
  const dispatch = useAppDispatch();
  const salon = useSalon();
  const [wantedStep, setStep] = useState<Step>('service');
  const [choices, setChoices] = useState<Choices>({});
  const write = useWrite({ inline: true });
  const present = resolve(offers, choices, useNow());
  // The request's own effects, such as a last visit taken, must not change what is shown.
  const [sent, setSent] = useState(present);
  const draft = write.busy ? sent : present;
  const { offer, barber, startAt, payment } = draft;
  const step = offer ? wantedStep : 'service';

  function choose(change: Choices) {
    write.reset();
    // A membership is chosen for one service and time.
    const membershipId = choices.membershipId && undefined;
    setChoices({ ...choices, membershipId, ...change });
  }

  function recover({ code }: ApiError) {
    const atFault = STEP_AT_FAULT[code];
    if (!atFault) return;
    dispatch(api.util.invalidateTags(['Salon']));
    setChoices({ ...choices, startAt: undefined, lostStartAt: startAt });
    setStep(atFault);
  }

  function submit() {
    if (!offer || !startAt) return;
    const { id: serviceId, priceMinor, durationMin } = offer.service;
    const body = {
      salonId: salon.id,
      serviceId,
      staffId: barber?.id ?? 'any',
      startAt,
      membershipId: payment?.id,
      terms: {
        durationMin,
        ...(!payment && { priceMinor, currency: salon.currency }),
      },
    };
    setSent(draft);
    void write.send(
      bookingApi.endpoints.createAppointment,
      { body },
      { ...sequel, onRefused: recover },
    );
  }

  const isDone: Record<Step, boolean> = {
    service: offer !== undefined,
    barber: true,
    time: startAt !== undefined,
    review: payment !== undefined,
  };
  function move(by: number) {
    if (write.busy) return;
    if (step === 'service')
      setChoices({
        ...choices,
        wasCovered: Boolean(offer?.memberships.length),
      });
    if (step === 'time' && payment)
      setChoices({ ...choices, membershipId: payment.id });
    setStep(STEPS[STEPS.indexOf(step) + by] ?? step);
  }

  return {
    ...draft,
    step,
    lostStartAt: choices.lostStartAt,
    write,
    canContinue: isDone[step],
    choose,
    back: () => move(-1),
    next: step === 'review' ? submit : () => move(1),
  };
}

export type Booking = ReturnType<typeof useBooking>;
