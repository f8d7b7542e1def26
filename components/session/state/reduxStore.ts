import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector, useStore } from 'react-redux';
import type { AppServices } from '@/services/appServices';
import type { Unsubscribe } from '@/services/common/Emitter';
import { observeValue } from '@/services/common/ObservableValue';
import { QueryInvalidator } from './QueryInvalidator';
import { getQueryTag, localQueryApi, selectDependentQueryKeys } from './localQueryApi';
import { authSlice, connectivitySlice } from './slices';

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
  });
  const { dispatch } = store;
  const { setOnline, setSyncStatus } = connectivitySlice.actions;
  const queryInvalidator = new QueryInvalidator((queryKeys) =>
    dispatch(localQueryApi.util.invalidateTags(queryKeys.map(getQueryTag))),
  );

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
    waitForQueries: () => Promise.all(dispatch(localQueryApi.util.getRunningQueriesThunk())),
  };
}
