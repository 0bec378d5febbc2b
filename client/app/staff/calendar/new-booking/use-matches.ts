import { useSalon } from '@/hooks/use-account';
import { useDebounced } from '@/hooks/use-debounced';
import { asApiError } from '@/services/http';
import { itemsOf } from '@/store/api/base';
import { clientsApi } from '@/store/api/clients';

const MATCHES_SHOWN = 5;

/** The few clients that best match what has been typed. */
export function useMatches(text: string, { skip = false } = {}) {
  const q = useDebounced(text.trim());
  const query = clientsApi.useListClientsInfiniteQuery(
    { salonId: useSalon().id, query: { q } },
    { skip },
  );
  // "kow" means Kowalski before it means Jankowski.
  const startsWord = (name: string) =>
    Number(` ${name.toLowerCase()}`.includes(` ${q.toLowerCase()}`));
  const found = itemsOf(skip ? undefined : query.data)
    .filter(({ erasedAt }) => !erasedAt)
    .sort((a, b) => startsWord(b.name) - startsWord(a.name));
  const isLong = found.length > MATCHES_SHOWN;
  return {
    // Before any typing, the first few of a long list would be of no use.
    matches: isLong && q === '' ? [] : found.slice(0, MATCHES_SHOWN),
    hasMore: isLong && q !== '',
    error: query.error && asApiError(query.error),
  };
}
