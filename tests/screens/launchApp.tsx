import './mockNativeModules';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { cleanup, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createApp } from '@/app/createApp';
import * as appServices from '@/services/appServices';
import { saveAccount } from '@/services/auth/account';
import { waitUntil } from '@/tests/support/waitUntil';
import { DOWNLOAD_URL, createSampleBackend } from './createSampleBackend';
import { createTestAdapters } from './createTestAdapters';
import { enableNativeStyles } from './nativeStyles';

// The app's own container takes neither a ref nor an initial state, so `renderRoutes` adds them.
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  NavigationContainer: jest.fn(),
}));

const ActualContainer = jest.requireActual('@react-navigation/native').NavigationContainer;
const createAppServices = jest.spyOn(appServices, 'createAppServices');

const ENVIRONMENT = {
  serverUrl: 'https://server.example',
  privacyPolicyUrl: 'https://server.example/privacy',
};

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts the real app, signed in as the sample company's admin, and waits for its first sync. */
export async function launchApp() {
  const { sample, backend } = await createSampleBackend();
  const account = { userId: sample.users.maya.id, orgId: sample.organisation.id };
  const adapters = createTestAdapters();
  adapters.devices.media.remoteContentsByUrl.set(DOWNLOAD_URL, 'content');
  await saveAccount(adapters.devices.secureStorage, account);

  const App = createApp(ENVIRONMENT, backend.connect(account.userId), adapters);
  const { auth, clock } = createAppServices.mock.results.at(-1).value;
  const session = await auth.restoreSession();
  await session.store.write((writer) => writer.setLocalValue('call_readiness_shown', true));
  await waitUntil(() => session.sync.status.get().lastSyncedAtMs !== null);
  const navigation = createNavigationContainerRef();

  return {
    ...sample,
    ...adapters,
    backend,
    auth,
    clock,
    outbox: session.outbox,
    sync: session.sync,
    navigation,
    /** Mounts the app with `routes` as its navigation stack. */
    async renderRoutes(...routes: { name: string; params?: object }[]) {
      // SQLite queries and the sync engine update the screen on their own schedule.
      globalThis.IS_REACT_ACT_ENVIRONMENT = false;
      enableNativeStyles();
      jest
        .mocked(NavigationContainer)
        .mockImplementation((props) => (
          <ActualContainer {...props} ref={navigation} initialState={{ routes }} />
        ));
      await render(<App />);
      await waitUntil(() => navigation.isReady());
    },
    /** Signing out also stops the timers of calls and of the query cache. */
    async close() {
      await cleanup();
      await auth.signOut();
    },
  };
}
