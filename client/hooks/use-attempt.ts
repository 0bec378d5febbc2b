import { useState } from 'react';
import { useToast } from '@/components/toast';
import { asApiError } from '@/services/http';

/** For an action outside a form: gives its handler, which shows a failure as a toast, and whether it is running. */
export function useAttempt<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const run = (...args: Args) => {
    setBusy(true);
    action(...args)
      .catch((failure) =>
        toast({ text: asApiError(failure).message, isError: true }),
      )
      .finally(() => setBusy(false));
  };
  return [run, busy] as const;
}
