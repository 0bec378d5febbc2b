import { endpoints } from '@barbershop/core';
import { asApiError, send, type ApiCall } from './http';
import { secretStorage } from './secret-storage';

/** Holds ids and no tokens: the device's next user could only end these sessions with them. */
const UNSENT_KEY = 'sessions-to-end';
const RETRY_MS = 3000;

async function readUnsent(): Promise<string[]> {
  const stored = await secretStorage.read(UNSENT_KEY).catch(() => null);
  return stored?.split(' ') ?? [];
}

const writeUnsent = (ids: string[]) =>
  ids.length > 0
    ? secretStorage.write(UNSENT_KEY, ids.join(' '))
    : secretStorage.remove(UNSENT_KEY);

function sessionIdOf(token: string): string {
  const [, claims = ''] = token.split('.');
  return JSON.parse(atob(claims.replace(/-/g, '+').replace(/_/g, '/'))).jti;
}

// Not through the cache, which aborts its requests when the session closes.
async function sendUntilEnded(
  sessionId: string,
  call: ApiCall,
  token?: string,
) {
  const hasEnded = await send(call, token).then(
    ({ serverTime }) => serverTime !== undefined,
    (failure) => asApiError(failure).code === 'unauthenticated',
  );
  if (hasEnded)
    await writeUnsent((await readUnsent()).filter((id) => id !== sessionId));
  else setTimeout(() => sendUntilEnded(sessionId, call, token), RETRY_MS);
}

/** Notes the sign-out on the device, and tells the server as soon as it can be reached. */
export async function startSignOut(token: string) {
  const sessionId = sessionIdOf(token);
  try {
    await writeUnsent([...(await readUnsent()), sessionId]);
  } finally {
    void sendUntilEnded(
      sessionId,
      { endpoint: endpoints.signOut, request: {} },
      token,
    );
  }
}

/** For those that had not reached the server when the app was closed. */
export async function finishSignOuts() {
  for (const sessionId of await readUnsent()) {
    await sendUntilEnded(sessionId, {
      endpoint: endpoints.endSession,
      request: { body: { sessionId } },
    });
  }
}
