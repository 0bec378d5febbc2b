import type { Session } from '@barbershop/core';
import { secretStorage } from '@/services/secret-storage';
import { finishSignOuts, startSignOut } from '@/services/sign-outs';
import { accountsApi } from './api/accounts';
import { api } from './api/base';
import type { AppDispatch, RootState } from './index';
import { restoreCache, wipeCache } from './offline-cache';
import { sessionClosed, sessionOpened, type Credentials } from './session';

const SESSION_KEY = 'session';

export const resumeSession = () => async (dispatch: AppDispatch) => {
  void finishSignOuts();
  // Android restores a backup without the key that would decrypt it.
  const stored = await secretStorage.read(SESSION_KEY).catch(() => null);
  if (!stored) return void dispatch(sessionClosed({ expired: false }));
  const credentials: Credentials = JSON.parse(stored);
  await restoreCache(credentials.userId, dispatch).catch(() => wipeCache());
  dispatch(sessionOpened(credentials));
};

/** Takes the answer of sign-in, sign-up or a password reset. */
export const openSession =
  ({ token, user }: Session) =>
  async (dispatch: AppDispatch) => {
    const credentials = { token, userId: user.id };
    await secretStorage.write(SESSION_KEY, JSON.stringify(credentials));
    dispatch(api.util.resetApiState());
    dispatch(
      accountsApi.util.upsertQueryEntries([
        { endpointName: 'getMe', arg: undefined, value: user },
      ]),
    );
    dispatch(sessionOpened(credentials));
  };

/** At once: the device forgets the token whether or not the server hears of it. */
export const signOut =
  () => (dispatch: AppDispatch, getState: () => RootState) => {
    const token = getState().session.credentials?.token;
    if (token) void startSignOut(token);
    dispatch(sessionClosed({ expired: false }));
  };

export const forgetSession = () =>
  Promise.all([secretStorage.remove(SESSION_KEY), wipeCache()]);
