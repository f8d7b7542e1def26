import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, BackHandler, Platform } from 'react-native';
import { launchApp, type TestApp } from './launchApp';
import * as cardRows from '@/services/board/cardRows';
import { pressControl, typeText } from './steps';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let app: TestApp;

beforeEach(async () => {
  jest.clearAllMocks();
  app = await launchApp();
});

afterEach(() => app.close());

function pressSystemBack() {
  return act(() => addBackListener.mock.calls.findLast(([, listener]) => listener()));
}

function getKeyboardOffset() {
  return screen.container.queryAll(({ props }) => 'bottomOffset' in props)[0].props.bottomOffset;
}

test('the system back button asks before it discards typed text', async () => {
  await app.renderRoutes({ name: 'Outbox' }, { name: 'NewTodo' });
  await typeText('What needs doing?', 'Order a valve')();

  await pressSystemBack();

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

test('preloading while idle keeps the parameters of a tab that a link opened', async () => {
  requestIdleCallback.mockImplementationOnce(setTimeout);
  const params = { segment: 'calls' };
  await app.renderRoutes({ name: 'Tabs', params: { screen: 'Inbox', params } });

  // The board's turn follows the Inbox's.
  await waitFor(() => expect(requestIdleCallback).toHaveBeenCalledTimes(2));

  expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'Inbox', params });
});

test('fault: a tab whose query failed loads when it is shown again', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(cardRows, 'listStageCards').mockRejectedValueOnce(new Error('disk I/O error'));
  await app.renderRoutes({ name: 'Tabs', params: { screen: 'Board' } });
  await screen.findByText('Try again');
  await pressControl('Schedule');

  await pressControl('Board');

  expect(await screen.findByText('Leaking outdoor faucet')).toBeOnTheScreen();
});

test('a permission revoked in Settings shows on return to the foreground', async () => {
  await app.renderRoutes({ name: 'CallReadiness' });
  await screen.findByText('This phone is ready for calls');

  app.devices.isForeground.set(false);
  app.callDevices.microphone.permission = 'denied';
  app.devices.isForeground.set(true);

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('address suggestions get room between the field and the keyboard', async () => {
  await app.renderRoutes({ name: 'EditCustomer' });
  const addressInput = await screen.findByLabelText('Address');
  const initialOffset = getKeyboardOffset();

  await fireEvent.changeText(addressInput, '100 Con');

  await waitFor(() => expect(getKeyboardOffset()).toBeGreaterThan(initialOffset));
});

test('the appearance setting reaches system views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await app.renderRoutes({ name: 'Profile' });

  await pressControl(/Appearance/);
  await pressControl('Dark');

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

test('a field’s error is announced only on iOS, which has no live regions', async () => {
  await app.renderRoutes({ name: 'NewTodo' });

  await pressControl('Add to-do');
  await screen.findByRole('alert');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(
      Platform.select({ ios: 1, android: 0 }),
    ),
  );
});
