import { StackActions } from '@react-navigation/native';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, BackHandler, Linking, Platform } from 'react-native';
import { launchApp, type TestApp } from './launchApp';
import * as cardRows from '@/services/board/cardRows';
import { RING_ID } from '@/tests/support/calls/callFixtures';
import { connectBluetooth, connectCall, pressControl, switchToCellular, typeText } from './steps';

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

function listDraftInputs(text: string) {
  return screen.queryAllByDisplayValue(text, { includeHiddenElements: true });
}

function getServerConversation({ phone }) {
  return app.backend.list('conversations').find(({ number }) => number === phone);
}

function openConversation({ phone }) {
  const params = { lineId: app.lines.service.id, number: phone };
  return app.renderRoutes({ name: 'Conversation', params });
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

test('a draft that is sent from a second screen of its conversation leaves the first', async () => {
  const params = { lineId: app.lines.service.id, number: app.customers.dana.phone };
  await app.renderRoutes({ name: 'Conversation', params });
  await typeText('Text Dana', 'See you at nine')();
  app.navigation.dispatch(StackActions.push('Conversation', params));
  await waitFor(() => expect(listDraftInputs('See you at nine')).toHaveLength(2));

  await pressControl('Send');

  await waitFor(() => expect(listDraftInputs('See you at nine')).toHaveLength(0));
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

test('a reply does not answer a customer’s text that the phone has not received', async () => {
  const { dana } = app.customers;
  await openConversation(dana);
  await typeText('Text Dana', 'See you at 3')();
  await waitFor(() => expect(getServerConversation(dana).unread_count).toBe(0));
  app.backend.isReachable = false;
  await app.backend.runTransaction((transaction) =>
    transaction.update('conversations', getServerConversation(dana).id, {
      last_inbound_message_id: 'newer',
    }),
  );
  app.backend.isReachable = true;

  await pressControl('Send');

  await waitFor(() => expect(getServerConversation(dana).last_message.body).toBe('See you at 3'));
  expect(getServerConversation(dana).needs_reply).toBe(true);
});

describe('a text whose photo is still uploading', () => {
  let upload: { signal: AbortSignal; finish(): void };

  beforeEach(() => {
    const { interceptRequest } = app.backend;
    app.backend.interceptRequest = async (name, ...rest) => {
      if (name === 'startUpload') return { upload_url: 'https://storage.example/upload' };
      return name === 'completeUpload' ? null : interceptRequest(name, ...rest);
    };
    app.devices.media.uploadFile = (_uri, _url, { signal }) =>
      new Promise((resolve, reject) => {
        upload = { signal, finish: () => resolve(200) };
        signal.addEventListener('abort', reject);
      });
  });

  async function sendPhoto(customer) {
    const { media } = app.devices;
    const photo = { uri: media.createTemporaryFile('photo'), name: 'valve', mime: 'image/jpeg' };
    media.pickFiles.mockResolvedValueOnce([photo]);
    await openConversation(customer);
    await pressControl(/^Attach/);
    await pressControl(/Take a photo/);
    await screen.findByRole('button', { name: /^Remove / });
    await pressControl('Send');
    await waitFor(() => expect(screen.queryByRole('button', { name: /^Remove / })).toBeNull());
  }

  async function openDiscardConfirmation() {
    await fireEvent(await screen.findByRole('button', { name: 'Photo: valve.jpg' }), 'longPress');
    await pressControl(/Discard/);
    await screen.findByText('Discard this text?');
  }

  test('stops the assistant', async () => {
    const { dana } = app.customers;
    expect(getServerConversation(dana).ai_active).toBe(true);

    await sendPhoto(dana);

    await waitFor(() => expect(getServerConversation(dana).ai_active).toBe(false));
  });

  test('pauses an assistant that has not started', async () => {
    const { harold } = app.customers;

    await sendPhoto(harold);

    await waitFor(() =>
      expect(getServerConversation(harold).ai_paused_at).toBeGreaterThanOrEqual(app.nowMs),
    );
  });

  test('aborts its upload when it is discarded', async () => {
    await sendPhoto(app.customers.harold);
    await openDiscardConfirmation();

    await pressControl('Discard');

    await waitFor(() => expect(upload.signal.aborted).toBe(true));
  });

  test('aborts its upload when it is discarded in Waiting to send', async () => {
    await sendPhoto(app.customers.harold);
    app.navigation.navigate('Outbox');
    await waitFor(() => expect(screen.getAllByRole('button', { name: 'Discard' })).toHaveLength(1));
    await pressControl('Discard');
    await screen.findByText('Discard this?');

    await pressControl('Discard');

    await waitFor(() => expect(upload.signal.aborted).toBe(true));
  });

  test('is reported as sent if the upload ends before Discard is confirmed', async () => {
    const { harold } = app.customers;
    await sendPhoto(harold);
    await openDiscardConfirmation();
    upload.finish();
    await waitFor(() =>
      expect(getServerConversation(harold).last_message.media_types).toEqual(['image']),
    );

    await pressControl('Discard');

    expect(await screen.findByText(/was sent before it could be discarded/)).toBeOnTheScreen();
  });
});

describe('a photo that is taken after Android has destroyed the activity', () => {
  beforeEach(async () => {
    const { media } = app.devices;
    await openConversation(app.customers.dana);
    await pressControl(/^Attach/);
    await pressControl(/Take a photo/);
    await waitFor(() => expect(media.pickFiles).toHaveBeenCalled());
    await cleanup();
    const photo = { uri: media.createTemporaryFile('photo'), name: '', mime: 'image/jpeg' };
    media.takeInterruptedFiles.mockResolvedValueOnce([photo]);
  });

  test('is attached when its conversation opens again', async () => {
    await openConversation(app.customers.dana);

    expect(await screen.findByRole('button', { name: /^Remove Photo/ })).toBeOnTheScreen();
  });

  test('is not taken by another conversation that opens first', async () => {
    await openConversation(app.customers.harold);
    await screen.findByLabelText('Text Harold');
    await cleanup();

    await openConversation(app.customers.dana);

    expect(await screen.findByRole('button', { name: /^Remove Photo/ })).toBeOnTheScreen();
  });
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
