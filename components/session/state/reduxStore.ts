import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector, useStore } from 'react-redux';
import type { AppServices } from '@/services/appServices';
import type { Unsubscribe } from '@/services/common/Emitter';
import { observeValue } from '@/services/common/ObservableValue';
import { QueryInvalidator } from './QueryInvalidator';
import { getQueryTag, localQueryApi, selectDependentQueryKeys } from './localQueryApi';
import { authSlice, connectivitySlice } from './slices';

/** The longest that a result waits for slower queries before it renders. */
const MAX_NOTIFICATION_DELAY_MS = 50;

const reducer = combineSlices(authSlice, connectivitySlice, localQueryApi);

type AppStore = Store & {
  queryInvalidator: QueryInvalidator;
  waitForQueries: () => Promise<unknown>;
};

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppSelector = useSelector.withTypes<ReturnType<typeof reducer>>();

/** Creates the store that screens read. It mirrors the services, which own the state. */
export function createReduxStore(services: AppServices): AppStore {
  const store = configureStore({
    reducer,
    // Actions carry query definitions, which hold functions, and results can be thousands of rows.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(localQueryApi.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'callback', queueNotification } }),
  });
  const { dispatch } = store;
  const { setOnline, setSyncStatus } = connectivitySlice.actions;
  const queryInvalidator = new QueryInvalidator((queryKeys) =>
    dispatch(localQueryApi.util.invalidateTags(queryKeys.map(getQueryTag))),
  );

  function waitForQueries(): Promise<unknown> {
    return Promise.all(dispatch(localQueryApi.util.getRunningQueriesThunk()));
  }

  /** Queries that run together cause one render, as soon as the last of them has its result. */
  function queueNotification(notify: () => void): void {
    const timer = setTimeout(notify, MAX_NOTIFICATION_DELAY_MS);
    // The action that starts the first query is still being dispatched.
    queueMicrotask(async () => {
      await waitForQueries();
      clearTimeout(timer);
      notify();
    });
  }

  let sessionUnsubscribes: Unsubscribe[] = [];
  observeValue(services.auth.session, (session) => {
    for (const unsubscribe of sessionUnsubscribes) unsubscribe();
    dispatch(localQueryApi.util.resetApiState());
    if (!session) return;
    sessionUnsubscribes = [
      observeValue(session.sync.status, (status) => dispatch(setSyncStatus(status))),
      session.store.changes.subscribe((tables) =>
        queryInvalidator.markStale(selectDependentQueryKeys(store.getState(), tables)),
      ),
    ];
  });
  observeValue(services.auth.state, (state) => dispatch(authSlice.actions.setAuthState(state)));
  observeValue(services.devices.networkType, (type) => dispatch(setOnline(type !== null)));
  return {
    ...store,
    queryInvalidator,
    waitForQueries,
  };
}
