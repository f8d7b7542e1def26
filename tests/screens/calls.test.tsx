import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp, type TestApp } from './launchApp';
import { RING_ID } from '@/tests/support/calls/callFixtures';
import { connectBluetooth, connectCall, pressControl, switchToCellular } from './steps';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

afterEach(() => app.close());

test('an emergency number goes to the phone’s own dialer instead of the line', async () => {
  await app.renderRoutes({ name: 'DialPad' });
  for (const key of '911') await pressControl(key);

  await pressControl('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
  expect(app.callDevices.ui.startOutgoingCall).not.toHaveBeenCalled();
});

describe('during a call', () => {
  beforeEach(async () => {
    await app.renderRoutes({ name: 'Outbox' });
    await connectCall(app);
  });

  test('choosing Bluetooth requests that audio route', async () => {
    connectBluetooth(app);
    await pressControl('Phone');

    await pressControl('Bluetooth');

    expect(app.callDevices.ui.setAudioRoute.mock.calls).toEqual([[RING_ID, 'bluetooth']]);
  });

  test('the audio route sheet marks the route that the system reports', async () => {
    connectBluetooth(app, 'bluetooth');

    await pressControl('Bluetooth');

    expect(await screen.findByRole('radio', { name: 'Bluetooth' })).toBeChecked();
  });

  test('Transfer is disabled while the call reconnects', async () => {
    switchToCellular(app);
    await screen.findByText('Reconnecting…');

    expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled();
  });

  test('the timer replaces “Reconnecting…” once the call recovers', async () => {
    switchToCellular(app);
    await screen.findByText('Reconnecting…');

    app.callDevices.signalling.lastSession.emit({ type: 'recovered' });

    await waitFor(() => expect(screen.getByTestId('call-status')).toHaveTextContent(/^\d+:\d\d$/));
  });
});
