import type {
  Api,
  AppointmentDetail,
  RequestOf,
  SalonChanges,
} from '@barbershop/core';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { sessionClosed } from '../session';

/** How far the cache has followed a salon's changes. */
export interface Position extends Pick<SalonChanges, 'revision' | 'mark'> {
  salonId: string;
}

export interface Received {
  salonId: string;
  /** The revision that was asked from. */
  since: number;
  changes: SalonChanges;
  /** The booking that this device's own action was answered with. */
  detail?: AppointmentDetail;
}

/** From the long poll, or from the answer to a write. */
export const changesReceived = createAction<Received>('live/changesReceived');

/** Asks where following begins. */
export const NOT_FOLLOWING = -1;

type Poll = RequestOf<Api['waitForChanges']>;

export const nextPoll = (salonId: string, position: Position | null): Poll => ({
  salonId,
  query:
    position?.salonId === salonId
      ? { since: position.revision, mark: position.mark }
      : { since: NOT_FOLLOWING },
});

export const pollAnswered = ({ salonId, query }: Poll, changes: SalonChanges) =>
  changesReceived({ salonId, since: query?.since ?? NOT_FOLLOWING, changes });

export const positionSlice = createSlice({
  name: 'position',
  initialState: null as Position | null,
  reducers: {
    positionReached: (_, { payload }: PayloadAction<Position>) => payload,
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => null),
});

export const { positionReached } = positionSlice.actions;
