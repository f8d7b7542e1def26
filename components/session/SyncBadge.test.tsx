import { act, screen } from '@testing-library/react-native';
import { Provider as ReduxProvider } from 'react-redux';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { INITIAL_AUTH_STATE } from '@/services/auth/auth.service';
import { ObservableValue } from '@/services/common/ObservableValue';
import { waitForValue } from '@/services/common/waitForValue';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { SyncBadge } from './SyncBadge';
import { WorkspaceProvider } from './WorkspaceProvider';
import { ServicesContext, SessionContext } from './contexts';
import { createReduxStore } from './state/reduxStore';
import { useRefresh } from './useSyncStatus';

let phone;

function RefreshableScreen() {
  return (
    <ScreenScrollView testID="content" onRefresh={useRefresh()}>
      <SyncBadge />
    </ScreenScrollView>
  );
}

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.sync.start();
  await waitForValue(phone.sync.status, ({ state }) => state === 'live');
  const services = {
    clock: phone.clock,
    auth: { session: new ObservableValue(phone), state: new ObservableValue(INITIAL_AUTH_STATE) },
    devices: {
      networkType: new ObservableValue('cellular'),
      isForeground: new ObservableValue(true),
    },
  };
  await renderWithDesignSystem(
    <ServicesContext value={services}>
      <ReduxProvider store={createReduxStore(services)}>
        <SessionContext value={phone}>
          <WorkspaceProvider workspace={phone.company}>
            <RefreshableScreen />
          </WorkspaceProvider>
        </SessionContext>
      </ReduxProvider>
    </ServicesContext>,
  );
});

function pullToRefresh() {
  const { onRefresh } = screen.getByTestId('content').props.refreshControl.props;
  const reconnect = jest.spyOn(phone.sync, 'reconnect');
  return act(async () => {
    onRefresh();
    await reconnect.mock.results.at(-1).value;
  });
}

test('current data has no stale badge', () => {
  expect(screen.queryByText(/^Stale/)).toBeNull();
});

test('fault: pull to refresh shows the stale badge after the signal dropped without an event', async () => {
  phone.backend.isReachable = false;

  await pullToRefresh();

  expect(await screen.findByText(/^Stale/)).toBeVisible();
});
