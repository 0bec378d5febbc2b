import { useSalon } from '@/hooks/use-account';
import { useDebounced } from '@/hooks/use-debounced';
import { asApiError } from '@/services/http';
import { itemsOf } from '@/store/api/base';
import { clientsApi } from '@/store/api/clients';

const MATCHES_SHOWN = 5;

/** The few clients that best match what has been typed. */
export function useMatches(text: string) {
  const q = useDebounced(text.trim());
  const skip = text.trim() === '' || q === '';
  const query = clientsApi.useListClientsInfiniteQuery(
    { salonId: useSalon().id, query: { q } },
    { skip },
  );
  // "kow" means Kowalski before it means Jankowski.
  const startsWord = (name: string) =>
    Number(` ${name.toLowerCase()}`.includes(` ${q.toLowerCase()}`));
  const found = itemsOf(skip ? undefined : query.data).sort(
    (a, b) => startsWord(b.name) - startsWord(a.name),
  );
  return {
    matches: found.slice(0, MATCHES_SHOWN),
    hasMore: found.length > MATCHES_SHOWN,
    error: query.error && asApiError(query.error),
  };
}
