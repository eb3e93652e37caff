import type { CalendarDate, Preferences } from '@libreta/domain';
import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { ConnectionState } from '../sync';
import type { Account } from './account';
import { queryApi, serverQueryApi } from './queries';

/** The few stored values that screens need synchronously. */
export interface AccountSnapshot {
  today: CalendarDate;
  preferences: Preferences;
  hasCompletedPull: boolean;
}

interface RootState {
  account: AccountSnapshot & { connectionState: ConnectionState };
}

const accountSlice = createSlice({
  name: 'account',
  initialState: {} as RootState['account'],
  reducers: {
    setSnapshot(state, { payload }: PayloadAction<AccountSnapshot>) {
      // Assigned field by field, so that unchanged preferences keep their identity.
      Object.assign(state, { ...payload, preferences: Object.assign(state.preferences, payload.preferences) });
    },
    setConnectionState(state, { payload }: PayloadAction<ConnectionState>) {
      state.connectionState = payload;
    },
  },
});

export const { setSnapshot, setConnectionState } = accountSlice.actions;

/** Each sign-in gets its own store, so that nothing cached reaches the next user. */
export function createAccountStore(account: Account, snapshot: AccountSnapshot): Store<RootState> {
  return configureStore({
    reducer: {
      account: accountSlice.reducer,
      [queryApi.reducerPath]: queryApi.reducer,
      [serverQueryApi.reducerPath]: serverQueryApi.reducer,
    },
    preloadedState: { account: { ...snapshot, connectionState: 'connecting' as const } },
    // The development checks walk every cached page on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: account },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(queryApi.middleware, serverQueryApi.middleware),
    // The default waits for an animation frame, which delays each result and never comes in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

/** Today in the user's time zone; it changes at midnight. */
export function useToday(): CalendarDate {
  return useSelector((state: RootState) => state.account.today);
}

export function usePreferences(): Preferences {
  return useSelector((state: RootState) => state.account.preferences);
}

export function useConnectionState(): ConnectionState {
  return useSelector((state: RootState) => state.account.connectionState);
}

export function useHasCompletedPull(): boolean {
  return useSelector((state: RootState) => state.account.hasCompletedPull);
}
