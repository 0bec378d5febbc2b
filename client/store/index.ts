import {
  combineSlices,
  configureStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { api } from './api/base';
import { connectionSlice } from './connection';
import { createEffects } from './effects';
import { positionSlice } from './live/position';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

const reducer = combineSlices(
  api,
  connectionSlice,
  positionSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;

export const createStore = () =>
  configureStore({
    reducer,
    // The development checks walk the whole state, which holds weeks of bookings.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(createEffects().middleware)
        .concat(api.middleware),
    devTools: false,
  });

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
