import { cancellationUsesVisit } from '@barbershop/core';
import { useNow } from './use-now';

/** `useNow` rounds down, and a warning must never come too late. */
export const useCancellingUsesVisit = (
  booking: Parameters<typeof cancellationUsesVisit>[0],
  cutoffHours: number,
) => cancellationUsesVisit(booking, cutoffHours, useNow() + 1);
