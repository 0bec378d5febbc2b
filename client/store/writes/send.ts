import { nanoid, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { i18n } from '@/i18n';
import { asApiError, type ApiError } from '@/services/http';
import type { AppDispatch, RootState } from '../index';
import { untilAnswered, type Waiter } from './until-answered';

/** A mutation from `store/api`. */
export interface Mutation<Request, Answer> {
  name: string;
  initiate: (
    request: Request,
    options: { track: boolean },
  ) => ThunkAction<
    { unwrap: () => Promise<Answer> },
    RootState,
    unknown,
    UnknownAction
  >;
}

export interface Sender extends Waiter {
  dispatch: AppDispatch;
  /** Whether the screen that started the write has closed. */
  hasLeft: () => boolean;
}

interface OpenRequest {
  target: string;
  answer: Promise<unknown>;
  isInDoubt: () => boolean;
}

const DOUBT_LASTS_MS = 5 * 60_000;

/** The requests that await an answer. Both maps are keyed by a request's text. */
const open = new Map<string, OpenRequest>();
/** The keys of requests that the user may send again, not knowing that they took effect. */
const doubted = new Map<string, { key: string; until: number }>();

/** The target is the route and the record, whatever is being done to it. */
function identify(sender: Sender, name: string, request: object) {
  const { body, version, ...ids } = request as Record<string, unknown>;
  const userId = sender.getState().session.credentials?.userId;
  const target = JSON.stringify([userId, name, ids]);
  return { target, text: JSON.stringify([target, version, body]) };
}

function keyFor(text: string) {
  const earlier = doubted.get(text);
  return earlier && earlier.until > Date.now() ? earlier.key : nanoid();
}

const stillSaving = (): ApiError => ({
  code: 'still_saving',
  message: i18n.t('writes:stillSaving'),
});

/** Sends a request so that it takes effect once, and waits for as long as it takes to learn the result. */
export async function sendOnce<Request, Answer>(
  sender: Sender,
  mutation: Mutation<Request, Answer>,
  request: Request,
): Promise<Answer> {
  const { target, text } = identify(sender, mutation.name, request ?? {});
  const twin = open.get(text);
  if (twin) return twin.answer as Promise<Answer>;
  // An edited copy of a request that may yet succeed would make a second record.
  for (const other of open.values())
    if (other.target === target && other.isInDoubt()) throw stillSaving();

  const key = keyFor(text);
  let wasLost = false;
  const onUnanswered = () => {
    wasLost = true;
    sender.onUnanswered();
  };
  const attempt = (isRepeat: boolean) =>
    sender
      .dispatch(
        // Untracked, which keeps passwords and payment secrets out of the store.
        mutation.initiate(
          { idempotencyKey: key, ...request, isRepeat },
          { track: false },
        ),
      )
      .unwrap();
  const answer = untilAnswered(
    { ...sender, onUnanswered },
    attempt,
    (failure) => {
      const { code, mayBeSaved } = asApiError(failure);
      return code === 'offline' && Boolean(mayBeSaved);
    },
  );
  const doubt = () =>
    doubted.set(text, { key, until: Date.now() + DOUBT_LASTS_MS });

  open.set(text, {
    target,
    answer,
    isInDoubt: () => wasLost || sender.hasLeft(),
  });
  try {
    const answered = await answer;
    // After any other change, the same request again is meant as a new one.
    doubted.clear();
    if (wasLost && sender.hasLeft()) doubt();
    return answered;
  } catch (failure) {
    if (asApiError(failure).mayBeSaved) doubt();
    throw failure;
  } finally {
    open.delete(text);
  }
}
