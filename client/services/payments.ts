/** Card payment. A real processor's SDK takes the place of `confirm`. */
import { currentLocale } from '@/i18n';
import { asApiError, http } from './http';

export const TEST_CARDS = {
  succeeds: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
};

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
