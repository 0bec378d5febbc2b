import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useToast, type ToastMessage } from '@/components/toast';
import { i18n } from '@/i18n';
import { asApiError, reasonOf, type ApiError } from '@/services/http';
import { useAppDispatch, type RootState } from '@/store';
import {
  Editing,
  type EditSettings,
  type Versioned,
} from '@/store/writes/editing';
import { sendOnce, type Mutation, type Sender } from '@/store/writes/send';
import { tokenOf, untilAnswered } from '@/store/writes/until-answered';

/** What follows a write. Only the toasts outlive the screen that started it. */
export interface Sequel<Result> {
  done?: (result: Result) => string | ToastMessage | undefined;
  /** Without `done`, where it is the screen that shows the result. */
  doneAfterLeaving?: (result: Result) => string;
  onDone?: (result: Result) => void;
  /** The toast's text, where the screen does not show the refusal itself. */
  failed?: (error: ApiError) => string;
  onRefused?: (error: ApiError) => void;
  /** Writes with different ids, such as those of a list's rows, run side by side. */
  id?: string;
}

const stepsFor = (sender: Sender, editing: Editing) => ({
  send: <Request, Answer>(
    mutation: Mutation<Request, Answer>,
    request: NoInfer<Request>,
  ) => sendOnce(sender, mutation, request),

  /** Takes the whole body, and sends what the user changed in the write's `record`. */
  edit: <Request extends { body: object }, Answer>(
    mutation: Mutation<Request, Answer>,
    request: Omit<NoInfer<Request>, 'version'> & { body: object },
  ) =>
    editing.save({ ...request.body }, (body, version) =>
      sendOnce(sender, mutation, { ...(request as Request), body, version }),
    ),

  /** For a step that takes no key, but that the caller knows how to repeat safely. */
  untilAnswered: <Answer>(attempt: (isRepeat: boolean) => Promise<Answer>) =>
    untilAnswered(sender, attempt),

  hasLeft: sender.hasLeft,
});

export type Steps = ReturnType<typeof stepsFor>;

export interface WriteSettings<
  Edited extends Versioned,
> extends EditSettings<Edited> {
  /** The screen shows a `WriteNotice`, so there are toasts only once it has closed. */
  inline?: boolean;
}

type Progress = 'sending' | 'unknown';

const hasUnknown = (writes: Map<string, Progress>) =>
  [...writes.values()].includes('unknown');

/** The one way in which a screen changes anything. */
export function useWrite<Edited extends Versioned>({
  inline,
  ...settings
}: WriteSettings<Edited> = {}) {
  const { getState, subscribe } = useStore<RootState>();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [editing] = useState(() => new Editing(settings));
  const [error, setError] = useState<ApiError>();
  // In a ref as well as in state, because a second tap can come before the next render.
  const running = useRef(new Map<string, Progress>());
  const [progress, setProgress] = useState(() => new Map<string, Progress>());
  const left = useRef(false);
  useEffect(() => {
    left.current = false;
    const writes = running.current;
    return () => {
      left.current = true;
      // The notice goes with its sheet, which the write's own effect can close.
      if (inline && tokenOf(getState()) && hasUnknown(writes))
        toast({ text: i18n.t('writes:unknown') });
    };
  }, [getState, inline, toast]);

  function mark(id: string, now?: Progress) {
    if (now) running.current.set(id, now);
    else running.current.delete(id);
    setProgress(new Map(running.current));
  }

  async function run<Result>(
    task: (steps: Steps) => Promise<Result>,
    { id = '', ...sequel }: Sequel<Result> = {},
  ): Promise<void> {
    if (running.current.has(id)) return;
    const token = tokenOf(getState());
    const hasLeft = () => left.current;
    const needsToast = () => !inline || hasLeft();

    function onUnanswered() {
      mark(id, 'unknown');
      if (needsToast()) toast({ text: i18n.t('writes:unknown') });
    }

    function succeed(result: Result) {
      const wasInDoubt = running.current.get(id) === 'unknown' && needsToast();
      mark(id);
      const message =
        sequel.done?.(result) ??
        (hasLeft() ? sequel.doneAfterLeaving?.(result) : undefined) ??
        (wasInDoubt ? i18n.t('saved') : undefined);
      if (!hasLeft()) sequel.onDone?.(result);
      if (message)
        toast(typeof message === 'string' ? { text: message } : message);
    }

    function fail(failure: unknown) {
      mark(id);
      // The sign-in screen says why, and the next user must not read this one's news.
      if (token && token !== tokenOf(getState())) return;
      const refusal = asApiError(failure);
      const reason = reasonOf(refusal);
      setError(refusal);
      if (!hasLeft()) sequel.onRefused?.(refusal);
      if (!needsToast()) return;
      const text = hasLeft() ? i18n.t('writes:notSaved', { reason }) : reason;
      // What was typed has gone with its sheet, and lives on only in the task.
      const retry = {
        label: i18n.t('actions.retry'),
        onPress: () => void run(task, { id, ...sequel }),
      };
      toast({
        text: sequel.failed?.(refusal) ?? text,
        isError: true,
        actions: hasLeft() && refusal.mayBeSaved ? [retry] : [],
      });
    }

    setError(undefined);
    mark(id, 'sending');
    const sender = { dispatch, getState, subscribe, hasLeft, onUnanswered };
    await task(stepsFor(sender, editing)).then(succeed, fail);
  }

  return {
    /** For several steps. A second call is ignored while the first is running. */
    run,
    send: <Request, Answer>(
      mutation: Mutation<Request, Answer>,
      request: NoInfer<Request>,
      sequel?: Sequel<NoInfer<Answer>>,
    ) => run(({ send }) => send(mutation, request), sequel),
    busy: progress.size > 0,
    isBusy: (id: string) => progress.has(id),
    /** An answer was lost. The write stays busy until it has found out what happened. */
    unknown: hasUnknown(progress),
    error,
    /** For a deletion: the record's version or, once the user has been told of a change, the newer one. */
    versionSeen: (record: Versioned) =>
      Number(error?.current?.version ?? record.version),
    reset: () => setError(undefined),
  };
}

export type Write = ReturnType<typeof useWrite>;
