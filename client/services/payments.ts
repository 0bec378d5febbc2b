/** Card payment. A real processor's SDK takes the place of `confirm`. */
import { currentLocale } from '@/i18n';
import type { AppDispatch } from '@/store';
import { membershipsApi } from '@/store/api/memberships';
import { asApiError, http } from './http';

export const TEST_CARDS = {
  succeeds: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
};

interface Purchase {
  salonId: string;
  planId: string;
  /** The same key gives the same intent, so that a second card pays for the same membership. */
  idempotencyKey: string;
}

/** Opens an unpaid membership. Untracked, to keep the secret out of the store. */
export const createIntent =
  ({ idempotencyKey, ...body }: Purchase) =>
  (dispatch: AppDispatch) =>
    dispatch(
      membershipsApi.endpoints.buyMembership.initiate(
        { body, idempotencyKey },
        { track: false },
      ),
    ).unwrap();

/** The card number goes to the processor and nowhere else. Only the server activates the membership. */
export async function confirm(secret: string, cardNumber: string) {
  try {
    const { data } = await http.post<{ status: 'succeeded' | 'failed' }>(
      '/processor/confirm',
      { secret, cardNumber },
      { headers: { 'Accept-Language': currentLocale() } },
    );
    return data.status;
  } catch (failure) {
    // An axios error holds the request, and the card number with it.
    throw asApiError(failure);
  }
}
