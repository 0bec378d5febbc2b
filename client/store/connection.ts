import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** Whether the API answered last time, whatever the device says of its network. */
  online: boolean;
  /** When what is on screen was last known to be current. */
  updatedAt: number | null;
}

const initialState: ConnectionState = { online: true, updatedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverReached: (_, { payload }: PayloadAction<number>) => ({
      online: true,
      updatedAt: payload,
    }),
    serverLost: (state) => ({ ...state, online: false }),
    lastUpdateRestored: (state, { payload }: PayloadAction<number | null>) => ({
      ...state,
      updatedAt: payload,
    }),
  },
});

export const { serverReached, serverLost, lastUpdateRestored } =
  connectionSlice.actions;
