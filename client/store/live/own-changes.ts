import {
  endpoints,
  type AppointmentDetail,
  type SalonChanges,
} from '@barbershop/core';
import type { Dispatch } from '@reduxjs/toolkit';
import type { ApiCall } from '@/services/http';
import { changesReceived, type Position } from './position';

export interface Meta {
  /** The cache has what this write changed, so no booking needs to be read again. */
  broughtChanges?: boolean;
}

/** Applies the changes that came with a write's answer, and gives the answer without them. */
export function takeOwnChanges(
  { endpoint }: ApiCall,
  followedTo: Position | null,
  answer: unknown,
  dispatch: Dispatch,
): { data: unknown; meta?: Meta } {
  const { salonChanges: changes, ...data } = (answer ?? {}) as {
    salonChanges?: SalonChanges;
  };
  if (!followedTo || !changes) return { data: answer };
  const isDetail = endpoint === endpoints.changeAppointment && 'id' in data;
  dispatch(
    changesReceived({
      salonId: followedTo.salonId,
      since: followedTo.revision,
      changes,
      detail: isDetail ? (data as AppointmentDetail) : undefined,
    }),
  );
  return { data, meta: { broughtChanges: true } };
}
