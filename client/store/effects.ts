import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '@/i18n';
import { accountsApi } from './api/accounts';
import { TAGS, api } from './api/base';
import { serverLost, serverReached } from './connection';
import type { AppDispatch, RootState } from './index';
import { applyChanges } from './live/apply-changes';
import { changesReceived } from './live/position';
import { refetchFailedReads } from './live/refetch';
import { saveCache } from './offline-cache';
import { preferencesChanged } from './preferences';
import { sessionClosed } from './session';
import { forgetSession } from './session-actions';

const RETRY_MS = 1500;
const SAVE_DELAY_MS = 300;

const selectMe = accountsApi.endpoints.getMe.select();
const localeIn = (state: RootState) => selectMe(state).data?.locale;

export function createEffects() {
  const effects = createListenerMiddleware();
  const listen = effects.startListening.withTypes<RootState, AppDispatch>();

  listen({
    actionCreator: sessionClosed,
    effect: async (_, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await forgetSession();
    },
  });

  // Outside the screens, so that the crash screen is in the account's language too.
  listen({
    predicate: (_, state, before) => localeIn(state) !== localeIn(before),
    effect: async (_, { dispatch, getState }) => {
      const locale = localeIn(getState());
      if (!locale || locale === i18n.language) return;
      await i18n.changeLanguage(locale);
      // Answers hold names that were translated as they arrived.
      dispatch(api.util.invalidateTags(TAGS.filter((tag) => tag !== 'Me')));
    },
  });

  listen({
    actionCreator: changesReceived,
    effect: ({ payload }, listener) => applyChanges(payload, listener),
  });
  listen({
    actionCreator: api.internalActions.onOnline,
    effect: (_, listener) => refetchFailedReads(listener),
  });

  listen({
    actionCreator: serverLost,
    effect: async (
      _,
      { dispatch, getState, delay, unsubscribe, subscribe },
    ) => {
      unsubscribe();
      while (!getState().connection.online) {
        await delay(RETRY_MS);
        await dispatch(
          accountsApi.endpoints.health.initiate(undefined, { track: false }),
        );
      }
      subscribe();
      dispatch(api.internalActions.onOnline());
    },
  });

  listen({
    matcher: isAnyOf(serverReached, preferencesChanged),
    effect: async (_, { getState, delay, unsubscribe, subscribe }) => {
      unsubscribe();
      await delay(SAVE_DELAY_MS);
      subscribe();
      await saveCache(getState());
    },
  });

  return effects;
}
