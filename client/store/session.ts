import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string;
  userId: string;
}

interface SessionState {
  /** False until the stored session, if any, has been read. */
  ready: boolean;
  credentials: Credentials | null;
  /** The server ended the last session, so sign-in comes first. */
  expired: boolean;
  /** The account is being deleted, which other requests may find out first. */
  isDeleting?: boolean;
}

const initialState: SessionState = {
  ready: false,
  credentials: null,
  expired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    deletionUnderWay: (state, { payload }: PayloadAction<boolean>) => ({
      ...state,
      isDeleting: payload,
    }),
    sessionOpened: (_, { payload }: PayloadAction<Credentials>) => ({
      ready: true,
      credentials: payload,
      expired: false,
    }),
    sessionClosed: (_, { payload }: PayloadAction<{ expired: boolean }>) => ({
      ready: true,
      credentials: null,
      expired: payload.expired,
    }),
  },
});

export const { sessionOpened, sessionClosed, deletionUnderWay } =
  sessionSlice.actions;
