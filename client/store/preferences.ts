import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed } from './session';

export const LIST_ORDERS = ['barber', 'time'] as const;

/** One account's choices on this device. */
interface Preferences {
  salonId: string | null;
  hiddenStaffIds: string[];
  /** The calendar's zoom, once the user has changed it. */
  hourHeight?: number;
  listOrder: (typeof LIST_ORDERS)[number];
  /** The last membership paid for by card, which is "Processing" until the server confirms it. */
  paidMembershipId?: string;
  /** A purchase whose end the client has not seen. Buying the same again takes it up. */
  openPurchase?: { order: string; key: string; until: number };
}

const initialState: Preferences = {
  salonId: null,
  hiddenStaffIds: [],
  listOrder: 'barber',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionClosed, () => initialState),
});

export const { preferencesChanged } = preferencesSlice.actions;
