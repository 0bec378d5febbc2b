import { useState } from 'react';
import { useSalon } from '@/hooks/use-account';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useNow } from '@/hooks/use-now';
import { asApiError, type ApiError } from '@/services/http';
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
  /** Undefined when there is no way to pay. */
  const payment = options[Math.max(chosen, 0)];
  return { offer, barber, startAt, options, payment };
}

export function useBooking(offers: Offer[], onBooked: () => void) {
  const dispatch = useAppDispatch();
  const salon = useSalon();
  const keyFor = useIdempotencyKey();
  const [wantedStep, setStep] = useState<Step>('service');
  const [choices, setChoices] = useState<Choices>({});
  const [create, request] = bookingApi.useCreateAppointmentMutation();
  const draft = resolve(offers, choices, useNow());
  const { offer, barber, startAt, payment } = draft;
  const step = offer ? wantedStep : 'service';
  const error = request.error ? asApiError(request.error) : undefined;

  function choose(change: Choices) {
    request.reset();
    setChoices({ ...choices, ...change });
  }

  function recover(failure: unknown) {
    const atFault = STEP_AT_FAULT[asApiError(failure).code];
    if (!atFault) return;
    dispatch(api.util.invalidateTags(['Salon']));
    setChoices({ ...choices, startAt: undefined, lostStartAt: startAt });
    setStep(atFault);
  }

  async function submit() {
    if (!offer || !startAt) return;
    // An unanswered request may have taken the last visit, and changed the default payment since.
    const unanswered = error?.code === 'offline' && request.originalArgs?.body;
    const body = unanswered || {
      salonId: salon.id,
      serviceId: offer.service.id,
      staffId: barber?.id ?? 'any',
      startAt,
      membershipId: payment?.id,
    };
    await create({ body, idempotencyKey: keyFor(body) })
      .unwrap()
      .then(onBooked, recover);
  }

  const isDone: Record<Step, boolean> = {
    service: offer !== undefined,
    barber: true,
    time: startAt !== undefined,
    review: payment !== undefined,
  };
  const move = (by: number) => setStep(STEPS[STEPS.indexOf(step) + by] ?? step);

  return {
    ...draft,
    step,
    lostStartAt: choices.lostStartAt,
    /** Being offline has a notice of its own. */
    refusal: error?.code === 'offline' ? undefined : error?.message,
    isSending: request.isLoading,
    canContinue: isDone[step],
    choose,
    back: () => move(-1),
    next: step === 'review' ? submit : () => move(1),
  };
}

export type Booking = ReturnType<typeof useBooking>;
