import { LIMITS, type Session } from '@barbershop/core';
import type { Steps } from '@/hooks/use-write';
import { asApiError } from '@/services/http';
import { secretStorage } from '@/services/secret-storage';
import type { AppDispatch } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { openSession } from '@/store/session-actions';
import { forgetCodeStep } from './use-code-step';

const DEVICE_KEY = 'device';

/** They outlive signing out and open nothing: they only keep a stranger from locking this device out. */
export async function asThisDevice<Body>(body: Body) {
  // Android restores a backup without the key that would decrypt it.
  const stored = await secretStorage.read(DEVICE_KEY).catch(() => null);
  return { body: { ...body, deviceTokens: stored?.split(' ') ?? [] } };
}

export const enter = (session: Session) => async (dispatch: AppDispatch) => {
  const { body } = await asThisDevice({});
  const tokens = [...new Set([session.deviceToken, ...body.deviceTokens])];
  await secretStorage.write(
    DEVICE_KEY,
    tokens.slice(0, LIMITS.deviceTokens).join(' '),
  );
  await forgetCodeStep();
  await dispatch(openSession(session));
};

interface Credentials {
  email: string;
  password: string;
}

export const signIn = async (
  { send }: Steps,
  { email, password }: Credentials,
) =>
  send(accountsApi.endpoints.signIn, await asThisDevice({ email, password }));

/** If an answer was lost, the code is spent and the password works: then this signs in with it. */
export const spendCode = (
  steps: Steps,
  credentials: Credentials,
  attempt: () => Promise<Session>,
) =>
  steps.untilAnswered((isRepeat) =>
    attempt().catch((refusal: unknown) => {
      if (!isRepeat || asApiError(refusal).code === 'offline') throw refusal;
      return signIn(steps, credentials).catch((failure: unknown) => {
        throw asApiError(failure).code === 'offline' ? failure : refusal;
      });
    }),
  );
